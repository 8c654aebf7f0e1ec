import { GAP_MS } from '../../constants/limits';
import type { Frame } from '../../types/trainer';
import type { Sample } from '../../types/training';
import { FRAME_INTERVAL_MS, trainerElapsed } from '../protocol';
import { unwrapAngle } from './smoothing';

const STRAY_MS = 5000;
const STRAYS_IN_A_RESTART = 5;
/** The most that the trainer's clock is taken to run fast or slow. */
const MAX_DRIFT = 0.03;
const DRIFT_CHECK_MS = 1000;
const TRUSTED_LEAD_MS = 250;

/** Puts the frames between two pauses on the session's timeline. */
export class FrameTimeline {
  readonly samples: Sample[] = [];
  heardUptime: number;
  private readonly originMs: number;
  private latest: { tMs: number; trainerMs: number } | null = null;
  /** Timeline minus phone clock, from the least delayed recent frame. */
  private offset = -Infinity;
  private sinceDriftCheck: { uptime: number; bestOffset: number };
  private strays = 0;
  private early: Frame | null = null;
  private readonly late: Sample[] = [];

  constructor(originMs: number, openedUptime: number) {
    this.originMs = originMs;
    this.heardUptime = openedUptime;
    this.sinceDriftCheck = { uptime: openedUptime, bestOffset: -Infinity };
  }

  get trainerRestarted(): boolean {
    return this.strays >= STRAYS_IN_A_RESTART;
  }

  /** Time stands still until the first frame. */
  msFor(uptime: number): number {
    return Math.max(this.originMs, Math.round(uptime + this.offset));
  }

  /** Returns how far this frame shows the timeline to have been behind, beyond drift. */
  add(frame: Frame, uptime: number): number {
    const assumedMs = this.msFor(uptime);
    const driftMs = Math.ceil(
      MAX_DRIFT * Math.max(FRAME_INTERVAL_MS, uptime - this.heardUptime),
    );
    this.screen(frame, uptime);
    const jumpMs = this.msFor(uptime) - assumedMs;
    return jumpMs > driftMs ? jumpMs : 0;
  }

  private screen(frame: Frame, uptime: number): void {
    if (!this.latest) return this.accept(frame, uptime);

    const tMs = this.place(frame);
    const lead = tMs - this.msFor(uptime);
    const stray = lead > STRAY_MS || tMs < this.latest.tMs - STRAY_MS;
    this.strays = stray ? this.strays + 1 : 0;
    if (stray || tMs <= this.latest.tMs) return;

    if (lead > TRUSTED_LEAD_MS) {
      // One damaged time would shift every later cue, so a second frame must agree.
      const earlier = this.early;
      this.early = frame;
      if (!earlier || this.place(earlier) >= tMs) return;
      this.accept(earlier, uptime);
    }
    this.accept(frame, uptime);
  }

  private place(frame: Frame): number {
    const { latest } = this;
    return latest
      ? latest.tMs + trainerElapsed(latest.trainerMs, frame.tMs)
      : this.originMs;
  }

  private accept(frame: Frame, uptime: number): void {
    const tMs = this.place(frame);
    this.latest = { tMs, trainerMs: frame.tMs };
    this.offset = Math.max(this.offset, tMs - uptime);
    this.early = null;
    // A delayed frame and a clock that has slipped look alike, and a slip would put
    // her lift beside its cue. A frame on time proves that it was only a delay.
    this.late.push({
      tMs,
      angleTenths: unwrapAngle(frame.angleTenths, this.samples),
    });
    if (this.msFor(uptime) - tMs > GAP_MS) return;
    this.samples.push(...this.late.splice(0));
    this.heardUptime = uptime;
    this.followSlowClock(tMs - uptime, uptime);
  }

  /** If a whole second's frames were late, the trainer's clock may be slow. A slip is too large to follow. */
  private followSlowClock(frameOffset: number, uptime: number): void {
    const recent = this.sinceDriftCheck;
    recent.bestOffset = Math.max(recent.bestOffset, frameOffset);
    const elapsedMs = uptime - recent.uptime;
    if (elapsedMs < DRIFT_CHECK_MS) return;
    this.offset = Math.max(
      recent.bestOffset,
      this.offset - MAX_DRIFT * elapsedMs,
    );
    this.sinceDriftCheck = { uptime, bestOffset: frameOffset };
  }
}
