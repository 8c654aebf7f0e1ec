import type { Stoppable } from '../../types/system';
import type { BluetoothAccess, BluetoothProblem } from '../../types/trainer';
import { cancelSlot } from '../../utils/cancelSlot';
import { type Observable, observable } from '../../utils/observable';
import type { Host } from '../host';
import type { Permission } from './trainerLink';

export interface AccessMonitor extends Stoppable {
  state: Observable<BluetoothAccess>;
  request: () => Promise<void>;
  recheck: () => Promise<void>;
  /** For what only a scan can find out, such as Location being off. */
  report: (problem: BluetoothProblem) => void;
}

/** Joins the permission and Bluetooth's state into one answer to "can we use it?". */
export function monitorAccess({
  link,
  permissions,
  appState,
  reporter,
}: Pick<
  Host,
  'link' | 'permissions' | 'appState' | 'reporter'
>): AccessMonitor {
  const state = observable<BluetoothAccess>('checking');
  const watch = cancelSlot();
  let refused = false;
  let stopped = false;

  function apply(permission: Permission): void {
    watch.cancel();
    if (stopped) return;
    if (permission === 'granted') watch.replace(link.watchBluetooth(state.set));
    // Android's check cannot tell a refusal from a question never asked.
    else state.set(refused ? 'denied' : permission);
  }

  // If the system cannot answer, its settings are still her way forward.
  const recheck = (): Promise<void> =>
    permissions.check().then(apply, error => {
      reporter.report('bluetooth.permission', error);
      apply('denied');
    });
  const stopAppState = appState.subscribe(now => now === 'active' && recheck());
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
      stopAppState();
      watch.cancel();
    },
  };
}
