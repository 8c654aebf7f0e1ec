import type { Session } from '../types/records';
import type { Stoppable } from '../types/system';
import type { Host } from './host';
import {
  createReminderService,
  type ReminderService,
} from './reminders/reminderService';
import {
  createRecordService,
  type RecordService,
} from './storage/recordService';
import { RecordTable } from './storage/recordTable';
import type { Remote } from './sync/remote';
import { openJournal } from './sync/syncJournal';
import { createSyncService, type SyncService } from './sync/syncService';
import {
  createTrainerManager,
  type TrainerManager,
} from './trainer/trainerManager';
import { alertOnCues, cueOf } from './training/cueAlerts';
import {
  createTrainingService,
  type TrainingService,
} from './training/trainingService';

/** Everything that belongs to one signed-in user, and ends when she signs out. */
export interface UserServices extends Stoppable {
  records: RecordService;
  sync: SyncService;
  trainer: TrainerManager;
  training: TrainingService;
  reminders: ReminderService;
  /** Sessions that were running when the app was last killed. */
  recovered: readonly Session[];
  erase: () => Promise<void>;
}

export async function openUserServices(
  host: Host,
  uid: string,
  remote: Remote,
): Promise<UserServices> {
  const table = await RecordTable.open(host.openStorage(`steady-${uid}`));
  const records = createRecordService(table, uid, host.clock);
  const [journal, recovered] = await Promise.all([
    openJournal(table),
    records.recoverRecordings(),
  ]);

  const sync = createSyncService({ ...host, table, records, journal, remote });
  const trainer = createTrainerManager(host, records);
  const training = createTrainingService(host, records, trainer);
  const reminders = createReminderService(host, records);
  const subscriptions = [
    alertOnCues(training.state, host.alerts),
    training.state.subscribe(state => host.onCue?.(cueOf(state))),
  ];

  return {
    records,
    sync,
    trainer,
    training,
    reminders,
    recovered,
    erase: () => table.erase(),
    stop() {
      [sync, training, trainer, reminders].forEach(service => service.stop());
      subscriptions.forEach(unsubscribe => unsubscribe());
    },
  };
}
