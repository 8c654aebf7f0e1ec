import {
  FUTURE_MARGIN_MS,
  hasFutureTime,
  withoutFutureTimes,
} from '../../domain/records/futureTimes';
import {
  type ClockReading,
  correctedNow,
  readClock,
} from '../../domain/records/serverClock';
import type { Entry } from '../storage/storedEntry';
import { refresh } from './adopt';
import type { SyncContext } from './syncContext';

/** A reading is used again while the phone's clock says that it is this fresh. */
const FRESH_MS = 60_000;

/** Learns the server's time, which it returns, and leaves no time of hers in the future. */
export async function correctClock(pass: SyncContext): Promise<number> {
  const { clock, table, journal, callServer } = pass;
  const previous = journal.get().clock;
  const askedAt = clock.now();
  const reading =
    previous &&
    Math.abs(askedAt + previous.offsetMs - previous.serverAt) < FRESH_MS
      ? previous
      : readClock(
          await callServer(remote => remote.serverTime()),
          askedAt,
          clock.now(),
          previous,
        );
  await journal.update({ clock: reading });

  const now = correctedNow(clock.now(), reading);
  for (const path of table.pathsWhere(record => hasFutureTime(record, now))) {
    await table.change(() => {
      const entry = table.getUnsent(path);
      return entry
        ? [{ path, entry: corrected(entry, now, reading, previous) }]
        : [];
    });
    // The server's copy says when it arrived, which is the best date for it.
    if (table.get(path)?.onServer) await refresh(pass, path);
  }
  return reading.serverAt;
}

function corrected(
  entry: Entry,
  now: number,
  reading: ClockReading,
  previous: ClockReading | null,
): Entry {
  const record = withoutFutureTimes(entry.record, now, (time, field) => {
    // A session starts by the phone's own clock. Stamps had the previous offset added.
    const isStamp = field !== 'startedAt';
    const shifted =
      time + reading.offsetMs - (isStamp ? (previous?.offsetMs ?? 0) : 0);
    // If her clock has been set again since, the error is unknown.
    const isPlausible =
      shifted <= now && shifted >= (previous?.serverAt ?? 0) - FUTURE_MARGIN_MS;
    const best = isPlausible ? shifted : now;
    const { baseUpdatedAt = 0 } = entry;
    return isStamp && baseUpdatedAt < now + FUTURE_MARGIN_MS
      ? Math.max(best, baseUpdatedAt + 1)
      : best;
  });
  return { ...entry, record };
}
