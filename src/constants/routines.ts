import type { Plan, Routine, SessionPlan } from '../types/records';

export const FIXED_PLANS: Record<Exclude<Routine, 'plan'>, SessionPlan> = {
  quick: { holds: 10, holdSec: 5, restSec: 10, fastLifts: 0 },
  standard: { holds: 20, holdSec: 5, restSec: 10, fastLifts: 0 },
  test: { holds: 3, holdSec: 3, restSec: 10, fastLifts: 0 },
};

export const DEFAULT_PLAN: Plan = {
  ...FIXED_PLANS.quick,
  sessionsPerDay: 1,
  position: 'lying',
  buildToSec: null,
  weeks: 12,
};

/** The longest that a hold waits for her to start. */
export const MAX_ONSET_MS = 2000;
/** However late she started, she rests this long. */
export const MIN_REST_MS = 4000;

/** A fast lift is cued for this long, once in each beat. */
export const FAST_LIFT_MS = 1000;
export const FAST_BEAT_MS = 3000;
