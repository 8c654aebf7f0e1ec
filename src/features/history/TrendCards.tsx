import type { ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { timeAxisOf } from '../../domain/charts/trendPlot';
import { useAppSelector } from '../../hooks/useStore';
import { selectTrends } from '../../store/selectors';
import { Finding } from '../charts/Finding';
import { TrendChart } from '../charts/TrendChart';

export function TrendCards(): ReactNode {
  const trends = useAppSelector(selectTrends);
  if (trends.length === 0) {
    return (
      <Card title="Self-Test peak">
        <AppText color="softText">No Self-Test result to show.</AppText>
      </Card>
    );
  }
  return trends.map(trend => (
    <Card key={trend.title}>
      <Finding {...trend} />
      {trend.points.length > 1 && (
        <TrendChart trend={trend} axis={timeAxisOf(trends)} />
      )}
    </Card>
  ));
}
