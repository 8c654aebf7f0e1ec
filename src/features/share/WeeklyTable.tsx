import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Table } from '../../components/Table';
import type { WeekReport } from '../../domain/progress/weeks';
import { formatShortDay } from '../../utils/dateFormat';
import { floorToTenth, formatDegrees } from '../../utils/format';

const COLUMNS = {
  Week: 50,
  Days: 34,
  Sessions: 58,
  Lift: 38,
  Hold: 48,
  Push: 34,
};

function cellsOf(week: WeekReport): string[] {
  return [
    formatShortDay(week.firstDay),
    `${week.trainedDays.length}/${week.days.length}`,
    `${week.completedCount}${week.endedEarlyCount ? ` (+${week.endedEarlyCount})` : ''}`,
    week.typicalLiftDeg === null
      ? '–'
      : `${formatDegrees(week.typicalLiftDeg)} ${week.position}`,
    week.typicalHoldSec === null
      ? '–'
      : `${floorToTenth(week.typicalHoldSec)} of ${week.plannedHoldSec} s`,
    isMissed(week) ? '–' : String(week.pushCount),
  ];
}

function isMissed(week: WeekReport): boolean {
  return week.completedCount + week.endedEarlyCount === 0;
}

/** In no card, because six columns need a small phone's whole width. */
export function WeeklyTable({ weeks }: { weeks: WeekReport[] }): ReactNode {
  return (
    <View>
      <AppText variant="kicker" color="softText" role="heading">
        Week by week
      </AppText>
      <Table
        label="Week by week"
        columns={COLUMNS}
        rows={weeks.map(week => ({
          cells: cellsOf(week),
          color: isMissed(week) ? 'accent' : 'text',
        }))}
      />
      <AppText variant="small" color="softText">
        Sessions in brackets ended early. Lift and hold are the median of that
        week’s training, without tests. Push counts reps that went down, and no
        cough.
      </AppText>
    </View>
  );
}
