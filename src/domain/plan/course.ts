import type { Course, Plan, SessionOverview } from '../../types/records';
import { daysAfter, daysBetween } from '../progress/calendar';
import { dayTrained, isCompleted } from '../progress/periods';

/** A plan that follows no plan starts at week 1. Null removes hers. */
export function withPlan(
  course: Course | undefined,
  plan: Plan | null,
  today: string,
): Course {
  const sessionsPerDay = plan?.sessionsPerDay ?? 0;
  const earlier = Object.entries(course?.prescribed ?? {}).filter(
    ([day]) => day < today,
  );
  const isChange =
    sessionsPerDay !== prescribedOn(course, daysAfter(today, -1));
  return {
    plan,
    startedOn:
      course?.plan && course.startedOn < today ? course.startedOn : today,
    prescribed: {
      ...Object.fromEntries(earlier),
      ...(isChange && { [today]: sessionsPerDay }),
    },
  };
}

/** 0 on a day with no plan. */
export function prescribedOn(course: Course | undefined, day: string): number {
  const since = Object.keys(course?.prescribed ?? {})
    .filter(from => from <= day)
    .sort()
    .pop();
  return course && since ? course.prescribed[since] : 0;
}

export function courseWeek({ startedOn }: Course, today: string): number {
  return Math.max(0, Math.floor(daysBetween(startedOn, today) / 7)) + 1;
}

/** Training on one day. A test is not one of the day's sessions. */
export interface TrainingDay {
  day: string;
  prescribed: number;
  completed: number;
  endedEarly: number;
}

export function trainingDays(
  sessions: readonly SessionOverview[],
  course: Course | undefined,
  days: string[],
  today: string,
): TrainingDay[] {
  const byDay = new Map(
    days.map(day => [
      day,
      {
        day,
        prescribed: prescribedOn(course, day),
        completed: 0,
        endedEarly: 0,
      },
    ]),
  );
  for (const session of sessions) {
    const day = byDay.get(dayTrained(session, today));
    if (day && session.type === 'training') {
      day[isCompleted(session) ? 'completed' : 'endedEarly']++;
    }
  }
  return [...byDay.values()];
}

export interface PlanProgress {
  prescribed: number;
  done: number;
  /** Prescribed sessions that she began, and ended early. */
  inPart: number;
}

/** Extra sessions on one day do not make up for another day. */
export function planProgress(days: readonly TrainingDay[]): PlanProgress {
  const progress = { prescribed: 0, done: 0, inPart: 0 };
  for (const { prescribed, completed, endedEarly } of days) {
    const done = Math.min(prescribed, completed);
    progress.prescribed += prescribed;
    progress.done += done;
    progress.inPart += Math.min(prescribed - done, endedEarly);
  }
  return progress;
}

/** Without a plan, one session makes a day. */
export function isDayDone({ prescribed, completed }: TrainingDay): boolean {
  return completed >= Math.max(1, prescribed);
}
