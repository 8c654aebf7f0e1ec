export type Cancel = () => void;

export interface Clock {
  /** Milliseconds since 1970. She or the network can move it. */
  now: () => number;
  /** Milliseconds that only go forward, for measuring. */
  monotonic: () => number;
  after: (ms: number, run: () => void) => Cancel;
}

export interface Stoppable {
  /** Releases every listener, timer and connection. */
  stop: () => void;
}
