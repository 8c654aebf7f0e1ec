import type { Observable, Unsubscribe } from '../utils/observable';
import type { Stoppable } from './system';

export interface Frame {
  seq: number;
  tMs: number;
  angleTenths: number;
  battery: number;
}

export type RadioProblem =
  'denied' | 'radioOff' | 'locationOff' | 'unsupported';

/** `unasked` means that she reads the explanation before the system's prompt. */
export type RadioAccess = 'checking' | 'unasked' | 'ready' | RadioProblem;

export interface NearbyTrainer {
  bleId: string;
  name: string;
  rssi: number | null;
}

export type Connection =
  | { kind: 'idle' }
  | { kind: 'connecting'; attempt: number }
  /** Frames are arriving, and `battery` is from the latest. */
  | { kind: 'connected'; battery: number }
  /** Every attempt has failed. */
  | { kind: 'failed' };

export type Pairing =
  | { kind: 'idle' }
  /** `found` keeps the order in which the trainers were first heard. */
  | { kind: 'scanning' | 'scanned'; found: readonly NearbyTrainer[] }
  | { kind: 'scanFailed'; message: string }
  | { kind: 'pairing' | 'paired'; trainer: NearbyTrainer }
  | { kind: 'pairFailed'; trainer: NearbyTrainer; message: string };

export interface TrainerService extends Stoppable {
  access: Observable<RadioAccess>;
  connection: Observable<Connection>;
  pairing: Observable<Pairing>;
  /** Raises the system's prompt. */
  requestAccess: () => Promise<void>;
  /** Opens the system settings that remedy the current problem. */
  openSettings: () => Promise<void>;
  startScan: () => void;
  pair: (trainer: NearbyTrainer) => void;
  /** Ends a scan or a pairing under way; `pairing` becomes idle. */
  leavePairing: () => void;
  /** Starts a round of attempts, unless connected or already trying. */
  connect: () => void;
  forget: () => Promise<void>;
  /** The battery in the next frame, or null if the trainer is silent. */
  readBattery: () => Promise<number | null>;
  /** Valid frames from her own trainer, across reconnections. */
  onFrame: (listener: (frame: Frame) => void) => Unsubscribe;
}
