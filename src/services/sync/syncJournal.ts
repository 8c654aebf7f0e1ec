import * as v from 'valibot';
import { timeSchema } from '../../types/records';
import { openStoredValue, type StoredValue } from '../storage/storedValue';
import type { UserDatabase } from '../storage/userDatabase';

const journalSchema = v.object({
  /** For each collection, the `syncedAt` in microseconds before which every write has been pulled. */
  cursors: v.record(v.string(), v.optional(v.number())),
  /** This phone has finished a whole pull. */
  restored: v.boolean(),
  lastSyncedAt: v.nullable(timeSchema),
  /** Documents that this release cannot read. */
  skipped: v.array(v.string()),
});

/** How far this phone has got. Losing it costs one whole pull, and nothing else. */
export type SyncJournal = StoredValue<v.InferOutput<typeof journalSchema>>;

export function openJournal(database: UserDatabase): Promise<SyncJournal> {
  return openStoredValue(database, 'sync', journalSchema, {
    cursors: {},
    restored: false,
    lastSyncedAt: null,
    skipped: [],
  });
}
