import { CONNECT_ATTEMPTS, SILENCE_MS } from '../../constants/limits';
import type { TrainerDetails } from '../../types/records';
import type { Cancel } from '../../types/system';
import type { Connection, Frame } from '../../types/trainer';
import { observable } from '../../utils/observable';
import type { RecordService } from '../storage/recordService';
import type { AccessMonitor } from './accessMonitor';
import { type ChannelListener, openChannel, type LinkContext } from './channel';
import { searchBySerial } from './serialSearch';

const RETRY_WAIT_MS = 1000;

type Target = Pick<TrainerDetails, 'bleId' | 'serial'>;

/** Holds the connection to her trainer, and wins it back when it goes silent. */
export class ConnectionKeeper {
  readonly state = observable<Connection>({ kind: 'idle' });
  readonly frames = observable<Frame | null>(null);
  private readonly context: LinkContext;
  private readonly records: RecordService;
  private readonly access: AccessMonitor;
  private target: Target | null = null;
  /** Ends whatever is under way: a channel, a search or the wait before a retry. */
  private cancelWork: Cancel | null = null;
  private cancelSilenceWatch: Cancel | null = null;
  private maySearch = false;
  private heardUptime = 0;
  private damagedFrames = 0;

  constructor(
    context: LinkContext,
    records: RecordService,
    access: AccessMonitor,
  ) {
    this.context = context;
    this.records = records;
    this.access = access;
  }

  /** Null lets go. Naming the same trainer again changes nothing. */
  keep(target: Target | null): void {
    if (target?.serial === this.target?.serial) return;
    this.release();
    this.target = target;
    this.maySearch = false;
    if (target) this.attempt(1);
    else this.state.set({ kind: 'idle' });
  }

  /** She asked, so if the stored address fails, other trainers may be asked for their serial. */
  connect(): void {
    const { kind } = this.state.get();
    if (!this.target || kind === 'connected') return;
    this.maySearch = true;
    if (kind === 'failed') this.attempt(1);
  }

  private release(): void {
    this.cancelWork?.();
    this.cancelSilenceWatch?.();
    this.cancelWork = this.cancelSilenceWatch = null;
  }

  private attempt(attempt: number): void {
    this.open(() => {
      if (this.maySearch) this.search();
      else if (attempt === CONNECT_ATTEMPTS) this.fail();
      else {
        this.cancelWork = this.context.clock.after(RETRY_WAIT_MS, () =>
          this.attempt(attempt + 1),
        );
      }
    });
    this.state.set({ kind: 'connecting', attempt });
  }

  private open(onFailure: () => void): void {
    if (this.target) {
      this.cancelWork = openChannel(
        this.context,
        this.target.bleId,
        this.listener(onFailure),
      );
    }
  }

  private search(): void {
    this.cancelWork = searchBySerial(
      this.context,
      this.listener(() => this.fail()),
      this.access.report,
    );
    this.state.set({ kind: 'searching' });
  }

  private fail(): void {
    const afterSearch = this.maySearch;
    this.maySearch = false;
    this.state.set({ kind: 'failed', afterSearch });
  }

  /** A drop mended within the silence limit does not pause her session. */
  private reopenQuietly(): void {
    this.open(() => {
      this.cancelWork = this.context.clock.after(RETRY_WAIT_MS, () =>
        this.reopenQuietly(),
      );
    });
  }

  private listener(onFailure: () => void): ChannelListener {
    return {
      serial: this.target?.serial,
      onOpen: details => {
        this.maySearch = false;
        this.target = details;
        // Only a cached reading: if storing it fails, the next connection stores it.
        this.records
          .updateDevice(details)
          .catch(error =>
            this.context.reporter.report('storage.device', error),
          );
      },
      onFrame: frame => (frame ? this.hear(frame) : this.damagedFrames++),
      onEnd: end => (end === 'dropped' ? this.reopenQuietly() : onFailure()),
    };
  }

  private hear(frame: Frame): void {
    this.heardUptime = this.context.clock.uptime();
    if (!this.cancelSilenceWatch) this.watchSilence();
    const shown = this.state.get();
    const { damagedFrames } = this;
    if (
      shown.kind !== 'connected' ||
      shown.battery !== frame.battery ||
      shown.damagedFrames !== damagedFrames
    ) {
      this.state.set({
        kind: 'connected',
        battery: frame.battery,
        damagedFrames,
      });
    }
    this.frames.set(frame);
  }

  private watchSilence(): void {
    const leftMs = this.heardUptime + SILENCE_MS - this.context.clock.uptime();
    if (leftMs >= 0) {
      this.cancelSilenceWatch = this.context.clock.after(leftMs + 1, () =>
        this.watchSilence(),
      );
      return;
    }
    this.release();
    this.attempt(1);
  }
}
