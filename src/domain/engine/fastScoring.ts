import {
  BEARING_DOWN_DEG,
  CLEAR_LIFT_DEG,
  MIN_LIFT_DEG,
} from '../../constants/limits';
import { FAST_BEAT_MS, FAST_LIFT_MS } from '../../constants/routines';
import type { FastSet, ScoredRep } from '../../types/records';
import type { Sample } from '../../types/training';
import { isLift } from '../repOutcome';
import type { FastSchedule } from './fastSchedule';
import { levelSoFar, secondBefore } from './restingAngle';
import { isMeasured, type LiftStep, liftSteps } from './smoothing';
import { median } from './statistics';

/** A rise and a fall, with the lowest level on each side. */
interface Swing {
  before: number;
  top: number;
  after: number;
  upMs: number;
}

function swingTenthsOf(reps: readonly ScoredRep[]): number {
  const peaks = reps.filter(isLift).map(rep => rep.peakDeg);
  const halfDeg = peaks.length > 0 ? median(peaks) / 2 : CLEAR_LIFT_DEG;
  return 10 * Math.min(CLEAR_LIFT_DEG, Math.max(MIN_LIFT_DEG, halfDeg));
}

function findSwings(steps: readonly LiftStep[], size: number): Swing[] {
  const swings: Swing[] = [];
  let latest: Swing = { before: 0, top: 0, after: 0, upMs: 0 };
  let rise: { top: number; fromMs: number } | null = null;
  for (const { tenths, fromMs } of steps) {
    if (!rise) {
      latest.after = Math.min(latest.after, tenths);
      if (tenths - latest.after >= size) rise = { top: tenths, fromMs };
    } else if (rise.top - tenths >= size) {
      latest = {
        before: latest.after,
        top: rise.top,
        after: tenths,
        upMs: fromMs - rise.fromMs,
      };
      swings.push(latest);
      rise = null;
    } else rise.top = Math.max(rise.top, tenths);
  }
  return swings;
}

/** Scores the set as a whole. She is often out of step with the cues, so they play no part. */
export function scoreFastSet(
  samples: readonly Sample[],
  { cueMs, count, baselineTenths: baseline }: FastSchedule,
  nowMs: number,
  reps: readonly ScoredRep[],
): FastSet {
  const restAfter = levelSoFar(samples, secondBefore(nowMs)) - baseline;
  const [lowRest, highRest] = [Math.min(0, restAfter), Math.max(0, restAfter)];
  const steps = liftSteps(samples, { fromMs: cueMs, toMs: nowMs }, baseline);
  const measured = steps.filter(isMeasured);
  const size = swingTenthsOf(reps);

  const lifts = findSwings(measured, size)
    .flatMap(swing => {
      const { before, top, after, upMs } = swing;
      const base = Math.max(before, after);
      if (top >= highRest + size) return { ...swing, height: top - highRest };
      // If her rest moved, a lift can stay under the higher one. So can the pause between two pushes, but that is longer.
      const isLiftBetweenRests =
        base > lowRest - size / 2 && upMs < FAST_BEAT_MS - FAST_LIFT_MS;
      return isLiftBetweenRests ? { ...swing, height: top - base } : [];
    })
    .slice(0, count);
  const upsideDown = measured.map(step => ({ ...step, tenths: -step.tenths }));
  const dips = findSwings(upsideDown, size).filter(
    ({ top }) => -top < lowRest + BEARING_DOWN_DEG * 10,
  );
  return {
    lifts: lifts.length,
    released: lifts.filter(
      ({ top, after, height }) => top - after >= height / 2,
    ).length,
    // One dip alone may be a cough.
    pushes: dips.length > 1 ? Math.min(count, dips.length) : 0,
    typicalDeg:
      lifts.length > 0 ? median(lifts.map(({ height }) => height)) / 10 : 0,
    cueMs,
    baselineDeg: baseline / 10,
    hadGap: measured.length < steps.length,
  };
}
