import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { AppText } from '../../components/AppText';
import { peakChangeDeg } from '../../domain/progress/selfTests';
import { useFormatDay } from '../../hooks/useFormatDay';
import { useAppSelector } from '../../hooks/useStore';
import { selectTests } from '../../store/selectors';
import type { Session } from '../../types/records';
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

export function TestComparison({ test }: { test: Session }): ReactNode {
  const formatDay = useFormatDay();
  const previous = useAppSelector(selectTests).find(
    other => other.startedAt < test.startedAt,
  );
  const completed = test.status === 'completed';
  if (!completed || !previous) {
    return (
      <Card>
        <AppText color="softText">
          {completed
            ? 'This is your first test. The next one will be compared with it.'
            : 'This test ended early, so it is not compared with the others.'}
        </AppText>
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
