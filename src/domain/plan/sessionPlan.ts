import { FAST_BEAT_MS, FIXED_PLANS } from '../../constants/routines';
import type {
  Plan,
  Position,
  Routine,
  Session,
  SessionOverview,
  SessionPlan,
} from '../../types/records';

/** Formats 1 and 2 stored no plan. These are the lengths that they ran. */
export function planOf({
  plan,
  routine,
  repsPlanned,
}: Pick<Session, 'plan' | 'routine' | 'repsPlanned'>): SessionPlan {
  return (
    plan ?? {
      holds: repsPlanned,
      holdSec: routine === 'test' ? 3 : 5,
      restSec: 10,
      fastLifts: 0,
    }
  );
}

/** Formats 1 and 2 told her to lie down. */
export function positionOf({ position }: Pick<Session, 'position'>): Position {
  return position ?? 'lying';
}

/** Degrees are compared only within a position. */
export function inPosition(
  sessions: readonly SessionOverview[],
  position: Position,
): SessionOverview[] {
  return sessions.filter(session => positionOf(session) === position);
}

/** What a routine would run today. */
export function planFor(
  routine: Routine,
  { holds, holdSec, restSec, fastLifts }: Plan,
): SessionPlan {
  return routine === 'plan'
    ? { holds, holdSec, restSec, fastLifts }
    : FIXED_PLANS[routine];
}

export function planMinutes({
  holds,
  holdSec,
  restSec,
  fastLifts,
}: SessionPlan): number {
  const seconds =
    holds * (holdSec + restSec) + (fastLifts * FAST_BEAT_MS) / 1000;
  return Math.max(1, Math.round(seconds / 60));
}
