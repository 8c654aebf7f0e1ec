import { activeUid } from '../domain/activeUser';
import { NO_SIGNAL } from '../domain/engine/liveWindow';
import type { Stoppable } from '../types/system';
import type { LiveSignal } from '../types/training';
import { errorMessage } from '../utils/errors';
import { type Observable, observable } from '../utils/observable';
import { serialQueue } from '../utils/serialQueue';
import {
  type AccountService,
  createAccountService,
} from './account/accountService';
import type { Backend } from './backend/backend';
import type { Host } from './host';
import { firestoreRemote } from './sync/remote';
import type { FailureReporter } from './system/failureReporter';
import { watchToday } from './system/today';
import { openUserServices, type UserServices } from './userServices';

export interface AppServices extends Stoppable {
  today: Observable<string>;
  reporter: FailureReporter;
  /** Her lift, frame by frame. */
  liveSignal: Observable<LiveSignal>;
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
  const account = createAccountService(backend, host);
  const user = observable<UserServices | null>(null);
  const openError = observable<string | null>(null);
  const today = watchToday(host.clock, host.appState);
  const liveSignal = observable(NO_SIGNAL);
  const inTurn = serialQueue();
  let openUid: string | null = null;

  async function switchUser(): Promise<void> {
    const inSession = Boolean(user.get()?.training.state.get());
    const uid = activeUid(account.state.get(), inSession);
    if (uid === openUid) return;
    user.get()?.stop();
    user.set(null);
    openUid = null;
    openError.set(null);
    if (!uid) return;
    const opened = await openUserServices(host, uid, remoteFor(backend, uid));
    opened.training.signal.subscribe(liveSignal.set);
    opened.training.state.subscribe(session => {
      if (session === null) followAccount();
    });
    openUid = uid;
    user.set(opened);
  }

  const followAccount = (): Promise<void> =>
    inTurn(switchUser).catch(error => {
      host.reporter.report('storage.open', error);
      openError.set(errorMessage(error));
    });
  const unsubscribe = account.state.subscribe(followAccount);

  return {
    today,
    liveSignal,
    reporter: host.reporter,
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
