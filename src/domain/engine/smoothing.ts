import { GAP_MS } from '../../constants/limits';
import type { Sample, Span } from '../../types/training';
import { framesIn } from '../protocol';
import { anglesOf, firstIndexFrom, median } from './statistics';

const TURN_TENTHS = 3600;
/** A jolt this long or shorter leaves no trace. */
const JOLT_MS = 250;
/** No pelvic floor moves so far. */
const IMPOSSIBLE_TENTHS = 450;
const REACH = framesIn(JOLT_MS);
// A count, not a span of time: where frames are lost, a jolt must still be outnumbered.
export const SMOOTHING_SAMPLES = 2 * REACH + 1;

/** The smoothed lift from one sample until the next. */
export interface LiftStep extends Span {
  tenths: number;
}

export function isMeasured({ fromMs, toMs, tenths }: LiftStep): boolean {
  return toMs - fromMs <= GAP_MS && Math.abs(tenths) <= IMPOSSIBLE_TENTHS;
}

/** Before this time, no frame that is still to come can change the smoothed lift. */
export function smoothedUntilMs(samples: readonly Sample[]): number {
  return samples[samples.length - REACH]?.tMs ?? -Infinity;
}

function smoothedAngle(samples: readonly Sample[], index: number): number {
  // At an edge the window slides inward: a shorter one would let a jolt through.
  const from = Math.max(
    0,
    Math.min(index - REACH, samples.length - SMOOTHING_SAMPLES),
  );
  return median(anglesOf(samples.slice(from, from + SMOOTHING_SAMPLES)));
}

/** Steps that cover the span. A gap takes the value of the sample before it. */
export function liftSteps(
  samples: readonly Sample[],
  { fromMs, toMs }: Span,
  baselineTenths: number,
): LiftStep[] {
  const steps: LiftStep[] = [];
  if (toMs <= fromMs) return steps;
  const first = Math.max(0, firstIndexFrom(samples, fromMs + 1) - 1);
  for (let i = first; i < samples.length && samples[i].tMs < toMs; i++) {
    steps.push({
      fromMs: Math.max(samples[i].tMs, fromMs),
      toMs: Math.min(samples[i + 1]?.tMs ?? toMs, toMs),
      tenths: smoothedAngle(samples, i) - baselineTenths,
    });
  }
  return steps;
}

export function spansWithin<T extends Span>(
  spans: readonly T[],
  fromMs: number,
  toMs: number,
): T[] {
  return spans
    .filter(span => span.toMs > fromMs && span.fromMs < toMs)
    .map(span => ({
      ...span,
      fromMs: Math.max(span.fromMs, fromMs),
      toMs: Math.min(span.toMs, toMs),
    }));
}

export function totalMs(spans: readonly Span[]): number {
  return spans.reduce((total, span) => total + span.toMs - span.fromMs, 0);
}

export function lowestTenths(steps: readonly LiftStep[]): number {
  return Math.min(...steps.map(step => step.tenths));
}

/** A lift that passes 180° reads on as 181°, not as −179°. */
export function unwrapAngle(
  angleTenths: number,
  earlier: readonly Sample[],
): number {
  const last = earlier[earlier.length - 1];
  if (!last || Math.abs(angleTenths - last.angleTenths) < TURN_TENTHS / 8) {
    return angleTenths;
  }
  // The last sample alone may be a wild one.
  const recent = median(anglesOf(earlier.slice(-SMOOTHING_SAMPLES)));
  return (
    angleTenths + TURN_TENTHS * Math.round((recent - angleTenths) / TURN_TENTHS)
  );
}
