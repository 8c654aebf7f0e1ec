import type { RecordPath } from '../../types/collections';
import type { RecordTable } from '../storage/recordTable';
import { adoptCopies } from './adopt';
import type { ServerCopy } from './documents';
import { isRefusal } from './remote';
import type { SyncContext } from './syncContext';

/** The server's answers are stored in batches, because each store refreshes the screens. */
const BATCH_MS = 2000;

/** False if any record was refused. The others go on. */
export async function pushRecords(
  context: SyncContext,
  paths: RecordPath[],
): Promise<boolean> {
  const { clock, table } = context;
  const accepted: ServerCopy[] = [];
  const refused: RecordPath[] = [];
  let storedUptime = clock.uptime();
  let storageError: unknown;

  // A full phone still sends everything: that is when her sessions most need the server.
  async function storeAccepted(): Promise<void> {
    await adoptCopies(table, accepted.splice(0)).catch(
      error => (storageError = error),
    );
    storedUptime = clock.uptime();
  }

  try {
    for (const path of paths) {
      const copy = await send(context, path);
      if (copy?.record) accepted.push(copy);
      else if (copy) refused.push(path);
      if (clock.uptime() - storedUptime >= BATCH_MS) await storeAccepted();
    }
  } finally {
    await storeAccepted();
  }
  if (storageError) throw storageError;
  await markFailed(table, refused);
  return refused.length === 0;
}

/** Null if the record is damaged, and so cannot be sent. A refusal gives a copy with no record. */
async function send(
  context: SyncContext,
  path: RecordPath,
  isRetry = false,
): Promise<ServerCopy | null> {
  const { table, callServer, reporter } = context;
  // The samples first, so that a delete in between cannot send a session without them.
  const samples = await table.readSamples(path);
  const entry = await table.read(path);
  if (!entry) return null;
  try {
    return await callServer(remote => remote.send(path, entry, samples));
  } catch (error) {
    if (!isRefusal(error)) throw error;
    if (!isRetry) return send(context, path, true);
    reporter.report('sync.push', error);
    return { path, record: null };
  }
}

export function markFailed(
  table: RecordTable,
  paths: RecordPath[],
): Promise<void> {
  return table.change(async () =>
    [...(await table.readMany(paths))]
      .filter(([, entry]) => entry.record.syncState === 'local')
      .map(([path, entry]) => ({
        path,
        entry: { ...entry, record: { ...entry.record, syncState: 'failed' } },
      })),
  );
}
