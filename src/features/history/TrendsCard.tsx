import { Fragment, type ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { timeAxisOf } from '../../domain/charts/trendPlot';
import { useAppSelector } from '../../hooks/useStore';
import { selectAllCheckIns, selectTrends } from '../../store/selectors';
import { Finding } from '../charts/Finding';
import { TrendChart } from '../charts/TrendChart';

export function TrendsCard({
  onOpenCheckIns,
}: {
  onOpenCheckIns: () => void;
}): ReactNode {
  const trends = useAppSelector(selectTrends);
  const hasCheckIns = useAppSelector(selectAllCheckIns).length > 0;
  return (
    <Card>
      {trends.length === 0 && (
        <AppText color="softText">No Self-Test result to show.</AppText>
      )}
      {trends.map(trend => (
        <Fragment key={trend.title}>
          <Finding {...trend} />
          {trend.points.length > 1 && (
            <TrendChart
              trend={trend}
              axis={timeAxisOf(trends)}
              isShort={trends.length > 1}
            />
          )}
        </Fragment>
      ))}
      {hasCheckIns && <Row label="Check-ins" onPress={onOpenCheckIns} />}
    </Card>
  );
}
