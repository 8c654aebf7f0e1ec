import { isRecordPath } from '../../domain/records/collections';
import type { FailureReporter, KeyValueStorage } from '../../types/system';
import { readTexts } from './keyValue';
import {
  isPageKey,
  type PageEntry,
  pageTexts,
  readPage,
} from './overviewPages';
import { finishedSession, RecordIndex } from './recordIndex';
import { entryFromText, toListed } from './storedEntry';

/** Reads the pages, and then only the records that they lack. The records' keys decide what exists. */
export async function loadIndex(
  storage: KeyValueStorage,
  reporter: FailureReporter,
): Promise<RecordIndex> {
  const index = new RecordIndex();
  const keys = await storage.getAllKeys();
  const lacking = new Set(keys.filter(isRecordPath));
  const staleKeys = new Set<string>();
  for (const [key, text] of await readTexts(storage, keys.filter(isPageKey))) {
    const entries = readPage(text);
    if (entries.length === 0) staleKeys.add(key);
    for (const entry of entries) {
      const path = `sessions/${entry.record.id}` as const;
      if (lacking.delete(path)) index.set(path, entry);
      else staleKeys.add(key);
    }
  }

  const unpaged: PageEntry[] = [];
  for (const [path, text] of await readTexts(storage, [...lacking])) {
    const entry = entryFromText(path, text);
    if (entry) index.set(path, toListed(path, entry));
    else index.damaged.add(path);
    const session = finishedSession(path, index.get(path));
    if (session) unpaged.push(session);
  }

  try {
    if (staleKeys.size > 0) await storage.removeMany([...staleKeys]);
    if (unpaged.length > 0) {
      await storage.setMany(pageTexts(unpaged, () => index.finishedSessions()));
    }
  } catch (error) {
    reporter.report('storage.overviews', error);
  }
  return index;
}
