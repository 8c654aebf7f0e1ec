import type { Clock } from '../types/system';
import { CodedError } from './errors';

/** Rejects when the time is up. The work itself goes on: its result is dropped. */
export function withDeadline<T>(
  clock: Clock,
  ms: number,
  work: Promise<T>,
): Promise<T> {
  return new Promise((resolve, reject) => {
    const cancel = clock.after(ms, () =>
      reject(new CodedError('timeout', `No answer within ${ms / 1000} s.`)),
    );
    work.finally(cancel).then(resolve, reject);
  });
}
