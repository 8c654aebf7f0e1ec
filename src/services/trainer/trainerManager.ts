import type { RecordService } from '../../types/records';
import type { AppStatus } from '../../types/system';
import type { TrainerManager } from '../../types/trainer';
import type { Observable } from '../../utils/observable';
import { monitorAccess } from './accessMonitor';
import type { LinkContext } from './channel';
import { ConnectionKeeper } from './connectionKeeper';
import { PairingFlow } from './pairingFlow';
import type { BluetoothPermissions } from './trainerLink';

interface Parts extends LinkContext {
  permissions: BluetoothPermissions;
  appState: Observable<AppStatus>;
}

export function createTrainerManager(
  parts: Parts,
  records: RecordService,
): TrainerManager {
  const { link, permissions, appState } = parts;
  const access = monitorAccess(link, permissions, appState);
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
