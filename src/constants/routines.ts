import type { Routine } from '../types/records';

export interface RoutinePlan {
  reps: number;
  holdMs: number;
}

export const ROUTINES: Record<Routine, RoutinePlan> = {
  quick: { reps: 10, holdMs: 5000 },
  standard: { reps: 20, holdMs: 5000 },
  test: { reps: 3, holdMs: 3000 },
};

export const REST_MS = 10_000;

/** The longest that a hold waits for her to start. */
export const MAX_ONSET_MS = 2000;
