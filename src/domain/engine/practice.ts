import type { Frame } from '../../types/trainer';
import type { Sample } from '../../types/training';
import { framesIn } from '../protocol';
import { isSameRest, isSteady, secondBefore } from './restingAngle';
import { unwrapAngle } from './smoothing';
import { anglesDuring, anglesOf, median, percentile } from './statistics';

/** Further than a lift goes: she has moved, or is putting the trainer in place. */
const MOVED_TENTHS = 250;
/** Further down than most pushes go, for this long: she has lain down. */
const SETTLED_TENTHS = 60;
const SETTLED_MS = 2000;
/** Longer than a trial push lasts, and longer than a trial lift. */
const LOWER_REST_MS = 7000;
const HIGHER_REST_MS = 20_000;

/** Follows her lift before a session. Her rest goes down readily and up slowly, because lifts go up. */
export class Practice {
  private samples: Sample[] = [];
  private restTenths: number | null = null;
  /** Her rest before she settled. If she comes back to it, that was a push after all. */
  private formerTenths: number | null = null;

  /** The lift in degrees: 0 until she has kept still for a moment. */
  liftDeg(frame: Frame, uptime: number): number {
    const angleTenths = unwrapAngle(frame.angleTenths, this.samples);
    this.samples.push({ tMs: uptime, angleTenths });
    while (this.samples[0].tMs < uptime - HIGHER_REST_MS) this.samples.shift();

    const { restTenths } = this;
    if (restTenths === null) {
      if (isSteady(this.samples, secondBefore(uptime))) {
        this.startAgain(uptime, null);
      }
    } else if (Math.abs(angleTenths - restTenths) > MOVED_TENTHS) {
      this.restTenths = null;
      this.samples = this.samples.slice(-1);
    } else this.follow(restTenths, angleTenths, uptime);
    return (angleTenths - (this.restTenths ?? angleTenths)) / 10;
  }

  private follow(
    restTenths: number,
    angleTenths: number,
    uptime: number,
  ): void {
    const last = (ms: number): number[] =>
      anglesDuring(this.samples, { fromMs: uptime - ms, toMs: Infinity });
    const { formerTenths } = this;
    if (formerTenths !== null && isSameRest(angleTenths, formerTenths)) {
      [this.restTenths, this.formerTenths] = [formerTenths, null];
      this.samples = this.samples.slice(-1);
    } else if (
      percentile(last(SETTLED_MS), 0.9) <
      restTenths - SETTLED_TENTHS
    ) {
      this.startAgain(uptime, restTenths);
    } else {
      const lower = last(2 * LOWER_REST_MS).filter(angle => angle < restTenths);
      const lowest = percentile(last(HIGHER_REST_MS), 0.02);
      if (lower.length > framesIn(LOWER_REST_MS)) {
        this.restTenths = median(last(2 * LOWER_REST_MS));
      } else if (lowest > restTenths) this.restTenths = lowest;
    }
  }

  private startAgain(uptime: number, formerTenths: number | null): void {
    this.samples = this.samples.filter(sample => sample.tMs >= uptime - 1000);
    // Below the median, so that a lift too small to be unsteady is not taken for her rest.
    this.restTenths = percentile(anglesOf(this.samples), 0.25);
    this.formerTenths = formerTenths;
  }
}
