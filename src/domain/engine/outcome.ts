import { BEARING_DOWN_DEG, CLEAR_LIFT_DEG } from '../../constants/limits';
import type { Fault, RepOutcome } from '../../types/records';
import { isHeldLongEnough } from './scoring';
import { type LiftStep, lowestTenths, spansWithin, totalMs } from './smoothing';

/** A cough is over within this time. A push is not. */
const DIP_MS = 750;
/** A push is this deep for this share of the hold. A breath is one or the other. */
const PUSH_TENTHS = -15;
const PUSH_SHARE = 0.4;
/** Letting go takes her under this share of her peak, within this time. A fade is slower. */
const LET_GO_SHARE = 0.4;
const LET_GO_MS = 750;

interface MeasuredRep {
  /** From the cue to the end of the grace second. */
  steps: readonly LiftStep[];
  /** Until Relax, without any time that she took to come up from a strain. */
  hold: readonly LiftStep[];
  held: readonly LiftStep[];
  peakTenths: number;
  fault: Fault;
  relaxMs: number;
  plannedMs: number;
}

export function outcomeOf(rep: MeasuredRep): RepOutcome {
  const { hold, held, peakTenths, fault, plannedMs } = rep;
  if (fault === 'none') return 'correct';
  const msUnder = (tenths: number): number =>
    totalMs(hold.filter(step => step.tenths < tenths));
  const pushed = msUnder(PUSH_TENTHS) >= plannedMs * PUSH_SHARE;
  if (fault === 'bearingDown') {
    const downTenths = BEARING_DOWN_DEG * 10;
    const isDip =
      !pushed &&
      msUnder(downTenths) <= DIP_MS &&
      hold[hold.length - 1].tenths >= downTenths;
    return isDip ? 'dipped' : 'bearingDown';
  }
  if (pushed) return 'slightPush';
  if (isHeldLongEnough(totalMs(held), plannedMs)) return 'small';
  return peakTenths < CLEAR_LIFT_DEG * 10 ? 'noLift' : shortfallOf(rep);
}

/** The figures alone cannot tell a fade from letting go. */
function shortfallOf({
  steps,
  held,
  peakTenths,
  relaxMs,
  plannedMs,
}: MeasuredRep): RepOutcome {
  const heldMs = totalMs(held);
  const reachedMs = held[0].fromMs;
  const leftMs = held[held.length - 1].toMs;
  const letsGo = (fromMs: number, toMs: number): boolean =>
    lowestTenths(spansWithin(steps, fromMs, toMs)) < peakTenths * LET_GO_SHARE;
  const lostBeforeMs = reachedMs - (relaxMs - plannedMs);
  const lostBetweenMs = leftMs - reachedMs - heldMs;
  const lostAfterMs = relaxMs - leftMs;
  if (lostBeforeMs > Math.max(lostBetweenMs, lostAfterMs)) return 'late';
  if (letsGo(reachedMs, leftMs)) return 'uneven';
  if (lostBetweenMs > 0 && lostAfterMs <= 0) return 'uneven';
  return letsGo(leftMs, leftMs + LET_GO_MS) ? 'dropped' : 'faded';
}
