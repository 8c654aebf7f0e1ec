import type { Device } from '../../types/records';
import type { AppStatus, Cancel, Stoppable } from '../../types/system';
import type {
  BluetoothAccess,
  Connection,
  Frame,
  NearbyTrainer,
  Pairing,
} from '../../types/trainer';
import {
  type Observable,
  observable,
  type Unsubscribe,
} from '../../utils/observable';
import type { PhoneSettings } from '../storage/phoneSettings';
import type { RecordService } from '../storage/recordService';
import type { StoredValue } from '../storage/storedValue';
import { monitorAccess } from './accessMonitor';
import type { LinkContext } from './channel';
import { ConnectionKeeper } from './connectionKeeper';
import { PairingFlow } from './pairingFlow';
import { withScanLimits } from './scanLimits';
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
  /** Keeps the present trainer, even if it is forgotten or replaced meanwhile. */
  retain: () => Cancel;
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
  phoneSettings: StoredValue<PhoneSettings>,
): TrainerManager {
  const { permissions, appState } = parts;
  const access = monitorAccess(parts);
  const context = { ...parts, link: withScanLimits(parts) };
  const pairing = new PairingFlow(context, records, access);
  const keeper = new ConnectionKeeper({
    ...context,
    records,
    phoneSettings,
    access,
  });
  const retained = observable<Device | null>(null);

  function shareLink(): void {
    const allowed = access.state.get() === 'ready';
    const inFront = appState.get() !== 'background';
    const free = ['idle', 'paired'].includes(pairing.state.get().kind);
    if (!allowed || !free) keeper.keep(null);
    else if (inFront) {
      keeper.keep(retained.get() ?? records.snapshot.get().device);
    } else keeper.leaveForeground();
    pairing.setBluetoothUsable(allowed && inFront);
  }
  const subscriptions = [
    access.state,
    appState,
    pairing.state,
    records.snapshot,
    retained,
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
    retain() {
      retained.set(records.snapshot.get().device);
      return () => retained.set(null);
    },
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
