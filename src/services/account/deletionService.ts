import uuid from 'react-native-uuid';
import type { Deletion, SignedIn } from '../../types/account';
import type { Stoppable } from '../../types/system';
import { cancelSlot } from '../../utils/cancelSlot';
import { withDeadline } from '../../utils/deadline';
import { type Observable, observable } from '../../utils/observable';
import { serialQueue } from '../../utils/serialQueue';
import type { Host } from '../host';
import { openDatabase } from '../storage/keyValue';
import type { AccountService } from './accountService';
import {
  type DeletionAttempt,
  readAttempts,
  storeAttempt,
} from './deletionAttempts';
import type { DeletionProgress, DeletionServer } from './deletionServer';

// Together these give her an answer within 30 s.
const REPLY_MS = 18_000;
const RECEIPT_MS = 10_000;
const RECHECK_MS = 30_000;

export interface DeletionService extends Stoppable {
  state: Observable<Deletion>;
  /** Resolves once `state` says what is known. Rejects if the server never began. */
  request: () => Promise<void>;
  recheck: () => Promise<void>;
  /** Sync has found the account's deletion marker. */
  noticeMarker: (uid: string) => void;
  acknowledge: () => void;
}

interface Parts {
  server: DeletionServer;
  account: AccountService;
  isInSession: () => boolean;
  eraseLocal: (uid: string) => Promise<void>;
}

/** Sees a deletion through lost replies and kills. The phone erases nothing until the server has begun. */
export function createDeletionService(
  host: Host,
  { server, account, isInSession, eraseLocal }: Parts,
): DeletionService {
  const { clock, online, appState } = host;
  const storage = openDatabase(host, 'steady');
  const state = observable<Deletion>('none');
  const calls = new Map<string, 'sent' | 'succeeded' | 'failed'>();
  const inTurn = serialQueue();
  const nextCheck = cancelSlot();
  let stopped = false;

  const report = (error: unknown): void =>
    host.reporter.report('account.delete', error);
  const signedIn = (): SignedIn | null => {
    const current = account.state.get();
    return current.kind === 'signedIn' ? current : null;
  };

  /** The next account on this phone is told nothing. */
  function tell(uid: string, news: Deletion): void {
    if ((signedIn()?.uid ?? uid) === uid) state.set(news);
  }

  /** Waits a while for the reply. One that comes later is acted on then. */
  async function call(uid: string, receiptId: string | null): Promise<void> {
    if (calls.get(uid) === 'sent') return;
    calls.set(uid, 'sent');
    const reply = server.deleteAccount(uid, receiptId).then(
      () => {
        calls.set(uid, 'succeeded');
        recheck();
      },
      error => {
        calls.set(uid, 'failed');
        report(error);
      },
    );
    await withDeadline(clock, REPLY_MS, reply).catch(report);
  }

  async function progressOf(
    uid: string,
    { receiptId, begun }: DeletionAttempt,
  ): Promise<DeletionProgress | 'unknown'> {
    if (calls.get(uid) === 'succeeded') return 'finished';
    const mayStillArrive = calls.get(uid) === 'sent';
    const progress =
      (await withDeadline(clock, RECEIPT_MS, server.progress(receiptId)).catch(
        report,
      )) ?? 'unknown';
    if (begun && progress !== 'finished') return 'begun';
    return progress === 'notBegun' && mayStillArrive ? 'unknown' : progress;
  }

  async function conclude(uid: string, news: Deletion): Promise<void> {
    await eraseLocal(uid);
    if (signedIn()?.uid === uid) await account.signOut();
    await storeAttempt(storage, uid, null);
    tell(uid, news);
  }

  async function settle(uid: string, attempt: DeletionAttempt): Promise<void> {
    if (attempt.begun) tell(uid, 'begun');
    const progress = await progressOf(uid, attempt);
    const isHers = signedIn()?.uid === uid;
    if (stopped || (isHers && isInSession())) return;

    if (progress === 'unknown') tell(uid, 'unconfirmed');
    else if (progress === 'finished') await conclude(uid, 'deleted');
    else if (progress === 'notBegun') {
      await storeAttempt(storage, uid, null);
      tell(uid, 'notBegun');
    } else if (!isHers || signedIn()?.expired) {
      await conclude(uid, 'unfinished');
    } else {
      await eraseLocal(uid);
      await storeAttempt(storage, uid, { ...attempt, begun: true });
      tell(uid, 'begun');
      call(uid, attempt.receiptId);
    }
  }

  async function settleAll(): Promise<void> {
    const attempts = Object.entries(await readAttempts(storage));
    if (stopped || attempts.length === 0) return nextCheck.cancel();
    nextCheck.replace(clock.after(RECHECK_MS, recheck));
    for (const [uid, attempt] of attempts) await settle(uid, attempt);
  }

  const recheck = (): Promise<void> => inTurn(settleAll).catch(report);

  async function request(uid: string): Promise<void> {
    const attempt = (await readAttempts(storage))[uid] ?? {
      receiptId: uuid.v4(),
      begun: false,
    };
    await storeAttempt(storage, uid, attempt);
    state.set('sending');
    await call(uid, attempt.receiptId);
    await settleAll();
  }

  async function followMarker(uid: string): Promise<void> {
    if (uid in (await readAttempts(storage))) return settleAll();
    await eraseLocal(uid);
    // In case the phone that asked for it could not see it through.
    await call(uid, null);
    await conclude(uid, 'deletedElsewhere');
  }

  const subscriptions = [
    account.state.subscribe(current => {
      if (current.kind !== 'signedIn' || !current.expired) state.set('none');
      recheck();
    }),
    online.subscribe(recheck),
    appState.subscribe(recheck),
  ];

  return {
    state,
    recheck,
    async request() {
      const uid = signedIn()?.uid;
      if (uid !== undefined && online.get()) {
        await inTurn(() => request(uid));
        if (state.get() !== 'notBegun') return;
        state.set('none');
      }
      throw new Error(
        'The request did not reach the server, so nothing was removed. Check your connection and try again.',
      );
    },
    noticeMarker: uid => inTurn(() => followMarker(uid)).catch(report),
    acknowledge: () => state.set('none'),
    stop() {
      stopped = true;
      nextCheck.cancel();
      subscriptions.forEach(unsubscribe => unsubscribe());
    },
  };
}
