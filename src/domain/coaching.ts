import { MIN_LIFT_DEG } from '../constants/limits';
import type { ScoredRep } from '../types/records';
import type { TrainingState } from '../types/training';
import { median } from './engine/statistics';
import { isLift, isPush } from './repOutcome';

const REPS_IN_A_ROW = 3;
const TIRED_SHARE = 0.7;

function repsWithoutLift(reps: readonly ScoredRep[]): number {
  return reps.length - 1 - reps.map(isLift).lastIndexOf(true);
}

function isTiring(reps: readonly ScoredRep[]): boolean {
  if (reps.length < 2 * REPS_IN_A_ROW) return false;
  const peaks = reps.map(rep => rep.peakDeg);
  const atFirst = median(peaks.slice(0, REPS_IN_A_ROW));
  return (
    atFirst >= MIN_LIFT_DEG &&
    median(peaks.slice(-REPS_IN_A_ROW)) < atFirst * TIRED_SHARE
  );
}

/** Advice for this rest, in place of the verdict's tip. It changes no timing. */
export function coachingFor(training: TrainingState): string | null {
  const { stage, reps, plan, lastHold } = training;
  if (stage.kind !== 'running') return null;
  if (stage.stillLifted) return 'Let go a little more.';
  if (lastHold !== 'scored') return null;

  const missed = repsWithoutLift(reps);
  // A push keeps its own tip, but for every third: the trainer may be in the wrong way up.
  const pushed = isPush(reps[reps.length - 1]);
  if (missed >= REPS_IN_A_ROW && (!pushed || missed % REPS_IN_A_ROW === 0)) {
    return 'Check the trainer’s position. If this goes on, tell your prescriber.';
  }
  if (!pushed && reps.length < plan.holds && isTiring(reps)) {
    return 'It is fine to stop when you are tired.';
  }
  return null;
}
