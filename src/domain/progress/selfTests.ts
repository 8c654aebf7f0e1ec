import { MIN_LIFT_DEG } from '../../constants/limits';
import type { SessionOverview } from '../../types/records';
import { inPosition, positionOf } from '../plan/sessionPlan';
import { type LiftChange, liftChange, RESULTS_IN_A_MEAN } from './liftChange';

/** A test that ended early, or measured no lift, is no result. */
export function isTestResult({
  type,
  status,
  maxPeakDeg,
}: SessionOverview): boolean {
  return (
    type === 'test' && status === 'completed' && maxPeakDeg >= MIN_LIFT_DEG
  );
}

export function testResults(
  sessions: readonly SessionOverview[],
): SessionOverview[] {
  return sessions.filter(isTestResult);
}

export interface TestProgress extends LiftChange {
  /** How many tests each end is the mean of. */
  testsEach: number;
}

/** Her first tests against her latest. Null until there are two. `tests` are results, latest first. */
export function testProgress(
  tests: readonly SessionOverview[],
): TestProgress | null {
  if (tests.length < 2) return null;
  const testsEach =
    tests.length >= 2 * RESULTS_IN_A_MEAN ? RESULTS_IN_A_MEAN : 1;
  const peaks = tests.map(test => test.maxPeakDeg);
  return {
    ...liftChange(peaks.slice(-testsEach), peaks.slice(0, testsEach)),
    testsEach,
  };
}

/** A list for each position that she has tested in, the latest test's first. */
export function testsByPosition(
  tests: readonly SessionOverview[],
): SessionOverview[][] {
  return [...new Set(tests.map(positionOf))].map(position =>
    inPosition(tests, position),
  );
}
