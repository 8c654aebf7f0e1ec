import type { Cancel, Presence, Stoppable } from '../../types/system';
import type { RadioAccess, RadioProblem } from '../../types/trainer';
import { type Observable, observable } from '../../utils/observable';
import type { Permission, RadioPermissions, TrainerLink } from './trainerLink';

export interface AccessMonitor extends Stoppable {
  state: Observable<RadioAccess>;
  request: () => Promise<void>;
  recheck: () => Promise<void>;
  /** For what only a scan can find out, such as Location being off. */
  report: (problem: RadioProblem) => void;
}

/** Joins the permission and the radio's state into one answer to "can we use it?". */
export function monitorAccess(
  link: TrainerLink,
  permissions: RadioPermissions,
  presence: Observable<Presence>,
): AccessMonitor {
  const state = observable<RadioAccess>('checking');
  let stopWatching: Cancel | null = null;
  let refused = false;
  let stopped = false;

  function apply(permission: Permission): void {
    stopWatching?.();
    stopWatching = null;
    if (stopped) return;
    if (permission === 'granted') stopWatching = link.watchRadio(state.set);
    // Android's check cannot tell a refusal from a question never asked.
    else state.set(refused ? 'denied' : permission);
  }

  // If the system cannot answer, its settings are still her way forward.
  const recheck = (): Promise<void> =>
    permissions.check().then(apply, () => apply('denied'));
  const stopPresence = presence.subscribe(now => now === 'active' && recheck());
  recheck();

  return {
    state,
    recheck,
    report: state.set,
    async request() {
      const permission = await permissions.request();
      refused = permission === 'denied';
      apply(permission);
    },
    stop() {
      stopped = true;
      stopPresence();
      stopWatching?.();
    },
  };
}
