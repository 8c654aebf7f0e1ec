import { MAX_PAUSE_MS } from '../../constants/limits';
import type { TrainingState } from '../../types/training';
import { cancelSlot } from '../../utils/cancelSlot';
import {
  type Observable,
  observable,
  type Unsubscribe,
} from '../../utils/observable';
import type { Host } from '../host';

const AWAKE_WHILE_STOPPED_MS = 120_000;

/** Keeps the screen awake during a session, and notices one that has been left. */
export function watchPauses(
  {
    clock,
    appState,
    keepAwake,
  }: Pick<Host, 'clock' | 'appState' | 'keepAwake'>,
  training: Observable<TrainingState | null>,
  onAbandoned: () => void,
): Unsubscribe {
  const awake = observable(false);
  const timer = cancelSlot();
  let stopped: { at: number; uptime: number } | null = null;

  function check(): void {
    const stage = training.get()?.stage;
    timer.cancel();
    if (!stage || stage.kind === 'running') {
      stopped = null;
      awake.set(stage !== undefined);
      return;
    }
    stopped ??= { at: clock.now(), uptime: clock.uptime() };
    // Uptime and timers stand still while the phone sleeps, and the calendar can be set back.
    const stoppedMs = Math.max(
      clock.now() - stopped.at,
      clock.uptime() - stopped.uptime,
    );
    awake.set(stoppedMs < AWAKE_WHILE_STOPPED_MS);
    const nextLimitMs = awake.get() ? AWAKE_WHILE_STOPPED_MS : MAX_PAUSE_MS;
    if (stoppedMs < nextLimitMs) {
      timer.replace(clock.after(nextLimitMs - stoppedMs, check));
    } else if (stage.kind === 'paused') onAbandoned();
  }

  const subscriptions = [
    awake.subscribe(on => keepAwake?.(on)),
    training.subscribe(check),
    appState.subscribe(check),
  ];
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}
