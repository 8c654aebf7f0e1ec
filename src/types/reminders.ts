import type { Observable } from '../utils/observable';
import type { Stoppable } from './system';

export type ReminderStatus = 'off' | 'scheduled' | 'denied' | 'failed';

/** Keeps the phone's notifications in step with her profile. */
export interface ReminderService extends Stoppable {
  status: Observable<ReminderStatus>;
  openSettings: () => Promise<void>;
  /** Removes every scheduled and shown reminder. */
  cancelAll: () => Promise<void>;
}
