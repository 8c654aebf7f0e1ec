import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { LinePair } from '../../components/LinePair';
import type { WeekReport } from '../../domain/progress/weeks';
import { formatShortDay } from '../../utils/dateFormat';
import { floorToTenth, formatDegrees } from '../../utils/format';

export function WeeklyTable({ weeks }: { weeks: WeekReport[] }): ReactNode {
  return (
    <Card title="Week by week">
      <AppText color="softText">
        Lift and hold are typical of that week’s training, without tests.
      </AppText>
      {weeks.map(week => (
        <Fragment key={week.firstDay}>
          <Divider />
          <View accessible>
            <LinePair
              strong
              left={formatShortDay(week.firstDay, week.firstDay)}
              right={`${week.trainedDays.length} of ${week.days.length} days`}
            />
            <LinePair
              left={`${week.completedCount} completed`}
              right={`${week.pushCount} pushed`}
            />
            {week.typicalLiftDeg !== null && (
              <LinePair
                left={`Lift ${formatDegrees(week.typicalLiftDeg)} ${week.position}`}
                right={`Hold ${floorToTenth(week.typicalHoldSec ?? 0)} of ${week.plannedHoldSec} s`}
              />
            )}
          </View>
        </Fragment>
      ))}
    </Card>
  );
}
