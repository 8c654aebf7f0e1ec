import type { Clock } from '../../types/system';
import type { RecordService } from '../storage/recordService';
import type { RecordTable } from '../storage/recordTable';
import { refresh } from './adopt';
import { correctClock } from './correctClock';
import { pullChanges } from './pull';
import { pushUnsent } from './push';
import type { Remote } from './remote';
import type { SyncJournal } from './syncJournal';

/** What the steps of a pass work with. */
export interface Pass {
  clock: Clock;
  table: RecordTable;
  records: RecordService;
  journal: SyncJournal;
  /** Rejects at the request's deadline, and once the pass has to stop. */
  ask: <T>(request: (remote: Remote) => Promise<T>) => Promise<T>;
}

export async function runPass(
  pass: Pass,
): Promise<'synced' | 'refused' | 'accountDeleted'> {
  const { clock, table, records, journal, ask } = pass;
  // First, because the rules answer a deleted account with refusals and empty lists.
  if (await ask(remote => remote.isAccountDeleted())) return 'accountDeleted';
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
