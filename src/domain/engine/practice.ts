import type { Frame } from '../../types/trainer';
import type { Sample } from '../../types/training';
import { isSteady } from './restingAngle';
import { unwrapAngle } from './smoothing';
import { anglesDuring, percentile } from './statistics';

const FIRST_REST_MS = 1000;
/** Longer than she would hold a trial lift. */
const NEW_REST_MS = 10_000;
/** Further than a lift goes: she has moved, or is putting the trainer in place. */
const MOVED_TENTHS = 250;

/** Follows her lift before a session, and finds her rest by itself. */
export class Practice {
  private readonly samples: Sample[] = [];
  private restTenths: number | null = null;

  /** The lift in degrees: 0 until she has lain still for a moment. */
  liftDeg(frame: Frame, uptime: number): number {
    const { samples } = this;
    const angleTenths = unwrapAngle(frame.angleTenths, samples);
    samples.push({ tMs: uptime, angleTenths });
    while (samples[0].tMs < uptime - NEW_REST_MS) samples.shift();

    if (
      this.restTenths !== null &&
      Math.abs(angleTenths - this.restTenths) > MOVED_TENTHS
    ) {
      this.restTenths = null;
    }
    const stillMs = this.restTenths === null ? FIRST_REST_MS : NEW_REST_MS;
    const recent = { fromMs: uptime - stillMs, toMs: uptime };
    // Below the median, so that a lift too small to be unsteady is not taken for her rest.
    if (isSteady(samples, recent)) {
      this.restTenths = percentile(anglesDuring(samples, recent), 0.25);
    }
    return (angleTenths - (this.restTenths ?? angleTenths)) / 10;
  }
}
