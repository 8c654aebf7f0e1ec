import * as v from 'valibot';
import type { KeyValueStorage } from '../../types/system';
import { parseStored, readText } from '../storage/keyValue';

const KEY = 'deletions';
const attemptsSchema = v.record(
  v.string(),
  v.object({ receiptId: v.string(), begun: v.boolean() }),
);

/** Each request to delete an account whose outcome is not settled, by uid. */
type Attempts = v.InferOutput<typeof attemptsSchema>;

export type DeletionAttempt = Attempts[string];

export async function readAttempts(
  storage: KeyValueStorage,
): Promise<Attempts> {
  return parseStored(attemptsSchema, await readText(storage, KEY)) ?? {};
}

/** Null forgets it. */
export async function storeAttempt(
  storage: KeyValueStorage,
  uid: string,
  attempt: DeletionAttempt | null,
): Promise<void> {
  const attempts = await readAttempts(storage);
  if (attempt) attempts[uid] = attempt;
  else delete attempts[uid];
  if (Object.keys(attempts).length === 0) await storage.removeMany([KEY]);
  else await storage.setMany({ [KEY]: JSON.stringify(attempts) });
}
