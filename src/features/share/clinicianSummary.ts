// Share View and its PDF both show this, so they cannot disagree.
import { createSelector } from '@reduxjs/toolkit';
import { correctMeaning } from '../../constants/labels';
import { trainingDays } from '../../domain/plan/course';
import { daysFrom } from '../../domain/progress/calendar';
import type { Figure, Trend } from '../../domain/progress/trends';
import { firstReportedDay } from '../../domain/progress/weeks';
import {
  selectCheckIns,
  selectCourse,
  selectPeriod,
  selectToday,
  selectTrends,
} from '../../store/selectors';
import type { RootState } from '../../store/slices';
import type { SessionOverview } from '../../types/records';
import { formatFullDay } from '../../utils/dateFormat';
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

export interface ClinicianSummary {
  dates: string;
  /** What a clinician asks first, in that order. */
  answers: Figure[];
  figures: Figure[];
  /** Those with two results or more in the period. */
  charts: Trend[];
  latest: SessionOverview[];
}

export const selectSummary = createSelector(
  [
    selectPeriod,
    selectCheckIns,
    selectTrends,
    selectCourse,
    selectToday,
    (_: RootState, weeks: number) => weeks,
  ],
  (report, checkIns, trends, course, today, weekCount): ClinicianSummary => {
    const days = trainingDays(
      report.sessions,
      course,
      daysFrom(firstReportedDay(report, course), today),
      today,
    );
    return {
      dates: `${formatFullDay(report.firstDay)} to ${formatFullDay(today)}`,
      answers: [
        ...trends,
        ...planFigures(course, days, today),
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
      latest: report.sessions.slice(0, SESSIONS_LISTED),
    };
  },
);
