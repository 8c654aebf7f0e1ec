import { createContext } from 'react';
import { NO_SIGNAL } from '../../domain/engine/liveWindow';
import type { LiveSignal } from '../../types/training';
import { type Observable, observable } from '../../utils/observable';

/** Frames reach the gauge through this, so that they never pass through the store. */
export const LiveSignalContext = createContext<Observable<LiveSignal>>(
  observable(NO_SIGNAL),
);
