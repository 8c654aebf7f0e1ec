import { readRecord } from '../../domain/records/readRecord';
import type { AnyRecord, RecordPath } from '../../types/records';

export interface Entry {
  record: AnyRecord;
  /** Some version of it is known to have reached the server. */
  onServer: boolean;
}

export function samplesKey(sessionPath: RecordPath): string {
  return sessionPath.replace('sessions/', 'samples/');
}

export function entryToText({ record, onServer }: Entry): string {
  return JSON.stringify({ schema: 1, onServer, record });
}

/** Null for text that this release cannot read. */
export function entryFromText(
  path: RecordPath,
  text: string | null,
): Entry | null {
  const stored = parseStoredJson(text) as Record<string, unknown> | null;
  const record = readRecord(path, stored?.record);
  return record && { record, onServer: stored?.onServer === true };
}

/** Damaged text reads as null, which every caller's schema then refuses. */
export function parseStoredJson(text: string | null): unknown {
  try {
    return JSON.parse(text ?? 'null');
  } catch {
    return null;
  }
}
