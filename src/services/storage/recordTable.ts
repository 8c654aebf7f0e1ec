import { fromUint8Array, isValid, toUint8Array } from 'js-base64';
import { isRecordPath } from '../../domain/records/readRecord';
import type { AnyRecord, Device, RecordPath } from '../../types/records';
import type { KeyValueStorage } from '../../types/system';
import { observable, type Writable } from '../../utils/observable';
import { serialQueue } from '../../utils/serialQueue';
import { readText } from './keyValue';
import { RecordIndex, type RecordSnapshot } from './recordIndex';
import {
  type Entry,
  entryFromText,
  entryToText,
  samplesKey,
} from './storedEntry';

// SQLite before Android 12 takes at most 999 parameters in a statement.
const KEYS_PER_READ = 900;

export interface Change {
  path: RecordPath;
  /** Null purges the record and its samples. */
  entry: Entry | null;
  samples?: Uint8Array;
}

/** One user's storage: a key for each record and a key for each blob. */
export class RecordTable {
  readonly snapshot: Writable<RecordSnapshot>;
  /** Rises whenever sync has something new to do. */
  readonly edits = observable(0);
  /** Runs a task while no change is under way. */
  readonly exclusively = serialQueue();
  private readonly index: RecordIndex;
  private readonly storage: KeyValueStorage;
  private readonly damage = new Map<RecordPath, 'found' | 'tried'>();
  private erased = false;

  static async open(storage: KeyValueStorage): Promise<RecordTable> {
    const paths = (await storage.getAllKeys()).filter(isRecordPath);
    const stored: [RecordPath, Entry | null][] = [];
    while (paths.length > 0) {
      const batch = paths.splice(0, KEYS_PER_READ);
      const texts = await storage.getMany(batch);
      for (const path of batch) {
        stored.push([path, entryFromText(path, texts[path])]);
      }
    }
    return new RecordTable(storage, new RecordIndex(stored));
  }

  private constructor(storage: KeyValueStorage, index: RecordIndex) {
    this.storage = storage;
    this.index = index;
    this.snapshot = observable(index.snapshot());
    index.unreadable.forEach(path => this.reportDamage(path));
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

  allRecords(): AnyRecord[] {
    return [...this.index.entries.values()].map(entry => entry.record);
  }

  pathsWhere(matches: (record: AnyRecord) => boolean): RecordPath[] {
    return [...this.index.entries]
      .filter(([, entry]) => matches(entry.record))
      .map(([path]) => path);
  }

  /** The first is her trainer; any others are to be forgotten. */
  pairedDevices(): Device[] {
    return this.index.pairedDevices;
  }

  /** `plan` sees every earlier change, so her edit and a pull cannot cross. */
  change(plan: () => Change[]): Promise<void> {
    return this.exclusively(async () => {
      const changes = this.erased ? [] : plan();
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

  async readSamples(path: RecordPath): Promise<Uint8Array | null> {
    const text = await this.readText(samplesKey(path));
    return text && isValid(text) ? toUint8Array(text) : null;
  }

  readText(key: string): Promise<string | null> {
    return readText(this.storage, key);
  }

  writeText(key: string, text: string): Promise<void> {
    return this.exclusively(async () => {
      if (!this.erased) await this.storage.setMany({ [key]: text });
    });
  }

  /** Removes everything, and lets nothing that is still in flight write again. */
  erase(): Promise<void> {
    this.erased = true;
    return this.exclusively(() => this.storage.clear());
  }

  private async write(changes: Change[]): Promise<void> {
    if (changes.length === 0) return;
    const texts: Record<string, string> = {};
    for (const { path, entry, samples } of changes) {
      // Only the server's copy may replace damaged text. Her own edit sets it aside.
      if (entry && !entry.onServer && this.index.unreadable.has(path)) {
        texts[`damaged/${path}`] = (await this.readText(path)) ?? '';
      }
      if (entry) texts[path] = entryToText(entry);
      if (samples) texts[samplesKey(path)] = fromUint8Array(samples);
    }
    await this.storage.setMany(texts);
    for (const { path, entry } of changes) this.index.set(path, entry);
  }

  private async purge(changes: Change[]): Promise<void> {
    if (changes.length === 0) return;
    await this.storage.removeMany(
      changes.flatMap(({ path }) => [path, samplesKey(path)]),
    );
    for (const { path } of changes) this.index.set(path, null);
  }
}
