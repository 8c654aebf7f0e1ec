import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { AppText } from '../../components/AppText';
import { inPosition, positionOf } from '../../domain/plan/sessionPlan';
import { type LiftChange, liftChange } from '../../domain/progress/liftChange';
import { isTestResult } from '../../domain/progress/selfTests';
import { positionLabel } from '../../domain/progress/sessionLabels';
import { useFormatDay } from '../../hooks/useFormatDay';
import { useAppSelector } from '../../hooks/useStore';
import { selectTests } from '../../store/selectors';
import type { SessionOverview } from '../../types/records';
import {
  formatDegrees,
  formatSeconds,
  formatSignedDegrees,
} from '../../utils/format';
import { CHANGE_COLORS } from '../charts/changeColor';

const MEANINGS: Record<LiftChange['verdict'], string> = {
  higher: 'Your peak lift is higher than last time.',
  lower:
    'Your peak lift is lower than last time. The trend over several weeks says more.',
  'about the same':
    'That is about the same. Results vary this much from day to day.',
};

function whyNotCompared(test: SessionOverview): string {
  if (isTestResult(test)) {
    return `This is your first test ${positionLabel(test)}. The next in that position will be compared with it.`;
  }
  return test.status === 'completed'
    ? 'This test measured no clear lift, so it is not counted as a result. Check the trainer’s position and try again.'
    : 'This test ended early, so it is not compared with the others.';
}

export function TestComparison({ test }: { test: SessionOverview }): ReactNode {
  const formatDay = useFormatDay();
  const previous = inPosition(
    useAppSelector(selectTests),
    positionOf(test),
  ).find(other => other.startedAt < test.startedAt);
  if (!isTestResult(test) || !previous) {
    return (
      <Card>
        <AppText color="softText">{whyNotCompared(test)}</AppText>
      </Card>
    );
  }
  const { changeDeg, verdict } = liftChange(
    [previous.maxPeakDeg],
    [test.maxPeakDeg],
  );
  return (
    <Card title="Since your previous test">
      <AppText variant="large" color={CHANGE_COLORS[verdict]}>
        {formatSignedDegrees(changeDeg)}
      </AppText>
      <AppText>{MEANINGS[verdict]}</AppText>
      <AppText color="softText">
        {formatDay(previous.localDate)}: peak{' '}
        {formatDegrees(previous.maxPeakDeg)}, best hold{' '}
        {formatSeconds(previous.bestHoldSec)}
      </AppText>
    </Card>
  );
}
