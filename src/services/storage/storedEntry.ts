import * as v from 'valibot';
import { readRecord } from '../../domain/records/readRecord';
import type { AnyRecord, RecordPath, WholeRecord } from '../../types/records';
import { parseStored } from './keyValue';

export interface Entry<Held = AnyRecord> {
  record: Held;
  /** Some version of it is known to have reached the server. */
  onServer: boolean;
  /** `updatedAt` of the server's copy that her unsent edits were made on. */
  baseUpdatedAt?: number;
}

export const envelopeSchema = v.object({
  onServer: v.boolean(),
  baseUpdatedAt: v.optional(v.number()),
  record: v.unknown(),
});

export function samplesKey(sessionPath: RecordPath): string {
  return sessionPath.replace('sessions/', 'samples/');
}

export function entryToText(entry: Entry<WholeRecord>): string {
  return JSON.stringify({ schema: 1, ...entry });
}

/** Null for text that this release cannot read. */
export function entryFromText(
  path: RecordPath,
  text: string | null,
): Entry<WholeRecord> | null {
  const stored = parseStored(envelopeSchema, text);
  const record = readRecord(path, stored?.record);
  return stored && record && { ...stored, record };
}
