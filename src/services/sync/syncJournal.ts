import * as v from 'valibot';
import type { RecordTable } from '../storage/recordTable';
import { openStoredValue, type StoredValue } from '../storage/storedValue';
import { SERVER_SCHEMA } from './documents';

// A release with a later schema starts a new journal, and so pulls what this one skipped.
const JOURNAL_KEY = `sync/${SERVER_SCHEMA}`;

const cursorSchema = v.object({
  /** The latest `syncedAt` seen. */
  micros: v.number(),
  movedAt: v.number(),
  /** No earlier write can still turn up, so pulls need no overlap. */
  settled: v.boolean(),
});

const journalSchema = v.object({
  cursors: v.record(v.string(), v.optional(cursorSchema)),
  lastSyncedAt: v.nullable(v.number()),
  /** Documents that this release cannot read. */
  skipped: v.array(v.string()),
});

export type Cursor = v.InferOutput<typeof cursorSchema>;
type JournalEntries = v.InferOutput<typeof journalSchema>;

/** How far this phone has got. Losing it costs one whole pull, and nothing else. */
export type SyncJournal = StoredValue<JournalEntries>;

export function openJournal(table: RecordTable): Promise<SyncJournal> {
  return openStoredValue(table, JOURNAL_KEY, journalSchema, {
    cursors: {},
    lastSyncedAt: null,
    skipped: [],
  });
}
