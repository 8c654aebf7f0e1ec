import { COLLECTIONS } from '../../domain/records/readRecord';
import type { SyncStatus } from '../../types/sync';
import type { AppStatus, Cancel, Clock, Stoppable } from '../../types/system';
import { withDeadline } from '../../utils/deadline';
import { type Observable, observable } from '../../utils/observable';
import type { RecordService } from '../storage/recordService';
import type { RecordTable } from '../storage/recordTable';
import type { FailureReporter } from '../system/failureReporter';
import type { Pass } from './pass';
import { pullChanges } from './pull';
import { markFailed, pushUnsent } from './push';
import type { Remote } from './remote';
import type { SyncJournal } from './syncJournal';

const REQUEST_MS = 15_000;
const BACKOFF_MS = [30_000, 120_000, 600_000];
/** A note is stored at each keystroke, and sent when she stops typing. */
const EDIT_SETTLE_MS = 800;

export interface SyncService extends Stoppable {
  status: Observable<SyncStatus>;
  syncNow: () => void;
}

interface Parts {
  clock: Clock;
  appState: Observable<AppStatus>;
  online: Observable<boolean>;
  reporter: FailureReporter;
  table: RecordTable;
  records: RecordService;
  journal: SyncJournal;
  remote: Remote;
}

export function createSyncService({
  clock,
  appState,
  online,
  reporter,
  table,
  records,
  journal,
  remote,
}: Parts): SyncService {
  const describe = (activity: SyncStatus['activity']): SyncStatus => {
    const { cursors, lastSyncedAt, skipped } = journal.get();
    return {
      activity,
      lastSyncedAt,
      profileChecked: 'profile' in cursors,
      skippedCount: skipped.length,
    };
  };
  const status = observable(describe('idle'));
  let cancelWait: Cancel | null = null;
  let failures = 0;
  let askedDuringPass = false;
  let stopped = false;

  function throwIfStopped(): void {
    if (stopped) throw new Error('Sync has stopped.');
  }

  const pass: Pass = {
    table,
    async ask(request) {
      throwIfStopped();
      return withDeadline(clock, REQUEST_MS, request(remote)).finally(
        throwIfStopped,
      );
    },
  };

  async function runPass(): Promise<void> {
    await pushUnsent(pass);
    for (const name of COLLECTIONS) {
      await pullChanges(pass, name, journal, clock);
    }
    await records.forgetRivalDevices();
    await journal.update({ lastSyncedAt: clock.now() });
  }

  async function sync(): Promise<void> {
    cancelWait?.();
    if (status.get().activity === 'syncing') {
      askedDuringPass = true;
      return;
    }
    askedDuringPass = false;
    status.set(describe('syncing'));
    let succeeded = false;
    try {
      await runPass();
      succeeded = true;
    } catch (error) {
      if (!stopped) reporter.report('sync.pass', error);
    }
    if (stopped) return;
    if (succeeded || askedDuringPass) status.set(describe('idle'));
    else backOff();
    if (askedDuringPass) sync();
  }

  function backOff(): void {
    const waitMs = BACKOFF_MS[failures++];
    status.set(describe(waitMs ? 'retrying' : 'failed'));
    if (waitMs) syncAfter(waitMs);
    else {
      markFailed(table, table.unsentPaths()).catch(error =>
        reporter.report('sync.markFailed', error),
      );
    }
  }

  function syncAfter(ms: number): void {
    cancelWait?.();
    cancelWait = clock.after(ms, sync);
  }

  function syncNow(): void {
    failures = 0;
    sync();
  }

  const subscriptions = [
    journal.subscribe(() => status.set(describe(status.get().activity))),
    // On leaving too, because Android stops the timer that would send her last edit.
    appState.subscribe(
      now => (now === 'active' || table.unsentPaths().length > 0) && syncNow(),
    ),
    online.subscribe(isOnline => isOnline && syncNow()),
    table.edits.subscribe(() => {
      failures = 0;
      syncAfter(EDIT_SETTLE_MS);
    }),
  ];
  syncNow();

  return {
    status,
    syncNow,
    stop() {
      stopped = true;
      cancelWait?.();
      subscriptions.forEach(unsubscribe => unsubscribe());
    },
  };
}
