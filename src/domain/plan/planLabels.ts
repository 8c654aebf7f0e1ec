import type { Course, Plan, SessionPlan } from '../../types/records';
import { pluralize } from '../../utils/format';
import { positionLabel } from '../progress/sessionLabels';
import { courseWeek, type PlanProgress } from './course';
import { planMinutes } from './sessionPlan';

export function holdsLabel({ holds, holdSec }: SessionPlan): string {
  return `${pluralize(holds, 'hold')} of ${holdSec} s`;
}

export function exercisesLabel(plan: SessionPlan): string {
  return (
    holdsLabel(plan) +
    (plan.fastLifts ? `, then ${pluralize(plan.fastLifts, 'fast lift')}` : '')
  );
}

export function durationLabel(plan: SessionPlan): string {
  return `About ${pluralize(planMinutes(plan), 'minute')}`;
}

export function planSentence(plan: Plan): string {
  const often =
    ['once', 'twice'][plan.sessionsPerDay - 1] ??
    `${plan.sessionsPerDay} times`;
  return `${exercisesLabel(plan)}, ${positionLabel(plan)}, ${often} a day.`;
}

/** Null without a plan. */
export function weekLabel(
  course: Course | undefined,
  today: string,
): string | null {
  if (!course?.plan) return null;
  const week = courseWeek(course, today);
  return week > course.plan.weeks
    ? `Week ${week}`
    : `Week ${week} of ${course.plan.weeks}`;
}

export function progressLabel({ done, prescribed }: PlanProgress): string {
  return `${done} of ${prescribed}`;
}
