// A cache of her finished sessions' overviews, a month to a key, which launch reads instead of the records.
import * as v from 'valibot';
import { OVERVIEW_VERSION } from '../../domain/progress/repStats';
import {
  daySchema,
  type Entry,
  type SessionOverview,
  timeSchema,
} from '../../types/records';
import { parseStored } from './keyValue';

const PREFIX = 'pages/';

export type PageEntry = Entry<SessionOverview>;

// Each entry was checked in full as a record. Checking that again would be half of
// a long history's launch, so this has only the fields that could crash a screen.
function isSound(entry: PageEntry | null): boolean {
  return (
    typeof entry?.record?.id === 'string' &&
    Boolean(entry.record.stats) &&
    v.is(timeSchema, entry.record.startedAt) &&
    v.is(daySchema, entry.record.localDate)
  );
}

const pageSchema = v.object({
  version: v.literal(OVERVIEW_VERSION),
  entries: v.custom<PageEntry[]>(
    entries => Array.isArray(entries) && entries.every(isSound),
  ),
});

export function isPageKey(key: string): boolean {
  return key.startsWith(PREFIX);
}

function pageKey({ record }: PageEntry): string {
  return PREFIX + record.localDate.slice(0, 7);
}

/** A page that is damaged, or of another version, holds nothing. */
export function readPage(text: string | null): PageEntry[] {
  return parseStored(pageSchema, text)?.entries ?? [];
}

/** The text of each page that holds, or held, one of `changed`. `all` is every finished session. */
export function pageTexts(
  changed: PageEntry[],
  all: () => PageEntry[],
): Record<string, string> {
  const pages = new Map(
    changed.map(entry => [pageKey(entry), [] as PageEntry[]]),
  );
  if (pages.size === 0) return {};
  for (const entry of all()) pages.get(pageKey(entry))?.push(entry);
  return Object.fromEntries(
    [...pages].map(([key, entries]) => [
      key,
      JSON.stringify({ version: OVERVIEW_VERSION, entries }),
    ]),
  );
}
