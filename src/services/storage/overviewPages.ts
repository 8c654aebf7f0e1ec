// A cache of her history's overviews, a month to a key, which launch reads instead of the records.
import * as v from 'valibot';
import { OVERVIEW_VERSION } from '../../domain/progress/repStats';
import type { ListedEntry, RecordPath } from '../../types/collections';
import { daySchema } from '../../types/records';
import { parseStored } from './keyValue';

export type PageEntry = [RecordPath, ListedEntry];

// Each was checked in full as a record. Checking that again would be half of a launch.
const isSound = ([, { record }]: PageEntry): boolean =>
  !('localDate' in record) || v.is(daySchema, record.localDate);

const pageSchema = v.object({
  entries: v.custom<PageEntry[]>(
    entries =>
      Array.isArray(entries) &&
      entries.every(entry => entry?.[1]?.record?.id && isSound(entry)),
  ),
});

/** Records with no day, such as her profile, share one page. */
export function pageKey(day?: string | null): string {
  return `pages/${day?.slice(0, 7) ?? 'undated'}`;
}

export function isMonthKey(key: string): boolean {
  return /^pages\/\d/.test(key);
}

/** A page that is damaged, or of another version, holds nothing. The version is read without parsing the rest. */
export function readPage(text: string | null): PageEntry[] {
  if (!text?.startsWith(`{"version":${OVERVIEW_VERSION},`)) return [];
  return parseStored(pageSchema, text)?.entries ?? [];
}

export function pageText(entries: Iterable<PageEntry> = []): string {
  return JSON.stringify({ version: OVERVIEW_VERSION, entries: [...entries] });
}
