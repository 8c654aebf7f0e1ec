import {
  FAST_BEAT_MS,
  FAST_LIFT_MS,
  MIN_REST_MS,
} from '../../constants/routines';
import type { Prompt, Span } from '../../types/training';

/** A set of fast lifts. Its beat does not wait for her. */
export interface FastSchedule {
  cueMs: number;
  count: number;
  /** Her rest before it. */
  baselineTenths: number;
}

type Beats = Pick<FastSchedule, 'cueMs' | 'count'>;

export function beatsEndMs({ cueMs, count }: Beats): number {
  return cueMs + count * FAST_BEAT_MS;
}

export function setEndMs(set: Beats): number {
  return beatsEndMs(set) + MIN_REST_MS;
}

export function fastLiftSpans({ cueMs, count }: Beats): Span[] {
  return Array.from({ length: count }, (_, i) => ({
    fromMs: cueMs + i * FAST_BEAT_MS,
    toMs: cueMs + i * FAST_BEAT_MS + FAST_LIFT_MS,
  }));
}

export function fastPrompt(set: Beats, nowMs: number): Prompt {
  const elapsedMs = nowMs - set.cueMs;
  const beat = Math.min(set.count, Math.floor(elapsedMs / FAST_BEAT_MS) + 1);
  const prompt = {
    beat,
    secondsLeft: null,
    canStartAnyway: false,
    stillLifted: false,
  };
  if (nowMs >= beatsEndMs(set)) {
    return {
      ...prompt,
      cue: 'stayRelaxed',
      secondsLeft: Math.ceil((setEndMs(set) - nowMs) / 1000),
    };
  }
  return {
    ...prompt,
    cue: elapsedMs % FAST_BEAT_MS < FAST_LIFT_MS ? 'fastLift' : 'fastLetGo',
  };
}
