import type { ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { testProgress } from '../../domain/progress/selfTests';
import type { SessionOverview } from '../../types/records';
import { formatDegrees, formatSignedDegrees } from '../../utils/format';
import { CHANGE_COLORS } from './changeColor';
import { TestChart } from './TestChart';

/** `tests` are her results, latest first. */
export function TestTrend({
  tests,
}: {
  tests: readonly SessionOverview[];
}): ReactNode {
  const progress = testProgress(tests);
  if (!progress) {
    return (
      <Card title="Self-Test peak">
        {tests[0] && (
          <AppText variant="large">
            {formatDegrees(tests[0].maxPeakDeg)}
          </AppText>
        )}
        <AppText color="softText">
          {tests[0]
            ? 'A second test starts the trend.'
            : 'No Self-Test result to show.'}
        </AppText>
      </Card>
    );
  }
  const { fromDeg, toDeg, changeDeg, verdict, testsEach } = progress;
  return (
    <Card title="Self-Test peak">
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
