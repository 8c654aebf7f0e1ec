import {
  CLEAR_LIFT_DEG,
  MIN_LIFT_DEG,
  REST_TOLERANCE_DEG,
} from '../constants/limits';
import type {
  Rep,
  RepOutcome,
  ScoredRep,
  Session,
  SessionPlan,
} from '../types/records';
import { roundToTenth } from '../utils/format';
import { isHeldLongEnough } from './engine/scoring';
import { planOf } from './plan/sessionPlan';

export function isPush({ outcome }: ScoredRep): boolean {
  return outcome === 'bearingDown' || outcome === 'slightPush';
}

export function isLift(rep: ScoredRep): boolean {
  if (rep.outcome === 'dipped') return rep.peakDeg >= CLEAR_LIFT_DEG;
  return (
    !isPush(rep) && rep.outcome !== 'noLift' && rep.outcome !== 'stillTense'
  );
}

export function wasHeld(
  { holdSec }: Pick<Rep, 'holdSec'>,
  plan: SessionPlan,
): boolean {
  return isHeldLongEnough(Math.round(holdSec * 1000), plan.holdSec * 1000);
}

/** What stayed up after Relax may have been her hips. */
export function wasNotLetGo(rep: ScoredRep): boolean {
  return isLift(rep) && (rep.releaseDeg ?? 0) > REST_TOLERANCE_DEG;
}

/** What a rep counts for in every figure of its session. */
export function countedDeg(rep: ScoredRep): number {
  if (!isLift(rep)) return 0;
  const { peakDeg, releaseDeg = 0 } = rep;
  return wasNotLetGo(rep)
    ? Math.max(0, roundToTenth(peakDeg - releaseDeg))
    : peakDeg;
}

/** Formats 1 and 2 stored no outcome. This is what she was told then. */
function earlierOutcome(rep: Rep, plan: SessionPlan): RepOutcome {
  const { fault, peakDeg, lowDeg = 0, lapse } = rep;
  if (fault === 'none') return 'correct';
  if (fault === 'tooShort' && -lowDeg >= MIN_LIFT_DEG && -lowDeg > peakDeg) {
    return 'slightPush';
  }
  if (lapse) return lapse;
  if (fault === 'bearingDown') return 'bearingDown';
  if (peakDeg < MIN_LIFT_DEG) return 'noLift';
  return wasHeld(rep, plan) ? 'small' : 'short';
}

/** A stored session's reps, each with its outcome. */
export function scoredReps(
  session: Pick<Session, 'reps' | 'routine' | 'plan' | 'repsPlanned'>,
): ScoredRep[] {
  return session.reps.map(rep => ({
    ...rep,
    outcome: rep.outcome ?? earlierOutcome(rep, planOf(session)),
  }));
}
