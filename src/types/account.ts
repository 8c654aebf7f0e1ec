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

/** What is known of her request to delete her account. */
export type Deletion =
  | 'none'
  | 'sending'
  /** The server has not said whether it began. Nothing is removed from the phone yet. */
  | 'unconfirmed'
  | 'notBegun'
  /** The phone's copy is erased, and the server is being asked to finish. */
  | 'begun'
  /** It began, but this phone has lost the token that could finish it. */
  | 'unfinished'
  | 'deleted'
  | 'deletedElsewhere';
