import { dequal } from 'dequal/lite';
import { CONNECT_ATTEMPTS, SILENCE_MS } from '../../constants/limits';
import type { Device, TrainerDetails } from '../../types/records';
import type { Connection, Frame } from '../../types/trainer';
import { cancelSlot } from '../../utils/cancelSlot';
import { observable } from '../../utils/observable';
import type { PhoneSettings } from '../storage/phoneSettings';
import type { RecordService } from '../storage/recordService';
import type { StoredValue } from '../storage/storedValue';
import type { AccessMonitor } from './accessMonitor';
import { type ChannelEnd, type LinkContext, openChannel } from './channel';
import { PROMPTED_ATTEMPT_MS, SCAN_MS } from './trainerLink';
import { RETRY_WAIT_MS, searchForTrainer } from './trainerSearch';

export interface KeeperParts extends LinkContext {
  records: RecordService;
  phoneSettings: StoredValue<PhoneSettings>;
  access: AccessMonitor;
}

/** Holds the connection to her trainer, and wins it back however long it is away. */
export class ConnectionKeeper {
  readonly state = observable<Connection>({ kind: 'idle' });
  readonly frames = observable<Frame | null>(null);
  private readonly parts: KeeperParts;
  /** A channel, or the wait before the next one. */
  private readonly channel = cancelSlot();
  private readonly search = cancelSlot();
  /** The silence limit while connected, or the end of the search that she watches. */
  private readonly timer = cancelSlot();
  private device: Device | null = null;
  private knownDeviceId: string | null;
  private sheAsked = false;
  private mayBePrompting = false;
  private leaving = false;
  private heardUptime = 0;
  private damagedFrames = 0;

  constructor(parts: KeeperParts) {
    this.parts = parts;
    this.knownDeviceId = parts.phoneSettings.get().knownDeviceId;
  }

  /** Null lets go. Naming the same trainer again changes nothing. */
  keep(device: Device | null): void {
    this.leaving = false;
    if (device?.id === this.device?.id) return;
    this.release();
    this.device = device;
    this.sheAsked = false;
    if (device) this.attempt(1);
    else this.state.set({ kind: 'idle' });
  }

  /** Android's pairing prompt itself sends the app to the background, so its attempt may finish. */
  leaveForeground(): void {
    if (this.mayBePrompting) this.leaving = true;
    else this.keep(null);
  }

  /** She asked, so if the stored address fails, other trainers may be asked for their serial. */
  connect(): void {
    const { kind } = this.state.get();
    if (!this.device || kind === 'connected') return;
    this.sheAsked = true;
    if (kind === 'failed') this.attempt(1);
  }

  private get mayPrompt(): boolean {
    return this.device?.id !== this.knownDeviceId;
  }

  private release(): void {
    [this.channel, this.search, this.timer].forEach(slot => slot.cancel());
    this.mayBePrompting = false;
    const state = this.state.get();
    if (state.kind === 'connected') this.store({ lastBattery: state.battery });
  }

  private attempt(attempt: number): void {
    this.release();
    this.open(this.device!.bleId, () => {
      if (this.sheAsked || attempt === CONNECT_ATTEMPTS) this.listen();
      else this.retryLater(() => this.attempt(attempt + 1));
    });
    this.state.set({ kind: 'connecting', attempt, mayPrompt: this.mayPrompt });
  }

  private listen(): void {
    const { bleId, serial } = this.device!;
    const afterSearch = this.sheAsked;
    this.search.replace(
      searchForTrainer(this.parts, {
        ownBleId: bleId,
        // A trainer without a serial is known by its address alone.
        asksOthers: afterSearch && serial !== '',
        tryAddress: (address, onFailure) => this.open(address, onFailure),
        onProblem: this.parts.access.report,
      }),
    );
    const fail = (): void =>
      this.state.set({
        kind: 'failed',
        afterSearch,
        mayPrompt: this.mayPrompt,
      });
    if (!afterSearch) return fail();
    this.timer.replace(
      this.parts.clock.after(
        this.mayPrompt ? PROMPTED_ATTEMPT_MS : SCAN_MS,
        fail,
      ),
    );
    this.state.set({ kind: 'searching', mayPrompt: this.mayPrompt });
  }

  /** A drop mended within the silence limit does not pause her session. */
  private reopenQuietly(): void {
    this.open(this.device!.bleId, () =>
      this.retryLater(() => this.reopenQuietly()),
    );
  }

  private retryLater(retry: () => void): void {
    this.channel.replace(this.parts.clock.after(RETRY_WAIT_MS, retry));
  }

  private open(bleId: string, onFailure: (end: ChannelEnd) => void): void {
    this.channel.cancel();
    this.mayBePrompting = this.mayPrompt;
    this.channel.replace(
      openChannel(this.parts, bleId, {
        serial: this.device?.serial,
        mayPrompt: this.mayPrompt,
        onOpen: details => this.adopt(details),
        onFrame: frame => (frame ? this.hear(frame) : this.damagedFrames++),
        onEnd: end => {
          this.mayBePrompting = false;
          if (this.leaving) this.keep(null);
          else if (end === 'dropped') this.reopenQuietly();
          else onFailure(end);
        },
      }),
    );
  }

  private adopt(details: Partial<TrainerDetails>): void {
    this.search.cancel();
    this.sheAsked = this.mayBePrompting = false;
    this.device = { ...this.device!, ...details };
    this.knownDeviceId = this.device.id;
    this.store(details);
    this.heardUptime = this.parts.clock.uptime();
    this.watchSilence();
  }

  private store(details: Partial<TrainerDetails>): void {
    const { records, phoneSettings, reporter } = this.parts;
    const { id } = this.device!;
    Promise.all([
      records.updateDevice(id, details),
      phoneSettings.update({ knownDeviceId: id }),
    ]).catch(error => reporter.report('storage.device', error));
  }

  private hear(frame: Frame): void {
    if (this.leaving) return this.keep(null);
    this.heardUptime = this.parts.clock.uptime();
    const state: Connection = {
      kind: 'connected',
      battery: frame.battery,
      damagedFrames: this.damagedFrames,
    };
    if (!dequal(state, this.state.get())) this.state.set(state);
    this.frames.set(frame);
  }

  private watchSilence(): void {
    const leftMs = this.heardUptime + SILENCE_MS - this.parts.clock.uptime();
    if (leftMs < 0) this.attempt(1);
    else {
      this.timer.replace(
        this.parts.clock.after(leftMs + 1, () => this.watchSilence()),
      );
    }
  }
}
