import type { ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { testProgress, testsByPosition } from '../../domain/progress/selfTests';
import { positionLabel } from '../../domain/progress/sessionLabels';
import type { SessionOverview } from '../../types/records';
import { formatDegrees, formatSignedDegrees } from '../../utils/format';
import { CHANGE_COLORS } from './changeColor';
import { TestChart } from './TestChart';

function PositionTrend({
  tests,
}: {
  tests: readonly SessionOverview[];
}): ReactNode {
  const progress = testProgress(tests);
  const title = `Self-Test peak, ${positionLabel(tests[0])}`;
  if (!progress) {
    return (
      <Card title={title}>
        <AppText variant="large">{formatDegrees(tests[0].maxPeakDeg)}</AppText>
        <AppText color="softText">A second test starts the trend.</AppText>
      </Card>
    );
  }
  const { fromDeg, toDeg, changeDeg, verdict, testsEach } = progress;
  return (
    <Card title={title}>
      <AppText
        variant="large"
        color={CHANGE_COLORS[verdict]}
      >{`${formatDegrees(fromDeg)} to ${formatDegrees(toDeg)}`}</AppText>
      <AppText color="softText">
        {`${formatSignedDegrees(changeDeg)}, ${verdict}. ${testsEach > 1 ? 'The first three tests and the latest three.' : 'The first test and the latest.'}`}
      </AppText>
      <TestChart tests={tests} />
    </Card>
  );
}

/** `tests` are her results, latest first. */
export function TestTrend({
  tests,
}: {
  tests: readonly SessionOverview[];
}): ReactNode {
  if (tests.length === 0) {
    return (
      <Card title="Self-Test peak">
        <AppText color="softText">No Self-Test result to show.</AppText>
      </Card>
    );
  }
  return testsByPosition(tests).map(alike => (
    <PositionTrend key={alike[0].id} tests={alike} />
  ));
}
