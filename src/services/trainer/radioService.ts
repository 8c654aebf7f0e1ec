import type { RecordService } from '../../types/records';
import type { Presence } from '../../types/system';
import type { RadioService } from '../../types/trainer';
import type { Observable } from '../../utils/observable';
import { monitorAccess } from './accessMonitor';
import type { Radio } from './channel';
import { ConnectionKeeper } from './connectionKeeper';
import { PairingFlow } from './pairingFlow';
import type { RadioPermissions } from './trainerLink';

interface Parts extends Radio {
  permissions: RadioPermissions;
  presence: Observable<Presence>;
}

export function createRadioService(
  parts: Parts,
  records: RecordService,
): RadioService {
  const { link, permissions, presence } = parts;
  const access = monitorAccess(link, permissions, presence);
  const pairing = new PairingFlow(parts, records, access);
  const keeper = new ConnectionKeeper(parts, records, access);

  function shareRadio(): void {
    const usable =
      access.state.get() === 'ready' && presence.get() !== 'background';
    const free = ['idle', 'paired'].includes(pairing.state.get().kind);
    keeper.keep(usable && free ? records.snapshot.get().device : null);
    pairing.setRadioUsable(usable);
  }
  const subscriptions = [
    access.state,
    presence,
    pairing.state,
    records.snapshot,
  ].map(input => input.subscribe(shareRadio));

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
