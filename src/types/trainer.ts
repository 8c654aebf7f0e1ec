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

/** `mayPrompt`: this phone has never reached the trainer, so the system may ask her to pair. */
export type Connection =
  | { kind: 'idle' }
  | { kind: 'connecting'; attempt: number; mayPrompt: boolean }
  /** Scanning for the trainer with her serial. */
  | { kind: 'searching'; mayPrompt: boolean }
  /** Frames are arriving, and `battery` is from the latest. */
  | { kind: 'connected'; battery: number; damagedFrames: number }
  /** Every attempt has failed. The app keeps listening. */
  | { kind: 'failed'; afterSearch: boolean; mayPrompt: boolean };

export type Pairing =
  | { kind: 'idle' }
  /** `found` keeps the order in which the trainers were first heard. */
  | { kind: 'scanning' | 'scanned'; found: readonly NearbyTrainer[] }
  | { kind: 'scanFailed'; message: string }
  | { kind: 'pairing' | 'paired'; trainer: NearbyTrainer }
  | { kind: 'pairFailed'; trainer: NearbyTrainer; message: string };
