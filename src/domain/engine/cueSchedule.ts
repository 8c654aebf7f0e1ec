import { REST_MS } from '../../constants/routines';
import type { Cue, Prompt, Sample, Span } from '../../types/training';
import { Baseline, BASELINE_MS, isBackAtRest, isSteady } from './restingAngle';
import type { CuedHold } from './scoring';

const LIFT_CUE_MS = 1000;
const COUNTDOWN_MS = 3000;
const START_ANYWAY_MS = 15_000;

interface Settling {
  kind: 'settling';
  cue: Cue;
  sinceMs: number;
  blockFromMs: number;
}

interface Repetition {
  kind: 'rep';
  cueMs: number;
  baseline: Baseline;
  firstBaseline: Baseline;
  judged: boolean;
  backAtRest: boolean;
}

/** Decides what she is asked to do, from a start or resume to the next pause. */
export class CueSchedule {
  private readonly samples: readonly Sample[];
  private readonly holdMs: number;
  private step: Settling | Repetition;
  private latestRep: Repetition | null = null;

  constructor(samples: readonly Sample[], holdMs: number, originMs: number) {
    this.samples = samples;
    this.holdMs = holdMs;
    this.step = settling('keepStill', originMs);
  }

  get baselineTenths(): number | null {
    return this.latestRep?.baseline.tenths ?? null;
  }

  /** The hold that has been cued and has no verdict yet. */
  get openHold(): CuedHold | null {
    const rep = this.latestRep;
    if (!rep || rep.judged) return null;
    return {
      cueMs: rep.cueMs,
      plannedMs: this.holdMs,
      baselineTenths: rep.baseline.tenths,
      // Letting go after a tense rest is not a push.
      floorTenths: Math.min(rep.baseline.tenths, rep.firstBaseline.tenths),
    };
  }

  closeHold(): void {
    if (this.latestRep) this.latestRep.judged = true;
  }

  /** The clock proved to be behind, so she saw the cue that much later. */
  delayOpenHold(byMs: number): void {
    if (this.latestRep && !this.latestRep.judged) this.latestRep.cueMs += byMs;
  }

  isRestOver(nowMs: number): boolean {
    return this.step.kind === 'rep' && nowMs >= this.restEndMs(this.step);
  }

  /** Every step changes on a whole second from its own start. */
  msToNextChange(nowMs: number): number {
    const { step } = this;
    return (
      1000 -
      ((nowMs - (step.kind === 'rep' ? step.cueMs : step.sinceMs)) % 1000)
    );
  }

  /** Moves toward the next lift. */
  advance(nowMs: number): void {
    if (this.step.kind === 'rep' && this.step.judged) {
      this.rest(this.step, nowMs);
    }
    if (this.step.kind === 'settling') this.settle(this.step, nowMs);
  }

  startAnyway(nowMs: number): void {
    if (!this.prompt(nowMs).canStartAnyway) return;
    const toMs = this.samples[this.samples.length - 1].tMs + 1;
    this.cueLift(
      nowMs,
      new Baseline(this.samples, { fromMs: toMs - BASELINE_MS, toMs }),
    );
  }

  prompt(nowMs: number): Prompt {
    const { step } = this;
    if (step.kind === 'settling') {
      return {
        cue: step.cue,
        secondsLeft: null,
        canStartAnyway: nowMs - step.sinceMs >= START_ANYWAY_MS,
      };
    }
    const until = (cue: Cue, endMs: number): Prompt => ({
      cue,
      secondsLeft: Math.max(1, Math.ceil((endMs - nowMs) / 1000)),
      canStartAnyway: false,
    });
    const holdEndMs = step.cueMs + this.holdMs;
    if (nowMs < holdEndMs) {
      return until(
        nowMs < step.cueMs + LIFT_CUE_MS ? 'lift' : 'hold',
        holdEndMs,
      );
    }
    return until(
      step.backAtRest ? 'stayRelaxed' : 'relax',
      this.restEndMs(step),
    );
  }

  private restEndMs(rep: Repetition): number {
    return rep.cueMs + this.holdMs + REST_MS;
  }

  private rest(rep: Repetition, nowMs: number): void {
    const countdownMs = this.restEndMs(rep) - COUNTDOWN_MS;
    if (!rep.backAtRest) {
      const second = { fromMs: countdownMs - 1000, toMs: countdownMs };
      const atRest = isBackAtRest(this.samples, second, rep.baseline.tenths);
      if (atRest === false) this.step = settling('letGo', countdownMs);
      rep.backAtRest = atRest === true;
    }
    if (this.isRestOver(nowMs)) this.cueLift(nowMs, rep.baseline);
  }

  private settle(step: Settling, nowMs: number): void {
    for (
      ;
      step.blockFromMs + BASELINE_MS <= nowMs;
      step.blockFromMs += BASELINE_MS
    ) {
      const block: Span = {
        fromMs: step.blockFromMs,
        toMs: step.blockFromMs + BASELINE_MS,
      };
      if (isSteady(this.samples, block)) {
        return this.cueLift(nowMs, new Baseline(this.samples, block));
      }
    }
  }

  private cueLift(cueMs: number, baseline: Baseline): void {
    const firstBaseline = this.latestRep?.firstBaseline ?? baseline;
    this.latestRep = {
      kind: 'rep',
      cueMs,
      baseline,
      firstBaseline,
      judged: false,
      backAtRest: false,
    };
    this.step = this.latestRep;
  }
}

function settling(cue: Cue, sinceMs: number): Settling {
  return { kind: 'settling', cue, sinceMs, blockFromMs: sinceMs };
}
