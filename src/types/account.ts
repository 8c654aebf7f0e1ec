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
  { kind: 'starting' } | { kind: 'signedOut' } | SignedIn;

export type AccountTask = 'signIn' | 'signUp' | 'resetPassword';
