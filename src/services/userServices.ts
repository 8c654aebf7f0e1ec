import { dayOf } from '../domain/progress/calendar';
import { isUnderWay, promptOf } from '../domain/trainingState';
import type { KeyValueStorage, PdfMaker, Stoppable } from '../types/system';
import type { Alerts } from '../types/training';
import { type Observable, observable } from '../utils/observable';
import type { Host } from './host';
import {
  createReminderService,
  type ReminderService,
} from './reminders/reminderService';
import { openDatabase } from './storage/keyValue';
import { loadIndex, loadRecentIndex } from './storage/loadIndex';
import { openPhoneSettings, type PhoneSettings } from './storage/phoneSettings';
import type { RecordIndex } from './storage/recordIndex';
import {
  createRecordService,
  type RecordService,
} from './storage/recordService';
import { RecordTable } from './storage/recordTable';
import { recoverRecordings, type Recovery } from './storage/recovery';
import type { StoredValue } from './storage/storedValue';
import { upgradeStorage } from './storage/upgrade';
import { UPGRADE_STEPS } from './storage/upgradeSteps';
import { userDatabase } from './storage/userDatabase';
import type { Remote } from './sync/remote';
import { openJournal } from './sync/syncJournal';
import { createSyncService, type SyncService } from './sync/syncService';
import {
  createTrainerManager,
  type TrainerManager,
} from './trainer/trainerManager';
import { alertOnCues } from './training/cueAlerts';
import {
  createTrainingService,
  type TrainingService,
} from './training/trainingService';

/** Everything that belongs to one signed-in user, and ends when she signs out. */
export interface UserServices extends Stoppable {
  records: RecordService;
  phoneSettings: StoredValue<PhoneSettings>;
  alerts: Alerts;
  pdf: PdfMaker;
  sync: SyncService;
  trainer: TrainerManager;
  training: TrainingService;
  reminders: ReminderService;
  recovery: Observable<Recovery>;
  erase: () => Promise<void>;
}

export function openUserStorage(host: Host, uid: string): KeyValueStorage {
  return openDatabase(host, `steady-${uid}`);
}

interface Listeners {
  onAccountDeleted?: () => void;
  /** While her overviews are being built again. */
  onProgress?: (share: number) => void;
  /** Her older history would not load, after Home had opened. */
  onUnreadable?: (error: unknown) => void;
}

export async function openUserServices(
  host: Host,
  uid: string,
  remote: Remote,
  { onAccountDeleted, onProgress, onUnreadable }: Listeners = {},
): Promise<UserServices> {
  const storage = openUserStorage(host, uid);
  await upgradeStorage(storage, UPGRADE_STEPS, host.reporter);
  const database = userDatabase(storage);
  const [recent, journal, phoneSettings] = await Promise.all([
    loadRecentIndex(storage, dayOf(host.clock.now())),
    openJournal(database),
    openPhoneSettings(database),
  ]);
  const loadWhole = (): Promise<RecordIndex> =>
    loadIndex(storage, host.reporter, onProgress);
  const table = new RecordTable(database, recent ?? (await loadWhole()));
  if (recent) table.reindex(loadWhole).catch(onUnreadable);
  const records = createRecordService(host, table, uid);
  const recovery = await recoverRecordings(host, records);

  const isTraining = observable(false);
  const sync = createSyncService({
    ...host,
    table,
    records,
    journal,
    remote,
    isTraining,
    onAccountDeleted,
  });
  const trainer = createTrainerManager(host, records, phoneSettings);
  const training = createTrainingService(host, records, trainer);
  const reminders = createReminderService(host, records, isTraining);
  const subscriptions = [
    alertOnCues(training.state, trainer.connection, host.alerts, phoneSettings),
    training.state.subscribe(state => isTraining.set(isUnderWay(state))),
    training.state.subscribe(state => host.onPrompt?.(promptOf(state))),
  ];

  return {
    records,
    phoneSettings,
    alerts: host.alerts,
    pdf: host.pdf,
    sync,
    trainer,
    training,
    reminders,
    recovery,
    erase: database.erase,
    stop() {
      [sync, training, trainer, reminders, recovery].forEach(service =>
        service.stop(),
      );
      subscriptions.forEach(unsubscribe => unsubscribe());
      database.close();
    },
  };
}
