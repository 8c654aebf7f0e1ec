import type { Cancel } from '../../types/system';
import type {
  NearbyTrainer,
  BluetoothAccess,
  BluetoothProblem,
} from '../../types/trainer';

export const ATTEMPT_MS = 10_000;
/** An attempt during which the system may ask her to confirm the pairing. */
export const PROMPTED_ATTEMPT_MS = 45_000;
export const SCAN_MS = 20_000;

/** Training needs none of these. A text that the trainer lacks is empty. */
export interface TrainerIdentity {
  serial: string;
  firmware: string;
  battery: number | null;
}

export type LinkStep = 'connect' | 'discover' | 'read' | 'stream';

export interface LinkListener {
  /** As each step after the first begins. */
  onStep: (step: LinkStep) => void;
  /** Once, before any packet. */
  onIdentity: (identity: TrainerIdentity) => void;
  onPacket: (bytes: Uint8Array) => void;
  /** The connection could not be made, or the system says that it has gone. */
  onLost: (cause: unknown) => void;
}

/**
 * Bluetooth alone: deadlines, silence and retries are written above it.
 * No listener is called before its method returns, or after its Cancel.
 */
export interface TrainerLink {
  /** Reports the current state too. On iOS the first call can raise a prompt. */
  watchBluetooth: (listener: (state: BluetoothAccess) => void) => Cancel;
  /** A trainer may be reported many times. Null is a refusal without a known cause. */
  scan: (
    onFound: (trainer: NearbyTrainer) => void,
    onRefused: (problem: BluetoothProblem | null) => void,
  ) => Cancel;
  /** Cancel disconnects, at any stage, and is owed after `onLost` too. */
  connect: (bleId: string, listener: LinkListener) => Cancel;
}

export type Permission = 'granted' | 'unasked' | 'denied';

export interface BluetoothPermissions {
  check: () => Promise<Permission>;
  request: () => Promise<Permission>;
  openSettings: (problem: BluetoothAccess) => Promise<void>;
}
