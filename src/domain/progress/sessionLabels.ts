import type { SessionOverview } from '../../types/records';
import { formatDegrees, pluralize } from '../../utils/format';
import { isTestResult } from './selfTests';

/** A test gives the peak that the trend plots. Training gives its average. */
export function peakFigure({
  type,
  maxPeakDeg,
  avgPeakDeg,
}: SessionOverview): [name: string, value: string] {
  return type === 'test'
    ? ['Peak', formatDegrees(maxPeakDeg)]
    : ['Avg peak', formatDegrees(avgPeakDeg)];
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
