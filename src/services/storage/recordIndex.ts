import {
  collectionOf,
  isIn,
  isTombstone,
  PASS_ORDER,
  PROFILE_PATH,
} from '../../domain/records/collections';
import { pairedByPriority } from '../../domain/records/merge';
import type {
  CheckIn,
  Collection,
  Device,
  ListedEntry,
  Overviews,
  Profile,
  RecordPath,
  SessionOverview,
} from '../../types/records';
import type { PageEntry } from './overviewPages';

/** Immutable. A part that has not changed keeps its identity. */
export interface RecordSnapshot {
  profile: Profile | null;
  /** The paired one. */
  device: Device | null;
  /** Latest `startedAt` first, without recordings and deleted sessions. */
  sessions: readonly SessionOverview[];
  checkIns: readonly CheckIn[];
  /** Records of any kind that wait to be sent, deletes included. */
  unsentCount: number;
  /** The date of each session that exists on this phone alone, oldest first. */
  phoneOnlyDays: readonly string[];
  /** Her profile is on this phone, but damaged. */
  profileDamaged: boolean;
  /** Damaged records. They are kept until the server's copies replace them. */
  unreadableCount: number;
}

/** The entry, if it is a session that has ended and has not been deleted. */
export function finishedSession(
  path: RecordPath,
  entry: ListedEntry | null | undefined,
): PageEntry | null {
  if (!entry || !isIn('sessions', path) || isTombstone(entry.record)) {
    return null;
  }
  const session = entry as PageEntry;
  return session.record.status === 'recording' ? null : session;
}

const latestFirst = (a: SessionOverview, b: SessionOverview): number =>
  b.startedAt - a.startedAt || Number(a.id < b.id) - Number(a.id > b.id);

/** The records in memory, arranged so that a change never sorts the history again. */
export class RecordIndex {
  /** Finished records that wait to be sent. */
  readonly unsent = new Map<RecordPath, ListedEntry>();
  /** Records whose text or samples could not be read. */
  readonly damaged = new Set<RecordPath>();
  latestOrder = 0;
  latestSyncedAt = 0;
  private readonly entries = Object.fromEntries(
    PASS_ORDER.map(name => [name, new Map()]),
  ) as {
    [C in Collection]: Map<RecordPath<C>, ListedEntry<C>>;
  };
  /** Null until the first snapshot sorts them. */
  private sessions: SessionOverview[] | null = null;
  /** The copies that snapshots share, until one of their records changes. */
  private published: readonly SessionOverview[] | null = null;
  private checkIns: readonly CheckIn[] | null = null;

  get<C extends Collection>(path: RecordPath<C>): ListedEntry<C> | undefined {
    return this.entries[collectionOf(path)].get(path);
  }

  /** Without those that she has deleted. */
  all<C extends Collection>(collection: C): Overviews[C][] {
    return Array.from(
      this.entries[collection].values(),
      entry => entry.record,
    ).filter((record): record is Overviews[C] => !isTombstone(record));
  }

  finishedSessions(): PageEntry[] {
    return [...this.entries.sessions].flatMap(
      ([path, entry]) => finishedSession(path, entry) ?? [],
    );
  }

  /** The first is her trainer; any others are to be forgotten. */
  pairedDevices(): Device[] {
    return pairedByPriority(this.all('devices'));
  }

  set<C extends Collection>(
    path: RecordPath<C>,
    entry: ListedEntry<C> | null,
  ): void {
    const [before, after] = [this.get(path), entry].map(version =>
      finishedSession(path, version),
    );
    const { sessions } = this;
    if (before) sessions?.splice(placeFor(before.record, sessions), 1);
    if (after) {
      sessions?.splice(placeFor(after.record, sessions), 0, after.record);
    }
    if (before || after) this.published = null;
    if (isIn('checkIns', path)) this.checkIns = null;
    this.unsent.delete(path);
    if (!entry) {
      this.entries[collectionOf(path)].delete(path);
      return;
    }
    this.entries[collectionOf(path)].set(path, entry);
    this.latestOrder = Math.max(this.latestOrder, entry.origin?.order ?? 0);
    const isRecording =
      isIn('sessions', path) && !after && !isTombstone(entry.record);
    if (entry.record.syncState === 'synced') {
      this.latestSyncedAt = Math.max(
        this.latestSyncedAt,
        entry.record.updatedAt,
      );
    } else if (!isRecording) this.unsent.set(path, entry);
  }

  snapshot(): RecordSnapshot {
    this.sessions ??= this.finishedSessions()
      .map(entry => entry.record)
      .sort(latestFirst);
    return {
      profile: this.all('profile')[0] ?? null,
      device: this.pairedDevices()[0] ?? null,
      sessions: (this.published ??= this.sessions.slice()),
      checkIns: (this.checkIns ??= this.all('checkIns')),
      unsentCount: this.unsent.size,
      phoneOnlyDays: [...this.unsent]
        .filter(([, entry]) => !entry.onServer)
        .flatMap(
          ([path, entry]) =>
            finishedSession(path, entry)?.record.localDate ?? [],
        )
        .sort(),
      profileDamaged: this.damaged.has(PROFILE_PATH),
      unreadableCount: this.damaged.size,
    };
  }
}

/** Where a session is, or belongs, by binary search. */
function placeFor(
  session: SessionOverview,
  sessions: SessionOverview[],
): number {
  let [low, high] = [0, sessions.length];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (latestFirst(sessions[middle], session) < 0) low = middle + 1;
    else high = middle;
  }
  return low;
}
