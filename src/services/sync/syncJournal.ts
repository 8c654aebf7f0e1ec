import * as v from 'valibot';
import { PROFILE_PATH } from '../../domain/records/collections';
import { timeSchema } from '../../types/records';
import type { SyncProgress } from '../../types/sync';
import { openStoredValue, type StoredValue } from '../storage/storedValue';
import type { UserDatabase } from '../storage/userDatabase';

const journalSchema = v.object({
  /**
   * For each collection, the `syncedAt` before which every write has been pulled. Formats 1
   * and 2 lack it, and so pull everything again: they dropped fields that they did not know.
   */
  pulledUpTo: v.optional(v.record(v.string(), v.optional(v.number())), {}),
  /** This phone has finished a whole pull. */
  restored: v.optional(v.boolean(), false),
  lastSyncedAt: v.nullish(timeSchema, null),
  /** Documents that this release cannot read. */
  skipped: v.optional(v.array(v.string()), []),
});

/** How far this phone has got. Losing it costs one whole pull, and nothing else. */
export type SyncJournal = StoredValue<v.InferOutput<typeof journalSchema>>;

export function openJournal(database: UserDatabase): Promise<SyncJournal> {
  return openStoredValue(database, 'sync', journalSchema);
}

export function progressIn(journal: SyncJournal): SyncProgress {
  const { pulledUpTo, lastSyncedAt, restored, skipped } = journal.get();
  const checked = 'profile' in pulledUpTo ? 'checked' : 'unknown';
  return {
    lastSyncedAt,
    restored,
    serverProfile: skipped.includes(PROFILE_PATH) ? 'unreadable' : checked,
    skippedCount: skipped.length,
  };
}
