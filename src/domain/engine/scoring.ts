import {
  BEARING_DOWN_DEG,
  GAP_MS,
  MIN_LIFT_DEG,
  TARGET_DEG,
} from '../../constants/limits';
import type { Fault } from '../../types/records';
import type { Sample } from '../../types/training';
import { anglesOf, firstIndexFrom, median } from './statistics';

/** She needs time to react, so a hold may finish this long after its cue does. */
export const GRACE_MS = 1000;
export const SMOOTHING_SAMPLES = 11;
const SMOOTHING_REACH = (SMOOTHING_SAMPLES - 1) / 2;

export interface CuedHold {
  cueMs: number;
  plannedMs: number;
  baselineTenths: number;
  /** What bearing down is measured from. */
  floorTenths: number;
}

export interface HoldMeasure {
  peakTenths: number;
  heldMs: number;
  boreDown: boolean;
}

/** Whether every sample that smoothing needs up to `tMs` has arrived. */
export function canMeasureUntil(
  samples: readonly Sample[],
  tMs: number,
): boolean {
  return samples.length - firstIndexFrom(samples, tMs) >= SMOOTHING_REACH;
}

function smoothedAngle(samples: readonly Sample[], index: number): number {
  // At an edge the window slides inward: a shorter one would let a jolt through.
  const from = Math.max(
    0,
    Math.min(index - SMOOTHING_REACH, samples.length - SMOOTHING_SAMPLES),
  );
  return median(anglesOf(samples.slice(from, from + SMOOTHING_SAMPLES)));
}

/** Measures from the cue to `closeMs`. Null if a gap hides too much of that. */
export function measureHold(
  samples: readonly Sample[],
  hold: CuedHold,
  closeMs: number,
): HoldMeasure | null {
  const steps: { angle: number; lastsMs: number; inHold: boolean }[] = [];
  const atCue = Math.max(0, firstIndexFrom(samples, hold.cueMs + 1) - 1);
  for (let i = atCue; i < samples.length && samples[i].tMs < closeMs; i++) {
    const fromMs = Math.max(samples[i].tMs, hold.cueMs);
    const lastsMs = Math.min(samples[i + 1]?.tMs ?? closeMs, closeMs) - fromMs;
    if (lastsMs > GAP_MS) return null;
    steps.push({
      angle: smoothedAngle(samples, i),
      lastsMs,
      inHold: fromMs < hold.cueMs + hold.plannedMs,
    });
  }

  const angles = steps.filter(step => step.inHold).map(step => step.angle);
  const peakTenths = Math.max(0, Math.max(...angles) - hold.baselineTenths);
  const nearPeakMs = steps
    .filter(step => (step.angle - hold.baselineTenths) * 100 >= peakTenths * 70)
    .reduce((total, step) => total + step.lastsMs, 0);
  return {
    peakTenths,
    heldMs:
      peakTenths < MIN_LIFT_DEG * 10 ? 0 : Math.min(nearPeakMs, hold.plannedMs),
    boreDown: Math.min(...angles) - hold.floorTenths < BEARING_DOWN_DEG * 10,
  };
}

export function faultOf(
  { peakTenths, heldMs, boreDown }: HoldMeasure,
  plannedMs: number,
): Fault {
  const heldPct = (heldMs * 100) / plannedMs;
  if (boreDown) return 'bearingDown';
  if (heldPct < 50) return 'tooShort';
  return peakTenths < TARGET_DEG * 10 || heldPct < 80 ? 'weakHold' : 'none';
}
