import type { Observable } from '../utils/observable';
import type { Stoppable } from './system';

export interface SyncStatus {
  /** `retrying` waits out the backoff; `failed` follows the last retry. */
  activity: 'idle' | 'syncing' | 'retrying' | 'failed';
  lastSyncedAt: number | null;
  /** The server has told this phone whether she has a profile. */
  profileChecked: boolean;
  /** This phone has finished a whole pull at least once. */
  restored: boolean;
}

export interface SyncService extends Stoppable {
  status: Observable<SyncStatus>;
  syncNow: () => void;
}
