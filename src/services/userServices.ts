import { promptOf } from '../domain/cues';
import type { Session } from '../types/records';
import type { Stoppable } from '../types/system';
import type { Host } from './host';
import {
  createReminderService,
  type ReminderService,
} from './reminders/reminderService';
import { openDatabase } from './storage/keyValue';
import { openPhoneSettings, type PhoneSettings } from './storage/phoneSettings';
import {
  createRecordService,
  type RecordService,
} from './storage/recordService';
import { RecordTable } from './storage/recordTable';
import type { StoredValue } from './storage/storedValue';
import { upgradeStorage } from './storage/upgrade';
import { UPGRADE_STEPS } from './storage/upgradeSteps';
import type { Remote } from './sync/remote';
import { openJournal } from './sync/syncJournal';
import { createSyncService, type SyncService } from './sync/syncService';
import {
  createTrainerManager,
  type TrainerManager,
} from './trainer/trainerManager';
import { alertOnCues, type Alerts } from './training/cueAlerts';
import {
  createTrainingService,
  type TrainingService,
} from './training/trainingService';

/** Everything that belongs to one signed-in user, and ends when she signs out. */
export interface UserServices extends Stoppable {
  records: RecordService;
  phoneSettings: StoredValue<PhoneSettings>;
  alerts: Alerts;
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
  const storage = openDatabase(host, `steady-${uid}`);
  await upgradeStorage(storage, UPGRADE_STEPS);
  const table = await RecordTable.open(storage);
  const records = createRecordService(table, uid, host);
  const [journal, phoneSettings, recovered] = await Promise.all([
    openJournal(table),
    openPhoneSettings(table),
    records.recoverRecordings(),
  ]);

  const sync = createSyncService({ ...host, table, records, journal, remote });
  const trainer = createTrainerManager(host, records, phoneSettings);
  const training = createTrainingService(host, records, trainer);
  const reminders = createReminderService(host, records);
  const subscriptions = [
    alertOnCues(training.state, trainer.connection, host.alerts, phoneSettings),
    training.state.subscribe(state => host.onPrompt?.(promptOf(state))),
  ];

  return {
    records,
    phoneSettings,
    alerts: host.alerts,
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
