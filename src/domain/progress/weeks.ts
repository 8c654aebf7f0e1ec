import { POSITIONS } from '../../constants/labels';
import type { Course, Position, SessionOverview } from '../../types/records';
import { type TrainingDay, trainingDays } from '../plan/course';
import { inPosition, planOf } from '../plan/sessionPlan';
import { daysAfter, daysFrom, mondayOf } from './calendar';
import {
  dayTrained,
  isCompleted,
  type PeriodReport,
  sessionsBetween,
} from './periods';
import { totalOf, typicalLiftOf, typicalOver } from './repStats';

export interface WeekReport {
  /** Monday, unless the period starts later. */
  firstDay: string;
  sessions: SessionOverview[];
  /** Those of its days that fall in the period. */
  days: TrainingDay[];
  /** The days with a completed session or test. */
  trainedDays: string[];
  completedCount: number;
  endedEarlyCount: number;
  /** Where she made most of her lifts. The next three are of training in that position alone. */
  position: Position;
  typicalLiftDeg: number | null;
  typicalHoldSec: number | null;
  plannedHoldSec: number | null;
  pushCount: number;
}

/** From `firstDay` to the Sunday after it, or to today. */
export function reportOnWeek(
  allSessions: readonly SessionOverview[],
  course: Course | undefined,
  firstDay: string,
  today: string,
): WeekReport {
  const sunday = daysAfter(mondayOf(firstDay), 6);
  const sessions = sessionsBetween(
    allSessions,
    firstDay,
    sunday < today ? sunday : daysAfter(today, 1),
  );
  const completed = sessions.filter(isCompleted);
  const allTraining = sessions.filter(session => session.type === 'training');
  const liftsIn = (position: Position): number =>
    totalOf(inPosition(allTraining, position), ({ stats }) => stats.liftCount);
  const position = POSITIONS.reduce((most, next) =>
    liftsIn(next) > liftsIn(most) ? next : most,
  );
  const training = inPosition(allTraining, position);
  return {
    firstDay,
    sessions,
    days: trainingDays(
      sessions,
      course,
      daysFrom(firstDay, sunday < today ? sunday : today),
      today,
    ),
    trainedDays: [
      ...new Set(completed.map(session => dayTrained(session, today))),
    ],
    completedCount: completed.length,
    endedEarlyCount: sessions.length - completed.length,
    position,
    typicalLiftDeg: typicalLiftOf(training),
    typicalHoldSec: typicalOver(training, ({ stats }) => stats.typicalHoldSec),
    plannedHoldSec: typicalOver(training, session => planOf(session).holdSec),
    pushCount: totalOf(sessions, ({ stats }) => stats.pushCount),
  };
}

/** Oldest first, with the weeks that she missed. */
export function reportOnWeeks(
  sessions: readonly SessionOverview[],
  course: Course | undefined,
  firstDay: string,
  today: string,
): WeekReport[] {
  const weeks: WeekReport[] = [];
  for (let day = firstDay; day <= today; day = daysAfter(mondayOf(day), 7)) {
    weeks.push(reportOnWeek(sessions, course, day, today));
  }
  return weeks;
}

/** The day of her first session or her first plan, if that is inside the period. */
export function firstReportedDay(
  { firstDay, activeFrom }: PeriodReport,
  course: Course | undefined,
): string {
  const [beganOn] = [
    activeFrom,
    ...Object.keys(course?.prescribed ?? {}),
  ].sort();
  return beganOn > firstDay ? beganOn : firstDay;
}
