import type { RecordService } from '../../types/records';
import type { Cancel } from '../../types/system';
import type { NearbyTrainer, Pairing } from '../../types/trainer';
import { errorMessage } from '../../utils/errorMessage';
import { observable } from '../../utils/observable';
import { mergeSighting, trainerName } from '../../domain/nearbyTrainers';
import type { AccessMonitor } from './accessMonitor';
import { openChannel, type Radio } from './channel';
import { SCAN_MS } from './trainerLink';

const SCAN_REFUSED =
  'The phone would not start a scan. Wait half a minute, then scan again.';
const NO_ANSWER =
  'The trainer did not answer. Check that it is on and near the phone.';

export class PairingFlow {
  readonly state = observable<Pairing>({ kind: 'idle' });
  private readonly radio: Radio;
  private readonly records: RecordService;
  private readonly access: AccessMonitor;
  private cancelWork: Cancel | null = null;
  private radioUsable = false;

  constructor(radio: Radio, records: RecordService, access: AccessMonitor) {
    this.radio = radio;
    this.records = records;
    this.access = access;
  }

  /** A scan waits while the radio cannot be used, and starts afresh when it can. */
  setRadioUsable(usable: boolean): void {
    if (usable === this.radioUsable) return;
    this.radioUsable = usable;
    if (this.state.get().kind === 'scanning') this.startScan();
  }

  startScan(): void {
    let found: readonly NearbyTrainer[] = [];
    this.show({ kind: 'scanning', found });
    if (!this.radioUsable) return;
    const cancelDeadline = this.radio.clock.after(SCAN_MS, () =>
      this.show({ kind: 'scanned', found }),
    );
    const stopScan = this.radio.link.scan(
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
    this.cancelWork = () => {
      cancelDeadline();
      stopScan();
    };
  }

  pair(trainer: NearbyTrainer): void {
    const pairing: Pairing = { kind: 'pairing', trainer };
    const finish = (outcome: Pairing): void => {
      if (this.state.get() === pairing) this.show(outcome);
    };
    const fail = (message: string): void =>
      finish({ kind: 'pairFailed', trainer, message });
    this.show(pairing);
    this.cancelWork = openChannel(this.radio, trainer.bleId, {
      onOpen: facts =>
        this.records.pairDevice({ ...facts, name: trainerName(trainer) }).then(
          () => finish({ kind: 'paired', trainer }),
          error =>
            fail(
              `The phone could not store the pairing. ${errorMessage(error)}`,
            ),
        ),
      onEnd: end => end !== 'dropped' && fail(NO_ANSWER),
    });
  }

  leave(): void {
    this.show({ kind: 'idle' });
  }

  private show(next: Pairing): void {
    this.cancelWork?.();
    this.cancelWork = null;
    this.state.set(next);
  }
}
