import type { SessionOverview } from '../../types/records';
import { formatDegrees } from '../../utils/format';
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
