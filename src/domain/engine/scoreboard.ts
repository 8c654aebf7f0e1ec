import { dequal } from 'dequal/lite';
import { MIN_LIFT_DEG } from '../../constants/limits';
import type { ScoredRep } from '../../types/records';
import type { HoldOutcome, Span } from '../../types/training';
import { isLift } from '../repOutcome';
import type { CuedRep, RepScore } from './cuedRep';

/** A session's verdicts. Its lists are replaced, never changed, so a change shows in their identity. */
export class Scoreboard {
  /** The verdicts that she has been shown. */
  reps: readonly ScoredRep[] = [];
  /** Those, and a finished rep whose verdict still waits for her release. */
  finishedReps: readonly ScoredRep[] = [];
  /** From Lift to Relax, for every hold that ran in full, scored or not. */
  readonly fullHolds: Span[] = [];
  lastHold: HoldOutcome = null;
  unmeasuredInARow = 0;
  private resting: CuedRep | null = null;
  private keptMs = -Infinity;

  judge(rep: CuedRep, nowMs: number, interrupted: boolean): void {
    const score = rep.score(nowMs, interrupted);
    this.fullHolds.push({ fromMs: rep.cueMs, toMs: rep.relaxMs });
    this.lastHold = score ? 'scored' : 'unmeasured';
    this.resting = score ? rep : null;
    if (score) this.reps = this.withNext(score);
    this.unmeasuredInARow = score ? 0 : this.unmeasuredInARow + 1;
    this.finishedReps = this.reps;
  }

  /** Once a second, scores a waiting rep as if the session stopped now. */
  keepWaiting(rep: CuedRep, nowMs: number): void {
    if (nowMs < this.keptMs + 1000) return;
    this.keptMs = nowMs;
    const score = rep.score(nowMs, true);
    const reps = score && this.withNext(score);
    if (reps && !dequal(reps, this.finishedReps)) this.finishedReps = reps;
  }

  /** Adds `releaseDeg` to the latest rep, if enough of its rest has been heard. */
  noteRelease(isEnough: (rep: CuedRep) => boolean): void {
    if (!this.resting || !isEnough(this.resting)) return;
    const latest = this.reps[this.reps.length - 1];
    const releaseDeg = this.resting.releaseDeg(latest.baselineDeg);
    this.resting = null;
    this.reps = [...this.reps.slice(0, -1), { ...latest, releaseDeg }];
    this.finishedReps = this.reps;
  }

  private withNext(score: RepScore): ScoredRep[] {
    const outcome =
      score.outcome === 'noLift' && this.isStillTense(score)
        ? 'stillTense'
        : score.outcome;
    return [...this.reps, { index: this.reps.length, ...score, outcome }];
  }

  /** She has not come down since her last lift. */
  private isStillTense({ baselineDeg }: RepScore): boolean {
    const last = this.reps.filter(isLift).pop();
    return (
      last !== undefined &&
      Math.min(last.releaseDeg ?? 0, baselineDeg - last.baselineDeg) >
        MIN_LIFT_DEG
    );
  }
}
