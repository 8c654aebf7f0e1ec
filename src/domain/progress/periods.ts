import type { Session } from '../../types/records';
import { daysAfter, daysBetween, mondayOf } from './calendar';

export interface Adherence {
  daysTrained: number;
  days: number;
  percent: number;
}

export interface PeriodReport {
  firstDay: string;
  sessions: Session[];
  completedCount: number;
  endedEarlyCount: number;
  adherence: Adherence;
  /** Null unless she began after the period did. */
  sinceFirstSession: Adherence | null;
}

function between(
  sessions: readonly Session[],
  firstDay: string,
  lastDay: string,
): Session[] {
  return sessions.filter(
    ({ localDate }) => localDate >= firstDay && localDate <= lastDay,
  );
}

/** Latest day first. After a flight west that is not the order in which she trained. */
export function inCalendarOrder(sessions: readonly Session[]): Session[] {
  return [...sessions].sort(
    (a, b) =>
      Number(a.localDate < b.localDate) - Number(a.localDate > b.localDate) ||
      b.startedAt - a.startedAt,
  );
}

export function countThisWeek(
  sessions: readonly Session[],
  today: string,
): number {
  const monday = mondayOf(today);
  return between(sessions, monday, daysAfter(monday, 6)).length;
}

/** The `weeks` that end today. */
export function reportOn(
  allSessions: readonly Session[],
  weeks: number,
  today: string,
): PeriodReport {
  const firstDay = daysAfter(today, 1 - weeks * 7);
  // After a flight west a session can bear tomorrow's date. It counts as today's.
  const sessions = between(allSessions, firstDay, daysAfter(today, 1));
  const dayTrained = ({ localDate }: Session): string =>
    localDate > today ? today : localDate;
  const completed = sessions.filter(session => session.status === 'completed');
  const daysTrained = new Set(completed.map(dayTrained)).size;

  const adherenceFrom = (day: string): Adherence => {
    const days = daysBetween(day, today) + 1;
    return {
      daysTrained,
      days,
      percent: Math.round((daysTrained * 100) / days),
    };
  };
  const [beganOn] = sessions.map(dayTrained).sort();
  const beganInside =
    beganOn && allSessions.every(session => session.localDate > firstDay);

  return {
    firstDay,
    sessions,
    completedCount: completed.length,
    endedEarlyCount: sessions.length - completed.length,
    adherence: adherenceFrom(firstDay),
    sinceFirstSession: beganInside ? adherenceFrom(beganOn) : null,
  };
}
