import * as v from 'valibot';
import type { KeyValueStorage } from '../../types/system';
import { parseStored, readText } from './keyValue';
import { loadRecords } from './loadRecords';
import type { UpgradeStep } from './upgrade';

const format1Journal = v.object({
  cursors: v.record(v.string(), v.object({ micros: v.number() })),
  lastSyncedAt: v.nullable(v.number()),
  skipped: v.array(v.string()),
});

/** A cursor was the latest write seen. It becomes the point from which to pull. */
async function convertJournal(storage: KeyValueStorage): Promise<void> {
  const old = parseStored(format1Journal, await readText(storage, 'sync/1'));
  if (!old) return;
  const fiveMinutesMicros = 300e6;
  const cursors = Object.fromEntries(
    Object.entries(old.cursors).map(([name, { micros }]) => [
      name,
      Math.max(0, micros - fiveMinutesMicros),
    ]),
  );
  await storage.setMany({
    sync: JSON.stringify({
      ...old,
      cursors,
      restored: old.lastSyncedAt !== null,
      clock: null,
    }),
  });
  await storage.removeMany(['sync/1']);
}

async function toFormat2(storage: KeyValueStorage): Promise<void> {
  await convertJournal(storage);
  const { pages } = await loadRecords(storage);
  await pages.save(storage);
}

/** In order. A step that has been released never changes. */
export const UPGRADE_STEPS: readonly UpgradeStep[] = [
  { toFormat: 2, run: toFormat2, canWait: true },
];
