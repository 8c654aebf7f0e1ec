import type { PauseReason, Prompt, TrainingState } from '../types/training';

export function isHolding(prompt: Pick<Prompt, 'cue'> | null): boolean {
  return (
    prompt?.cue === 'lift' ||
    prompt?.cue === 'hold' ||
    prompt?.cue === 'fastLift'
  );
}

/** Null unless a session is running. */
export function promptOf(training: TrainingState | null): Prompt | null {
  return training?.stage.kind === 'running' ? training.stage : null;
}

export function isHerOwnPause(reason: PauseReason): boolean {
  return reason === 'asked' || reason === 'ending';
}

/** From her tap on Ready until the session is stored. */
export function isUnderWay(training: TrainingState | null): boolean {
  return (
    training !== null &&
    ['running', 'paused', 'saving'].includes(training.stage.kind)
  );
}

export function areFastLiftsNext(training: TrainingState): boolean {
  const { plan, reps } = training;
  return (
    plan.fastLifts > 0 &&
    reps.length === plan.holds &&
    !promptOf(training)?.beat
  );
}
