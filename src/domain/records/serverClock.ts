import { FUTURE_MARGIN_MS } from './futureTimes';

/** The server gives its time in whole seconds. */
const PRECISION_MS = 1000;

export interface ClockReading {
  /** The server's time, and never later than it was. */
  serverAt: number;
  /** The server's clock minus this phone's. */
  offsetMs: number;
}

/** An offset that could be right is kept, so that a slow answer does not move a good clock. */
export function readClock(
  serverAt: number,
  askedAt: number,
  answeredAt: number,
  previous: ClockReading | null,
): ClockReading {
  const [least, most] = [
    serverAt - answeredAt,
    serverAt + PRECISION_MS - askedAt,
  ];
  const kept = [0, previous?.offsetMs ?? 0].find(
    offset => offset >= least - PRECISION_MS && offset <= most,
  );
  return { serverAt, offsetMs: kept ?? least };
}

/** The time to stamp an edit with. */
export function correctedNow(
  phoneNow: number,
  reading: ClockReading | null,
): number {
  if (!reading) return phoneNow;
  const corrected = phoneNow + reading.offsetMs;
  // Time does not run backward, so her clock has been set since the reading.
  return corrected < reading.serverAt - FUTURE_MARGIN_MS
    ? Math.max(phoneNow, reading.serverAt)
    : corrected;
}
