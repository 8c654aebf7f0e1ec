import { editTime } from '../../domain/records/conflict';
import { withReps } from '../../domain/records/overview';
import { isDeleted, isSession } from '../../domain/records/recordKinds';
import { correctedNow } from '../../domain/records/serverClock';
import type {
  AnyRecord,
  DeletedSession,
  RecordPath,
} from '../../types/records';
import type { Change, RecordTable } from '../storage/recordTable';
import { refresh } from './adopt';
import type { SyncContext } from './syncContext';
import type { Remote } from './remote';

/** Records are marked as sent in batches, because each marking refreshes the screens. */
const BATCH_SIZE = 100;
const BATCH_MS = 2000;

/** Each record as the server accepted it. */
type Accepted = Map<RecordPath, AnyRecord>;

/** False if any record was refused. The others go on. */
export async function pushUnsent(pass: SyncContext): Promise<boolean> {
  const { clock, table } = pass;
  const accepted: Accepted = new Map();
  const refused: RecordPath[] = [];
  let markedUptime = clock.uptime();
  try {
    for (const path of table.unsentPaths()) {
      if (!(await pushRecord(pass, path, accepted))) refused.push(path);
      if (
        accepted.size >= BATCH_SIZE ||
        clock.uptime() - markedUptime >= BATCH_MS
      ) {
        await markSent(table, accepted);
        markedUptime = clock.uptime();
      }
    }
  } finally {
    await markSent(table, accepted);
  }
  await markFailed(table, refused);
  return refused.length === 0;
}

async function pushRecord(
  pass: SyncContext,
  path: RecordPath,
  accepted: Accepted,
): Promise<boolean> {
  const record = pass.table.get(path)?.record;
  // What this release cannot read, she may delete but not overwrite.
  const deletes = record !== undefined && isDeleted(record);
  if (!deletes && pass.journal.get().skipped.includes(path)) return false;
  if (await send(pass, path, 'changes', accepted)) return true;

  const theirs = await refresh(pass, path);
  const isUnreadable = theirs !== null && theirs.record === null;
  return (deletes || !isUnreadable) && send(pass, path, 'whole', accepted);
}

export function markFailed(
  table: RecordTable,
  paths: RecordPath[],
): Promise<void> {
  return table.change(() =>
    paths.flatMap((path): Change[] => {
      const entry = table.getUnsent(path);
      if (entry?.record.syncState !== 'local') return [];
      return [
        {
          path,
          entry: { ...entry, record: { ...entry.record, syncState: 'failed' } },
        },
      ];
    }),
  );
}

/** True once there is nothing left to do for this record in this pass. */
async function send(
  { clock, journal, table, callServer }: SyncContext,
  path: RecordPath,
  part: 'changes' | 'whole',
  accepted: Accepted,
): Promise<boolean> {
  // In one turn, so that a delete cannot come between a record and its samples.
  const outgoing = await table.exclusively(async () => {
    const entry = table.getUnsent(path);
    if (!entry) return null;
    const { record, onServer } = entry;
    if (
      part === 'changes' &&
      onServer &&
      (isSession(record) || isDeleted(record))
    ) {
      return {
        record,
        request: (remote: Remote) =>
          remote.update(
            path,
            isDeleted(record)
              ? stampedAsSent(
                  record,
                  correctedNow(clock.now(), journal.get().clock),
                )
              : record,
          ),
      };
    }
    const [reps, samples] = isSession(record)
      ? await Promise.all([table.readReps(path), table.readSamples(path)])
      : [null, null];
    return {
      record,
      request: (remote: Remote) =>
        remote.put(path, withReps(record, reps ?? []), samples),
    };
  });
  if (!outgoing) return true;
  if (!(await callServer(outgoing.request))) return false;
  accepted.set(path, outgoing.record);
  return true;
}

/** A phone on 0.1.0 follows a delete only if it is later than that phone's own edit. */
function stampedAsSent(record: DeletedSession, now: number): DeletedSession {
  return { ...record, updatedAt: editTime(now, record) };
}

async function markSent(table: RecordTable, accepted: Accepted): Promise<void> {
  await table.change(() =>
    [...accepted].flatMap(([path, sent]): Change[] => {
      const entry = table.get(path);
      if (!entry) return [];
      const editedMeanwhile = entry.record.updatedAt !== sent.updatedAt;
      if (editedMeanwhile) {
        return [{ path, entry: { ...entry, onServer: true } }];
      }
      if (isDeleted(sent)) return [{ path, entry: null }];
      return [
        {
          path,
          entry: {
            record: { ...entry.record, syncState: 'synced' },
            onServer: true,
          },
        },
      ];
    }),
  );
  accepted.clear();
}
