import bounds from 'binary-search-bounds';
import {
  collectionOf,
  isIn,
  isTombstone,
  PROFILE_PATH,
  rulesFor,
} from '../../domain/records/collections';
import { pairedByPriority } from '../../domain/records/merge';
import type {
  Collection,
  ListedEntry,
  Overviews,
  RecordPath,
} from '../../types/collections';
import type {
  CheckInRecord,
  Device,
  Profile,
  SessionOverview,
} from '../../types/records';
import { type PageEntry, pageKey, pageText } from './overviewPages';

/** Immutable. A part that has not changed keeps its identity. */
export interface RecordSnapshot {
  /** False for a moment after launch, when it has only her last weeks. */
  isWhole: boolean;
  profile: Profile | null;
  /** The paired one. */
  device: Device | null;
  /** Latest `startedAt` first, without recordings and deleted sessions. */
  sessions: readonly SessionOverview[];
  checkIns: readonly CheckInRecord[];
  /** Records of any kind that wait to be sent, deletes included. */
  unsentCount: number;
  /** The date of each session that exists on this phone alone. */
  phoneOnlyDays: readonly string[];
  /** Her profile is on this phone, but damaged. */
  profileDamaged: boolean;
  /** Damaged records. They are kept until the server's copies replace them. */
  unreadableCount: number;
}

/** Undefined for a kind of record that has no day. */
function dayOfEntry(
  path: RecordPath,
  { record }: ListedEntry,
): string | null | undefined {
  return isTombstone(record) ? undefined : rulesFor(path).day?.(record);
}

/** The records in memory, arranged so that a change never sorts the history again. */
export class RecordIndex {
  /** Finished records that wait to be sent. */
  readonly unsent = new Map<RecordPath, ListedEntry>();
  /** Records whose text or samples could not be read. */
  readonly damaged = new Set<RecordPath>();
  latestOrder = 0;
  latestSyncedAt = 0;
  isWhole = false;
  private readonly entries = new Map<RecordPath, ListedEntry>();
  private readonly pages: Record<string, Map<RecordPath, ListedEntry>> = {};
  private readonly sessions: SessionOverview[] = [];
  private readonly phoneOnly = new Map<RecordPath, string>();
  /** The lists that snapshots share, until one of their records changes. A recording is in none. */
  private readonly published: { [C in Collection]?: readonly Overviews[C][] } =
    {};

  has(path: RecordPath): boolean {
    return this.entries.has(path);
  }

  /** Her profile, her devices, or her running sessions. */
  undated<C extends Collection>(collection: C): Overviews[C][] {
    return recordsIn(collection, this.pages[pageKey()] ?? []);
  }

  /** The text that each page would have after these changes. A page that they do not touch is left out. */
  pagesAfter(
    changes: (readonly [RecordPath, ListedEntry | null])[],
  ): Record<string, string> {
    const drafts: typeof this.pages = {};
    for (const [path, entry] of changes) {
      const draftOf = (version: ListedEntry): Map<RecordPath, ListedEntry> => {
        const key = pageKey(dayOfEntry(path, version));
        return (drafts[key] ??= new Map(this.pages[key]));
      };
      const before = this.entries.get(path);
      if (before) draftOf(before).delete(path);
      if (entry) draftOf(entry).set(path, entry);
    }
    return Object.fromEntries(
      Object.entries(drafts).map(([key, page]) => [key, pageText(page)]),
    );
  }

  set(path: RecordPath, entry: ListedEntry | null): void {
    this.remove(path);
    if (!entry) return;
    const { record, origin } = entry;
    const day = dayOfEntry(path, entry);
    if (day !== null) delete this.published[collectionOf(path)];
    this.entries.set(path, entry);
    (this.pages[pageKey(day)] ??= new Map()).set(path, entry);
    if (day && isIn('sessions', path)) {
      const session = record as SessionOverview;
      this.sessions.splice(this.placeOf(session), 0, session);
      if (!entry.onServer) this.phoneOnly.set(path, day);
    }
    this.latestOrder = Math.max(this.latestOrder, origin?.order ?? 0);
    if (record.syncState === 'synced') {
      this.latestSyncedAt = Math.max(this.latestSyncedAt, record.updatedAt);
    } else if (day !== null) this.unsent.set(path, entry);
  }

  snapshot(): RecordSnapshot {
    return {
      isWhole: this.isWhole,
      profile: this.undated('profile')[0] ?? null,
      device: pairedByPriority(this.undated('devices'))[0] ?? null,
      sessions: (this.published.sessions ??= this.sessions.slice().reverse()),
      checkIns: (this.published.checkIns ??= recordsIn(
        'checkIns',
        this.entries,
      )),
      unsentCount: this.unsent.size,
      phoneOnlyDays: [...this.phoneOnly.values()],
      profileDamaged: this.damaged.has(PROFILE_PATH),
      unreadableCount: this.damaged.size,
    };
  }

  private remove(path: RecordPath): void {
    const entry = this.entries.get(path);
    if (!entry) return;
    const day = dayOfEntry(path, entry);
    if (day !== null) delete this.published[collectionOf(path)];
    const page = this.pages[pageKey(day)];
    for (const map of [this.entries, this.unsent, this.phoneOnly, page]) {
      map.delete(path);
    }
    if (day && isIn('sessions', path)) {
      this.sessions.splice(this.placeOf(entry.record as SessionOverview), 1);
    }
  }

  private placeOf(session: SessionOverview): number {
    return bounds.ge(this.sessions, session, byStart);
  }
}

function recordsIn<C extends Collection>(
  collection: C,
  entries: Iterable<PageEntry>,
): Overviews[C][] {
  return [...entries]
    .filter(
      ([path, { record }]) => isIn(collection, path) && !isTombstone(record),
    )
    .map(([, { record }]) => record as Overviews[C]);
}

function byStart(a: SessionOverview, b: SessionOverview): number {
  return a.startedAt - b.startedAt || Number(a.id > b.id) - Number(a.id < b.id);
}
