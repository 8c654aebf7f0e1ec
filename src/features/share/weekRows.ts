import { createSelector } from '@reduxjs/toolkit';
import { planProgress } from '../../domain/plan/course';
import { progressLabel } from '../../domain/plan/planLabels';
import {
  firstReportedDay,
  reportOnWeeks,
  type WeekReport,
} from '../../domain/progress/weeks';
import { selectCourse, selectPeriod, selectToday } from '../../store/selectors';
import { formatFullDay } from '../../utils/dateFormat';
import { floorToTenth, formatDegrees } from '../../utils/format';

export type WeekRow = Record<
  'week' | 'days' | 'sessions' | 'lift' | 'hold' | 'pushes',
  string
>;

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

export const selectWeekRows = createSelector(
  [selectPeriod, selectCourse, selectToday],
  (report, course, today): WeekRow[] =>
    report.sessions.length === 0
      ? []
      : reportOnWeeks(
          report.sessions,
          course,
          firstReportedDay(report, course),
          today,
        ).map(weekRow),
);
