import chunk from 'lodash/chunk';
import { daysAfter } from '../../domain/progress/calendar';
import { isRecordPath } from '../../domain/records/collections';
import type { RecordPath } from '../../types/collections';
import type { FailureReporter, KeyValueStorage } from '../../types/system';
import { readText, readTexts } from './keyValue';
import { isMonthKey, type PageEntry, pageKey, readPage } from './overviewPages';
import { RecordIndex } from './recordIndex';
import { entryFromText, toListed } from './storedEntry';

// Between two reads the screen can answer a tap, or show progress.
const PAGES_PER_READ = 6;
const RECORDS_PER_READ = 300;

async function readRecords(
  storage: KeyValueStorage,
  index: RecordIndex,
  paths: RecordPath[],
): Promise<PageEntry[]> {
  const read: PageEntry[] = [];
  for (const [path, text] of await readTexts(storage, paths)) {
    const entry = entryFromText(path, text);
    if (entry) read.push([path, toListed(path, entry)]);
    else index.damaged.add(path);
  }
  read.forEach(entry => index.set(...entry));
  return read;
}

/** All that Home needs, however long her history is. Null if the pages cannot give that. */
export async function loadRecentIndex(
  storage: KeyValueStorage,
  today: string,
): Promise<RecordIndex | null> {
  const keys = new Set([null, daysAfter(today, -7), today].map(pageKey));
  const pages = (await readTexts(storage, [...keys])).map(([, text]) =>
    readPage(text),
  );
  if (pages.some(page => page.length === 0)) return null;
  const [undated, ...months] = pages;
  const index = new RecordIndex();
  months.flat().forEach(entry => index.set(...entry));
  const paths = undated.map(([path]) => path);
  await readRecords(storage, index, paths);
  return index.snapshot().sessions.some(({ type }) => type === 'training')
    ? index
    : null;
}

/** Reads the months' pages, and then only the records that they lack. The records' keys decide what exists. */
export async function loadIndex(
  storage: KeyValueStorage,
  reporter: FailureReporter,
  onProgress?: (share: number) => void,
): Promise<RecordIndex> {
  const index = Object.assign(new RecordIndex(), { isWhole: true });
  const keys = await storage.getAllKeys();
  const months = keys.filter(isMonthKey).sort();
  const lacking = new Set(keys.filter(isRecordPath));
  const stale: string[] = [];
  for (const batch of chunk(months, PAGES_PER_READ)) {
    for (const [key, text] of await readTexts(storage, batch)) {
      const page = readPage(text);
      const existing = page.filter(([path]) => lacking.delete(path));
      existing.forEach(entry => index.set(...entry));
      if (existing.length < Math.max(1, page.length)) stale.push(key);
    }
  }

  const read: PageEntry[] = [];
  const batches = chunk([...lacking], RECORDS_PER_READ);
  for (const [i, batch] of batches.entries()) {
    if (i > 0) onProgress?.(i / batches.length);
    read.push(...(await readRecords(storage, index, batch)));
  }

  const texts = index.pagesAfter(read);
  try {
    if (texts[pageKey()] === (await readText(storage, pageKey()))) {
      delete texts[pageKey()];
    }
    if (stale.length > 0) await storage.removeMany(stale);
    if (Object.keys(texts).length > 0) await storage.setMany(texts);
  } catch (error) {
    reporter.report('storage.overviews', error);
  }
  return index;
}
