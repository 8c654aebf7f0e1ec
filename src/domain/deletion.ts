import type { Deletion } from '../types/account';

/** What the server's receipt says. */
export type Receipt = 'absent' | 'begun' | 'finished';

export type DeletionEvent =
  | { kind: 'asked' }
  | { kind: 'receipt'; receipt: Receipt; sinceAskedMs: number };

/** A request whose connection dropped may still run. The function's own limit is half of this. */
const MAY_STILL_RUN_MS = 10 * 60_000;

/** Answers can arrive in any order, so nothing leads back from `begun` or `deleted`. */
export function nextDeletion(state: Deletion, event: DeletionEvent): Deletion {
  const receipt = event.kind === 'receipt' ? event.receipt : null;
  if (state === 'deleted' || receipt === 'finished') return 'deleted';
  if (state === 'begun' || receipt === 'begun') return 'begun';
  return event.kind === 'receipt' && event.sinceAskedMs > MAY_STILL_RUN_MS
    ? 'notReceived'
    : 'unconfirmed';
}
