import {
  isIn,
  isTombstone,
  readRecord,
  rulesFor,
} from '../../domain/records/collections';
import {
  type Collection,
  type Entry,
  entrySchema,
  type ListedEntry,
  type RecordPath,
  type StoredRecord,
} from '../../types/collections';
import { parseStored } from './keyValue';

/** Null for a record that has no samples. */
export function samplesKey(path: RecordPath): string | null {
  return isIn('sessions', path) ? path.replace('sessions/', 'samples/') : null;
}

/** Null for text that this release cannot read. */
export function entryFromText<C extends Collection>(
  path: RecordPath<C>,
  text: string | null,
): Entry<StoredRecord<C>> | null {
  const stored = parseStored(entrySchema, text);
  const record = readRecord(path, stored?.record);
  return stored && record && { ...stored, record };
}

export function toListed(path: RecordPath, entry: Entry): ListedEntry {
  const { record } = entry;
  return {
    ...entry,
    record: isTombstone(record) ? record : rulesFor(path).overview(record),
  };
}
