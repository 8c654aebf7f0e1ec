export type SyncState = 'local' | 'synced' | 'failed';
export type Routine = 'quick' | 'standard' | 'test';
export type SessionType = 'training' | 'test';
export type Fault = 'none' | 'bearingDown' | 'weakHold' | 'tooShort';

/** Every `…At` field of a record is milliseconds since 1970. */
export interface OwnedRecord {
  id: string;
  userId: string;
  updatedAt: number;
  syncState: SyncState;
}

export interface Preferences {
  nickname: string | null;
  /** HH:mm on her own clock, or null for no reminder. */
  reminderTime: string | null;
  discreetNotifications: boolean;
}

export interface Profile extends OwnedRecord, Preferences {
  createdAt: number;
}

export interface TrainerInfo {
  bleId: string;
  name: string;
  serial: string;
  firmware: string;
  lastBattery: number;
}

export interface Device extends OwnedRecord, TrainerInfo {
  pairedAt: number;
  state: 'paired' | 'forgotten';
}

export interface ScoredRep {
  /** From 0. */
  index: number;
  peakDeg: number;
  holdSec: number;
  correct: boolean;
  fault: Fault;
  /** When Lift was cued, on the samples' timeline. */
  cueMs: number;
  baselineDeg: number;
}

export interface Rep extends ScoredRep {
  sessionId: string;
}

export interface SessionFigures {
  durationSec: number;
  repsPlanned: number;
  repsDone: number;
  avgPeakDeg: number;
  maxPeakDeg: number;
  bestHoldSec: number;
  correctPct: number;
}

/** What training produces. Storage adds the rest. */
export interface SessionDraft extends SessionFigures {
  id: string;
  deviceId: string;
  type: SessionType;
  routine: Routine;
  startedAt: number;
  /** YYYY-MM-DD where she trained. */
  localDate: string;
  status: 'recording' | 'completed' | 'aborted';
  reps: readonly Rep[];
}

export interface Session extends OwnedRecord, SessionDraft {
  notes: string;
  deleted: false;
}

export interface DeletedSession extends OwnedRecord {
  deleted: true;
}

export type AnyRecord = Profile | Device | Session | DeletedSession;
export type Collection = 'profile' | 'devices' | 'sessions';
/** Both its key on the phone and its place under `users/{uid}`. */
export type RecordPath = `${Collection}/${string}`;

/** Immutable. A part that has not changed keeps its identity. */
export interface RecordSnapshot {
  profile: Profile | null;
  /** The paired one. */
  device: Device | null;
  /** Latest `startedAt` first, without recordings and deleted sessions. */
  sessions: readonly Session[];
  /** Records of any kind, deletes included, by their `syncState`. */
  waitingCount: number;
  failedCount: number;
  /** Sessions that she can see and the server lacks, in whole or in part. */
  unsentSessionCount: number;
  /** Records that are damaged or from a later release: skipped and kept. */
  unreadableCount: number;
}
