import { TARGET_DEG } from '../../constants/limits';
import type { Session } from '../../types/records';
import { median } from '../engine/statistics';

const RECENT_SESSIONS = 5;
const FIRST_GUESS_DEG = 8;
const HEADROOM = 1.35;

export type LiftRange = readonly [lowestDeg: number, highestDeg: number];

/** Always shows the target and the bearing-down zone. */
export function rangeAround(peakDeg: number): LiftRange {
  const highest = Math.ceil(Math.max(peakDeg, TARGET_DEG) * HEADROOM);
  return [Math.min(-5, -highest / 3), highest];
}

/** From the median, so that one wild session does not shrink her lifts. */
export function gaugeRange(sessions: readonly Session[]): LiftRange {
  const peaks = sessions
    .slice(0, RECENT_SESSIONS)
    .map(session => session.maxPeakDeg);
  return rangeAround(peaks.length ? median(peaks) : FIRST_GUESS_DEG);
}
