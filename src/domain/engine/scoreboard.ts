import { dequal } from 'dequal/lite';
import type { ScoredRep } from '../../types/records';
import type { HoldOutcome, Span } from '../../types/training';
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
  unmeasuredCount = 0;
  private resting: CuedRep | null = null;
  private keptMs = -Infinity;

  judge(rep: CuedRep, nowMs: number, interrupted: boolean): void {
    const score = rep.score(nowMs, interrupted);
    this.fullHolds.push({ fromMs: rep.cueMs, toMs: rep.relaxMs });
    this.lastHold = score ? 'scored' : 'unmeasured';
    this.resting = score ? rep : null;
    if (score) this.reps = this.withNext(score);
    else this.unmeasuredCount++;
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

  /** Adds `releaseDeg` to the latest rep, once its whole rest is known. */
  noteRelease(hasStopped: boolean): void {
    const releaseDeg = this.resting?.releaseDeg(hasStopped) ?? null;
    if (releaseDeg === null) return;
    this.resting = null;
    const latest = this.reps[this.reps.length - 1];
    this.reps = [...this.reps.slice(0, -1), { ...latest, releaseDeg }];
    this.finishedReps = this.reps;
  }

  private withNext(score: RepScore): ScoredRep[] {
    return [...this.reps, { index: this.reps.length, ...score }];
  }
}
