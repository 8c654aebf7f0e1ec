import { withoutReps } from '../../domain/records/overview';
import { isRecordPath } from '../../domain/records/readRecord';
import type { RecordPath } from '../../types/records';
import type { KeyValueStorage } from '../../types/system';
import { readTexts } from './keyValue';
import { isPageKey, OverviewPages, readPages } from './overviewPages';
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
  const pages = new OverviewPages();
  const numbered = await readPages(storage);
  // Listing ten years of keys is slow, so the database does it while the pages are parsed.
  const listing = storage.getAllKeys();
  pages.load(numbered);
  const keys = await listing;
  const hidden = keys.filter(key => isPageKey(key) && !pages.hasPage(key));
  pages.load(await readTexts(storage, hidden));

  const paths = keys.filter(isRecordPath);
  const lacking = paths.filter(path => !pages.has(path));
  if (pages.size > paths.length - lacking.length) {
    pages.keepOnly(new Set(paths));
  }
  const entries: LoadedRecords['entries'] = pages.entries();
  for (const [path, text] of await readTexts(storage, lacking)) {
    const stored = entryFromText(path, text);
    const entry = stored && { ...stored, record: withoutReps(stored.record) };
    entries.push([path, entry]);
    pages.set(path, entry);
  }
  return { entries, pages };
}
