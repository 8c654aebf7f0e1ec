import { GAP_MS, MAX_SESSION_MS, SILENCE_MS } from '../../constants/limits';
import type { FastSet, ScoredRep } from '../../types/records';
import type { Frame } from '../../types/trainer';
import type {
  HoldOutcome,
  PauseReason,
  Prompt,
  Sample,
  SessionSetup,
  Span,
} from '../../types/training';
import { FRAME_INTERVAL_MS } from '../protocol';
import { isHerOwnPause } from '../trainingState';
import type { CuedRep } from './cuedRep';
import { CueSchedule } from './cueSchedule';
import { beatsEndMs, setEndMs } from './fastSchedule';
import { scoreFastSet } from './fastScoring';
import { FrameTimeline } from './frameTimeline';
import { BASELINE_MS, levelSoFar } from './restingAngle';
import { Scoreboard } from './scoreboard';

const MOST_UNMEASURED_IN_A_ROW = 3;

export type EngineStatus =
  | ({ kind: 'running' } & Prompt)
  | { kind: 'paused'; reason: PauseReason }
  | { kind: 'ended' };

/** One session. The caller reads the phone's `uptime` and hands it in. */
export class SessionEngine {
  readonly setup: SessionSetup;
  readonly scoreboard = new Scoreboard();
  readonly samples: Sample[] = [];
  /** On the samples' timeline, which stands still during a pause. */
  nowMs = 0;
  fastSet: FastSet | null = null;
  private timeline!: FrameTimeline;
  private schedule!: CueSchedule;
  private halted: Exclude<EngineStatus, { kind: 'running' }> | null = null;
  private closedRep: CuedRep | null = null;
  private restEndUptime = -Infinity;

  constructor(setup: SessionSetup, uptime: number) {
    this.setup = setup;
    this.run(uptime);
  }

  get status(): EngineStatus {
    return (
      this.halted ?? { kind: 'running', ...this.schedule.prompt(this.nowMs) }
    );
  }

  get reps(): readonly ScoredRep[] {
    return this.scoreboard.reps;
  }

  /** The rep that has been cued and has no verdict yet. */
  get openRep(): CuedRep | null {
    const { rep } = this.schedule;
    return rep === this.closedRep ? null : rep;
  }

  get spans(): Span[] {
    const holdsCued = this.reps.length + (this.openRep ? 1 : 0);
    return this.halted
      ? []
      : this.schedule.spans(
          holdsCued < this.setup.plan.holds ? 'hold' : 'fastLifts',
        );
  }

  get lastHold(): HoldOutcome {
    return this.openRep || this.schedule.fastSet
      ? null
      : this.scoreboard.lastHold;
  }

  /** An angle as the gauge shows it. Before the first cue, it is measured from where she lies now. */
  gaugeTenths(angleTenths: number): number {
    const { fastSet } = this.schedule;
    if (fastSet) return angleTenths - fastSet.baselineTenths;
    return (
      this.schedule.rep?.gaugeTenths(angleTenths) ??
      angleTenths -
        levelSoFar(this.samples, {
          fromMs: this.nowMs - BASELINE_MS,
          toMs: Infinity,
        })
    );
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
    const behindMs = this.timeline.add(frame, uptime);
    this.samples.push(...this.timeline.samples.slice(known));
    // If the clock proved to be behind, she saw the cue that much later.
    if (this.openRep) {
      this.openRep.cueMs += behindMs;
    }
    this.tick(uptime);
    if (this.timeline.trainerRestarted) this.pause('trainerRestarted', uptime);
  }

  tick(uptime: number): void {
    this.noticeSilence(uptime);
    if (this.halted) return;
    this.nowMs = Math.max(this.nowMs, this.timeline.msFor(uptime));

    this.scoreboard.noteRelease(rep => rep.isRestHeard(false));
    if (this.openRep) this.follow(this.openRep, uptime);
    if (this.halted) return;

    if (this.nowMs >= Math.min(MAX_SESSION_MS, this.endMs)) this.complete();
    else if (!this.openRep && !this.isInLastRest) {
      this.schedule.advance(this.nowMs, this.hasAllReps);
    }
  }

