import * as v from 'valibot';
import type { KeyValueStorage } from '../../types/system';
import { parseStored, readText } from '../storage/keyValue';

const KEY = 'deletions';
const attemptSchema = v.object({
  receiptId: v.string(),
  begun: v.boolean(),
  askedAt: v.optional(v.number(), 0),
});

/** A request to delete an account, whose outcome is not settled. */
export type DeletionAttempt = v.InferOutput<typeof attemptSchema>;

export async function readAttempts(
  storage: KeyValueStorage,
): Promise<[uid: string, DeletionAttempt][]> {
  const text = await readText(storage, KEY);
  return Object.entries(
    parseStored(v.record(v.string(), attemptSchema), text) ?? {},
  );
}

export function storeAttempts(
  storage: KeyValueStorage,
  attempts: Map<string, DeletionAttempt>,
): Promise<void> {
  return attempts.size === 0
    ? storage.removeMany([KEY])
    : storage.setMany({ [KEY]: JSON.stringify(Object.fromEntries(attempts)) });
}
