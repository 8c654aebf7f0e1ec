import { activeUid } from '../domain/activeUser';
import { NO_SIGNAL } from '../domain/engine/liveWindow';
import type { SignedOutAccount } from '../types/account';
import type { FailureReporter, Stoppable } from '../types/system';
import type { LiveSignal } from '../types/training';
import { errorMessage } from '../utils/errors';
import { type Observable, observable } from '../utils/observable';
import { serialQueue } from '../utils/serialQueue';
import {
  type AccountService,
  createAccountService,
} from './account/accountService';
import { deletionServer } from './account/deletionServer';
import {
  createDeletionService,
  type DeletionService,
} from './account/deletionService';
import {
  forgetAccount,
  listStoredAccounts,
  noteAccountInUse,
} from './account/storedAccounts';
import type { Backend } from './backend/backend';
import type { Host } from './host';
import { firestoreRemote } from './sync/remote';
import { watchToday } from './system/today';
import {
  openUserStorage,
  openUserServices,
  type UserServices,
} from './userServices';

export interface AppServices extends Stoppable {
  today: Observable<string>;
  reporter: FailureReporter;
  /** Her lift, frame by frame. */
  liveSignal: Observable<LiveSignal>;
  account: AccountService;
  deletion: DeletionService;
  user: Observable<UserServices | null>;
  /** The share that is done, while opening her storage takes long. */
  openProgress: Observable<number | null>;
  /** Why her storage would not open. */
  openError: Observable<string | null>;
  retryOpen: () => Promise<void>;
  /** Empty while anyone is signed in. */
  signedOutAccounts: Observable<readonly SignedOutAccount[]>;
  /** Takes an account's data off this phone, and signs it out. */
  removeData: (uid: string) => Promise<void>;
  signOut: (options?: { removeData: boolean }) => Promise<void>;
}

/** Opens and closes a user's services as the account changes. */
export function createAppServices(
  host: Host,
  backend: Backend,
  remoteFor = firestoreRemote,
  server = deletionServer(backend),
): AppServices {
  // First, because it can throw, and a second try must find nothing left running.
  const today = watchToday(host.clock, host.appState);
  const account = createAccountService(backend, host);
  const user = observable<UserServices | null>(null);
  const openProgress = observable<number | null>(null);
  const openError = observable<string | null>(null);
  const signedOutAccounts = observable<readonly SignedOutAccount[]>([]);
  const liveSignal = observable(NO_SIGNAL);
  const inTurn = serialQueue();
  let openUid: string | null = null;

  const isInSession = (): boolean => Boolean(user.get()?.training.state.get());
  const deletion = createDeletionService(host, {
    server,
    account,
    isInSession,
    eraseLocal,
  });

  const removePdfs = (): Promise<void> =>
    host.pdf
      .removeFiles()
      .catch(error => host.reporter.report('storage.pdf', error));
  removePdfs();

  async function closeUser(): Promise<void> {
    const closing = user.get();
    closing?.stop();
    user.set(null);
    openUid = null;
    if (closing) await removePdfs();
    await closing?.reminders
      .cancelAll()
      .catch(error => host.reporter.report('reminders.cancel', error));
  }

  function eraseLocal(uid: string): Promise<void> {
    return inTurn(async () => {
      if (uid === openUid) await user.get()?.erase().then(closeUser);
      else await openUserStorage(host, uid).clear();
      await forgetAccount(host, uid);
    });
  }

  async function switchUser(): Promise<void> {
    const uid = activeUid(account.state.get(), isInSession());
    if (account.state.get().kind === 'unreadable') return;
    if (uid !== null && uid === openUid) return;
    await closeUser();
    openError.set(null);
    openProgress.set(null);
    if (!uid) {
      // Reminders may be left from a launch that was killed, or whose storage would not open.
      await host.notifier.cancelAll();
      return signedOutAccounts.set(await listStoredAccounts(host));
    }
    const opened = await openUserServices(host, uid, remoteFor(backend, uid), {
      onAccountDeleted: () => deletion.noticeMarker(uid),
      onProgress: openProgress.set,
      onUnreadable: error => inTurn(closeUser).then(() => failToOpen(error)),
    });
    opened.training.signal.subscribe(liveSignal.set);
    opened.training.state.subscribe(session => {
      if (session === null) followAccount();
    });
    openUid = uid;
    user.set(opened);
    signedOutAccounts.set([]);
    await noteAccountInUse(host, uid);
  }

  function failToOpen(error: unknown): void {
    host.reporter.report('storage.open', error);
    openError.set(errorMessage(error));
  }

  const followAccount = (): Promise<void> =>
    inTurn(switchUser).catch(failToOpen);
  const unsubscribe = account.state.subscribe(followAccount);

  async function removeData(uid: string): Promise<void> {
    await eraseLocal(uid);
    const current = account.state.get();
    if (current.kind === 'signedIn' && current.uid === uid) {
      await account.signOut();
    }
    await followAccount();
  }

  return {
    today,
    liveSignal,
    reporter: host.reporter,
    account,
    user,
    openProgress,
    openError,
    deletion,
    signedOutAccounts,
    removeData,
    retryOpen: () => account.retry().then(followAccount),
    async signOut(options) {
      const current = account.state.get();
      if (options?.removeData && current.kind === 'signedIn') {
        await removeData(current.uid);
      } else await account.signOut().finally(followAccount);
    },
    stop() {
      unsubscribe();
      today.stop();
      account.stop();
      deletion.stop();
      user.get()?.stop();
    },
  };
}
