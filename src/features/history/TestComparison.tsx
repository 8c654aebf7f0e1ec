import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { Words } from '../../components/Words';
import { peakChangeDeg } from '../../domain/progress/selfTests';
import { useDayInWords } from '../../hooks/useDayInWords';
import { useStoreValue } from '../../hooks/useStore';
import { selectTests } from '../../store/selectors';
import type { Session } from '../../types/records';
import { degrees, seconds, signedDegrees } from '../../utils/figures';

function meaningOf(changeDeg: number): string {
  if (changeDeg > 0) return 'Your peak lift is higher than last time.';
  return changeDeg === 0
    ? 'Your peak lift is the same as last time.'
    : 'Results vary from day to day. The trend over several weeks says more.';
}

export function TestComparison({ test }: { test: Session }): ReactNode {
  const inWords = useDayInWords();
  const previous = useStoreValue(selectTests).find(
    other => other.startedAt < test.startedAt,
  );
  const completed = test.status === 'completed';
  if (!completed || !previous) {
    return (
      <Card>
        <Words color="softText">
          {completed
            ? 'This is your first test. The next one will be compared with it.'
            : 'This test ended early, so it is not compared with the others.'}
        </Words>
      </Card>
    );
  }
  const changeDeg = peakChangeDeg(test, previous);
  return (
    <Card title="Since your previous test">
      <Words look="large" color={changeDeg > 0 ? 'good' : 'text'}>
        {signedDegrees(changeDeg)}
      </Words>
      <Words>{meaningOf(changeDeg)}</Words>
      <Words look="small" color="softText">
        {inWords(previous.localDate)}: peak {degrees(previous.maxPeakDeg)}, best
        hold {seconds(previous.bestHoldSec)}
      </Words>
    </Card>
  );
}
