import type { RepStats, ScoredRep, SessionOverview } from '../../types/records';
import { isLift, isSlightPush } from '../repFeedback';

/** The median of the values that exist: halfway between the middle two of an even number. */
export function typical(values: readonly (number | null)[]): number | null {
  const sorted = values.filter(value => value !== null).sort((a, b) => a - b);
  const middle = (sorted.length - 1) / 2;
  return sorted.length
    ? (sorted[Math.floor(middle)] + sorted[Math.ceil(middle)]) / 2
    : null;
}

/** Raise it when `repStats` changes, so that each phone works its overviews out again. */
export const OVERVIEW_VERSION = 1;

export function repStats(reps: readonly ScoredRep[]): RepStats {
  const upward = reps.filter(rep => rep.fault !== 'bearingDown');
  const lifts = upward.filter(rep => isLift(rep) && !isSlightPush(rep));
  return {
    liftCount: lifts.length,
    boreDownCount: reps.length - upward.length,
    typicalLiftDeg: typical(lifts.map(rep => rep.peakDeg)),
    typicalHoldSec: typical(lifts.map(rep => rep.holdSec)),
  };
}

/** Each session counts once, so that one wild session does not decide it. */
export function typicalLiftOf(
  sessions: readonly SessionOverview[],
): number | null {
  return typical(sessions.map(session => session.stats.typicalLiftDeg));
}
