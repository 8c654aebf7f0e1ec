import type { ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { HStack } from '../../components/HStack';
import { peakChangeDeg } from '../../domain/progress/selfTests';
import { useFormatDay } from '../../hooks/useFormatDay';
import type { SessionOverview } from '../../types/records';
import { formatDegrees, formatSignedDegrees } from '../../utils/format';
import { TestChart } from './TestChart';

/** `tests` are her results, latest first. */
export function TestTrend({
  tests,
}: {
  tests: readonly SessionOverview[];
}): ReactNode {
  const formatDay = useFormatDay();
  if (tests.length === 0) {
    return (
      <Card title="Self-Test peak">
        <AppText color="softText">No Self-Test result to show.</AppText>
      </Card>
    );
  }
  const [latest, previous] = tests;
  return (
    <Card title="Self-Test peak">
      <HStack>
        <AppText variant="large">{formatDegrees(latest.maxPeakDeg)}</AppText>
        <AppText variant="small" color="softText" fill>
          {previous
            ? `${formatSignedDegrees(peakChangeDeg(latest, previous))} since the previous test`
            : `${formatDay(latest.localDate)}. A second test starts the trend.`}
        </AppText>
      </HStack>
      {previous && <TestChart tests={tests} />}
    </Card>
  );
}
