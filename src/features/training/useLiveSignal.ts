import { useContext, useRef, useSyncExternalStore } from 'react';
import { repaintOf } from '../../domain/charts/liftRange';
import type { LiveSignal } from '../../types/training';
import type { Observable } from '../../utils/observable';
import { LiveSignalContext } from './LiveSignalContext';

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
      repaintOf(latest.nowMs) !== repaintOf(shown.current.nowMs) ||
      (latest.liftDeg === null) !== (shown.current.liftDeg === null)
    ) {
      shown.current = latest;
    }
    return pick(shown.current);
  });
}
