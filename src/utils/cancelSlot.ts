import type { Cancel } from '../types/system';

/** Holds at most one timer, scan or connection. */
export interface CancelSlot {
  /** Cancels what it held. */
  replace: (next: Cancel) => void;
  cancel: Cancel;
}

export function cancelSlot(): CancelSlot {
  let held: Cancel | null = null;
  function replace(next: Cancel | null): void {
    const previous = held;
    held = next;
    previous?.();
  }
  return { replace, cancel: () => replace(null) };
}
