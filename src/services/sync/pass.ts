import { refresh } from './adopt';
import { correctClock } from './correctClock';
import { pullChanges } from './pull';
import { pushUnsent } from './push';
import type { SyncContext } from './syncContext';

export async function runPass(
  pass: SyncContext,
): Promise<'synced' | 'refused' | 'accountDeleted'> {
  const { clock, table, records, journal, callServer } = pass;
  // First, because the rules answer a deleted account with refusals and empty lists.
  if (await callServer(remote => remote.isAccountDeleted()))
    return 'accountDeleted';
  const serverAt = await correctClock(pass);

  for (const path of table.damagedPaths()) {
    await refresh(pass, path);
    table.markRepairTried(path);
  }
  // These two are small and are sent whole, so they are read first.
  await pullChanges(pass, 'profile', serverAt);
  await pullChanges(pass, 'devices', serverAt);
  await records.forgetRivalDevices();
  const allAccepted = await pushUnsent(pass);
  await pullChanges(pass, 'sessions', serverAt);

  await journal.update({
    restored: true,
    ...(allAccepted && { lastSyncedAt: clock.now() }),
  });
  return allAccepted ? 'synced' : 'refused';
}
