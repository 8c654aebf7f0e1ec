import type { NearbyTrainer, Pairing } from '../../types/trainer';
import { cancelSlot } from '../../utils/cancelSlot';
import { observable } from '../../utils/observable';
import { mergeSighting, trainerName } from '../../domain/nearbyTrainers';
import { errorMessage } from '../../utils/errors';
import type { RecordService } from '../storage/recordService';
import type { AccessMonitor } from './accessMonitor';
import { openChannel, type LinkContext } from './channel';
import { SCAN_MS } from './trainerLink';

const SCAN_REFUSED =
  'The phone would not start a scan. Wait half a minute, then scan again.';
const NO_ANSWER =
  'The trainer did not answer. Check that it is on and near the phone.';

export class PairingFlow {
  readonly state = observable<Pairing>({ kind: 'idle' });
  private readonly context: LinkContext;
  private readonly records: RecordService;
  private readonly access: AccessMonitor;
  private readonly work = cancelSlot();
  private bluetoothUsable = false;

  constructor(
    context: LinkContext,
    records: RecordService,
    access: AccessMonitor,
  ) {
    this.context = context;
    this.records = records;
    this.access = access;
  }

  /** A scan waits while Bluetooth cannot be used, and starts afresh when it can. */
  setBluetoothUsable(usable: boolean): void {
    if (usable === this.bluetoothUsable) return;
    this.bluetoothUsable = usable;
    if (this.state.get().kind === 'scanning') this.startScan();
  }

  startScan(): void {
    let found: readonly NearbyTrainer[] = [];
    this.show({ kind: 'scanning', found });
    if (!this.bluetoothUsable) return;
    const cancelDeadline = this.context.clock.after(SCAN_MS, () =>
      this.show({ kind: 'scanned', found }),
    );
    const stopScan = this.context.link.scan(
      trainer => {
        const merged = mergeSighting(found, trainer);
        if (merged !== found) {
          this.state.set({ kind: 'scanning', found: (found = merged) });
        }
      },
      problem =>
        problem
          ? this.access.report(problem)
          : this.show({ kind: 'scanFailed', message: SCAN_REFUSED }),
    );
    this.work.replace(() => {
      cancelDeadline();
      stopScan();
    });
  }

  pair(trainer: NearbyTrainer): void {
    const pairing: Pairing = { kind: 'pairing', trainer };
    const finish = (outcome: Pairing): void => {
      if (this.state.get() === pairing) this.show(outcome);
    };
    const fail = (message: string): void =>
      finish({ kind: 'pairFailed', trainer, message });
    this.show(pairing);
    const closeChannel = openChannel(this.context, trainer.bleId, {
      mayPrompt: true,
      onOpen: details =>
        this.records
          .pairDevice({ ...details, name: trainerName(trainer) })
          .then(
            () => finish({ kind: 'paired', trainer }),
            error =>
              fail(
                `The phone could not store the pairing. ${errorMessage(error)}`,
              ),
          ),
      onEnd: end => end !== 'dropped' && fail(NO_ANSWER),
    });
    this.work.replace(closeChannel);
  }

  leave(): void {
    this.show({ kind: 'idle' });
  }

  private show(next: Pairing): void {
    this.work.cancel();
    this.state.set(next);
  }
}
