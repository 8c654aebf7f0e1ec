// Days are YYYY-MM-DD on her own calendar. As text they sort, and no clock change moves them.
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

export function dayOf(moment: Date | number): string {
  return lightFormat(moment, 'yyyy-MM-dd');
}

export function daysAfter(day: string, count: number): string {
  return dayOf(addDays(parseISO(day), count));
}

export function daysBetween(from: string, to: string): number {
  return differenceInCalendarDays(parseISO(to), parseISO(from));
}

export function mondayOf(day: string): string {
  return dayOf(startOfISOWeek(parseISO(day)));
}
