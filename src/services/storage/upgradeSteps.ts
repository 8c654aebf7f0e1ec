// A step describes the formats of its day in full. It calls none of the app's code, which moves on.
import * as v from 'valibot';
import type { KeyValueStorage } from '../../types/system';
import type { UpgradeStep } from './upgrade';

const json = v.pipe(v.string(), v.parseJson());

const format1Journal = v.pipe(
  json,
  v.object({
    lastSyncedAt: v.nullable(v.number()),
    skipped: v.array(v.string()),
  }),
);

/** The journal has a new key. */
async function toFormat2(storage: KeyValueStorage): Promise<void> {
  const texts = await storage.getMany(['sync/1']);
  const { success, output: old } = v.safeParse(format1Journal, texts['sync/1']);
  if (!success) return;
  const restored = old.lastSyncedAt !== null;
  await storage.setMany({ sync: JSON.stringify({ ...old, restored }) });
  await storage.removeMany(['sync/1']);
}

const format2Entry = v.looseObject({
  baseUpdatedAt: v.optional(v.number()),
  record: v.looseObject({
    id: v.string(),
    syncState: v.string(),
    updatedAt: v.number(),
    startedAt: v.optional(v.number(), 0),
  }),
});

/** Format 2's pages go. Where a record was damaged, its page alone held what she had not sent. */
async function toFormat3(storage: KeyValueStorage): Promise<void> {
  const keys = await storage.getAllKeys();
  for (const key of keys.filter(name => name.startsWith('overviews/'))) {
    const page = v.safeParse(
      v.pipe(json, v.array(format2Entry)),
      (await storage.getMany([key]))[key],
    );
    for (const paged of page.success ? page.output : []) {
      if (paged.record.syncState === 'synced') continue;
      const path = `sessions/${paged.record.id}`;
      const text = (await storage.getMany([path]))[path];
      if (text === null) continue;
      const stored = v.safeParse(v.pipe(json, format2Entry), text);
      const { baseUpdatedAt, ...entry } =
        stored.success &&
        stored.output.record.updatedAt >= paged.record.updatedAt
          ? stored.output
          : { ...paged, record: { ...paged.record, reps: [] } };
      const seenVersions = baseUpdatedAt === undefined ? [] : [baseUpdatedAt];
      const origin = {
        order: 0,
        madeAt: paged.record.startedAt,
        notBeforeAt: 0,
      };
      await storage.setMany({
        [path]: JSON.stringify({ seenVersions, origin, ...entry }),
      });
    }
    await storage.removeMany([key]);
  }
}

/** In order. Each starts from what the one before it leaves. */
export const UPGRADE_STEPS: readonly UpgradeStep[] = [
  { toFormat: 2, run: toFormat2 },
  { toFormat: 3, run: toFormat3 },
];
