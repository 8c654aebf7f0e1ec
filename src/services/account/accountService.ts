import {
  createUserWithEmailAndPassword,
  onAuthStateChanged,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
  type UserCredential,
} from 'firebase/auth';
import * as v from 'valibot';
import type { AccountState } from '../../types/account';
import type { Stoppable } from '../../types/system';
import { cancelSlot } from '../../utils/cancelSlot';
import { codeOf, errorMessage } from '../../utils/errors';
import { observable, type Observable } from '../../utils/observable';
import type { Backend } from '../backend/backend';
import type { Host } from '../host';
import { openDatabase, parseStored, readText } from '../storage/keyValue';
import { explainAuthError } from './authMessages';

const REMEMBERED_KEY = 'account';

const rememberedSchema = v.object({
  uid: v.string(),
  email: v.string(),
  isNew: v.optional(v.boolean(), false),
});

/** A failed call rejects with an Error whose message is written for her. */
export interface AccountService extends Stoppable {
  state: Observable<AccountState>;
  signUp: (email: string, password: string) => Promise<void>;
  signIn: (email: string, password: string) => Promise<void>;
  resetPassword: (email: string) => Promise<void>;
  signOut: () => Promise<void>;
  /** Reads again who is signed in, if that failed. */
  retry: () => Promise<void>;
}

export function createAccountService(
  { auth }: Backend,
  host: Pick<Host, 'openStorage' | 'reporter'>,
): AccountService {
  const storage = openDatabase(host, 'steady');
  const state = observable<AccountState>({ kind: 'starting' });

  const authWatch = cancelSlot();
  let stopped = false;

  /** She is let in from the remembered uid: on a hanging network Auth takes a minute. */
  async function rememberedUser(): Promise<v.InferOutput<
    typeof rememberedSchema
  > | null> {
    const text = await readText(storage, REMEMBERED_KEY);
    if (text === null) return null;
    const remembered = parseStored(rememberedSchema, text);
    if (remembered) return remembered;
    await auth.authStateReady();
    const user = auth.currentUser;
    return user && { uid: user.uid, email: user.email ?? '', isNew: false };
  }

  function noticeLostToken(): void {
    const account = state.get();
    if (account.kind === 'signedIn' && auth.currentUser?.uid !== account.uid) {
      state.set({ ...account, expired: true });
    }
  }

  async function start(): Promise<void> {
    try {
      const user = await rememberedUser();
      state.set(
        user
          ? { kind: 'signedIn', ...user, expired: false }
          : { kind: 'signedOut' },
      );
      // The iOS keychain outlives the app, so it may hold an earlier install's token.
      if (!user) {
        await signOut(auth).catch(error =>
          host.reporter.report('account.signOut', error),
        );
      }
      if (!stopped) {
        authWatch.replace(onAuthStateChanged(auth, noticeLostToken));
      }
    } catch (error) {
      host.reporter.report('account.start', error);
      state.set({ kind: 'unreadable', message: errorMessage(error) });
    }
  }
  let started = start();

  async function enter(
    authenticate: () => Promise<UserCredential>,
    isNew: boolean,
  ): Promise<void> {
    await started;
    const { user } = await authenticate().catch(explainAuthError);
    const remembered = { uid: user.uid, email: user.email ?? '', isNew };
    const previous = state.get();
    if (previous.kind !== 'signedIn' || previous.uid !== user.uid) {
      await host.reporter.clear();
    }
    // The account exists by now. On a full phone she only has to sign in again next time.
    await storage
      .setMany({ [REMEMBERED_KEY]: JSON.stringify(remembered) })
      .catch(error => host.reporter.report('account.remember', error));
    state.set({ kind: 'signedIn', ...remembered, expired: false });
  }

  async function leave(): Promise<void> {
    await storage.removeMany([REMEMBERED_KEY]);
    state.set({ kind: 'signedOut' });
    await Promise.all([signOut(auth), host.reporter.clear()]);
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

    retry() {
      if (state.get().kind === 'unreadable') started = start();
      return started;
    },

    stop() {
      stopped = true;
      authWatch.cancel();
    },
  };
}
