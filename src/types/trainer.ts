import type { Observable, Unsubscribe } from '../utils/observable';
import type { Stoppable } from './system';

export interface Frame {
  seq: number;
  tMs: number;
  angleTenths: number;
  battery: number;
}

export type BluetoothProblem =
  'denied' | 'bluetoothOff' | 'locationOff' | 'unsupported';

/** `unasked` means that she reads the explanation before the system's prompt. */
export type BluetoothAccess =
  'checking' | 'unasked' | 'ready' | BluetoothProblem;

export interface NearbyTrainer {
  bleId: string;
  name: string | null;
  rssi: number | null;
}

export type Connection =
  | { kind: 'idle' }
  | { kind: 'connecting'; attempt: number }
  /** Scanning for the trainer with her serial. */
  | { kind: 'searching' }
  /** Frames are arriving, and `battery` is from the latest. */
  | { kind: 'connected'; battery: number; damagedFrames: number }
  /** Every attempt has failed. */
  | { kind: 'failed'; afterSearch: boolean };

export type Pairing =
  | { kind: 'idle' }
  /** `found` keeps the order in which the trainers were first heard. */
  | { kind: 'scanning' | 'scanned'; found: readonly NearbyTrainer[] }
  | { kind: 'scanFailed'; message: string }
  | { kind: 'pairing' | 'paired'; trainer: NearbyTrainer }
  | { kind: 'pairFailed'; trainer: NearbyTrainer; message: string };

export interface TrainerManager extends Stoppable {
  access: Observable<BluetoothAccess>;
  connection: Observable<Connection>;
  pairing: Observable<Pairing>;
  /** Raises the system's prompt. */
  requestAccess: () => Promise<void>;
  recheckAccess: () => Promise<void>;
  /** Opens the system settings that remedy the current problem. */
  openSettings: () => Promise<void>;
  startScan: () => void;
  pair: (trainer: NearbyTrainer) => void;
  /** Ends a scan or a pairing under way; `pairing` becomes idle. */
  leavePairing: () => void;
  /** Tries the stored address, then looks for her serial. */
  connect: () => void;
  /** Valid frames from her own trainer, across reconnections. */
  onFrame: (listener: (frame: Frame) => void) => Unsubscribe;
}
