import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { AppText } from '../../components/AppText';
import { isTestResult, peakChangeDeg } from '../../domain/progress/selfTests';
import { useFormatDay } from '../../hooks/useFormatDay';
import { useAppSelector } from '../../hooks/useStore';
import { selectTests } from '../../store/selectors';
import type { SessionOverview } from '../../types/records';
import {
  formatDegrees,
  formatSeconds,
  formatSignedDegrees,
} from '../../utils/format';

function meaningOf(changeDeg: number): string {
  if (changeDeg > 0) return 'Your peak lift is higher than last time.';
  return changeDeg === 0
    ? 'Your peak lift is the same as last time.'
    : 'Results vary from day to day. The trend over several weeks says more.';
}

function whyNotCompared(test: SessionOverview): string {
  if (isTestResult(test)) {
    return 'This is your first test. The next one will be compared with it.';
  }
  return test.status === 'completed'
    ? 'This test measured no clear lift, so it is not counted as a result. Check the trainer’s position and try again.'
    : 'This test ended early, so it is not compared with the others.';
}

export function TestComparison({ test }: { test: SessionOverview }): ReactNode {
  const formatDay = useFormatDay();
  const previous = useAppSelector(selectTests).find(
    other => other.startedAt < test.startedAt,
  );
  if (!isTestResult(test) || !previous) {
    return (
      <Card>
        <AppText color="softText">{whyNotCompared(test)}</AppText>
      </Card>
    );
  }
  const changeDeg = peakChangeDeg(test, previous);
  return (
    <Card title="Since your previous test">
      <AppText variant="large" color={changeDeg > 0 ? 'good' : 'text'}>
        {formatSignedDegrees(changeDeg)}
      </AppText>
      <AppText>{meaningOf(changeDeg)}</AppText>
      <AppText variant="small" color="softText">
        {formatDay(previous.localDate)}: peak{' '}
        {formatDegrees(previous.maxPeakDeg)}, best hold{' '}
        {formatSeconds(previous.bestHoldSec)}
      </AppText>
    </Card>
  );
}
