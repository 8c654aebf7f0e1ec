import type { SessionPlan } from '../../types/records';
import type { Cue, Prompt, Sample, Span } from '../../types/training';
import { CuedRep } from './cuedRep';
import { fastLiftSpans, fastPrompt, type FastSchedule } from './fastSchedule';
import {
  BASELINE_MS,
  isLevelWithBlockBefore,
  isSameRest,
  isSteady,
  levelSoFar,
  RELEASED_MS,
  restLevel,
  secondBefore,
  settledLevel,
} from './restingAngle';

const LIFT_CUE_MS = 1000;
const COUNTDOWN_MS = 3000;
const PATIENCE_MS = 15_000;
const STILL_LIFTED_TENTHS = 15;

interface Settling {
  cue: Cue;
  sinceMs: number;
  blockFromMs: number;
}

/** Decides what she is asked to do, from a start or resume to the next pause. */
export class CueSchedule {
  /** The latest rep to be cued. */
  rep: CuedRep | null = null;
  fastSet: FastSchedule | null = null;
  private readonly samples: readonly Sample[];
  private readonly plan: SessionPlan;
  private readonly firstCueMs: number;
  /** Set while the next cue waits for a steady block. */
  private settling: Settling | null;
  private holdsAreDone = false;
  private backAtRest = false;
  private stillLifted = false;
  private liftCheckedMs = 0;

  /** The first cue waits until `restLeftMs` have passed. */
  constructor(
    samples: readonly Sample[],
    plan: SessionPlan,
    originMs: number,
    restLeftMs: number,
  ) {
    this.samples = samples;
    this.plan = plan;
    this.firstCueMs = originMs + restLeftMs;
    this.settling = {
      cue: 'keepStill',
      sinceMs: originMs,
      blockFromMs: Math.max(originMs, this.firstCueMs - BASELINE_MS),
    };
  }

  /** When her rest is over. The cue comes later if she is not steady by then. */
  get nextCueMs(): number {
    return this.rep?.nextCueMs ?? this.firstCueMs;
  }

  /** The hold under way and the next, as far as their times are known. */
  spans(next: 'hold' | 'fastLifts'): Span[] {
    const { rep, plan, fastSet } = this;
    if (fastSet) return fastLiftSpans(fastSet);
    if (!rep) return [];
    const holdFrom = (fromMs: number): Span => ({
      fromMs,
      toMs: fromMs + plan.holdSec * 1000,
    });
    if (!rep.hasBegun) return [holdFrom(rep.cueMs)];
    const coming =
      next === 'hold'
        ? [holdFrom(rep.nextCueMs)]
        : fastLiftSpans({ cueMs: rep.nextCueMs, count: plan.fastLifts });
    return [
      { fromMs: rep.cueMs, toMs: rep.relaxMs },
      ...(this.settling ? [] : coming),
    ];
  }

  /** A prompt changes on whole seconds: from Relax in a hold, else from the next cue. */
  msToNextChange(nowMs: number): number {
    const { rep } = this;
    const beatMs =
      rep && nowMs < rep.relaxMs
        ? rep.relaxMs
        : (this.fastSet?.cueMs ?? this.nextCueMs);
    return (((beatMs - nowMs) % 1000) + 1000) % 1000 || 1000;
  }

  /** Moves toward the next lift, once the latest rep has its verdict. */
  advance(nowMs: number, holdsAreDone: boolean): void {
    this.holdsAreDone = holdsAreDone;
    if (this.fastSet) return;
    if (this.rep && !this.settling) this.rest(this.rep, nowMs);
    if (this.settling) this.settle(this.settling, nowMs);
  }

  startAnyway(nowMs: number): void {
    if (!this.prompt(nowMs).canStartAnyway) return;
    const toMs = this.samples[this.samples.length - 1].tMs + 1;
    this.cueLift(nowMs, { fromMs: toMs - BASELINE_MS, toMs });
  }

  prompt(nowMs: number): Prompt {
    const { rep, settling, stillLifted } = this;
    if (this.fastSet) return fastPrompt(this.fastSet, nowMs);
    if (settling || !rep) {
      return {
        cue: settling?.cue ?? 'keepStill',
        secondsLeft: null,
        canStartAnyway:
          settling !== null && nowMs - settling.sinceMs >= PATIENCE_MS,
        stillLifted: false,
      };
    }
    const prompt = (cue: Cue, leftMs: number): Prompt => ({
      cue,
      secondsLeft: Math.max(1, Math.ceil(leftMs / 1000)),
      canStartAnyway: false,
      stillLifted,
    });
    if (nowMs >= rep.relaxMs) {
      return prompt(
        this.backAtRest ? 'stayRelaxed' : 'relax',
        rep.nextCueMs - nowMs,
      );
    }
    return prompt(
      nowMs < Math.max(rep.cueMs + LIFT_CUE_MS, rep.onsetMs) ? 'lift' : 'hold',
      Math.min(this.plan.holdSec * 1000, rep.relaxMs - nowMs),
    );
  }

  private rest(rep: CuedRep, nowMs: number): void {
    // Once a second, so that the reminder does not flicker.
    if (
      nowMs >= Math.max(rep.relaxMs + RELEASED_MS, this.liftCheckedMs + 1000)
    ) {
      this.liftCheckedMs = nowMs;
      this.stillLifted =
        levelSoFar(this.samples, secondBefore(nowMs)) - rep.baselineTenths >
        STILL_LIFTED_TENTHS;
    }
    if (!this.backAtRest) {
      // As the countdown starts, or in a short rest as late as can be.
      const checkMs = Math.min(
        rep.restReadMs,
        Math.max(
          rep.nextCueMs - COUNTDOWN_MS,
          rep.relaxMs + RELEASED_MS + 1000,
        ),
      );
      const level = settledLevel(this.samples, secondBefore(checkMs));
      if (
        level !== null &&
        !this.holdsAreDone &&
        !isSameRest(level, rep.baselineTenths)
      ) {
        this.settling = {
          cue: 'letGo',
          sinceMs: checkMs,
          blockFromMs: checkMs,
        };
        return;
      }
      this.backAtRest = level !== null;
    }
    if (nowMs >= rep.nextCueMs) {
      this.cueLift(nowMs, { fromMs: nowMs - BASELINE_MS, toMs: nowMs });
    }
  }

  private settle(settling: Settling, nowMs: number): void {
    while (settling.blockFromMs + BASELINE_MS <= nowMs) {
      const block = {
        fromMs: settling.blockFromMs,
        toMs: settling.blockFromMs + BASELINE_MS,
      };
      // A deep breather never gets stiller.
      const willDo =
        block.toMs - settling.sinceMs >= PATIENCE_MS &&
        isLevelWithBlockBefore(this.samples, block);
      if (willDo || isSteady(this.samples, block)) {
        return this.cueLift(nowMs, block);
      }
      settling.blockFromMs = block.toMs;
    }
  }

  private cueLift(cueMs: number, rest: Span): void {
    const { rep, plan } = this;
    if (this.holdsAreDone) {
      this.fastSet = {
        cueMs,
        count: plan.fastLifts,
        baselineTenths: rep
          ? restLevel(this.samples, rest.toMs, BASELINE_MS, rep)
          : levelSoFar(this.samples, rest),
      };
    } else {
      const start = rep
        ? { baselineTenths: rep.baselineTenths, relaxMs: rep.relaxMs }
        : { steadyBlock: rest };
      this.rep = new CuedRep(this.samples, cueMs, plan, start);
    }
    this.settling = null;
    this.backAtRest = this.stillLifted = false;
  }
}
