import type { AccountState } from '../types/account';

/** Whose data the app shows. A running session finishes before a lost token takes effect. */
export function activeUid(
  account: AccountState,
  inSession: boolean,
): string | null {
  if (account.kind !== 'signedIn') return null;
  return account.expired && !inSession ? null : account.uid;
}