  startAnyway(uptime: number): void {
    this.tick(uptime);
    if (!this.halted) this.schedule.startAnyway(this.nowMs);
  }

  pause(reason: PauseReason, uptime: number): void {
    this.tick(uptime);
    if (!this.halted) this.halt(reason, uptime);
  }

  resume(uptime: number): void {
    if (this.halted?.kind === 'paused') this.run(uptime);
  }

  end(uptime: number): void {
    this.pause('asked', uptime);
    this.halted = { kind: 'ended' };
  }

  private get hasAllReps(): boolean {
    return this.reps.length === this.setup.plan.holds;
  }

  private get isInLastRest(): boolean {
    return this.hasAllReps && this.setup.plan.fastLifts === 0;
  }

  private get endMs(): number {
    const { fastSet, nextCueMs } = this.schedule;
    if (fastSet) return setEndMs(fastSet);
    return this.isInLastRest ? nextCueMs : Infinity;
  }

  private run(uptime: number): void {
    const last = this.samples[this.samples.length - 1];
    if (last) this.nowMs = Math.max(this.nowMs, last.tMs + FRAME_INTERVAL_MS);
    this.timeline = new FrameTimeline(this.nowMs, uptime);
    this.schedule = new CueSchedule(
      this.timeline.samples,
      this.setup.plan,
      this.nowMs,
      Math.max(0, Math.round(this.restEndUptime - uptime)),
    );
    this.scoreboard.unmeasuredInARow = 0;
    this.halted = null;
  }

  private follow(rep: CuedRep, uptime: number): void {
    const { scoreboard, nowMs } = this;
    rep.update();
    if (rep.canBeJudged) {
      this.closedRep = rep;
      scoreboard.judge(rep, nowMs, false);
      if (scoreboard.unmeasuredInARow >= MOST_UNMEASURED_IN_A_ROW) {
        this.halt('weakSignal', uptime);
      }
    } else if (rep.isInDoubt && nowMs >= rep.relaxMs) {
      scoreboard.keepWaiting(rep, nowMs);
    }
  }

  private noticeSilence(uptime: number): void {
    const silentUptime = this.timeline.heardUptime + SILENCE_MS;
    if (this.halted || uptime <= silentUptime) return;
    this.nowMs = this.timeline.msFor(silentUptime);
    this.halt('silence', silentUptime);
  }

  private complete(): void {
    this.closeRep(true);
    this.closeFastSet();
    this.halted = { kind: 'ended' };
  }

  /** In the last rest, anything but her own Pause completes the session. */
  private halt(reason: PauseReason, uptime: number): void {
    // Time spent paused counts as rest, and a pause never shortens one.
    this.restEndUptime =
      uptime +
      Math.min(
        this.setup.plan.restSec * 1000,
        this.schedule.nextCueMs - this.nowMs,
      );
    this.closeRep(!isHerOwnPause(reason));
    this.closeFastSet();
    this.halted =
      this.fastSet || (this.isInLastRest && reason !== 'asked')
        ? { kind: 'ended' }
        : { kind: 'paused', reason };
  }

  /** A set whose beats are over is scored now. One that was cut off is repeated. */
  private closeFastSet(): void {
    const { schedule, timeline, nowMs, reps } = this;
    if (schedule.fastSet && nowMs >= beatsEndMs(schedule.fastSet)) {
      this.fastSet = scoreFastSet(
        timeline.samples,
        schedule.fastSet,
        nowMs,
        reps,
      );
    }
  }

  /** A rep that has reached Relax is judged now. One that has not is repeated. */
  private closeRep(interrupted: boolean): void {
    const { openRep, scoreboard, nowMs } = this;
    if (openRep) {
      this.closedRep = openRep;
      if (nowMs >= openRep.relaxMs) {
        scoreboard.judge(openRep, nowMs, interrupted);
      } else scoreboard.lastHold = null;
    }
    // In a test, a hip movement must not stand as her peak because its rest was cut short.
    scoreboard.noteRelease(
      rep => this.setup.routine === 'test' || rep.isRestHeard(true),
    );
  }
}
