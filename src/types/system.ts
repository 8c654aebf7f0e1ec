import type { AsyncStorage } from '@react-native-async-storage/async-storage';

export type Cancel = () => void;

/** `inactive` is iOS with a call or a system prompt over the app. */
export type Presence = 'active' | 'inactive' | 'background';

export type KeyValueStorage = Pick<
  AsyncStorage,
  'getAllKeys' | 'getMany' | 'setMany' | 'removeMany' | 'clear'
>;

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
