import { isIn, PASS_ORDER } from '../../domain/records/collections';
import { correctDates, readClockError } from './checkClock';
import { pullAgain, pullChanges } from './pull';
import { pushRecords } from './push';
import type { SyncContext } from './syncContext';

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

  await pullAgain(context);
  for (const name of PASS_ORDER) await pullChanges(context, name, serverAt);
  await records.forgetRivalDevices();

  await journal.update({
    restored: true,
    ...(allAccepted && { lastSyncedAt: clock.now() }),
  });
  return allAccepted ? 'synced' : 'refused';
}
