import { isDeleted, isSession } from '../../domain/records/conflict';
import type { AnyRecord, RecordPath } from '../../types/records';
import type { Change, RecordTable } from '../storage/recordTable';
import { adoptWinners, type Pass } from './pass';

export async function pushUnsent(pass: Pass): Promise<void> {
  for (const path of [...pass.table.index.unsent.keys()]) {
    if (await send(pass, path, 'changes')) continue;

    const theirs = await pass.ask(remote => remote.get(path));
    if (theirs) await adoptWinners(pass.table, [theirs]);
    const mayOverwrite = theirs?.record !== null;
    if (!mayOverwrite || !(await send(pass, path, 'whole'))) {
      await markFailed(pass.table, [path]);
    }
  }
}

export function markFailed(
  table: RecordTable,
  paths: RecordPath[],
): Promise<void> {
  return table.change(() =>
    paths.flatMap((path): Change[] => {
      const entry = table.index.unsent.get(path);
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
  { table, ask }: Pass,
  path: RecordPath,
  part: 'changes' | 'whole',
): Promise<boolean> {
  const [entry, samples] = await table.exclusively(
    async () =>
      [table.index.unsent.get(path), await table.readSamples(path)] as const,
  );
  if (!entry) return true;
  const { record, onServer } = entry;
  const accepted = await ask(remote =>
    part === 'changes' && onServer && (isSession(record) || isDeleted(record))
      ? remote.update(path, record)
      : remote.put(path, record, samples),
  );
  if (accepted) await markSent(table, path, record);
  return accepted;
}

function markSent(
  table: RecordTable,
  path: RecordPath,
  sent: AnyRecord,
): Promise<void> {
  return table.change(() => {
    const record = table.index.entries.get(path)?.record;
    if (!record) return [];
    const editedMeanwhile = record.updatedAt !== sent.updatedAt;
    if (editedMeanwhile) return [{ path, entry: { record, onServer: true } }];
    return [
      {
        path,
        entry: isDeleted(record)
          ? null
          : { record: { ...record, syncState: 'synced' }, onServer: true },
      },
    ];
  });
}
