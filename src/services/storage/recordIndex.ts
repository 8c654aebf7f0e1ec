import { pairedByPriority } from '../../domain/records/conflict';
import { PROFILE_PATH } from '../../domain/records/readRecord';
import {
  isDevice,
  isRecording,
  isSession,
} from '../../domain/records/recordKinds';
import type {
  Device,
  Profile,
  RecordPath,
  SessionOverview,
} from '../../types/records';
import type { Entry } from './storedEntry';

/** Immutable. A part that has not changed keeps its identity. */
export interface RecordSnapshot {
  profile: Profile | null;
  /** The paired one. */
  device: Device | null;
  /** Latest `startedAt` first, without recordings and deleted sessions. */
  sessions: readonly SessionOverview[];
  /** Records of any kind, deletes included, by their `syncState`. */
  waitingCount: number;
  failedCount: number;
  /** Sessions that exist on this phone alone. */
  phoneOnlyCount: number;
  /** The date of the oldest of them. */
  phoneOnlySince: string | null;
  /** Her profile is on this phone, but damaged. */
  profileDamaged: boolean;
  /** Damaged records. They are kept until the server's copies replace them. */
  unreadableCount: number;
}

const listed = (entry: Entry | null | undefined): SessionOverview | null =>
  entry && isSession(entry.record) && !isRecording(entry.record)
    ? entry.record
    : null;

/** The records in memory, arranged so that a change never sorts the history again. */
export class RecordIndex {
  readonly entries = new Map<RecordPath, Entry>();
  /** The sync queue. */
  readonly unsent = new Map<RecordPath, Entry>();
  readonly recordings = new Map<RecordPath, SessionOverview>();
  readonly unreadable = new Set<RecordPath>();
  private readonly devices = new Map<RecordPath, Device>();
  private readonly sessions: SessionOverview[] = [];
  /** The copy that snapshots share, until a session changes. */
  private published: readonly SessionOverview[] | null = null;

  constructor(stored: [RecordPath, Entry | null][]) {
    for (const [path, entry] of stored) {
      if (entry) this.file(path, entry);
      else this.unreadable.add(path);
      const session = listed(entry);
      if (session) this.sessions.push(session);
    }
    this.sessions.sort((a, b) => b.startedAt - a.startedAt);
  }

  get pairedDevices(): Device[] {
    return pairedByPriority(this.devices.values());
  }

  set(path: RecordPath, entry: Entry | null): void {
    this.relist(listed(this.entries.get(path)), listed(entry));
    this.unsent.delete(path);
    this.recordings.delete(path);
    this.unreadable.delete(path);
    if (entry) this.file(path, entry);
    else this.entries.delete(path);
  }

  snapshot(): RecordSnapshot {
    const unsent = [...this.unsent.values()];
    const phoneOnlyDays = unsent.flatMap(entry =>
      entry.onServer ? [] : (listed(entry)?.localDate ?? []),
    );
    const failedCount = unsent.filter(
      entry => entry.record.syncState === 'failed',
    ).length;
    return {
      profile:
        (this.entries.get(PROFILE_PATH)?.record as Profile | undefined) ?? null,
      device: this.pairedDevices[0] ?? null,
      sessions: (this.published ??= this.sessions.slice()),
      waitingCount: unsent.length - failedCount,
      failedCount,
      phoneOnlyCount: phoneOnlyDays.length,
      phoneOnlySince: phoneOnlyDays.sort()[0] ?? null,
      profileDamaged: this.unreadable.has(PROFILE_PATH),
      unreadableCount: this.unreadable.size,
    };
  }

  private file(path: RecordPath, entry: Entry): void {
    this.entries.set(path, entry);
    if (isDevice(entry.record)) this.devices.set(path, entry.record);
    if (isSession(entry.record) && isRecording(entry.record)) {
      this.recordings.set(path, entry.record);
    } else if (entry.record.syncState !== 'synced') {
      this.unsent.set(path, entry);
    }
  }

  private relist(
    before: SessionOverview | null,
    after: SessionOverview | null,
  ): void {
    if (!before && !after) return;
    const { sessions } = this;
    if (before) {
      sessions.splice(sessions.indexOf(before, this.placeFor(before)), 1);
    }
    if (after) sessions.splice(this.placeFor(after), 0, after);
    this.published = null;
  }

  /** The index of the first session that started no later, by binary search. */
  private placeFor({ startedAt }: SessionOverview): number {
    let [low, high] = [0, this.sessions.length];
    while (low < high) {
      const middle = Math.floor((low + high) / 2);
      if (this.sessions[middle].startedAt > startedAt) low = middle + 1;
      else high = middle;
    }
    return low;
  }
}
