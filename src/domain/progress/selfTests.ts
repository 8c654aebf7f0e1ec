import type { Session } from '../../types/records';
import { daysBetween } from './calendar';

const TEST_INTERVAL_DAYS = 7;

export function completedTests(sessions: readonly Session[]): Session[] {
  return sessions.filter(
    session => session.type === 'test' && session.status === 'completed',
  );
}

/** 0 when a test is due. `tests` are the completed ones, latest first. */
export function daysUntilTest(
  tests: readonly Session[],
  today: string,
): number {
  // A flight west can put a test on tomorrow's date; only a wrong clock puts it later.
  const last = tests.find(test => daysBetween(today, test.localDate) <= 1);
  const daysSince = last
    ? Math.max(0, daysBetween(last.localDate, today))
    : Infinity;
  return Math.max(0, TEST_INTERVAL_DAYS - daysSince);
}

export function peakChangeDeg(test: Session, previous: Session): number {
  return Math.round((test.maxPeakDeg - previous.maxPeakDeg) * 10) / 10;
}
