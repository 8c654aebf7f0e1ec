import type { Cue, Prompt, TrainingState } from '../types/training';

export function isHoldCue(cue: Cue): boolean {
  return cue === 'lift' || cue === 'hold';
}

/** Null unless a session is running. */
export function promptOf(training: TrainingState | null): Prompt | null {
  return training?.stage.kind === 'running' ? training.stage : null;
}
