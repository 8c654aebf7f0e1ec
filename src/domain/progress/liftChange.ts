import { roundToTenth } from '../../utils/format';

// A test varies by about a tenth from day to day. The mean of several varies less.
const LEAST_PCT = { oneResult: 30, means: 20 };
const LEAST_DEG = 1;
export const RESULTS_IN_A_MEAN = 3;

export interface LiftChange {
  fromDeg: number;
  toDeg: number;
  changeDeg: number;
  verdict: 'higher' | 'lower' | 'about the same';
}

const meanDeg = (degs: readonly number[]): number =>
  roundToTenth(degs.reduce((sum, deg) => sum + deg, 0) / degs.length);

/** Calls a change higher or lower only if it is larger than her usual variation. */
export function liftChange(
  before: readonly number[],
  after: readonly number[],
): LiftChange {
  const [fromDeg, toDeg] = [meanDeg(before), meanDeg(after)];
  const changeDeg = roundToTenth(toDeg - fromDeg);
  const areMeans = Math.min(before.length, after.length) >= RESULTS_IN_A_MEAN;
  const leastDeg = Math.max(
    LEAST_DEG,
    (fromDeg * LEAST_PCT[areMeans ? 'means' : 'oneResult']) / 100,
  );
  const direction = changeDeg > 0 ? 'higher' : 'lower';
  return {
    fromDeg,
    toDeg,
    changeDeg,
    verdict: Math.abs(changeDeg) >= leastDeg ? direction : 'about the same',
  };
}
