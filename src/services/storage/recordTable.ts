import { fromUint8Array, isValid, toUint8Array } from 'js-base64';
import { withReps } from '../../domain/records/overview';
import { isSession } from '../../domain/records/recordKinds';
import type {
  AnyRecord,
  Device,
  RecordPath,
  Rep,
  SessionOverview,
} from '../../types/records';
import type { FailureReporter, KeyValueStorage } from '../../types/system';
import { observable, type Writable } from '../../utils/observable';
import { serialQueue } from '../../utils/serialQueue';
import { readText } from './keyValue';
import { type LoadedRecords, loadRecords } from './loadRecords';
import type { OverviewPages } from './overviewPages';
import { RecordIndex, type RecordSnapshot } from './recordIndex';
import {
  type Entry,
  entryFromText,
  entryToText,
  samplesKey,
} from './storedEntry';

export interface Change {
  path: RecordPath;
  /** Null purges the record and its samples. */
  entry: Entry | null;
  /** A session's. Where left out, the stored ones stay. */
  reps?: Rep[];
  samples?: Uint8Array;
}

/** One user's storage: a key for each record, a key for each blob, and the overview pages. */
export class RecordTable {
  readonly snapshot: Writable<RecordSnapshot>;
  /** Rises whenever sync has something new to do. */
  readonly edits = observable(0);
  /** Runs a task while no change is under way. */
  readonly exclusively = serialQueue();
  private readonly index: RecordIndex;
  private readonly pages: OverviewPages;
  private readonly storage: KeyValueStorage;
  private readonly damage = new Map<RecordPath, 'found' | 'tried'>();
  private closed = false;

  static async open(
    storage: KeyValueStorage,
    reporter: FailureReporter,
  ): Promise<RecordTable> {
    const loaded = await loadRecords(storage);
    await loaded.pages
      .save(storage)
      .catch(error => reporter.report('storage.overviews', error));
    return new RecordTable(storage, loaded);
  }

  private constructor(
    storage: KeyValueStorage,
    { entries, pages }: LoadedRecords,
  ) {
    this.storage = storage;
    this.pages = pages;
    this.index = new RecordIndex(entries);
    this.snapshot = observable(this.index.snapshot());
    this.index.unreadable.forEach(path => this.reportDamage(path));
  }

  get(path: RecordPath): Entry | undefined {
    return this.index.entries.get(path);
  }

  /** True of a damaged record too. */
  has(path: RecordPath): boolean {
    return this.index.entries.has(path) || this.index.unreadable.has(path);
  }

  /** The entry, if it waits to be sent. */
  getUnsent(path: RecordPath): Entry | undefined {
    return this.index.unsent.get(path);
  }

  unsentPaths(): RecordPath[] {
    return [...this.index.unsent.keys()];
  }

  /** Notes that a record or its blob could not be read, so that sync fetches the server's. */
  reportDamage(path: RecordPath): void {
    if (this.damage.has(path)) return;
    this.damage.set(path, 'found');
    this.edits.set(this.edits.get() + 1);
  }

  isDamaged(path: RecordPath): boolean {
    return this.damage.get(path) === 'found';
  }

  damagedPaths(): RecordPath[] {
    return [...this.damage.keys()].filter(path => this.isDamaged(path));
  }

  /** The server's copy may be no better, so it is fetched once for each launch. */
  markRepairTried(path: RecordPath): void {
    this.damage.set(path, 'tried');
  }

  pathsWhere(matches: (record: AnyRecord) => boolean): RecordPath[] {
    return [...this.index.entries]
      .filter(([, entry]) => matches(entry.record))
      .map(([path]) => path);
  }

  recordings(): SessionOverview[] {
    return [...this.index.recordings.values()];
  }

  /** The first is her trainer; any others are to be forgotten. */
  pairedDevices(): Device[] {
    return this.index.pairedDevices;
  }

  /** `plan` sees every earlier change, so her edit and a pull cannot cross. */
  change(plan: () => Change[]): Promise<void> {
    return this.exclusively(async () => {
      const changes = this.closed ? [] : plan();
      if (changes.length === 0) return;
      try {
        await this.write(changes.filter(change => change.entry));
        await this.purge(changes.filter(change => !change.entry));
      } finally {
        this.snapshot.set(this.index.snapshot());
      }
      if (changes.some(change => change.entry?.record.syncState === 'local')) {
        this.edits.set(this.edits.get() + 1);
      }
    });
  }

  /** Null, and reported, if the session's record is damaged. */
  async readReps(path: RecordPath): Promise<Rep[] | null> {
    const record = entryFromText(path, await this.readText(path))?.record;
    if (isSession(record)) return record.reps;
    this.reportDamage(path);
    return null;
  }

  async readSamples(path: RecordPath): Promise<Uint8Array | null> {
    const text = await this.readText(samplesKey(path));
    return text && isValid(text) ? toUint8Array(text) : null;
  }

  readText(key: string): Promise<string | null> {
    return readText(this.storage, key);
  }

  writeText(key: string, text: string): Promise<void> {
    return this.exclusively(async () => {
      if (!this.closed) await this.storage.setMany({ [key]: text });
    });
  }

  /** After the changes already asked for, takes no more: another table may open the same storage. */
  close(): void {
    this.exclusively(async () => (this.closed = true));
  }

  /** Removes everything, and lets nothing that is still in flight write again. */
  erase(): Promise<void> {
    this.closed = true;
    return this.exclusively(() => this.storage.clear()).catch(error => {
      // Her data is still here, so what she does next must be stored.
      this.closed = false;
      throw error;
    });
  }

  private async write(changes: Change[]): Promise<void> {
    if (changes.length === 0) return;
    const texts: Record<string, string> = {};
    for (const change of changes) {
      Object.assign(texts, await this.textsFor(change));
    }
    for (const { path, entry } of changes) this.pages.set(path, entry);
    try {
      await this.pages.save(this.storage, texts);
    } catch (error) {
      for (const { path } of changes) this.pages.set(path, this.get(path));
      throw error;
    }
    for (const { path, entry } of changes) this.index.set(path, entry);
  }

  private async textsFor({
    path,
    entry,
    reps,
    samples,
  }: Change): Promise<Record<string, string>> {
    const texts: Record<string, string> = {};
    if (!entry) return texts;
    // Only the server's copy may replace damaged text. Her own edit sets it aside.
    if (!entry.onServer && this.index.unreadable.has(path)) {
      texts[`damaged/${path}`] = (await this.readText(path)) ?? '';
    }
    // If a session's reps cannot be read, its page alone holds the edit.
    const itsReps = isSession(entry.record)
      ? (reps ?? (await this.readReps(path)))
      : [];
    if (itsReps) {
      texts[path] = entryToText({
        ...entry,
        record: withReps(entry.record, itsReps),
      });
    }
    if (samples) texts[samplesKey(path)] = fromUint8Array(samples);
    return texts;
  }

  private async purge(changes: Change[]): Promise<void> {
    if (changes.length === 0) return;
    await this.storage.removeMany(
      changes.flatMap(({ path }) => [path, samplesKey(path)]),
    );
    for (const { path } of changes) {
      this.index.set(path, null);
      this.pages.set(path, null);
    }
    await this.pages.save(this.storage);
  }
}
