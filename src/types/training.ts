import type { Position, Routine, ScoredRep, SessionPlan } from './records';

/** What she chose on Get ready. */
export interface SessionSetup {
  routine: Routine;
  plan: SessionPlan;
  position: Position;
}

export type Cue =
  /** The baseline at the start or after a pause. */
  | 'keepStill'
  | 'lift'
  | 'hold'
  | 'relax'
  /** The countdown to the next lift. */
  | 'stayRelaxed'
  /** Not back at rest: a new baseline is being taken. */
  | 'letGo'
  | 'fastLift'
  | 'fastLetGo';

export type PauseReason =
  | 'asked'
  /** She tapped End, and is asked to confirm. */
  | 'ending'
  | 'leftApp'
  | 'silence'
  | 'weakSignal'
  | 'trainerRestarted';

export interface Prompt {
  cue: Cue;
  /** Whole seconds left of the hold or the rest; null during a baseline or a fast lift. */
  secondsLeft: number | null;
  canStartAnyway: boolean;
  /** Well into a rest, she has not let go. */
  stillLifted: boolean;
  /** Which fast lift this is, from 1. Absent until they begin. */
  beat?: number;
}

export type Stage =
  | ({ kind: 'running' } & Prompt)
  | { kind: 'paused'; reason: PauseReason }
  | { kind: 'saving' }
  | { kind: 'saveFailed'; message: string }
  | { kind: 'saved'; sessionId: string }
  /** Ended before the first rep, so nothing was saved. */
  | { kind: 'empty' };

/** Null from a cue to its verdict, so that an old one is not taken for this rep's. */
export type HoldOutcome = 'scored' | 'unmeasured' | null;

/** Changes about once a second, never with each frame. */
export interface TrainingState extends SessionSetup {
  stage: Stage;
  reps: readonly ScoredRep[];
  lastHold: HoldOutcome;
  /** Why storing after a rep failed, until a later save succeeds. */
  storageError: string | null;
  /** It ended by itself, after too long a pause. */
  abandoned: boolean;
}

export interface Sample {
  tMs: number;
  angleTenths: number;
}

export interface LiftPoint {
  tMs: number;
  liftDeg: number;
}

export interface Span {
  fromMs: number;
  toMs: number;
}

export type HoldTrouble = 'sagging' | 'pushing' | null;

/** Changes with each frame. Times are on the samples' timeline. */
export interface LiveSignal {
  /** Unsmoothed. Null after 0.5 s without a frame. */
  liftDeg: number | null;
  /** What is going wrong in this hold. She sags if she is under 70% of her peak so far. */
  trouble: HoldTrouble;
  nowMs: number;
  /** The last `LIVE_WINDOW_MS`, smoothed, oldest first. A point never changes once added. */
  points: readonly LiftPoint[];
  /** Holds and fast lifts, from the window's start to the next that is due. The same array until one comes, goes or is cut. */
  holds: readonly Span[];
}

export interface Alerts {
  buzz: (times: number) => void;
  /** For a screen reader, if one is on. */
  announce: (text: string) => void;
  /** Aloud, at once or not at all. Silent while a screen reader is on. */
  speak: (text: string) => void;
}
