import uuid from 'react-native-uuid';
import { UNCONFIRMED_DELETION_MESSAGE } from '../../constants/labels';
import {
  type DeletionEvent,
  nextDeletion,
  type Receipt,
} from '../../domain/deletion';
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
  storeAttempts,
} from './deletionAttempts';
import type { DeletionServer } from './deletionServer';

// Together these give her an answer within 30 s.
const REPLY_MS = 18_000;
const RECEIPT_MS = 10_000;
const RECHECK_MS = 10_000;

export interface DeletionService extends Stoppable {
  state: Observable<Deletion>;
  /** Rejects unless the server is known to have begun. */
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
  // Memory decides, and storage only follows, so that a full phone can still delete.
  const attempts = new Map<string, DeletionAttempt>();
  const inTurn = serialQueue();
  const nextCheck = cancelSlot();
  let stopped = false;

  const report = (error: unknown): void =>
    host.reporter.report('account.delete', error);
  const signedIn = (): SignedIn | null => {
    const current = account.state.get();
    return current.kind === 'signedIn' ? current : null;
  };

  const hasToken = (uid: string): boolean =>
    signedIn()?.uid === uid && !signedIn()?.expired;

  /** The next account on this phone is told nothing. */
  function tell(uid: string, news: Deletion): void {
    if ((signedIn()?.uid ?? uid) === uid) state.set(news);
  }

  async function apply(uid: string, event: DeletionEvent): Promise<void> {
    const attempt = attempts.get(uid);
    const isHers = signedIn()?.uid === uid;
    if (!attempt || stopped || (isHers && isInSession())) return;
    const next = nextDeletion(attempt.begun ? 'begun' : 'unconfirmed', event);
    attempt.begun = next === 'begun' || next === 'deleted';
    if (attempt.begun) {
      tell(uid, 'begun');
      await eraseLocal(uid);
    }
    // Without her token this phone cannot finish it. Her next sign-in will.
    const isOver = next === 'deleted' || (next === 'begun' && !hasToken(uid));
    if (isOver && isHers) await account.signOut();
    if (isOver || next === 'notReceived') attempts.delete(uid);
    await storeAttempts(storage, attempts).catch(report);
    tell(uid, next);
  }

  const hear = (
    uid: string,
    { askedAt }: DeletionAttempt,
    receipt: Receipt,
  ): Promise<void> =>
    inTurn(() =>
      apply(uid, {
        kind: 'receipt',
        receipt,
        sinceAskedMs: clock.now() - askedAt,
      }),
    );

  /** Waits a while for the reply. One that comes later is acted on then. */
  function call(uid: string, attempt: DeletionAttempt): Promise<void> {
    const reply = server
      .deleteAccount(uid, attempt.receiptId)
      .then(() => hear(uid, attempt, 'finished'));
    return withDeadline(clock, REPLY_MS, reply).catch(report);
  }

  function readReceipt(uid: string, attempt: DeletionAttempt): Promise<void> {
    return withDeadline(clock, RECEIPT_MS, server.progress(attempt.receiptId))
      .then(receipt => hear(uid, attempt, receipt))
      .catch(report);
  }

  function checkAgainLater(): void {
    if (!stopped && attempts.size > 0) {
      nextCheck.replace(clock.after(RECHECK_MS, recheck));
    }
  }

  async function recheck(): Promise<void> {
    await loaded;
    for (const [uid, attempt] of attempts) {
      if (attempt.begun && hasToken(uid)) {
        await hear(uid, attempt, 'begun').catch(report);
        await call(uid, attempt);
      }
      if (attempts.has(uid) && online.get()) await readReceipt(uid, attempt);
    }
    checkAgainLater();
  }

  function attemptFor(uid: string): DeletionAttempt {
    const attempt = attempts.get(uid) ?? {
      receiptId: uuid.v4(),
      begun: false,
      askedAt: 0,
    };
    attempts.set(uid, attempt);
    return attempt;
  }

  const loaded = readAttempts(storage).then(
    stored => stored.forEach(entry => attempts.set(...entry)),
    report,
  );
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
      await loaded;
      const uid = signedIn()?.uid;
      if (!uid) throw new Error('Sign in first.');
      const attempt = Object.assign(attemptFor(uid), { askedAt: clock.now() });
      await inTurn(() => apply(uid, { kind: 'asked' }));
      await call(uid, attempt);
      if (attempts.has(uid)) await readReceipt(uid, attempt);
      checkAgainLater();
      if (!attempt.begun) throw new Error(UNCONFIRMED_DELETION_MESSAGE);
    },
    // The phone that asked may not have seen it through, so this one asks too.
    noticeMarker(uid) {
      attemptFor(uid).begun = true;
      recheck();
    },
    acknowledge: () => state.set('none'),
    stop() {
      stopped = true;
      nextCheck.cancel();
      subscriptions.forEach(unsubscribe => unsubscribe());
    },
  };
}
