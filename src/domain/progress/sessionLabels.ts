import { POSITION_LABELS } from '../../constants/labels';
import type { SessionOverview } from '../../types/records';
import { formatDegrees, pluralize } from '../../utils/format';
import { planOf, positionOf } from '../plan/sessionPlan';
import { isTestResult } from './selfTests';

/** A test gives the peak that the trend plots. Training gives its average. */
export function peakFigure({
  type,
  maxPeakDeg,
  avgPeakDeg,
}: SessionOverview): [name: string, value: string] {
  return type === 'test'
    ? ['Peak', formatDegrees(maxPeakDeg)]
    : ['Avg', formatDegrees(avgPeakDeg)];
}

export function sessionCaveat(session: SessionOverview): string | null {
  if (session.status === 'aborted') return 'Ended early';
  return session.type === 'test' && !isTestResult(session)
    ? 'No lift measured'
    : null;
}

export function liftsLabel({ stats, repsDone }: SessionOverview): string {
  return `${stats.liftCount} of ${pluralize(repsDone, 'lift')} went up`;
}

/** What went right, in a line. A beginner's ten good lifts are "0% correct". */
export function sessionGist(session: SessionOverview): string {
  const { typicalLiftDeg } = session.stats;
  return (
    liftsLabel(session) +
    (typicalLiftDeg === null
      ? ''
      : ` · typically ${formatDegrees(typicalLiftDeg)}`)
  );
}

/** Null if the session had no fast lifts planned. */
export function fastSetResult(session: SessionOverview): string | null {
  const { fastSet } = session;
  const planned = planOf(session).fastLifts;
  if (!fastSet) return planned > 0 ? 'Fast lifts: not done.' : null;
  return [
    `Fast lifts: ${fastSet.lifts} of ${planned} lifted, ${fastSet.released} let go.`,
    fastSet.pushes > 0 && `${fastSet.pushes} pushed down.`,
    fastSet.hadGap && 'The signal broke up, so some may have been missed.',
  ]
    .filter(Boolean)
    .join(' ');
}

/** For the middle of a sentence. */
export function positionLabel(
  session: Pick<SessionOverview, 'position'>,
): string {
  return POSITION_LABELS[positionOf(session)].toLowerCase();
}

export function countLabel(sessions: readonly SessionOverview[]): string {
  const tests = sessions.filter(session => session.type === 'test').length;
  const training = pluralize(sessions.length - tests, 'session');
  if (tests === 0) return training;
  return tests === sessions.length
    ? pluralize(tests, 'test')
    : `${training} · ${pluralize(tests, 'test')}`;
}
