import {
  BEARING_DOWN_DEG,
  REPAINT_MS,
  TARGET_DEG,
} from '../../constants/limits';
import type { Position, ScoredRep, SessionOverview } from '../../types/records';
import type { LiftPoint } from '../../types/training';
import { inPosition } from '../plan/sessionPlan';
import { typicalLiftOf } from '../progress/repStats';

const RECENT_SESSIONS = 5;
const FIRST_GUESS_DEG = 6;
const REST_ZONE_DEG = 0.5;
const TREMOR_DEG = 0.45;
const HEADROOM = 1.2;

export type LiftRange = readonly [lowestDeg: number, highestDeg: number];

/** Always shows the target and the bearing-down zone. */
export function rangeAround(peakDeg: number): LiftRange {
  const highest = Math.ceil(Math.max(peakDeg, TARGET_DEG) * HEADROOM);
  return [Math.min(BEARING_DOWN_DEG - 1, -highest / 3), highest];
}

/** Rest is a third of the way up, and her lift leaves room above it for its figure. */
export function gaugeRange(peakDeg: number): LiftRange {
  const highest = rangeAround(peakDeg)[1] * HEADROOM;
  return [-highest / 2, highest];
}

/** Null until she has lifted. `sessions` are latest first. */
export function usualLiftDeg(
  sessions: readonly SessionOverview[],
  position: Position,
): number | null {
  return typicalLiftOf(
    inPosition(sessions, position).slice(0, RECENT_SESSIONS),
  );
}

/** The lift that the gauge is sized for: her usual one, until a rep reaches the top. */
export function gaugePeakDeg(
  usualDeg: number | null,
  reps: readonly ScoredRep[],
): number {
  return reps.reduce(
    (sizedFor, { peakDeg }) =>
      peakDeg >= rangeAround(sizedFor)[1] ? peakDeg : sizedFor,
    usualDeg ?? FIRST_GUESS_DEG,
  );
}

/** Near Rest the gauge stays still, so that breathing looks like neither a lift nor a push. */
export function shownLiftDeg(liftDeg: number | null): number {
  return liftDeg === null || Math.abs(liftDeg) <= REST_ZONE_DEG ? 0 : liftDeg;
}

export interface GaugePoint extends LiftPoint {
  isRising?: boolean;
}

/** A movement shows at once, however slow. A small turn back is the sensor's tremor, and waits for the next repaint. */
export function steadied(shown: GaugePoint, next: LiftPoint): GaugePoint {
  const changeDeg = next.liftDeg - shown.liftDeg;
  const isRising = changeDeg > 0;
  const isTremor =
    isRising !== shown.isRising && Math.abs(changeDeg) < TREMOR_DEG;
  return isTremor && repaintOf(next.tMs) === repaintOf(shown.tMs)
    ? shown
    : { ...next, isRising };
}

export function repaintOf(ms: number): number {
  return Math.floor(ms / REPAINT_MS);
}
