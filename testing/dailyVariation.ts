import { randomNormal } from 'd3-random';
import { testProgress } from '../src/domain/progress/selfTests';
import { dice } from './dice';

/** Of women whose weekly tests vary by a tenth and never truly change, the share told of a gain. */
export function falseGainPct(seed, women) {
  const { between, random } = dice(seed);
  const variation = randomNormal.source(random)(1, 0.1);
  const verdicts = Array.from({ length: women }, () => {
    const trueDeg = between(2, 12);
    const tests = Array.from({ length: 12 }, () => ({
      maxPeakDeg: trueDeg * variation(),
    }));
    return testProgress(tests).verdict;
  });
  return (
    (100 * verdicts.filter(verdict => verdict === 'higher').length) / women
  );
}
