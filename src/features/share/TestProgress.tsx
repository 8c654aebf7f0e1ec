import type { ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { HStack } from '../../components/HStack';
import { StatRow } from '../../components/StatRow';
import { peakChangeDeg } from '../../domain/progress/selfTests';
import { useFormatDay } from '../../hooks/useFormatDay';
import { useAppSelector } from '../../hooks/useStore';
import { selectTests } from '../../store/selectors';
import type { SessionOverview } from '../../types/records';
import { formatDegrees, formatSignedDegrees } from '../../utils/format';
import { TestChart } from '../charts/TestChart';
import { TestTrend } from '../charts/TestTrend';

/** Her first test and her latest, whatever the period. The chart has the period's own. */
export function TestProgress({
  testsInPeriod,
}: {
  testsInPeriod: readonly SessionOverview[];
}): ReactNode {
  const tests = useAppSelector(selectTests);
  const formatDay = useFormatDay();
  if (tests.length < 2) return <TestTrend tests={tests} />;
  const [latest, first] = [tests[0], tests[tests.length - 1]];
  const changeDeg = peakChangeDeg(latest, first);
  return (
    <Card title="Self-Test peak">
      <HStack>
        <AppText variant="large" color={changeDeg > 0 ? 'good' : 'text'}>
          {formatSignedDegrees(changeDeg)}
        </AppText>
        <AppText color="softText" fill>
          since the first test
        </AppText>
      </HStack>
      <StatRow
        values={{
          [`First, ${formatDay(first.localDate)}`]: formatDegrees(
            first.maxPeakDeg,
          ),
          [`Latest, ${formatDay(latest.localDate)}`]: formatDegrees(
            latest.maxPeakDeg,
          ),
        }}
      />
      {testsInPeriod.length > 1 && <TestChart tests={testsInPeriod} />}
    </Card>
  );
}
