import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import type { Observable } from '../utils/observable';

export type Cancel = () => void;

/** `inactive` is iOS with a call or a system prompt over the app. */
export type AppStatus = 'active' | 'inactive' | 'background';

export type KeyValueStorage = Pick<
  AsyncStorage,
  'getAllKeys' | 'getMany' | 'setMany' | 'removeMany' | 'clear'
>;

export interface Clock {
  /** Milliseconds since 1970. She or the network can move it. Such times are named `…At`. */
  now: () => number;
  /** Milliseconds that only go forward, for measuring. Such times are named `…Uptime`. */
  uptime: () => number;
  after: (ms: number, run: () => void) => Cancel;
}

export interface PdfMaker {
  /** Prints a page, and hands it to the system's share sheet. */
  share: (html: string) => Promise<void>;
  removeFiles: () => Promise<void>;
}

export interface Stoppable {
  /** Releases every listener, timer and connection. */
  stop: () => void;
}

export interface Failure {
  occurredAt: number;
  place: string;
  code: string;
}

/** An area of the app, and the step that failed. */
export type FailurePlace =
  `${'account' | 'bluetooth' | 'reminders' | 'screen' | 'storage' | 'sync' | 'training'}.${string}`;

/** Keeps the latest failures on the phone. A message can quote her data, so none is kept. */
export interface FailureReporter {
  /** Latest first. */
  failures: Observable<readonly Failure[]>;
  report: (place: FailurePlace, error: unknown) => void;
  /** They show when she used the app, so they go when her account does. */
  clear: () => Promise<void>;
}
