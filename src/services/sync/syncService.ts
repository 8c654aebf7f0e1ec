import { isClockWrong } from '../../domain/records/wrongClock';
import type { SyncProblem, SyncStatus } from '../../types/sync';
import type { Cancel, Stoppable } from '../../types/system';
import { cancelSlot } from '../../utils/cancelSlot';
import { withDeadline } from '../../utils/deadline';
import { CodedError, codeOf } from '../../utils/errors';
import { type Observable, observable } from '../../utils/observable';
import type { Host } from '../host';
import { runPass } from './pass';
import { markFailed } from './push';
import { isRefusal, type Remote } from './remote';
import type { SyncContext } from './syncContext';
import { progressIn } from './syncJournal';

const REQUEST_MS = 15_000;
const BACKOFF_MS = [30_000, 120_000, 600_000];
const POLL_MS = 5 * 60_000;
/** A note is stored at each keystroke, and sent when she stops typing. */
const EDIT_SETTLE_MS = 800;
/** What Firestore and Auth say when a request gets no answer at all. */
const OFFLINE_CODES = ['unknown', 'auth/network-request-failed'];

export interface SyncService extends Stoppable {
  status: Observable<SyncStatus>;
  syncNow: () => void;
}

interface Parts
  extends
    Pick<Host, 'appState' | 'online'>,
    Omit<SyncContext, 'callServer' | 'pulledAgain'> {
  remote: Remote;
  /** No pass runs meanwhile. */
  isTraining: Observable<boolean>;
  onAccountDeleted?: () => void;
}

function problemOf(error: unknown): SyncProblem {
  if (codeOf(error) === 'storage') return 'storage';
  return isRefusal(error) ? 'refused' : 'network';
}

/** Decides when a pass runs, and says how sync is going. */
export function createSyncService(parts: Parts): SyncService {
  const {
    clock,
    appState,
    online,
    reporter,
    table,
    journal,
    remote,
    isTraining,
  } = parts;
  const status = observable<SyncStatus>({
    activity: 'idle',
    problem: null,
    clockIsWrong: false,
    ...progressIn(journal),
  });
  const tell = (news: Partial<SyncStatus>): void =>
    status.set({ ...status.get(), ...news });

  const [nextPass, afterEdit] = [cancelSlot(), cancelSlot()];
  let failures = 0;
  let askedDuringPass = false;
  let stopped = false;
  /** Ends the pass at the request that it is waiting for. */
  let stopWaiting: Cancel | undefined;
  const mustWait = (): boolean => stopped || isTraining.get();

  const context: SyncContext = {
    ...parts,
    pulledAgain: new Set(),
    callServer: request =>
      new Promise((resolve, reject) => {
        const interrupt = (): void =>
          reject(new CodedError('interrupted', 'The pass had to stop.'));
        if (mustWait()) return interrupt();
        stopWaiting = interrupt;
        // Each retry is more patient, in case the link is only slow.
        const deadlineMs =
          REQUEST_MS * 2 ** Math.min(failures, BACKOFF_MS.length);
        withDeadline(clock, deadlineMs, request(remote)).then(resolve, reject);
      }),
  };

  async function sync(): Promise<void> {
    nextPass.cancel();
    afterEdit.cancel();
    if (mustWait()) return;
    if (status.get().activity === 'syncing') {
      askedDuringPass = true;
      return;
    }
    askedDuringPass = false;
    tell({ activity: 'syncing', problem: null });
    let hasReadClock = false;
    try {
      const outcome = await runPass(context, errorMs => {
        hasReadClock = true;
        tell({ clockIsWrong: isClockWrong(errorMs) });
      });
      failures = 0;
      rest(outcome === 'synced' ? null : 'refused');
      if (outcome === 'accountDeleted') parts.onAccountDeleted?.();
    } catch (error) {
      // She may have put it right since the last reading.
      if (!hasReadClock) tell({ clockIsWrong: false });
      if (codeOf(error) === 'interrupted') tell({ activity: 'idle' });
      else backOff(error);
    }
    if (stopped) nextPass.cancel();
    else if (askedDuringPass) sync();
  }

  function backOff(error: unknown): void {
    if (online.get() && !OFFLINE_CODES.includes(codeOf(error))) {
      reporter.report('sync.pass', error);
    }
    const waitMs = BACKOFF_MS[failures++];
    if (waitMs) {
      nextPass.replace(clock.after(waitMs, sync));
      tell({ activity: 'retrying', problem: problemOf(error) });
    } else {
      rest(problemOf(error));
      markFailed(table, [...table.index.unsent.keys()]).catch(cause =>
        reporter.report('sync.markFailed', cause),
      );
    }
  }

  function rest(problem: SyncProblem | null): void {
    // Coming back to the app or the network starts a pass, and so the polling, again.
    nextPass.replace(
      clock.after(
        POLL_MS,
        () => appState.get() !== 'background' && online.get() && sync(),
      ),
    );
    tell({ activity: problem ? 'failed' : 'idle', problem });
  }

  function syncNow(): void {
    failures = 0;
    sync();
  }

  function syncSoon(): void {
    failures = 0;
    afterEdit.replace(clock.after(EDIT_SETTLE_MS, sync));
  }

  const subscriptions = [
    journal.subscribe(() => tell(progressIn(journal))),
    // On leaving too, because Android stops the timer that would send her last edit.
    appState.subscribe(
      now => (now === 'active' || table.index.unsent.size > 0) && syncNow(),
    ),
    online.subscribe(isOnline => {
      if (!isOnline) return;
      // A request that went out on the old network may never be answered.
      stopWaiting?.();
      syncNow();
    }),
    table.edits.subscribe(syncSoon),
    isTraining.subscribe(training => (training ? stopWaiting?.() : syncSoon())),
  ];
  syncNow();

  return {
    status,
    syncNow,
    stop() {
      stopped = true;
      stopWaiting?.();
      afterEdit.cancel();
      nextPass.cancel();
      subscriptions.forEach(unsubscribe => unsubscribe());
    },
  };
}
