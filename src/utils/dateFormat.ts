// Every date and time that she reads: in English, in her region's order, on her kind of clock.
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import type { SessionOverview } from '../types/records';
import { regionCode, uses24HourClock } from './region';
import { wallClock } from './timeZone';

const formats = new Map<string, Intl.DateTimeFormat>();

/** Days are YYYY-MM-DD. */
function formatDate(day: string, parts: Intl.DateTimeFormatOptions): string {
  // Making a format is slow, so each is kept.
  const key = JSON.stringify(parts);
  const format =
    formats.get(key) ??
    new Intl.DateTimeFormat(`en-${regionCode() ?? 'GB'}`, {
      day: 'numeric',
      month: 'short',
      timeZone: 'UTC',
      ...parts,
    });
  formats.set(key, format);
  return format.format(new Date(day));
}

const yearPart = (day: string, today: string): Intl.DateTimeFormatOptions =>
  day.slice(0, 4) === today.slice(0, 4) ? {} : { year: 'numeric' };

/** The year is left out while it is this year. */
export function formatDay(day: string, today: string): string {
  return formatDate(day, { weekday: 'short', ...yearPart(day, today) });
}

export function formatShortDay(day: string, today: string): string {
  return formatDate(day, yearPart(day, today));
}

export function formatFullDay(day: string): string {
  return formatDate(day, { year: 'numeric' });
}

/** Times are HH:mm. */
export function formatTime(time: string): string {
  return uses24HourClock()
    ? time
    : lightFormat(parseISO(`2025-01-15T${time}`), 'h:mm aaa');
}

export function formatMoment(moment: number, today: string): string {
  const { day, time } = wallClock(moment);
  return `${formatDay(day, today)}, ${formatTime(time)}`;
}

/** The date and the time of day where she trained. */
export function formatSessionTime(
  { startedAt, localDate, utcOffsetMin }: SessionOverview,
  today: string,
): string {
  const { day, time } = wallClock(startedAt, utcOffsetMin);
  // With no stored offset, a distant zone's hour could belong to another date.
  return (
    formatDay(localDate, today) +
    (day === localDate ? `, ${formatTime(time)}` : '')
  );
}
