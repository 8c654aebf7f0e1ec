import type { Stoppable } from '../types/system';
import { errorMessage } from '../utils/errorMessage';
import { type Observable, observable } from '../utils/observable';
import { serialQueue } from '../utils/serialQueue';
import {
  type AccountService,
  createAccountService,
} from './account/accountService';
import type { Backend } from './backend/backend';
import type { Host } from './host';
import { firestoreRemote } from './sync/remote';
import { watchToday } from './system/today';
import { openUserServices, type UserServices } from './userServices';

export interface AppServices extends Stoppable {
  today: Observable<string>;
  account: AccountService;
  user: Observable<UserServices | null>;
  /** Why her storage would not open. */
  openError: Observable<string | null>;
  retryOpen: () => Promise<void>;
  signOut: () => Promise<void>;
  deleteAccount: () => Promise<void>;
}

/** Opens and closes a user's services as the account changes. */
export function createAppServices(
  host: Host,
  backend: Backend,
  remoteFor = firestoreRemote,
): AppServices {
  const account = createAccountService(backend, host.openStorage('steady'));
  const user = observable<UserServices | null>(null);
  const openError = observable<string | null>(null);
  const today = watchToday(host.clock, host.appState);
  const inTurn = serialQueue();
  let openUid: string | null = null;

  function wantedUid(): string | null {
    const state = account.state.get();
    // A running session finishes before she is asked to sign in again.
    return state.kind === 'signedIn' &&
      (!state.expired || user.get()?.training.state.get())
      ? state.uid
      : null;
  }

  async function switchUser(): Promise<void> {
    const uid = wantedUid();
    if (uid === openUid) return;
    user.get()?.stop();
    user.set(null);
    openUid = null;
    openError.set(null);
    if (!uid) return;
    const opened = await openUserServices(host, uid, remoteFor(backend, uid));
    opened.training.state.subscribe(state => state ?? followAccount());
    openUid = uid;
    user.set(opened);
  }

  const followAccount = (): Promise<void> =>
    inTurn(switchUser).catch(error => openError.set(errorMessage(error)));
  const unsubscribe = account.state.subscribe(followAccount);

  return {
    today,
    account,
    user,
    openError,
    retryOpen: followAccount,
    async signOut() {
      await user.get()?.reminders.cancelAll();
      await account.signOut();
    },
    deleteAccount() {
      // Held from now: the token may be found to be gone before the server answers.
      const hers = user.get();
      return account.deleteAccount(async () => {
        await hers?.erase();
        await hers?.reminders.cancelAll();
      });
    },
    stop() {
      unsubscribe();
      today.stop();
      account.stop();
      user.get()?.stop();
    },
  };
}
