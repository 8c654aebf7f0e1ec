import type { Frame } from '../../types/trainer';
import type { Sample } from '../../types/training';
import { trainerElapsed } from '../protocol';

const STRAY_MS = 5000;
const STRAYS_IN_A_RESTART = 5;
const TRUSTED_LEAD_MS = 250;

/**
 * Puts the frames between two pauses on the session's timeline. Names that end
 * in `At` are on the phone's monotonic clock; those in `Ms` are on the timeline.
 */
export class FrameTimeline {
  readonly samples: Sample[] = [];
  heardAt: number;
  private readonly originMs: number;
  private lastTrainerMs = 0;
  /** Timeline minus phone clock, from the least delayed frame so far. */
  private offset = -Infinity;
  private strays = 0;
  private unconfirmed: Frame | null = null;

  constructor(originMs: number, openedAt: number) {
    this.originMs = originMs;
    this.heardAt = openedAt;
  }

  get trainerRestarted(): boolean {
    return this.strays >= STRAYS_IN_A_RESTART;
  }

  /** Time stands still until the first frame. */
  timeAt(at: number): number {
    return Math.max(this.originMs, Math.round(at + this.offset));
  }

  add(frame: Frame, at: number): void {
    const last = this.samples[this.samples.length - 1];
    if (!last) return this.accept(frame, at);

    const step = trainerElapsed(this.lastTrainerMs, frame.tMs);
    const lead = last.tMs + step - this.timeAt(at);
    const stray = lead > STRAY_MS || step < -STRAY_MS;
    this.strays = stray ? this.strays + 1 : 0;
    if (stray || step <= 0) return;

    if (lead > TRUSTED_LEAD_MS) {
      // One damaged time would shift every later cue, so a second frame must agree.
      const earlier = this.unconfirmed;
      this.unconfirmed = frame;
      if (!earlier || trainerElapsed(earlier.tMs, frame.tMs) <= 0) return;
      this.accept(earlier, at);
    }
    this.accept(frame, at);
  }

  private accept(frame: Frame, at: number): void {
    const last = this.samples[this.samples.length - 1];
    const tMs = last
      ? last.tMs + trainerElapsed(this.lastTrainerMs, frame.tMs)
      : this.originMs;
    this.samples.push({ tMs, angleTenths: frame.angleTenths });
    this.lastTrainerMs = frame.tMs;
    this.offset = Math.max(this.offset, tMs - at);
    this.heardAt = at;
    this.unconfirmed = null;
  }
}
