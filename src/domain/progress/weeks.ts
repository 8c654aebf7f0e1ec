import { ROUTINES } from '../../constants/routines';
import type { SessionOverview } from '../../types/records';
import { daysAfter, daysBetween, mondayOf } from './calendar';
import { dayTrained, isCompleted, sessionsBetween } from './periods';
import { typicalLiftOf, typicalOver } from './repStats';

export interface WeekReport {
  /** Monday, unless the period starts later. */
  firstDay: string;
  /** How many of its days fall in the period. */
  days: number;
  /** The days with a completed session. */
  trainedDays: string[];
  completedCount: number;
  endedEarlyCount: number;
  /** Of training alone: a test's lifts are harder and shorter. */
  typicalLiftDeg: number | null;
  typicalHoldSec: number | null;
  plannedHoldSec: number | null;
  pushCount: number;
}

/** From `firstDay` to the Sunday after it, or to today. */
export function reportOnWeek(
  allSessions: readonly SessionOverview[],
  firstDay: string,
  today: string,
): WeekReport {
  const sunday = daysAfter(mondayOf(firstDay), 6);
  const isCurrent = sunday >= today;
  const sessions = sessionsBetween(
    allSessions,
    firstDay,
    isCurrent ? daysAfter(today, 1) : sunday,
  );
  const completed = sessions.filter(isCompleted);
  const training = sessions.filter(session => session.type === 'training');
  return {
    firstDay,
    days: daysBetween(firstDay, isCurrent ? today : sunday) + 1,
    trainedDays: [
      ...new Set(completed.map(session => dayTrained(session, today))),
    ],
    completedCount: completed.length,
    endedEarlyCount: sessions.length - completed.length,
    typicalLiftDeg: typicalLiftOf(training),
    typicalHoldSec: typicalOver(
      training,
      session => session.stats.typicalHoldSec,
    ),
    plannedHoldSec: typicalOver(
      training,
      session => ROUTINES[session.routine].holdMs / 1000,
    ),
    pushCount: sessions.reduce(
      (total, session) => total + session.stats.pushCount,
      0,
    ),
  };
}

/** Oldest first, with the weeks that she missed. */
export function reportOnWeeks(
  sessions: readonly SessionOverview[],
  firstDay: string,
  today: string,
): WeekReport[] {
  const weeks: WeekReport[] = [];
  for (let day = firstDay; day <= today; day = daysAfter(mondayOf(day), 7)) {
    weeks.push(reportOnWeek(sessions, day, today));
  }
  return weeks;
}
