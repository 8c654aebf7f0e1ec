import type { Position, Routine, SessionPlan } from '../types/records';
import type { SyncProblem } from '../types/sync';
import type { Cue } from '../types/training';
import { formatDegrees, formatSeconds, pluralize } from '../utils/format';
import {
  CORRECT_HOLD_PCT,
  HOLD_LEVEL_PCT,
  MAX_PAUSE_MS,
  TARGET_DEG,
} from './limits';

export const CUE_LABELS: Record<Cue, string> = {
  keepStill: 'Keep still',
  lift: 'Lift',
  hold: 'Hold',
  relax: 'Relax',
  stayRelaxed: 'Stay relaxed',
  letGo: 'Let go fully and keep still',
  fastLift: 'Lift',
  fastLetGo: 'Let go',
};

export const ROUTINE_LABELS: Record<Routine, string> = {
  quick: 'Quick',
  standard: 'Standard',
  test: 'Self-Test',
  plan: 'My plan',
};

export const POSITION_LABELS: Record<Position, string> = {
  lying: 'Lying down',
  sitting: 'Sitting',
  standing: 'Standing',
};

export const POSITIONS = Object.keys(POSITION_LABELS) as Position[];

/** Without a plan, it is said for a hold of any length. */
export function correctMeaning(plan?: SessionPlan): string {
  const time = plan
    ? formatSeconds((plan.holdSec * CORRECT_HOLD_PCT) / 100)
    : `${CORRECT_HOLD_PCT}% of the hold`;
  return `Correct means a lift of ${formatDegrees(TARGET_DEG)} or more, kept at ${HOLD_LEVEL_PCT}% of its peak or above for ${time}.`;
}

export const ABANDONED_MESSAGE = `This session ended after ${MAX_PAUSE_MS / 60_000} minutes paused.`;

export const PAIRING_PROMPT_HINT =
  'Your phone may ask you to confirm. Tap Pair there. Steady waits 45 seconds for that.';

export const SYNC_PROBLEM_MESSAGES: Record<SyncProblem, string> = {
  network: 'The server could not be reached. Check your connection.',
  storage: 'This phone could not store any more. Free some space on it.',
  refused: 'The server refused a request. Updating Steady may help.',
};

export function phoneOnlyLabel(count: number): string {
  return `${pluralize(count, 'session')} ${count === 1 ? 'is' : 'are'} only on this phone`;
}

export const UNCONFIRMED_DELETION_MESSAGE =
  'Not confirmed: the server could not be reached, so your account may still exist. Nothing has been removed from this phone. Check your connection, then try Delete account again.';
