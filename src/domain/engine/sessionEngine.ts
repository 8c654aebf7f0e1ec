import { GAP_MS, MAX_SESSION_MS, SILENCE_MS } from '../../constants/limits';
import { ROUTINES } from '../../constants/routines';
import type { Routine, ScoredRep } from '../../types/records';
import type { Frame } from '../../types/trainer';
import type {
  HoldOutcome,
  PauseReason,
  Prompt,
  Sample,
} from '../../types/training';
import { FRAME_INTERVAL_MS } from '../protocol';
import { CueSchedule } from './cueSchedule';
import { FrameTimeline } from './frameTimeline';
import {
  canMeasureUntil,
  type CuedHold,
  faultOf,
  GRACE_MS,
  measureHold,
} from './scoring';

const UNMEASURED_PER_PAUSE = 3;

export type EngineStatus =
  | ({ kind: 'running' } & Prompt)
  | { kind: 'paused'; reason: PauseReason }
  | { kind: 'ended' };

/** One session. The caller reads the phone's `uptime` and hands it in. */
export class SessionEngine {
  readonly routine: Routine;
  /** Replaced, never changed, so that a new verdict shows in its identity. */
  reps: readonly ScoredRep[] = [];
  readonly samples: Sample[] = [];
  /** On the samples' timeline, which stands still during a pause. */
  nowMs = 0;
  private timeline!: FrameTimeline;
  private schedule!: CueSchedule;
  private halted: Exclude<EngineStatus, { kind: 'running' }> | null = null;
  private outcome: HoldOutcome = null;
  private unmeasuredCount = 0;

  constructor(routine: Routine, uptime: number) {
    this.routine = routine;
    this.run(uptime);
  }

  get status(): EngineStatus {
    return (
      this.halted ?? { kind: 'running', ...this.schedule.prompt(this.nowMs) }
    );
  }

  get baselineTenths(): number | null {
    return (
      this.schedule.baselineTenths ??
      this.timeline.samples[0]?.angleTenths ??
      null
    );
  }

  get openHold(): CuedHold | null {
    return this.schedule.openHold;
  }

  get lastHold(): HoldOutcome {
    return this.openHold ? null : this.outcome;
  }

  hasSignal(uptime: number): boolean {
    const { halted } = this;
    if (halted) return halted.kind === 'ended' || halted.reason !== 'silence';
    return uptime - this.timeline.heardUptime < GAP_MS;
  }

  /** How long the caller may wait before `tick`, if no frame comes. */
  msUntilDue(uptime: number): number {
    const quietMs = uptime - this.timeline.heardUptime;
    const nextLimitMs = quietMs < GAP_MS ? GAP_MS : SILENCE_MS + 1;
    return Math.max(
      1,
      Math.min(nextLimitMs - quietMs, this.schedule.msToNextChange(this.nowMs)),
    );
  }

  frame(frame: Frame, uptime: number): void {
    this.noticeSilence(uptime);
    if (this.halted) return;
    const known = this.timeline.samples.length;
    const assumedMs = this.timeline.msFor(uptime);
    this.timeline.add(frame, uptime);
    this.samples.push(...this.timeline.samples.slice(known));
    this.schedule.delayOpenHold(this.timeline.msFor(uptime) - assumedMs);
    this.tick(uptime);
    if (this.timeline.trainerRestarted) this.pause('trainerRestarted', uptime);
  }

  tick(uptime: number): void {
    this.noticeSilence(uptime);
    if (this.halted) return;
    this.nowMs = this.timeline.msFor(uptime);

    const hold = this.openHold;
    if (hold && canMeasureUntil(this.timeline.samples, windowEndMs(hold))) {
      this.judge(hold, false);
      if (
        this.lastHold === 'unmeasured' &&
        this.unmeasuredCount % UNMEASURED_PER_PAUSE === 0
      ) {
        return this.halt('weakSignal');
      }
    }
    if (this.nowMs >= MAX_SESSION_MS) this.complete();
    else if (!this.hasAllReps) this.schedule.advance(this.nowMs);
    else if (this.schedule.isRestOver(this.nowMs)) this.complete();
  }

  startAnyway(uptime: number): void {
    this.tick(uptime);
    if (!this.halted) this.schedule.startAnyway(this.nowMs);
  }

  pause(reason: PauseReason, uptime: number): void {
    this.tick(uptime);
    if (!this.halted) this.halt(reason);
  }

  resume(uptime: number): void {
    if (this.halted?.kind === 'paused') this.run(uptime);
  }

  end(uptime: number): void {
    this.pause('asked', uptime);
    this.halted = { kind: 'ended' };
  }

  private get hasAllReps(): boolean {
    return this.reps.length === ROUTINES[this.routine].reps;
  }

  private run(uptime: number): void {
    const last = this.samples[this.samples.length - 1];
    if (last) this.nowMs = Math.max(this.nowMs, last.tMs + FRAME_INTERVAL_MS);
    this.timeline = new FrameTimeline(this.nowMs, uptime);
    this.schedule = new CueSchedule(
      this.timeline.samples,
      ROUTINES[this.routine].holdMs,
      this.nowMs,
    );
    this.halted = null;
  }

  private noticeSilence(uptime: number): void {
    const silentUptime = this.timeline.heardUptime + SILENCE_MS;
    if (this.halted || uptime <= silentUptime) return;
    this.nowMs = this.timeline.msFor(silentUptime);
    this.halt('silence');
  }

  private complete(): void {
    this.closeOpenHold(true);
    this.halted = { kind: 'ended' };
  }

  /** Pauses, or ends the session if nothing is left to resume. */
  private halt(reason: PauseReason): void {
    this.closeOpenHold(reason !== 'asked');
    this.halted = this.hasAllReps
      ? { kind: 'ended' }
      : { kind: 'paused', reason };
  }

  private closeOpenHold(interrupted: boolean): void {
    const hold = this.openHold;
    if (hold) this.outcome = null;
    if (hold && this.nowMs >= hold.cueMs + hold.plannedMs) {
      this.judge(hold, interrupted);
    }
    this.schedule.closeHold();
  }

  private judge(hold: CuedHold, interrupted: boolean): void {
    this.schedule.closeHold();
    const unseenMs = Math.max(0, windowEndMs(hold) - this.nowMs);
    const measure = measureHold(
      this.timeline.samples,
      hold,
      windowEndMs(hold) - unseenMs,
    );
    this.outcome = 'unmeasured';
    if (!measure) {
      this.unmeasuredCount++;
      return;
    }
    const fault = faultOf(measure, hold.plannedMs);
    const faultHadSheHeldOn = faultOf(
      { ...measure, heldMs: measure.heldMs + unseenMs },
      hold.plannedMs,
    );
    // A phone call must not turn a late, good hold into a fault: she repeats it.
    if (interrupted && fault !== faultHadSheHeldOn) return;
    this.outcome = 'scored';
    this.reps = [
      ...this.reps,
      {
        index: this.reps.length,
        peakDeg: measure.peakTenths / 10,
        holdSec: measure.heldMs / 1000,
        correct: fault === 'none',
        fault,
        cueMs: hold.cueMs,
        baselineDeg: hold.baselineTenths / 10,
      },
    ];
  }
}

function windowEndMs(hold: CuedHold): number {
  return hold.cueMs + hold.plannedMs + GRACE_MS;
}
