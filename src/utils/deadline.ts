import type { Clock } from '../types/system';

export class DeadlineError extends Error {
  constructor(ms: number) {
    super(`No answer within ${ms / 1000} s.`);
  }
}

/** Rejects when the time is up. The work itself goes on: its result is dropped. */
export function withDeadline<T>(
  clock: Clock,
  ms: number,
  work: Promise<T>,
): Promise<T> {
  return new Promise((resolve, reject) => {
    const cancel = clock.after(ms, () => reject(new DeadlineError(ms)));
    work.finally(cancel).then(resolve, reject);
  });
}
