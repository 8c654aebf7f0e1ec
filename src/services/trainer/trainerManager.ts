import type { AppStatus, Stoppable } from '../../types/system';
import type {
  BluetoothAccess,
  Connection,
  Frame,
  NearbyTrainer,
  Pairing,
} from '../../types/trainer';
import type { Observable, Unsubscribe } from '../../utils/observable';
import type { RecordService } from '../storage/recordService';
import { monitorAccess } from './accessMonitor';
import type { LinkContext } from './channel';
import { ConnectionKeeper } from './connectionKeeper';
import { PairingFlow } from './pairingFlow';
import type { BluetoothPermissions } from './trainerLink';

export interface TrainerManager extends Stoppable {
  access: Observable<BluetoothAccess>;
  connection: Observable<Connection>;
  pairing: Observable<Pairing>;
  /** Raises the system's prompt. */
  requestAccess: () => Promise<void>;
  recheckAccess: () => Promise<void>;
  /** Opens the system settings that remedy the current problem. */
  openSettings: () => Promise<void>;
  startScan: () => void;
  pair: (trainer: NearbyTrainer) => void;
  /** Ends a scan or a pairing under way; `pairing` becomes idle. */
  leavePairing: () => void;
  /** Tries the stored address, then looks for her serial. */
  connect: () => void;
  /** Valid frames from her own trainer, across reconnections. */
  onFrame: (listener: (frame: Frame) => void) => Unsubscribe;
}

interface Parts extends LinkContext {
  permissions: BluetoothPermissions;
  appState: Observable<AppStatus>;
}

export function createTrainerManager(
  parts: Parts,
  records: RecordService,
): TrainerManager {
  const { permissions, appState } = parts;
  const access = monitorAccess(parts);
  const pairing = new PairingFlow(parts, records, access);
  const keeper = new ConnectionKeeper(parts, records, access);

  function shareLink(): void {
    const usable =
      access.state.get() === 'ready' && appState.get() !== 'background';
    const free = ['idle', 'paired'].includes(pairing.state.get().kind);
    keeper.keep(usable && free ? records.snapshot.get().device : null);
    pairing.setBluetoothUsable(usable);
  }
  const subscriptions = [
    access.state,
    appState,
    pairing.state,
    records.snapshot,
  ].map(input => input.subscribe(shareLink));

  return {
    access: access.state,
    connection: keeper.state,
    pairing: pairing.state,
    requestAccess: access.request,
    recheckAccess: access.recheck,
    openSettings: () => permissions.openSettings(access.state.get()),
    startScan: () => pairing.startScan(),
    pair: trainer => pairing.pair(trainer),
    leavePairing: () => pairing.leave(),
    connect: () => keeper.connect(),
    onFrame: listener =>
      keeper.frames.subscribe(frame => frame && listener(frame)),
    stop() {
      subscriptions.forEach(unsubscribe => unsubscribe());
      access.stop();
      pairing.leave();
      keeper.keep(null);
    },
  };
}
