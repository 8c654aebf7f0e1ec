export type Unsubscribe = () => void;

export interface Observable<T> {
  get: () => T;
  /** The listener hears later changes, not the current value. */
  subscribe: (listener: (value: T) => void) => Unsubscribe;
}

export interface Writable<T> extends Observable<T> {
  set: (value: T) => void;
}

export function observable<T>(initial: T): Writable<T> {
  const listeners = new Set<(value: T) => void>();
  let current = initial;
  return {
    get: () => current,
    set(value) {
      if (Object.is(value, current)) return;
      current = value;
      // Reads `current`, so a listener that sets again leaves nobody stale.
      listeners.forEach(listener => listener(current));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
