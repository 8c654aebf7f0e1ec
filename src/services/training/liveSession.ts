import { dequal } from 'dequal/lite';
import uuid from 'react-native-uuid';
import { LiveWindow } from '../../domain/engine/liveWindow';
import {
  draftSession,
  type SessionOrigin,
} from '../../domain/engine/sessionDraft';
import { SessionEngine } from '../../domain/engine/sessionEngine';
import { encodeSamples } from '../../domain/sampleBlob';
import type { ScoredRep } from '../../types/records';
import type { Cancel, Clock } from '../../types/system';
import type {
  LiveSignal,
  SessionSetup,
  Stage,
  TrainingState,
} from '../../types/training';
import { errorMessage } from '../../utils/errors';
import type { RecordService } from '../storage/recordService';

/** While no frame comes, the line still scrolls at this pace. */
const SILENT_TICK_MS = 100;

export interface SessionParts {
  clock: Clock;
  records: RecordService;
  onState: (state: TrainingState) => void;
  onSignal: (signal: LiveSignal) => void;
}

/** Gives one session's engine its clock and its storage. */
export class LiveSession {
  readonly origin: SessionOrigin;
  private readonly parts: SessionParts;
  private readonly engine: SessionEngine;
  private readonly window: LiveWindow;
  private cancelTick: Cancel | null = null;
  private ending: Stage = { kind: 'saving' };
  private storageError: string | null = null;
  private storedReps: readonly ScoredRep[] = [];
  private storedAsEnded = false;
  private shown: TrainingState | null = null;
  private abandoned = false;
  private closed = false;

  constructor(parts: SessionParts, setup: SessionSetup, deviceId: string) {
    this.parts = parts;
    this.origin = { id: uuid.v4(), deviceId, startedAt: parts.clock.now() };
    this.engine = new SessionEngine(setup, parts.clock.uptime());
    this.window = new LiveWindow(this.engine);
    // zlib's first call is slow, and would otherwise hold up the gauge at her first rep.
    encodeSamples([], { compress: false });
  }

  /** Passes a frame or a command to the engine, and acts on what follows from it. */
  drive(step: (engine: SessionEngine, uptime: number) => void): void {
    const { engine } = this;
    const uptime = this.parts.clock.uptime();
    const repsBefore = engine.scoreboard.finishedReps;
    step(engine, uptime);
    const { kind } = engine.status;
    if (kind === 'running') this.scheduleTick(uptime);
    else this.stopTicking();
    this.parts.onSignal(this.window.read(uptime));

    const ended = kind === 'ended';
    const { finishedReps } = engine.scoreboard;
    // Scoring, saving and showing a rep together would hold up the gauge, so each takes a frame.
    if (kind === 'running' && finishedReps !== repsBefore) return;
    if (finishedReps !== this.storedReps || ended !== this.storedAsEnded) {
      this.storedReps = finishedReps;
      this.storedAsEnded = ended;
      this.store();
      if (kind === 'running') return;
    }
    this.show();
  }

  async store(): Promise<void> {
    const ended = this.engine.status.kind === 'ended';
    const draft = draftSession(this.engine, this.origin);
    let outcome: Stage = draft
      ? { kind: 'saved', sessionId: draft.id }
      : { kind: 'empty' };
    this.ending = { kind: 'saving' };
    if (ended) this.show();
    try {
      if (draft) {
        await this.parts.records.saveSession(
          draft,
          encodeSamples(this.engine.samples, { compress: ended }),
        );
      }
      this.storageError = null;
    } catch (error) {
      this.storageError = errorMessage(error);
      outcome = { kind: 'saveFailed', message: this.storageError };
    }
    if (ended) this.ending = outcome;
    this.show();
  }

  abandon(): void {
    this.abandoned = true;
    this.drive((engine, uptime) => engine.end(uptime));
  }

  close(): void {
    this.closed = true;
    this.stopTicking();
  }

  private scheduleTick(uptime: number): void {
    if (this.cancelTick) return;
    const paceMs = this.engine.hasSignal(uptime) ? Infinity : SILENT_TICK_MS;
    this.cancelTick = this.parts.clock.after(
      Math.ceil(Math.min(paceMs, this.engine.msUntilDue(uptime))),
      () => {
        this.cancelTick = null;
        this.drive((engine, now) => engine.tick(now));
      },
    );
  }

  private stopTicking(): void {
    this.cancelTick?.();
    this.cancelTick = null;
  }

  private show(): void {
    const { status, setup, reps, lastHold } = this.engine;
    const { storageError, abandoned } = this;
    const stage = status.kind === 'ended' ? this.ending : status;
    const state = { ...setup, stage, reps, lastHold, storageError, abandoned };
    if (this.closed || dequal(state, this.shown)) return;
    this.shown = state;
    this.parts.onState(state);
  }
}
