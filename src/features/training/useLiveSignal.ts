import { useContext, useRef, useSyncExternalStore } from 'react';
import type { LiveSignal } from '../../types/training';
import type { Observable } from '../../utils/observable';
import { LiveSignalContext } from './LiveSignalContext';

/** Moving a picture is cheap and follows every frame. Repainting one is not. */
export const REPAINT_MS = 500;

/** A value that follows the signal without rendering anything. */
export function useLiveValue<T>(
  pick: (signal: LiveSignal) => T,
): Observable<T> {
  const source = useContext(LiveSignalContext);
  return {
    get: () => pick(source.get()),
    subscribe(listener) {
      let previous = pick(source.get());
      return source.subscribe(signal => {
        const value = pick(signal);
        if (value !== previous) listener(value);
        previous = value;
      });
    },
  };
}

/** What `pick` finds, read twice a second, and at once when the signal comes or goes. */
export function useLiveSignal<T>(pick: (signal: LiveSignal) => T): T {
  const source = useContext(LiveSignalContext);
  const shown = useRef(source.get());
  return useSyncExternalStore(source.subscribe, () => {
    const latest = source.get();
    if (
      beatOf(latest) !== beatOf(shown.current) ||
      (latest.liftDeg === null) !== (shown.current.liftDeg === null)
    ) {
      shown.current = latest;
    }
    return pick(shown.current);
  });
}

function beatOf({ nowMs }: LiveSignal): number {
  return Math.floor(nowMs / REPAINT_MS);
}
