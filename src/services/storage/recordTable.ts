import { fromUint8Array, isValid, toUint8Array } from 'js-base64';
import { isTombstone } from '../../domain/records/collections';
import type {
  Collection,
  Entry,
  RecordPath,
  StoredRecord,
} from '../../types/collections';
import { observable, type Writable } from '../../utils/observable';
import { readText, readTexts } from './keyValue';
import { type RecordIndex, type RecordSnapshot } from './recordIndex';
import { entryFromText, samplesKey, toListed } from './storedEntry';
import type { UserDatabase } from './userDatabase';

export interface Change {
  path: RecordPath;
  /** Null purges the record and its samples. */
  entry: Entry | null;
  /** Where left out, the stored ones stay. */
  samples?: Uint8Array;
}

/** Reads and writes one user's records, and keeps their index in step. */
export class RecordTable {
  index: RecordIndex;
  readonly snapshot: Writable<RecordSnapshot>;
  /** Rises whenever sync has something new to do. */
  readonly edits = observable(0);
  private readonly database: UserDatabase;

  constructor(database: UserDatabase, index: RecordIndex) {
    this.database = database;
    this.index = index;
    this.snapshot = observable(index.snapshot());
  }

  /** Every change waits for the new index. */
  reindex(load: () => Promise<RecordIndex>): Promise<void> {
    return this.database.write(async () => {
      this.index = await load();
      this.publish(false);
    });
  }

  /** A record that is missing or damaged is left out. */
  async readMany<C extends Collection>(
    paths: RecordPath<C>[],
  ): Promise<Map<RecordPath<C>, Entry<StoredRecord<C>>>> {
    const known = paths.filter(path => this.index.has(path));
    const entries = new Map<RecordPath<C>, Entry<StoredRecord<C>>>();
    for (const [path, text] of await readTexts(this.database.storage, known)) {
      const entry = entryFromText(path, text);
      if (entry) entries.set(path, entry);
      else this.reportDamage(path);
    }
    return entries;
  }

  async read<C extends Collection>(
    path: RecordPath<C>,
  ): Promise<Entry<StoredRecord<C>> | undefined> {
    return (await this.readMany([path])).get(path);
  }

  /** Empty if they are missing or damaged. */
  async readSamples(path: RecordPath): Promise<Uint8Array | undefined> {
    const key = samplesKey(path);
    if (!key) return undefined;
    const text = await readText(this.database.storage, key);
    return toUint8Array(text && isValid(text) ? text : '');
  }

  /** Has sync fetch the server's copy. */
  reportDamage(path: RecordPath): void {
    if (this.index.damaged.has(path) || !this.index.has(path)) return;
    this.index.damaged.add(path);
    this.publish(true);
  }

  /** `plan` sees every earlier change, so her edit and a pull cannot cross. */
  change(plan: () => Change[] | Promise<Change[]>): Promise<void> {
    return this.database.write(async () => {
      const changes = await plan();
      if (changes.length === 0) return;
      await this.store(changes);
      this.publish(
        changes.some(({ entry }) => entry?.record.syncState === 'local'),
      );
    });
  }

  /** A record and its page are written in one transaction, and the index follows only if that succeeds. */
  private async store(changes: Change[]): Promise<void> {
    const { index, database } = this;
    const listed = changes.map(
      ({ path, entry }) => [path, entry && toListed(path, entry)] as const,
    );
    const texts = index.pagesAfter(listed);
    const purged: string[] = [];
    for (const { path, entry, samples } of changes) {
      const key = samplesKey(path);
      if (entry) texts[path] = JSON.stringify(entry);
      else purged.push(path, ...(key ? [key] : []));
      if (key && samples) texts[key] = fromUint8Array(samples);
      if (key && entry && isTombstone(entry.record)) texts[key] = '';
    }
    if (Object.keys(texts).length > 0) await database.storage.setMany(texts);
    if (purged.length > 0) await database.storage.removeMany(purged);
    for (const [path, entry] of listed) {
      index.set(path, entry);
      index.damaged.delete(path);
    }
  }

  private publish(needsSync: boolean): void {
    this.snapshot.set(this.index.snapshot());
    if (needsSync) this.edits.set(this.edits.get() + 1);
  }
}
