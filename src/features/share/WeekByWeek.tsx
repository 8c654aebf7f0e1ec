import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { LinePair } from '../../components/LinePair';
import { useAppSelector } from '../../hooks/useStore';
import { selectWeekRows, type WeekRow } from './weekRows';

function ReportedWeek({
  week,
  days,
  sessions,
  lift,
  hold,
  pushes,
}: WeekRow): ReactNode {
  return (
    <>
      <Divider />
      <View testID="week" accessible>
        <LinePair strong left={week} right={`Days ${days}`} />
        <LinePair left={sessions} right={`Pushes ${pushes}`} />
        <LinePair left={`Lift ${lift}`} right={`Hold ${hold}`} />
      </View>
    </>
  );
}

export function WeekByWeek({ weeks }: { weeks: number }): ReactNode {
  const rows = useAppSelector(state => selectWeekRows(state, weeks));
  return (
    rows.length > 0 && (
      <Card title="Week by week">
        {rows.map(row => (
          <ReportedWeek key={row.week} {...row} />
        ))}
      </Card>
    )
  );
}
