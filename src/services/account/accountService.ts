import {
  createUserWithEmailAndPassword,
  onAuthStateChanged,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
  type UserCredential,
} from 'firebase/auth';
import { httpsCallable } from 'firebase/functions';
import * as v from 'valibot';
import type { AccountState } from '../../types/account';
import type { Stoppable } from '../../types/system';
import { codeOf } from '../../utils/errors';
import { observable, type Observable } from '../../utils/observable';
import type { Backend } from '../backend/backend';
import type { Host } from '../host';
import { openDatabase, parseStored } from '../storage/keyValue';
import { explainAuthError } from './authMessages';

const REMEMBERED_KEY = 'account';
const DELETE_TIMEOUT_MS = 300_000;

const rememberedSchema = v.object({ uid: v.string(), email: v.string() });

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

export function createAccountService(
  { auth, functions }: Backend,
  host: Pick<Host, 'openStorage' | 'reporter'>,
): AccountService {
  const storage = openDatabase(host, 'steady');
  const state = observable<AccountState>({ kind: 'starting' });

  // She is let in from the remembered uid: on a hanging network Auth takes a minute.
  const watching = storage
    .getMany([REMEMBERED_KEY])
    .then(texts =>
      v.parse(
        rememberedSchema,
        parseStored(v.unknown(), texts[REMEMBERED_KEY]),
      ),
    )
    .then(
      remembered =>
        state.set({
          kind: 'signedIn',
          ...remembered,
          isNew: false,
          expired: false,
        }),
      async () => {
        state.set({ kind: 'signedOut' });
        // The iOS keychain outlives the app, so it may hold an earlier install's token.
        await signOut(auth).catch(error =>
          host.reporter.report('account.signOut', error),
        );
      },
    )
    .then(() =>
      onAuthStateChanged(auth, () => {
        const account = state.get();
        if (
          account.kind === 'signedIn' &&
          auth.currentUser?.uid !== account.uid
        ) {
          state.set({ ...account, expired: true });
        }
      }),
    );

  async function enter(
    authenticate: () => Promise<UserCredential>,
    isNew: boolean,
  ): Promise<void> {
    await watching;
    const { user } = await authenticate().catch(explainAuthError);
    const remembered = { uid: user.uid, email: user.email ?? '' };
    await storage.setMany({ [REMEMBERED_KEY]: JSON.stringify(remembered) });
    state.set({ kind: 'signedIn', ...remembered, isNew, expired: false });
  }

  async function leave(): Promise<void> {
    await storage.removeMany([REMEMBERED_KEY]);
    state.set({ kind: 'signedOut' });
    await signOut(auth);
  }

  return {
    state,
    signUp: (email, password) =>
      enter(() => createUserWithEmailAndPassword(auth, email, password), true),
    signIn: (email, password) =>
      enter(() => signInWithEmailAndPassword(auth, email, password), false),
    signOut: leave,

    resetPassword: email =>
      sendPasswordResetEmail(auth, email).catch(error => {
        // Whether an address has an account here is itself private.
        if (codeOf(error) !== 'auth/user-not-found') explainAuthError(error);
      }),

    async deleteAccount(eraseLocal) {
      await httpsCallable(functions, 'deleteAccount', {
        timeout: DELETE_TIMEOUT_MS,
      })().catch(error => {
        throw new Error(
          codeOf(error) === 'functions/unauthenticated'
            ? 'Sign in again to delete your account. Nothing was removed.'
            : 'The server could not be reached, so nothing was removed from this phone. Check your connection and try again.',
          { cause: error },
        );
      });
      await eraseLocal();
      await leave();
    },

    stop() {
      watching.then(unsubscribe => unsubscribe());
    },
  };
}
