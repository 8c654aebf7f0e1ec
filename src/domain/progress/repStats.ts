import type { RepStats, Session, SessionOverview } from '../../types/records';
import { planOf } from '../plan/sessionPlan';
import {
  countedDeg,
  isLift,
  isPush,
  scoredReps,
  wasHeld,
  wasNotLetGo,
} from '../repOutcome';

/** The median: halfway between the middle two of an even number. Null if there is no value. */
export function typical(values: readonly number[]): number | null {
  const sorted = [...values].sort((a, b) => a - b);
  const middle = (sorted.length - 1) / 2;
  return sorted.length
    ? (sorted[Math.floor(middle)] + sorted[Math.ceil(middle)]) / 2
    : null;
}

/** Raise it when `repStats` changes, so that each phone works its overviews out again. */
export const OVERVIEW_VERSION = 4;

export function repStats(session: Session): RepStats {
  const reps = scoredReps(session);
  const lifts = reps.filter(isLift);
  return {
    liftCount: lifts.length,
    heldCount: lifts.filter(rep => wasHeld(rep, planOf(session))).length,
    notLetGoCount: reps.filter(wasNotLetGo).length,
    pushCount: reps.filter(isPush).length,
    typicalLiftDeg: typical(lifts.map(countedDeg)),
    typicalHoldSec: typical(lifts.map(rep => rep.holdSec)),
  };
}

/** Each session's figure counts once for each of its lifts, so that one rep does not weigh as much as twenty. */
export function typicalOver(
  sessions: readonly SessionOverview[],
  figure: (session: SessionOverview) => number | null,
): number | null {
  return typical(
    sessions.flatMap(session =>
      Array<number>(session.stats.liftCount).fill(figure(session) ?? 0),
    ),
  );
}

export function typicalLiftOf(
  sessions: readonly SessionOverview[],
): number | null {
  return typicalOver(sessions, session => session.stats.typicalLiftDeg);
}

export function totalOf(
  sessions: readonly SessionOverview[],
  count: (session: SessionOverview) => number,
): number {
  return sessions.reduce((total, session) => total + count(session), 0);
}
