import * as v from 'valibot';
import {
  isDeleted,
  isRecording,
  isSession,
} from '../../domain/records/recordKinds';
import { daySchema, type RecordPath, timeSchema } from '../../types/records';
import type { KeyValueStorage } from '../../types/system';
import { parseStored, readTexts } from './keyValue';
import type { Entry } from './storedEntry';

const PREFIX = 'overviews/';
const PAGE_SIZE = 100;
const PAGES_PER_READ = 20;

// Each entry was checked in full as a record. Checking that again would be half of
// a long history's launch, so this has only the fields that could crash a screen.
function isSound(entry: Entry | null): boolean {
  const record = entry?.record;
  if (typeof record?.id !== 'string') return false;
  if (!isSession(record)) return isDeleted(record);
  return (
    'stats' in record &&
    v.is(timeSchema, record.startedAt) &&
    v.is(daySchema, record.localDate)
  );
}

const pageSchema = v.custom<Entry[]>(
  page => Array.isArray(page) && page.every(isSound),
);

interface Page {
  key: string;
  entries: Map<RecordPath, Entry>;
}

type StoredPage = [key: string, text: string | null];

export function isPageKey(key: string): boolean {
  return key.startsWith(PREFIX);
}

/** Finds the pages by their numbers, without listing the keys. A lost page may hide later ones. */
export async function readPages(
  storage: KeyValueStorage,
): Promise<StoredPage[]> {
  const found: StoredPage[] = [];
  while (found.every(([, text]) => text !== null)) {
    const keys = Array.from(
      { length: PAGES_PER_READ },
      (_, i) => PREFIX + (found.length + i),
    );
    found.push(...(await readTexts(storage, keys)));
  }
  return found.filter(([, text]) => text !== null);
}

/** A running session is saved at every rep, so it joins a page only when it ends. */
function belongsInPage({ record }: Entry): boolean {
  return isSession(record) ? !isRecording(record) : isDeleted(record);
}

/**
 * A second copy of each session, without its reps and a hundred to a key, which launch
 * reads instead of the records. A lost or damaged page is built again from them.
 */
export class OverviewPages {
  private readonly pages: Page[] = [];
  private readonly pageOf = new Map<RecordPath, Page>();
  /** Pages whose stored text is out of date. */
  private readonly stale = new Set<Page>();

  load(stored: StoredPage[]): void {
    for (const [key, text] of stored) {
      const page = this.addPage(key);
      const entries = parseStored(pageSchema, text);
      if (!entries) this.stale.add(page);
      for (const entry of entries ?? []) {
        this.place(page, `sessions/${entry.record.id}`, entry);
      }
    }
  }

  hasPage(key: string): boolean {
    return this.pages.some(page => page.key === key);
  }

  has(path: RecordPath): boolean {
    return this.pageOf.has(path);
  }

  entries(): [RecordPath, Entry][] {
    return this.pages.flatMap(page => [...page.entries]);
  }

  get size(): number {
    return this.pageOf.size;
  }

  keepOnly(keys: Set<string>): void {
    for (const path of this.pageOf.keys()) {
      if (!keys.has(path)) this.set(path, null);
    }
  }

  set(path: RecordPath, entry: Entry | null | undefined): void {
    let page = this.pageOf.get(path);
    if (entry && belongsInPage(entry)) {
      page ??= this.pageWithRoom();
      this.place(page, path, entry);
    } else {
      page?.entries.delete(path);
      this.pageOf.delete(path);
    }
    if (page) this.stale.add(page);
  }

  /** Stores the pages that are out of date, in one transaction with `texts`. */
  async save(
    storage: KeyValueStorage,
    texts: Record<string, string> = {},
  ): Promise<void> {
    const all = { ...texts };
    for (const { key, entries } of this.stale) {
      all[key] = JSON.stringify([...entries.values()]);
    }
    if (Object.keys(all).length > 0) await storage.setMany(all);
    this.stale.clear();
  }

  private place(page: Page, path: RecordPath, entry: Entry): void {
    page.entries.set(path, entry);
    this.pageOf.set(path, page);
  }

  private pageWithRoom(): Page {
    return (
      this.pages.find(page => page.entries.size < PAGE_SIZE) ??
      this.addPage(this.firstFreeKey())
    );
  }

  private firstFreeKey(): string {
    let number = 0;
    while (this.hasPage(PREFIX + number)) number++;
    return PREFIX + number;
  }

  private addPage(key: string): Page {
    const page = { key, entries: new Map() };
    this.pages.push(page);
    return page;
  }
}
