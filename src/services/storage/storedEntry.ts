import * as v from 'valibot';
import { readRecord } from '../../domain/records/readRecord';
import type { AnyRecord, RecordPath } from '../../types/records';
import { parseStored } from './keyValue';

export interface Entry {
  record: AnyRecord;
  /** Some version of it is known to have reached the server. */
  onServer: boolean;
}

const envelopeSchema = v.object({ onServer: v.boolean(), record: v.unknown() });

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
  const stored = parseStored(envelopeSchema, text);
  const record = readRecord(path, stored?.record);
  return record && { record, onServer: stored?.onServer === true };
}
