import { LIVE_WINDOW_MS } from '../../constants/limits';
import type { LiftPoint, LiveSignal, Span } from '../../types/training';
import type { SessionEngine } from './sessionEngine';

export const NO_SIGNAL: LiveSignal = {
  liftDeg: null,
  holdLevelDeg: null,
  nowMs: 0,
  points: [],
  holds: [],
};

const HOLD_LEVEL_EVERY_MS = 250;

/** Follows an engine and keeps its last few seconds, at a constant cost a frame. */
export class LiveWindow {
  private readonly engine: SessionEngine;
  private samplesSeen = 0;
  private points: readonly LiftPoint[] = [];
  private holds: readonly Span[] = [];
  private openBand: Span | null = null;
  private holdLevelDeg: number | null = null;
  private holdLevelMs = 0;
  private shown = NO_SIGNAL;

  constructor(engine: SessionEngine) {
    this.engine = engine;
  }

  read(uptime: number): LiveSignal {
    const { nowMs } = this.engine;
    this.followSamples(nowMs - LIVE_WINDOW_MS);
    this.followHolds(nowMs - LIVE_WINDOW_MS);
    this.followHoldLevel();
    const latestDeg = this.points[this.points.length - 1]?.liftDeg ?? 0;
    const { points, holds, holdLevelDeg, shown } = this;
    const liftDeg = this.engine.hasSignal(uptime) ? latestDeg : null;
    // Frames move the line. The clock moves it only while there are none.
    const moved =
      points !== shown.points || (liftDeg === null && nowMs !== shown.nowMs);
    if (moved || liftDeg !== shown.liftDeg || holds !== shown.holds) {
      this.shown = { liftDeg, holdLevelDeg, nowMs, points, holds };
    }
    return this.shown;
  }

  private followSamples(oldestMs: number): void {
    const { samples } = this.engine;
    if (samples.length === this.samplesSeen) return;
    const added = samples
      .slice(this.samplesSeen)
      .map(({ tMs, angleTenths }) => ({
        tMs,
        liftDeg: this.engine.gaugeTenths(angleTenths) / 10,
      }));
    this.samplesSeen = samples.length;
    const points = this.points.concat(added);
    while (points[0]?.tMs < oldestMs) points.shift();
    this.points = points;
  }

  private followHoldLevel(): void {
    const { openRep, nowMs } = this.engine;
    if (!openRep || nowMs >= openRep.relaxMs) this.holdLevelDeg = null;
    else if (nowMs >= this.holdLevelMs + HOLD_LEVEL_EVERY_MS) {
      const tenths = openRep.holdLevelSoFar();
      this.holdLevelDeg = tenths === null ? null : tenths / 10;
      this.holdLevelMs = nowMs;
    }
  }

  private followHolds(oldestMs: number): void {
    const { openRep, nowMs } = this.engine;
    const drawn = this.openBand;
    if (openRep?.cueMs === drawn?.fromMs && openRep?.relaxMs === drawn?.toMs) {
      return;
    }
    const earlier = this.holds.filter(
      hold => hold !== drawn && hold.toMs >= oldestMs,
    );
    this.openBand = openRep && {
      fromMs: openRep.cueMs,
      toMs: openRep.relaxMs,
    };
    if (this.openBand) this.holds = [...earlier, this.openBand];
    else if (drawn && drawn.toMs > nowMs) {
      this.holds = [...earlier, { ...drawn, toMs: nowMs }];
    }
  }
}
