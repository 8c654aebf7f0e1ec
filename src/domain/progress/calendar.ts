// Days are YYYY-MM-DD on her own calendar. As text they sort, and no clock change moves them.
import { addDays } from 'date-fns/addDays';
import { millisecondsInWeek } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import memoize from 'lodash/memoize';
import { wallClock } from '../../utils/timeZone';

const noonOf = (day: string): Date => new Date(`${day}T12:00:00`);
const asDay = (date: Date): string =>
  formatISO(date, { representation: 'date' });

export function dayOf(moment: number): string {
  return wallClock(moment).day;
}

export function daysAfter(day: string, count: number): string {
  return asDay(addDays(noonOf(day), count));
}

export function daysBetween(from: string, to: string): number {
  return differenceInCalendarDays(noonOf(to), noonOf(from));
}

/** Remembered, because Home and History each ask it of every check-in. */
export const mondayOf = memoize((day: string): string =>
  asDay(startOfISOWeek(noonOf(day))),
);

export function weeksBetween(from: string, to: string): number {
  // A day alone is read as UTC, where all weeks are equally long.
  return (
    (Date.parse(mondayOf(to)) - Date.parse(mondayOf(from))) / millisecondsInWeek
  );
}

/** Both ends are included. It steps by noons, because a clock change can skip a midnight. */
export function daysFrom(firstDay: string, lastDay: string): string[] {
  const first = noonOf(firstDay);
  return Array.from({ length: daysBetween(firstDay, lastDay) + 1 }, (_, i) =>
    asDay(addDays(first, i)),
  );
}

/** 0 when something weekly is due. `done` are the earlier ones, latest first. */
export function daysUntilDue(
  done: readonly { localDate: string }[],
  today: string,
): number {
  // A flight west can put one on tomorrow's date; only a wrong clock puts it later.
  const last = done.find(({ localDate }) => daysBetween(today, localDate) <= 1);
  const daysSince = last
    ? Math.max(0, daysBetween(last.localDate, today))
    : Infinity;
  return Math.max(0, 7 - daysSince);
}
