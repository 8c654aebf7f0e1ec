import {
  clockShifts,
  isInFuture,
  redate,
} from '../../domain/records/wrongClock';
import type { Entry, Origin, RecordPath } from '../../types/collections';
import { CodedError } from '../../utils/errors';
import type { Change } from '../storage/recordTable';
import type { SyncContext } from './syncContext';

const ANSWER_MS = 120_000;

/** How far this phone's clock is ahead of the server's. */
export async function readClockError({
  clock,
  callServer,
}: SyncContext): Promise<number> {
  const askedAt = clock.now();
  const serverAt = await callServer(remote => remote.serverTime());
  // The request's own deadline stands still while the phone sleeps.
  if (Math.abs(clock.now() - askedAt) > ANSWER_MS) {
    throw new CodedError('timeout', 'The server’s time came too late.');
  }
  return clock.now() - serverAt;
}

/** Null if its date is settled. Formats 1 and 2 stored no origin. */
function originOf({ onServer, origin, record }: Entry): Origin | null {
  if (onServer || origin === null) return null;
  return origin ?? { order: 0, madeAt: record.updatedAt, notBeforeAt: 0 };
}

/** Puts right the impossible dates of records that are about to be sent, all in one transaction. */
export function correctDates(
  { clock, table }: SyncContext,
  paths: RecordPath[],
  errorMs: number,
): Promise<void> {
  return table.change(async () => {
    const entries = [...(await table.readMany(paths))];
    const now = clock.now() - errorMs;
    const unsettled = entries
      .flatMap(([path, entry]) => {
        const origin = originOf(entry);
        return origin ? { ...origin, path } : [];
      })
      .sort((a, b) => a.order - b.order || a.madeAt - b.madeAt);
    const shifts = new Map(
      clockShifts(unsettled, now, errorMs).map((ms, i) => [
        unsettled[i].path,
        ms,
      ]),
    );
    // The next pass must not judge those that stayed without those that moved.
    const settlesAll = [...shifts.values()].some(ms => ms !== 0);
    return entries.flatMap(([path, entry]): Change[] => {
      // Her edit must stay later than the versions that it was made on.
      const believed =
        entry.seenVersions?.filter(time => !isInFuture(time, now)) ?? [];
      const record = redate(
        path,
        entry.record,
        shifts.get(path) ?? 0,
        Math.max(now, ...believed) + 1,
      );
      return record === entry.record && !settlesAll
        ? []
        : [{ path, entry: { ...entry, record, origin: null } }];
    });
  });
}
