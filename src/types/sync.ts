export interface SyncStatus {
  /** `retrying` waits out the backoff; `failed` follows the last retry. */
  activity: 'idle' | 'syncing' | 'retrying' | 'failed';
  /** Null until this phone has finished a whole pull. */
  lastSyncedAt: number | null;
  /** The server has told this phone whether she has a profile. */
  profileChecked: boolean;
  /** Documents on the server that this release cannot read. */
  skippedCount: number;
}
