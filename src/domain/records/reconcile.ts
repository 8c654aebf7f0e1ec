import hash from '@emotion/hash';
import type {
  Collection,
  Entry,
  RecordPath,
  StoredRecord,
} from '../../types/collections';
import { isTombstone, rulesFor } from './collections';

/** What this phone should hold, given the server's copy. It is `synced` unless something is left to send. */
export function reconcile<C extends Collection>(
  path: RecordPath<C>,
  { record: ours, seenTexts = [] }: Entry<StoredRecord<C>>,
  theirs: StoredRecord<C>,
): StoredRecord<C> {
  // A delete stands, whatever the times say.
  if (isTombstone(theirs)) return theirs;
  if (isTombstone(ours)) return ours;
  const { merge, ownFields } = rulesFor(path);
  const merged =
    ours.syncState === 'synced'
      ? theirs
      : merge(ours, theirs, text => seenTexts.includes(hash(text)));
  return {
    ...merged,
    ...ownFields?.(ours),
    syncState: merged === theirs ? 'synced' : ours.syncState,
  };
}

/** What an unsent entry remembers, once her edits stand on `version` too. */
export function havingSeen(
  path: RecordPath,
  { seenVersions = [], seenTexts = [] }: Entry,
  version: StoredRecord,
): Pick<Entry, 'seenVersions' | 'seenTexts'> {
  const texts = isTombstone(version)
    ? []
    : (rulesFor(path).texts?.(version) ?? []);
  return {
    seenVersions: [...seenVersions, version.updatedAt],
    seenTexts: [...new Set([...seenTexts, ...texts.map(hash)])],
  };
}
