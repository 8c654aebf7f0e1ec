import { planProgress, type TrainingDay } from '../../domain/plan/course';
import {
  planSentence,
  progressLabel,
  weekLabel,
} from '../../domain/plan/planLabels';
import { answersLabel } from '../../domain/progress/checkIns';
import type { Adherence, PeriodReport } from '../../domain/progress/periods';
import { totalOf } from '../../domain/progress/repStats';
import type { Figure } from '../../domain/progress/trends';
import type {
  CheckInRecord,
  Course,
  SessionOverview,
} from '../../types/records';
import { formatFullDay } from '../../utils/dateFormat';
import { pluralize } from '../../utils/format';

export function planFigures(
  course: Course | undefined,
  days: TrainingDay[],
  today: string,
): Figure[] {
  const progress = planProgress(days);
  const figures: Figure[] = [];
  if (progress.prescribed > 0) {
    figures.push({
      title: 'Prescribed sessions done',
      headline: progressLabel(progress),
      detail:
        progress.inPart > 0 ? `${progress.inPart} more done in part.` : '',
    });
  }
  if (course?.plan) {
    figures.push({
      title: 'Plan',
      headline: weekLabel(course, today) ?? '',
      detail: planSentence(course.plan),
    });
  }
  return figures;
}

export function techniqueFigures(sessions: SessionOverview[]): Figure[] {
  const holds = totalOf(sessions, session => session.repsDone);
  if (holds === 0) return [];
  const fast = (name: 'lifts' | 'released' | 'pushes'): number =>
    totalOf(sessions, ({ fastSet }) => fastSet?.[name] ?? 0);
  const inFastLifts = (count: number): string =>
    count > 0 ? `Also ${pluralize(count, 'fast lift')}.` : '';
  return [
    {
      title: 'Holds with a push',
      headline: `${totalOf(sessions, ({ stats }) => stats.pushCount)} of ${holds}`,
      detail: inFastLifts(fast('pushes')),
    },
    {
      title: 'Holds not let go',
      headline: `${totalOf(sessions, ({ stats }) => stats.notLetGoCount)} of ${holds}`,
      detail: inFastLifts(fast('lifts') - fast('released')),
    },
  ];
}

export function adherenceFigures(
  report: PeriodReport,
  weeks: number,
): Figure[] {
  const {
    sinceFirstSession,
    completedCount,
    withoutLiftCount,
    endedEarlyCount,
  } = report;
  const adherence = (
    title: string,
    { daysTrained, days, percent }: Adherence,
  ): Figure => ({
    title,
    headline: `${percent}%`,
    detail: `${daysTrained} of ${pluralize(days, 'day')}.`,
  });
  return [
    ...(sinceFirstSession
      ? [adherence('Adherence since the first session', sinceFirstSession)]
      : []),
    adherence(`Adherence over all ${weeks} weeks`, report.adherence),
    {
      title: 'Sessions completed',
      headline: String(completedCount),
      detail:
        `Tests included. ${endedEarlyCount ? `Another ${endedEarlyCount}` : 'None'} ended early.` +
        (withoutLiftCount > 0
          ? ` No lift was measured in ${withoutLiftCount} of the ${pluralize(completedCount, 'completed session')}.`
          : ''),
    },
  ];
}

/** `checkIns` are latest first. */
export function checkInFigures(checkIns: CheckInRecord[]): Figure[] {
  if (checkIns.length === 0) return [];
  const [latest] = checkIns;
  const painful = checkIns.filter(checkIn => checkIn.discomfort).length;
  return [
    {
      title: 'Check-ins',
      headline: String(checkIns.length),
      detail: `${painful ? `Pain or heaviness in ${painful}. ` : ''}Latest, ${formatFullDay(latest.localDate)}: ${answersLabel(latest)}.`,
    },
  ];
}
