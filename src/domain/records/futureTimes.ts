import type { AnyRecord } from '../../types/records';
import { wallClock } from '../../utils/timeZone';
import { TIME_FIELDS } from './fields';
import { isSession } from './recordKinds';

/** Clocks that are right still differ a little. firestore.rules allows the same. */
export const FUTURE_MARGIN_MS = 60_000;

function futureFields(fields: Record<string, unknown>, now: number): string[] {
  return TIME_FIELDS.filter(
    field => Number(fields[field]) > now + FUTURE_MARGIN_MS,
  );
}

export function hasFutureTime(record: AnyRecord, now: number): boolean {
  return futureFields(record, now).length > 0;
}

/** Brings back each time that a wrong clock put after `now`, and marks the record to be sent. */
export function withoutFutureTimes(
  record: AnyRecord,
  now: number,
  correct: (time: number, field: string) => number,
): AnyRecord {
  const fields: Record<string, unknown> = record;
  const wrong = futureFields(fields, now);
  if (wrong.length === 0) return record;
  const times = Object.fromEntries(
    wrong.map(field => [field, correct(Number(fields[field]), field)]),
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
