import type { Observable } from '../utils/observable';
import type { Stoppable } from './system';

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

/** A failed call rejects with an Error whose message is written for her. */
export interface AccountService extends Stoppable {
  state: Observable<AccountState>;
  signUp: (email: string, password: string) => Promise<void>;
  signIn: (email: string, password: string) => Promise<void>;
  resetPassword: (email: string) => Promise<void>;
  signOut: () => Promise<void>;
  /** Only when the server has removed everything does it call `eraseLocal` and sign out. */
  deleteAccount: (eraseLocal: () => Promise<void>) => Promise<void>;
}
