import type { Cancel } from '../../types/system';
import type {
  NearbyTrainer,
  BluetoothAccess,
  BluetoothProblem,
} from '../../types/trainer';

export const ATTEMPT_MS = 10_000;
export const SCAN_MS = 20_000;

export interface TrainerIdentity {
  serial: string;
  firmware: string;
  battery: number;
}

export interface LinkListener {
  /** Once, before any packet. */
  onIdentity: (identity: TrainerIdentity) => void;
  onPacket: (bytes: Uint8Array) => void;
  /** The connection could not be made, or the system says that it has gone. */
  onLost: () => void;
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
