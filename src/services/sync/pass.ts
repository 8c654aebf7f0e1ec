import {
  isIn,
  isRecordPath,
  PASS_ORDER,
} from '../../domain/records/collections';
import { isInFuture } from '../../domain/records/wrongClock';
import type { RecordPath } from '../../types/collections';
import { correctDates, readClockError } from './checkClock';
import { pullAgain, pullChanges } from './pull';
import { pushRecords } from './push';
import type { SyncContext } from './syncContext';

/** Records that the phone lacks, or holds in a state that cannot be right. */
function doubtfulPaths(
  { table, journal }: SyncContext,
  serverAt: number,
): RecordPath[] {
  const misdated = table.snapshot
    .get()
    .sessions.filter(session => isInFuture(session.startedAt, serverAt));
  return [
    ...table.index.damaged,
    ...journal.get().skipped,
    ...misdated.map(session => `sessions/${session.id}`),
  ].filter(isRecordPath);
}

export async function runPass(
  context: SyncContext,
  onClockRead: (errorMs: number) => void,
): Promise<'synced' | 'refused' | 'accountDeleted'> {
  const { clock, table, records, journal, callServer } = context;
  // Waits for the writes under way, and so for her whole history to load.
  await table.change(() => []);
  // First, because the rules answer a deleted account with refusals and empty lists.
  if (await callServer(remote => remote.isAccountDeleted())) {
    return 'accountDeleted';
  }
  const errorMs = await readClockError(context);
  const serverAt = clock.now() - errorMs;
  onClockRead(errorMs);

  // Sending comes before anything that needs room on the phone.
  const unsent = PASS_ORDER.flatMap(name =>
    [...table.index.unsent.keys()].filter(path => isIn(name, path)),
  );
  await correctDates(context, unsent, errorMs);
  const allAccepted = await pushRecords(context, unsent);

  await pullAgain(context, doubtfulPaths(context, serverAt));
  for (const name of PASS_ORDER) await pullChanges(context, name, serverAt);
  await records.forgetRivalDevices();

  await journal.update({
    restored: true,
    ...(allAccepted && { lastSyncedAt: clock.now() }),
  });
  return allAccepted ? 'synced' : 'refused';
}
