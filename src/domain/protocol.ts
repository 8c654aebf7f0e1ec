import type { Frame } from '../types/trainer';

const standardUuid = (short: string): string =>
  `0000${short}-0000-1000-8000-00805f9b34fb`;

export const TRAINER_SERVICE = '0b2c0001-93b9-4db0-a422-524178f17052';

/** Each is a service and one of its characteristics. */
export const CHARACTERISTICS = {
  frames: [TRAINER_SERVICE, '0b2c0002-93b9-4db0-a422-524178f17052'],
  serial: [standardUuid('180a'), standardUuid('2a25')],
  firmware: [standardUuid('180a'), standardUuid('2a26')],
  battery: [standardUuid('180f'), standardUuid('2a19')],
} as const;

export const FRAME_INTERVAL_MS = 50;
const FRAME_BYTES = 9;
const MAX_ANGLE_TENTHS = 1800;

export function framesIn(ms: number): number {
  return Math.round(ms / FRAME_INTERVAL_MS);
}

/** Null for bytes that cannot be a reading. */
export function decodeFrame(bytes: Uint8Array): Frame | null {
  if (bytes.length !== FRAME_BYTES) return null;
  const view = new DataView(bytes.buffer, bytes.byteOffset, FRAME_BYTES);
  const frame = {
    seq: view.getUint16(0, true),
    tMs: view.getUint32(2, true),
    angleTenths: view.getInt16(6, true),
    battery: view.getUint8(8),
  };
  const possible =
    frame.battery <= 100 && Math.abs(frame.angleTenths) <= MAX_ANGLE_TENTHS;
  return possible ? frame : null;
}

export function encodeFrame(frame: Frame): Uint8Array {
  const view = new DataView(new ArrayBuffer(FRAME_BYTES));
  view.setUint16(0, frame.seq, true);
  view.setUint32(2, frame.tMs, true);
  view.setInt16(6, frame.angleTenths, true);
  view.setUint8(8, frame.battery);
  return new Uint8Array(view.buffer);
}

/** The signed time between two readings of the trainer's wrapping clock. */
export function trainerElapsed(fromMs: number, toMs: number): number {
  // eslint-disable-next-line no-bitwise -- wraps at 32 bits, as the clock does
  return (toMs - fromMs) | 0;
}
