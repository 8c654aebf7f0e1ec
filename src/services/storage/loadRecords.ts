import { withoutReps } from '../../domain/records/overview';
import { isRecordPath } from '../../domain/records/readRecord';
import type { RecordPath } from '../../types/records';
import type { KeyValueStorage } from '../../types/system';
import { readTexts } from './keyValue';
import { isPageKey, OverviewPages } from './overviewPages';
import { type Entry, entryFromText } from './storedEntry';

export interface LoadedRecords {
  /** Null for a damaged record. */
  entries: [RecordPath, Entry | null][];
  pages: OverviewPages;
}

/** Reads the pages, and then only the records that they lack. The records' keys decide what exists. */
export async function loadRecords(
  storage: KeyValueStorage,
): Promise<LoadedRecords> {
  const keys = await storage.getAllKeys();
  const pages = new OverviewPages(
    await readTexts(storage, keys.filter(isPageKey)),
  );
  const entries: LoadedRecords['entries'] = [];
  const lacking: RecordPath[] = [];
  for (const path of keys.filter(isRecordPath)) {
    const entry = pages.get(path);
    if (entry) entries.push([path, entry]);
    else lacking.push(path);
  }

  if (entries.length < pages.size) pages.keepOnly(new Set(keys));
  for (const [path, text] of await readTexts(storage, lacking)) {
    const stored = entryFromText(path, text);
    const entry = stored && { ...stored, record: withoutReps(stored.record) };
    entries.push([path, entry]);
    pages.set(path, entry);
  }
  return { entries, pages };
}
