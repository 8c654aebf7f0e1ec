// Hermes's Date keeps the zone that it started in, even after a flight. Intl asks the system each time.
import { TZDateMini, tzOffset } from '@date-fns/tz';
import { CodedError } from './errors';

export function systemTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** Minutes ahead of UTC, where she is now. */
export function utcOffsetMin(moment: number): number {
  const offsetMin = tzOffset(systemTimeZone(), new Date(moment));
  if (Number.isNaN(offsetMin)) {
    throw new CodedError(
      'no-utc-offset',
      'The phone did not give its time zone.',
    );
  }
  return Math.round(offsetMin);
}

/** What a calendar and a clock read at that moment: YYYY-MM-DD, and HH:mm. */
export function wallClock(
  moment: number,
  offsetMin = utcOffsetMin(moment),
): { day: string; time: string } {
  const iso = new Date(moment + offsetMin * 60_000).toISOString();
  return { day: iso.slice(0, 10), time: iso.slice(11, 16) };
}

export function momentOf(
  day: string,
  time: string,
  zone = systemTimeZone(),
): number {
  const [year, month, date, hours, minutes] = `${day}-${time}`
    .split(/[-:]/)
    .map(Number);
  return new TZDateMini(year, month - 1, date, hours, minutes, zone).getTime();
}
