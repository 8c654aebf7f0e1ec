import { editTime } from '../../domain/records/conflict';
import { isDeleted, isSession } from '../../domain/records/recordKinds';
import { correctedNow } from '../../domain/records/serverClock';
import type {
  AnyRecord,
  DeletedSession,
  RecordPath,
} from '../../types/records';
import type { Change, RecordTable } from '../storage/recordTable';
import { refresh } from './adopt';
import type { Pass } from './pass';
import type { Remote } from './remote';

/** False if any record was refused. The others go on. */
export async function pushUnsent(pass: Pass): Promise<boolean> {
  const refused: RecordPath[] = [];
  for (const path of pass.table.unsentPaths()) {
    if (!(await pushRecord(pass, path))) refused.push(path);
  }
  await markFailed(pass.table, refused);
  return refused.length === 0;
}

async function pushRecord(pass: Pass, path: RecordPath): Promise<boolean> {
  const record = pass.table.get(path)?.record;
  // What this release cannot read, she may delete but not overwrite.
  const deletes = record !== undefined && isDeleted(record);
  if (!deletes && pass.journal.get().skipped.includes(path)) return false;
  if (await send(pass, path, 'changes')) return true;

  const theirs = await refresh(pass, path);
  const isUnreadable = theirs !== null && theirs.record === null;
  return (deletes || !isUnreadable) && send(pass, path, 'whole');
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
  { clock, journal, table, ask }: Pass,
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

/** A phone on 0.1.0 follows a delete only if it is later than that phone's own edit. */
function stampedAsSent(record: DeletedSession, now: number): DeletedSession {
  return { ...record, updatedAt: editTime(now, record) };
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
