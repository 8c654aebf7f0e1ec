import type { Clock, KeyValueStorage, AppStatus } from '../types/system';
import type { Prompt } from '../types/training';
import type { Observable } from '../utils/observable';
import type { Notifier } from './reminders/reminderService';
import type { FailureReporter } from './system/failureReporter';
import type { BluetoothPermissions, TrainerLink } from './trainer/trainerLink';
import type { Alerts } from './training/cueAlerts';

/** All that the services need from the phone, the browser preview or a test. */
export interface Host {
  clock: Clock;
  appState: Observable<AppStatus>;
  online: Observable<boolean>;
  openStorage: (name: string) => KeyValueStorage;
  reporter: FailureReporter;
  link: TrainerLink;
  permissions: BluetoothPermissions;
  notifier: Notifier;
  alerts: Alerts;
  keepAwake?: (awake: boolean) => void;
  /** For the stand-in trainer, whose wearer has to see the cues. */
  onPrompt?: (prompt: Prompt | null) => void;
}
