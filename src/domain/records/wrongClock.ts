import {
  millisecondsInDay as DAY_MS,
  millisecondsInMinute as MINUTE_MS,
} from 'date-fns/constants';
import type {
  Collection,
  Origin,
  RecordPath,
  StoredRecord,
} from '../../types/collections';
import { isTombstone, mapTimes, rulesFor } from './collections';

/** A clock that is out by less than this is believed. firestore.rules allows the same. */
export const CLOCK_TOLERANCE_MS = DAY_MS;

export function isInFuture(time: number, now: number): boolean {
  return time > now + CLOCK_TOLERANCE_MS;
}

export function isClockWrong(errorMs: number): boolean {
  return Math.abs(errorMs) > CLOCK_TOLERANCE_MS;
}

/** Moves each of a record's times by `shiftMs`. One that is then in the future becomes `now`. */
export function redate<C extends Collection>(
  path: RecordPath<C>,
  record: StoredRecord<C>,
  shiftMs: number,
  now: number,
): StoredRecord<C> {
  let hasMoved = false;
  const moved = mapTimes(record, time => {
    // A setting that she never changed is stamped 0.
    const shifted = time && Math.max(1, time + shiftMs);
    const corrected = isInFuture(shifted, now) ? now : shifted;
    hasMoved ||= corrected !== time;
    return corrected;
  });
  if (!hasMoved) return record;
  return isTombstone(moved)
    ? moved
    : { ...moved, ...rulesFor(path).dateFields?.(moved) };
}

/** Which records are dated long before something that was made before them. */
function findBackdated(origins: readonly Origin[], now: number): boolean[] {
  let [latestAt, previousAt, behindMs] = [0, 0, 0];
  return origins.map(({ madeAt, notBeforeAt }) => {
    // A gap as long as the error is where the clock was put right.
    if (madeAt >= previousAt + behindMs) behindMs = 0;
    const floorAt = Math.max(
      ...[latestAt, notBeforeAt].filter(time => time <= now),
    );
    if (isInFuture(floorAt, madeAt)) {
      behindMs = Math.max(behindMs, floorAt - madeAt);
    }
    [latestAt, previousAt] = [Math.max(latestAt, madeAt), madeAt];
    return behindMs > 0;
  });
}

/**
 * How far to move each record that has never been sent. `origins` are in the order
 * in which she made them, `now` is the server's time, and `errorMs` is how far ahead
 * the phone is. Records that one wrong clock dated get one shift.
 */
export function clockShifts(
  origins: readonly Origin[],
  now: number,
  errorMs: number,
): number[] {
  const times = origins.map(origin => origin.madeAt);
  const backdated = findBackdated(origins, now);
  const shifts = times.map(() => 0);
  let nextAt = Infinity;
  for (let last = times.length - 1; last >= 0;) {
    const lastAt = times[last];
    const ceilingAt = Math.min(now, nextAt - MINUTE_MS);
    const isByThisClock =
      last === times.length - 1 &&
      isClockWrong(errorMs) &&
      lastAt <= now + errorMs &&
      (errorMs < 0 || lastAt > now);
    let first = last;
    if (isByThisClock || backdated[last] || isInFuture(lastAt, ceilingAt)) {
      const mostMs = isByThisClock ? -errorMs : ceilingAt - lastAt;
      while (
        first > 0 &&
        sharesClock(times[first] - times[first - 1], mostMs)
      ) {
        first--;
      }
      // If the clock has been put right since, its time of day was probably right all along.
      const likelyMs = isByThisClock
        ? mostMs
        : Math.floor(mostMs / DAY_MS) * DAY_MS;
      const leastMs = [origins[first].notBeforeAt, times[first - 1] ?? 0]
        .map(earlierAt => earlierAt + MINUTE_MS - times[first])
        .filter(ms => lastAt + ms < nextAt && !isInFuture(lastAt + ms, now));
      shifts.fill(Math.max(likelyMs, ...leastMs), first, last + 1);
    }
    nextAt = Math.min(nextAt, times[first] + shifts[first]);
    last = first - 1;
  }
  return shifts;
}

/** Setting the clock back shows as a step back, and setting it ahead as a gap as long as the error. */
function sharesClock(gapMs: number, shiftMs: number): boolean {
  return gapMs >= 0 && (shiftMs > 0 || gapMs <= -shiftMs);
}
