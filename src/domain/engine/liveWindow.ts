import { dequal } from 'dequal/lite';
import { LIVE_WINDOW_MS } from '../../constants/limits';
import type {
  HoldTrouble,
  LiftPoint,
  LiveSignal,
  Span,
} from '../../types/training';
import { type GaugePoint, steadied } from '../charts/liftRange';
import type { SessionEngine } from './sessionEngine';

export const NO_SIGNAL: LiveSignal = {
  liftDeg: null,
  trouble: null,
  nowMs: 0,
  points: [],
  holds: [],
};

const CHECK_EVERY_MS = 250;
/** The line is calmer than the gauge: it has fewer points, and moves only this share of the way to each frame. */
const POINT_EVERY_MS = 150;
const CALMING = 0.35;

/** Follows an engine and keeps its last few seconds, at a constant cost a frame. */
export class LiveWindow {
  private readonly engine: SessionEngine;
  private samplesSeen = 0;
  private latest: GaugePoint = { tMs: 0, liftDeg: 0 };
  private calmDeg = 0;
  private points: readonly LiftPoint[] = [];
  private holds: readonly Span[] = [];
  private trouble: HoldTrouble = null;
  private checkedMs = 0;
  private shown = NO_SIGNAL;

  constructor(engine: SessionEngine) {
    this.engine = engine;
  }

  read(uptime: number): LiveSignal {
    const { nowMs, status } = this.engine;
    this.followSamples(nowMs - LIVE_WINDOW_MS);
    if (nowMs >= this.checkedMs + CHECK_EVERY_MS || status.kind !== 'running') {
      this.followHolds(nowMs);
    }
    const { points, holds, trouble, shown } = this;
    const liftDeg = this.engine.hasSignal(uptime) ? this.latest.liftDeg : null;
    // Frames move the line. The clock moves it only while there are none.
    const moved =
      points !== shown.points || (liftDeg === null && nowMs !== shown.nowMs);
    if (moved || liftDeg !== shown.liftDeg || holds !== shown.holds) {
      this.shown = { liftDeg, trouble, nowMs, points, holds };
    }
    return this.shown;
  }

  private followSamples(oldestMs: number): void {
    const { samples } = this.engine;
    for (; this.samplesSeen < samples.length; this.samplesSeen++) {
      const { tMs, angleTenths } = samples[this.samplesSeen];
      const liftDeg = this.engine.gaugeTenths(angleTenths) / 10;
      this.latest = steadied(this.latest, { tMs, liftDeg });
      this.calmDeg += CALMING * (liftDeg - this.calmDeg);
      if (
        tMs <
        (this.points[this.points.length - 1]?.tMs ?? -Infinity) + POINT_EVERY_MS
      ) {
        continue;
      }
      this.points = [
        ...this.points.filter(point => point.tMs >= oldestMs),
        { tMs, liftDeg: this.calmDeg },
      ];
    }
  }

  private followHolds(nowMs: number): void {
    const { spans, openRep } = this.engine;
    const firstMs = spans[0]?.fromMs ?? Infinity;
    const earlier = this.holds
      .filter(
        ({ fromMs, toMs }) =>
          fromMs < nowMs && toMs <= firstMs && toMs >= nowMs - LIVE_WINDOW_MS,
      )
      .map(({ fromMs, toMs }) => ({ fromMs, toMs: Math.min(toMs, nowMs) }));
    const holds = [...earlier, ...spans];
    if (!dequal(holds, this.holds)) this.holds = holds;
    this.trouble = openRep?.troubleSoFar() ?? null;
    this.checkedMs = nowMs;
  }
}
