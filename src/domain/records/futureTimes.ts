import type { AnyRecord } from '../../types/records';
import { wallClock } from '../../utils/timeZone';
import { TIME_FIELDS } from './fields';
import { isSession } from './recordKinds';

/** Clocks that are right still differ a little. firestore.rules allows the same. */
export const FUTURE_MARGIN_MS = 60_000;

function futureTimes(
  record: AnyRecord,
  now: number,
): [field: string, time: number][] {
  const fields: Record<string, unknown> = record;
  return TIME_FIELDS.map((field): [string, number] => [
    field,
    Number(fields[field]),
  ]).filter(([, time]) => time > now + FUTURE_MARGIN_MS);
}

export function hasFutureTime(record: AnyRecord, now: number): boolean {
  return futureTimes(record, now).length > 0;
}

/** Brings back each time that a wrong clock put after `now`, and marks the record to be sent. */
export function withoutFutureTimes(
  record: AnyRecord,
  now: number,
  correct: (time: number, field: string) => number,
): AnyRecord {
  const wrong = futureTimes(record, now);
  if (wrong.length === 0) return record;
  const times = Object.fromEntries(
    wrong.map(([field, time]) => [field, correct(time, field)]),
  );
  return {
    ...record,
    ...times,
    ...(isSession(record) &&
      'startedAt' in times && {
        localDate: wallClock(times.startedAt, record.utcOffsetMin).day,
      }),
    syncState: 'local',
  };
}
