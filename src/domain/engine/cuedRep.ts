import { BEARING_DOWN_DEG, MIN_LIFT_DEG } from '../../constants/limits';
import { MAX_ONSET_MS, MIN_REST_MS } from '../../constants/routines';
import type { Fault, ScoredRep, SessionPlan } from '../../types/records';
import type { HoldTrouble, Sample, Span } from '../../types/training';
import { outcomeOf } from './outcome';
import {
  levelSoFar,
  RELEASED_MS,
  type PreviousRep,
  restLevel,
  rivalBaselines,
  secondBefore,
  settledLevel,
  trueBaseline,
} from './restingAngle';
import {
  afterStrain,
  faultOf,
  GRACE_MS,
  heldSteps,
  holdLevelTenths,
  peakOf,
} from './scoring';
import {
  isMeasured,
  liftSteps,
  lowestTenths,
  smoothedUntilMs,
  spansWithin,
  totalMs,
} from './smoothing';

/** A rest is read until this long before a cue, because she may start early. */
const EARLY_START_MS = 500;
const OWN_REST_MS = 1500;

export type RepScore = Omit<ScoredRep, 'index'>;

/** The first rep after a start or resume has a steady block. A later one has a rep before it. */
export type RepStart = { steadyBlock: Span } | PreviousRep;

/** One rep, from its Lift cue to the end of its rest, read from the samples as they come. */
export class CuedRep {
  cueMs: number;
  private readonly samples: readonly Sample[];
  private readonly plannedMs: number;
  private readonly restMs: number;
  private readonly start: RepStart;
  private movedMs: number | null = null;
  private searchedMs = -Infinity;
  private settledRest: number | null = null;
  private settledRivals: number[] | null = null;
  private settledBaseline: number | null = null;

  constructor(
    samples: readonly Sample[],
    cueMs: number,
    plan: SessionPlan,
    start: RepStart,
  ) {
    this.samples = samples;
    this.cueMs = cueMs;
    this.plannedMs = plan.holdSec * 1000;
    this.restMs = plan.restSec * 1000;
    this.start = start;
  }

  /** When she started to move. Until she has, the latest that the hold will wait. */
  get onsetMs(): number {
    return Math.max(this.cueMs, this.movedMs ?? this.cueMs + MAX_ONSET_MS);
  }

  get hasBegun(): boolean {
    return this.searchedMs >= this.onsetMs;
  }

  get relaxMs(): number {
    return this.onsetMs + this.plannedMs;
  }

  get nextCueMs(): number {
    return Math.max(
      this.cueMs + this.plannedMs + this.restMs,
      this.relaxMs + MIN_REST_MS,
    );
  }

  /** Every window that reads her rest ends by then. */
  get restReadMs(): number {
    return this.nextCueMs - EARLY_START_MS;
  }

  /** Her own rest, until her release shows that another level is the true one. */
  get baselineTenths(): number {
    return this.settledBaseline ?? this.restTenths;
  }

  /** Her rest may be a new posture, or a lift or a push that she has not let go. */
  get isInDoubt(): boolean {
    return this.settledBaseline === null && this.rivals.length > 0;
  }

  get canBeJudged(): boolean {
    return (
      !this.isInDoubt &&
      smoothedUntilMs(this.samples) >= this.relaxMs + GRACE_MS
    );
  }

  /** Reads the samples that have come since the last call. */
  update(): void {
    if (this.movedMs === null) this.searchOnset();
    if (this.isInDoubt) {
      const released = settledLevel(
        this.samples,
        secondBefore(Math.min(this.relaxMs + RELEASED_MS, this.restReadMs)),
      );
      if (released !== null) {
        this.settledBaseline = trueBaseline(
          this.restTenths,
          this.rivals,
          released,
        );
      }
    }
  }

  /** In doubt, a return to a lower level shows as rest and not as a push. */
  gaugeTenths(angleTenths: number): number {
    const lift = angleTenths - this.baselineTenths;
    if (!this.isInDoubt) return lift;
    return Math.max(lift, Math.min(0, angleTenths - Math.min(...this.rivals)));
  }

  troubleSoFar(): HoldTrouble {
    const toMs = smoothedUntilMs(this.samples);
    if (toMs <= this.cueMs || toMs >= this.relaxMs) return null;
    const steps = liftSteps(
      this.samples,
      { fromMs: this.cueMs, toMs },
      this.baselineTenths,
    );
    const lately = this.gaugeTenths(
      levelSoFar(this.samples, secondBefore(toMs)),
    );
    if (lately < BEARING_DOWN_DEG * 10) return 'pushing';
    const level = holdLevelTenths(peakOf(steps));
    return level !== null && steps[steps.length - 1].tenths < level
      ? 'sagging'
      : null;
  }

