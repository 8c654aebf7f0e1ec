import { GAP_MS } from '../../constants/limits';
import type { ScoredRep, SessionPlan } from '../../types/records';
import type { LiftPoint, Sample, Span } from '../../types/training';
import type { Scale } from '../../utils/scale';
import { BASELINE_MS } from '../engine/restingAngle';

/** Each sample as a lift from the baseline that was in force. */
export function liftPoints(
  samples: readonly Sample[],
  reps: readonly Pick<ScoredRep, 'cueMs' | 'baselineDeg'>[],
): LiftPoint[] {
  let rep = 0;
  return samples.map(({ tMs, angleTenths }) => {
    if (reps[rep + 1] && tMs >= reps[rep + 1].cueMs - BASELINE_MS) rep++;
    return { tMs, liftDeg: angleTenths / 10 - (reps[rep]?.baselineDeg ?? 0) };
  });
}

/** From Lift to Relax. */
export function holdSpan(
  { cueMs, onsetSec = 0 }: ScoredRep,
  plan: SessionPlan,
): Span {
  return {
    fromMs: cueMs,
    toMs: cueMs + (onsetSec + plan.holdSec) * 1000,
  };
}

/** An SVG path with a break at each gap. Points that share a pixel keep their extremes. */
export function liftPath(
  points: readonly LiftPoint[],
  x: Scale,
  y: Scale,
): string {
  const at = ({ tMs, liftDeg }: LiftPoint): string =>
    `${Math.round(x(tMs) * 10) / 10} ${Math.round(y(liftDeg) * 10) / 10}`;
  const followsGap = (i: number): boolean =>
    i === 0 || points[i].tMs - points[i - 1].tMs > GAP_MS;
  let path = '';
  for (let i = 0; i < points.length;) {
    const pixel = Math.floor(x(points[i].tMs));
    const pen = followsGap(i) ? 'M' : 'L';
    let [lowest, highest] = [i, i];
    while (
      ++i < points.length &&
      !followsGap(i) &&
      Math.floor(x(points[i].tMs)) === pixel
    ) {
      if (points[i].liftDeg < points[lowest].liftDeg) lowest = i;
      if (points[i].liftDeg > points[highest].liftDeg) highest = i;
    }
    path += pen + at(points[Math.min(lowest, highest)]);
    if (lowest !== highest) path += `L${at(points[Math.max(lowest, highest)])}`;
  }
  return path;
}
