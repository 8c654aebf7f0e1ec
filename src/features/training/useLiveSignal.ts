import { useState, useSyncExternalStore } from 'react';
import { useStoreDispatch } from '../../hooks/useStore';
import { liveSignalSource } from '../../store/userCommands';
import type { LiveSignal } from '../../types/training';

/** Renders the caller whenever the picked value changes, up to once a frame. */
export function useLiveSignal<T>(pick: (signal: LiveSignal) => T): T {
  const dispatch = useStoreDispatch();
  const [source] = useState(() => dispatch(liveSignalSource()));
  return useSyncExternalStore(source.subscribe, () => pick(source.get()));
}
