import type { Notifier } from '../types/reminders';
import type {
  AppStatus,
  Clock,
  FailureReporter,
  KeyValueStorage,
  PdfMaker,
} from '../types/system';
import type { Alerts, Prompt } from '../types/training';
import type { Observable } from '../utils/observable';
import type { BluetoothPermissions, TrainerLink } from './trainer/trainerLink';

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
  pdf: PdfMaker;
  keepAwake?: (awake: boolean) => void;
  /** For the stand-in trainer, whose wearer has to see the cues. */
  onPrompt?: (prompt: Prompt | null) => void;
}
