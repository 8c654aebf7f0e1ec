import { isDeleted, isSession } from '../../domain/records/conflict';
import type { AnyRecord, RecordPath } from '../../types/records';
import type { Change, RecordTable } from '../storage/recordTable';
import { adoptWinners, type Pass } from './pass';
import type { Remote } from './remote';

export async function pushUnsent(pass: Pass): Promise<void> {
  for (const path of pass.table.unsentPaths()) {
    if (await send(pass, path, 'changes')) continue;

    const theirs = await pass.ask(remote => remote.get(path));
    if (theirs) await adoptWinners(pass.table, [theirs]);
    const isUnreadable = theirs !== null && theirs.record === null;
    if (isUnreadable || !(await send(pass, path, 'whole'))) {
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
  { table, ask }: Pass,
  path: RecordPath,
  part: 'changes' | 'whole',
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
        request: (remote: Remote) => remote.update(path, record),
      };
    }
    const samples = isSession(record) ? await table.readSamples(path) : null;
    return {
      record,
      request: (remote: Remote) => remote.put(path, record, samples),
    };
  });
  if (!outgoing) return true;
  const accepted = await ask(outgoing.request);
  if (accepted) await markSent(table, path, outgoing.record);
  return accepted;
}

function markSent(
  table: RecordTable,
  path: RecordPath,
  sent: AnyRecord,
): Promise<void> {
  return table.change(() => {
    const record = table.get(path)?.record;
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
