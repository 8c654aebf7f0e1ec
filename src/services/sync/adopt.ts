import { dequal } from 'dequal/lite';
import { reconcile } from '../../domain/records/conflict';
import { withoutFutureTimes } from '../../domain/records/futureTimes';
import { withoutReps } from '../../domain/records/overview';
import {
  isDeleted,
  isDevice,
  isSession,
} from '../../domain/records/recordKinds';
import type { AnyRecord, RecordPath } from '../../types/records';
import type { Change, RecordTable } from '../storage/recordTable';
import type { ServerCopy } from './documents';
import type { SyncContext } from './syncContext';

/** Nothing in a document can have happened after the server received it. The correction is sent back. */
function believable(stored: AnyRecord, receivedAt: number): AnyRecord {
  const record = withoutFutureTimes(stored, receivedAt, () => receivedAt);
  return record === stored
    ? stored
    : { ...record, updatedAt: record.updatedAt + 1 };
}

/** Joins each of the server's copies with the local one as it is at that moment. */
export function adoptCopies(
  table: RecordTable,
  copies: ServerCopy[],
): Promise<void> {
  return table.change(() =>
    copies.flatMap(
      ({ path, record: stored, samples, syncedMicros }): Change[] => {
        if (!stored) return [];
        const entry = table.get(path);
        if (isDeleted(stored)) {
          return table.has(path) ? [{ path, entry: null }] : [];
        }

        const theirs = believable(
          withoutReps(stored),
          Math.floor(syncedMicros / 1000) + 1,
        );
        const ours = entry?.record;
        let record = ours ? reconcile(ours, theirs) : theirs;
        // iOS gives each phone its own id for the same trainer.
        if (isDevice(ours) && isDevice(record)) {
          record = { ...record, bleId: ours.bleId };
        }

        const isWhole = entry?.onServer && !table.isDamaged(path);
        if (isWhole && dequal(record, ours)) {
          return [];
        }
        return [
          {
            path,
            entry: { ...entry, record, onServer: true },
            ...(isSession(stored) &&
              isSession(record) &&
              !isWhole && { reps: stored.reps, samples }),
          },
        ];
      },
    ),
  );
}

/** Fetches one document and adopts it. Null if the server has none. */
export async function refresh(
  { table, callServer }: SyncContext,
  path: RecordPath,
): Promise<ServerCopy | null> {
  const copy = await callServer(remote => remote.get(path));
  if (copy) await adoptCopies(table, [copy]);
  return copy;
}
