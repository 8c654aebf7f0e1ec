import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { SessionOverview } from '../types/records';
import { wallClock } from './timeZone';

/** Days are YYYY-MM-DD. The year is left out while it is this year. */
export function formatDay(day: string, today: string): string {
  return format(
    parseISO(day),
    day.slice(0, 4) === today.slice(0, 4) ? 'EEE d MMM' : 'd MMM yyyy',
  );
}

export function formatMoment(moment: number, today: string): string {
  const { day, time } = wallClock(moment);
  return `${formatDay(day, today)}, ${time}`;
}

/** The date and the time of day where she trained. */
export function formatSessionTime(
  { startedAt, localDate, utcOffsetMin }: SessionOverview,
  today: string,
): string {
  const { day, time } = wallClock(startedAt, utcOffsetMin);
  // With no stored offset, a distant zone's hour could belong to another date.
  return formatDay(localDate, today) + (day === localDate ? `, ${time}` : '');
}

export function formatShortDay(day: string): string {
  return format(parseISO(day), 'd MMM');
}
