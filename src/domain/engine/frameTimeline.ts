import { GAP_MS } from '../../constants/limits';
import type { Frame } from '../../types/trainer';
import type { Sample } from '../../types/training';
import { trainerElapsed } from '../protocol';
import { unwrapAngle } from './smoothing';

const STRAY_MS = 5000;
const STRAYS_IN_A_RESTART = 5;
const TRUSTED_LEAD_MS = 250;

/** Puts the frames between two pauses on the session's timeline. */
export class FrameTimeline {
  readonly samples: Sample[] = [];
  heardUptime: number;
  private readonly originMs: number;
  private latest: { tMs: number; trainerMs: number } | null = null;
  /** Timeline minus phone clock, from the least delayed frame so far. */
  private offset = -Infinity;
  private strays = 0;
  private early: Frame | null = null;
  private readonly late: Sample[] = [];

  constructor(originMs: number, openedUptime: number) {
    this.originMs = originMs;
    this.heardUptime = openedUptime;
  }

  get trainerRestarted(): boolean {
    return this.strays >= STRAYS_IN_A_RESTART;
  }

  /** Time stands still until the first frame. */
  msFor(uptime: number): number {
    return Math.max(this.originMs, Math.round(uptime + this.offset));
  }

  add(frame: Frame, uptime: number): void {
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
  }
}
