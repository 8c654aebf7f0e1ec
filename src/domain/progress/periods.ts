import type { SessionOverview } from '../../types/records';
import { daysAfter, daysBetween } from './calendar';

export interface Adherence {
  daysTrained: number;
  days: number;
  percent: number;
}

export interface PeriodReport {
  firstDay: string;
  sessions: SessionOverview[];
  completedCount: number;
  endedEarlyCount: number;
  /** Completed sessions in which no rep was a lift. Adherence counts them too. */
  withoutLiftCount: number;
  adherence: Adherence;
  /** Null unless she began after the period did. */
  sinceFirstSession: Adherence | null;
  /** The period's first day, or that of her first session if that is later. */
  activeFrom: string;
}

export function sessionsBetween(
  sessions: readonly SessionOverview[],
  firstDay: string,
  lastDay: string,
): SessionOverview[] {
  return sessions.filter(
    ({ localDate }) => localDate >= firstDay && localDate <= lastDay,
  );
}

/** Latest day first. After a flight west that is not the order in which she trained. */
export function inCalendarOrder(
  sessions: readonly SessionOverview[],
): readonly SessionOverview[] {
  const isInOrder = sessions.every(
    ({ localDate }, i) => i === 0 || localDate <= sessions[i - 1].localDate,
  );
  if (isInOrder) return sessions;
  return [...sessions].sort(
    (a, b) =>
      Number(a.localDate < b.localDate) - Number(a.localDate > b.localDate) ||
      b.startedAt - a.startedAt,
  );
}

export function isCompleted(session: SessionOverview): boolean {
  return session.status === 'completed';
}

/** After a flight west a session can bear tomorrow's date. It counts as today's. */
export function dayTrained(
  { localDate }: SessionOverview,
  today: string,
): string {
  return localDate > today ? today : localDate;
}

/** The `weeks` that end today. */
export function reportOn(
  allSessions: readonly SessionOverview[],
  weeks: number,
  today: string,
): PeriodReport {
  const firstDay = daysAfter(today, 1 - weeks * 7);
  const sessions = sessionsBetween(allSessions, firstDay, daysAfter(today, 1));
  const daysOf = (list: SessionOverview[]): string[] =>
    list.map(session => dayTrained(session, today));
  const completed = sessions.filter(isCompleted);
  const daysTrained = new Set(daysOf(completed)).size;

  const adherenceFrom = (day: string): Adherence => {
    const days = daysBetween(day, today) + 1;
    return {
      daysTrained,
      days,
      percent: Math.round((daysTrained * 100) / days),
    };
  };
  const [beganOn] = daysOf(sessions).sort();
  const beganInside =
    beganOn && allSessions.every(session => session.localDate > firstDay);

  return {
    firstDay,
    sessions,
    completedCount: completed.length,
    endedEarlyCount: sessions.length - completed.length,
    withoutLiftCount: completed.filter(({ stats }) => stats.liftCount === 0)
      .length,
    adherence: adherenceFrom(firstDay),
    activeFrom: beganInside ? beganOn : firstDay,
    sinceFirstSession: beganInside ? adherenceFrom(beganOn) : null,
  };
}
