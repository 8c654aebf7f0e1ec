export interface SignedIn {
  kind: 'signedIn';
  uid: string;
  email: string;
  /** Created on this phone, so the server has nothing to restore. */
  isNew: boolean;
  /** The token is gone. Her data stays, and she must sign in again. */
  expired: boolean;
}

export type AccountState =
  | { kind: 'starting' }
  /** The phone would not say who is signed in. */
  | { kind: 'unreadable'; message: string }
  | { kind: 'signedOut' }
  | SignedIn;

export type AccountTask = 'signIn' | 'signUp' | 'resetPassword';

/** What is known of the deletion of her account. */
export type Deletion =
  | 'none'
  /** The server has not been heard from. Nothing is removed from the phone. */
  | 'unconfirmed'
  /** It has no record of the request, which is too old to run now. */
  | 'notReceived'
  | 'begun'
  | 'deleted';

/** An account that has data on this phone, and is not in use. */
export interface SignedOutAccount {
  uid: string;
  lastUsedAt: number;
  /** Sessions that exist on this phone alone. */
  phoneOnlyCount: number;
}
