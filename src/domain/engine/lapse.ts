import { BEARING_DOWN_DEG } from '../../constants/limits';
import type { Fault, Lapse } from '../../types/records';
import { isHeldLongEnough, isTooShort } from './scoring';
import { type LiftStep, lowestTenths, stepsWithin, totalMs } from './smoothing';

/** A cough is over within this time. A push is not. */
const DIP_MS = 1000;
/** Letting go takes her under this share of her peak, within this time. A fade is slower. */
const LET_GO_SHARE = 0.4;
const LET_GO_MS = 750;

interface Lift {
  /** From the cue to the end of the grace second. */
  steps: readonly LiftStep[];
  held: readonly LiftStep[];
  peakTenths: number;
  fault: Fault;
  relaxMs: number;
  plannedMs: number;
}

/** How a lift fell short: the figures alone cannot tell a fade from letting go. */
export function lapseOf({
  steps,
  held,
  peakTenths,
  fault,
  relaxMs,
  plannedMs,
}: Lift): Lapse | null {
  if (held.length === 0) return null;
  const heldMs = totalMs(held);
  const reachedMs = held[0].fromMs;
  const leftMs = held[held.length - 1].toMs;

  if (fault === 'bearingDown') {
    const down = steps.filter(step => step.tenths < BEARING_DOWN_DEG * 10);
    const isDip =
      down[0].fromMs > reachedMs &&
      totalMs(down) <= DIP_MS &&
      !isTooShort(heldMs, plannedMs);
    return isDip ? 'dipped' : null;
  }
  if (isHeldLongEnough(heldMs, plannedMs)) return null;

  const letsGo = (fromMs: number, toMs: number): boolean =>
    lowestTenths(stepsWithin(steps, fromMs, toMs)) < peakTenths * LET_GO_SHARE;
  const lostBeforeMs = reachedMs - (relaxMs - plannedMs);
  const lostBetweenMs = leftMs - reachedMs - heldMs;
  const lostAfterMs = relaxMs - leftMs;
  if (lostBeforeMs > Math.max(lostBetweenMs, lostAfterMs)) return 'late';
  if (letsGo(reachedMs, leftMs)) return 'uneven';
  if (lostBetweenMs > 0 && lostAfterMs <= 0) return 'uneven';
  return letsGo(leftMs, leftMs + LET_GO_MS) ? 'dropped' : 'faded';
}