  /** The score as it stands at `nowMs`, from Relax on. Null if she must repeat the rep. */
  score(nowMs: number, interrupted: boolean): RepScore | null {
    const { cueMs, relaxMs, plannedMs, samples } = this;
    const baseline = this.isInDoubt
      ? this.likeliestBaseline
      : this.baselineTenths;
    const toMs = Math.min(nowMs, relaxMs + GRACE_MS);
    const steps = liftSteps(samples, { fromMs: cueMs, toMs }, baseline);
    if (!steps.every(isMeasured)) return null;

    const hold = afterStrain(
      spansWithin(steps, cueMs, relaxMs),
      this.restTenths - baseline,
    );
    const peakTenths = peakOf(hold);
    const lowTenths = Math.min(0, lowestTenths(hold));
    const held = heldSteps(steps, peakTenths, plannedMs);
    const heldMs = totalMs(held);
    const faultWith = (extraMs: number): Fault =>
      faultOf({ peakTenths, lowTenths, heldMs: heldMs + extraMs }, plannedMs);
    const fault = faultWith(0);
    // A phone call must not turn a late, good hold into a fault.
    if (interrupted && fault !== faultWith(relaxMs + GRACE_MS - toMs)) {
      return null;
    }

    return {
      peakDeg: peakTenths / 10,
      holdSec: heldMs / 1000,
      correct: fault === 'none',
      fault,
      cueMs,
      baselineDeg: baseline / 10,
      onsetSec: (this.onsetMs - cueMs) / 1000,
      lowDeg: lowTenths / 10,
      outcome: outcomeOf({
        steps,
        hold,
        held,
        peakTenths,
        fault,
        relaxMs,
        plannedMs,
      }),
    };
  }

  isRestHeard(hasStopped: boolean): boolean {
    const knownMs = hasStopped
      ? this.heardUntilMs
      : smoothedUntilMs(this.samples);
    return knownMs >= this.restReadMs;
  }

  /** What she has not let go: the lowest lift heard in her rest. */
  releaseDeg(baselineDeg: number): number {
    const rest = {
      fromMs: this.relaxMs,
      toMs: this.restReadMs,
    };
    const steps = liftSteps(this.samples, rest, Math.round(baselineDeg * 10));
    return Math.max(0, lowestTenths(steps)) / 10;
  }

  private get heardUntilMs(): number {
    return this.samples[this.samples.length - 1].tMs;
  }

  /** By the latest second. Before she has had time to let go, that is no proof of a higher one. */
  private get likeliestBaseline(): number {
    const { restTenths, rivals } = this;
    const latest = secondBefore(this.heardUntilMs + 1);
    const hasLetGo = latest.fromMs >= this.relaxMs + GRACE_MS;
    return trueBaseline(
      restTenths,
      rivals.filter(level => hasLetGo || level < restTenths),
      levelSoFar(this.samples, latest),
    );
  }

  /** The previous rep's baseline, and where she was at the last moment, if they differ from her own rest. */
  private get rivals(): number[] {
    if (this.settledRivals) return this.settledRivals;
    const lastMoment = {
      fromMs: this.cueMs - EARLY_START_MS,
      toMs: this.cueMs,
    };
    const rivals = rivalBaselines(this.restTenths, [
      ...('steadyBlock' in this.start ? [] : [this.start.baselineTenths]),
      levelSoFar(this.samples, lastMoment),
    ]);
    if (this.heardUntilMs >= this.cueMs) this.settledRivals = rivals;
    return rivals;
  }

  /** Where she lay before the cue. It counts frames that arrive after the cue. */
  private get restTenths(): number {
    if (this.settledRest !== null) return this.settledRest;
    const { samples, start } = this;
    const toMs =
      'steadyBlock' in start
        ? start.steadyBlock.toMs
        : this.cueMs - EARLY_START_MS;
    const level =
      'steadyBlock' in start
        ? levelSoFar(samples, start.steadyBlock)
        : restLevel(samples, toMs, OWN_REST_MS, start);
    if (this.heardUntilMs >= toMs) this.settledRest = level;
    return level;
  }

  private searchOnset(): void {
    const fromMs = Math.max(this.cueMs, this.searchedMs);
    this.searchedMs = Math.min(
      smoothedUntilMs(this.samples),
      this.cueMs + MAX_ONSET_MS,
    );
    const steps = liftSteps(
      this.samples,
      { fromMs, toMs: this.searchedMs },
      this.restTenths,
    );
    this.movedMs =
      steps.find(step => Math.abs(step.tenths) >= MIN_LIFT_DEG * 10)?.fromMs ??
      null;
  }
}
