import type {
  Collection,
  Entry,
  RecordPath,
  StoredRecord,
} from '../../types/records';
import { isTombstone, rulesFor } from './collections';

/** What this phone should hold, given the server's copy. It is `synced` unless something is left to send. */
export function reconcile<C extends Collection>(
  path: RecordPath<C>,
  { record: ours, seenVersions = [] }: Entry<StoredRecord<C>>,
  theirs: StoredRecord<C>,
): StoredRecord<C> {
  // A delete stands, whatever the times say.
  if (isTombstone(theirs)) return theirs;
  if (isTombstone(ours)) return ours;
  const { merge, ownFields } = rulesFor(path);
  const merged =
    ours.syncState === 'synced'
      ? theirs
      : merge(ours, theirs, seenVersions.includes(theirs.updatedAt));
  return {
    ...merged,
    ...ownFields?.(ours),
    syncState: merged === theirs ? 'synced' : ours.syncState,
  };
}
