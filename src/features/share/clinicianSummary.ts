// Share View and its PDF both show this, so they cannot disagree.
import { createSelector } from '@reduxjs/toolkit';
import { correctMeaning } from '../../constants/labels';
import { planProgress } from '../../domain/plan/course';
import { progressLabel } from '../../domain/plan/planLabels';
import { reportOn } from '../../domain/progress/periods';
import type { Figure, Trend } from '../../domain/progress/trends';
import {
  firstReportedDay,
  reportOnWeeks,
  type WeekReport,
} from '../../domain/progress/weeks';
import {
  selectCheckIns,
  selectCourse,
  selectSessions,
  selectToday,
  selectTrends,
} from '../../store/selectors';
import type { RootState } from '../../store/slices';
import type { SessionOverview } from '../../types/records';
import { formatFullDay } from '../../utils/dateFormat';
import { floorToTenth, formatDegrees } from '../../utils/format';
import {
  adherenceFigures,
  checkInFigures,
  planFigures,
  techniqueFigures,
} from './findings';

const SESSIONS_LISTED = 10;

export const MEANINGS = [
  'Degrees are the probe’s tilt from rest, not muscle strength, and are compared only within a position.',
  'Then and now cover the whole history. All else is of these dates, today included.',
  'A test is called higher or lower only beyond day-to-day variation.',
  'Adherence counts days with a completed session. Prescribed sessions leave out tests, and extra sessions on a day.',
  'A week’s lift and hold are typical of its training.',
  'A push went down, and was no cough. A hold that was not let go stayed over 2° up.',
  correctMeaning(),
];

export type WeekRow = Record<
  'week' | 'days' | 'sessions' | 'lift' | 'hold' | 'pushes',
  string
>;

export interface ClinicianSummary {
  dates: string;
  /** What a clinician asks first, in that order. */
  answers: Figure[];
  figures: Figure[];
  /** Those with two results or more in the period. */
  charts: Trend[];
  weeks: WeekRow[];
  latest: SessionOverview[];
}

function weekRow(week: WeekReport): WeekRow {
  const { typicalLiftDeg, typicalHoldSec } = week;
  const progress = planProgress(week.days);
  return {
    week: formatFullDay(week.firstDay),
    days: `${week.trainedDays.length} of ${week.days.length}`,
    sessions:
      progress.prescribed > 0
        ? `${progressLabel(progress)} prescribed`
        : `${week.completedCount} completed`,
    lift:
      typicalLiftDeg === null
        ? '–'
        : `${formatDegrees(typicalLiftDeg)} ${week.position}`,
    hold:
      typicalHoldSec === null
        ? '–'
        : `${floorToTenth(typicalHoldSec)} of ${week.plannedHoldSec} s`,
    pushes: week.sessions.length > 0 ? String(week.pushCount) : '–',
  };
}

export const selectSummary = createSelector(
  [
    selectSessions,
    selectCheckIns,
    selectTrends,
    selectCourse,
    selectToday,
    (_: RootState, weeks: number) => weeks,
  ],
  (sessions, checkIns, trends, course, today, weekCount): ClinicianSummary => {
    const report = reportOn(sessions, weekCount, today);
    const weeks = reportOnWeeks(
      report.sessions,
      course,
      firstReportedDay(report, course),
      today,
    );
    return {
      dates: `${formatFullDay(report.firstDay)} to ${formatFullDay(today)}`,
      answers: [
        ...trends,
        ...planFigures(course, weeks, today),
        ...techniqueFigures(report.sessions),
      ],
      figures: [
        ...adherenceFigures(report, weekCount),
        ...checkInFigures(
          checkIns.filter(({ localDate }) => localDate >= report.firstDay),
        ),
      ],
      charts: trends
        .map(trend => ({
          ...trend,
          points: trend.points.filter(({ day }) => day >= report.firstDay),
        }))
        .filter(({ points }) => points.length > 1),
      weeks: report.sessions.length > 0 ? weeks.map(weekRow) : [],
      latest: report.sessions.slice(0, SESSIONS_LISTED),
    };
  },
);
