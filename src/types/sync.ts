/** `refused`: the server answered, and would not take or give something. */
export type SyncProblem = 'network' | 'storage' | 'refused';

/** What outlasts a launch. */
export interface SyncProgress {
  /** When everything was last sent and fetched. */
  lastSyncedAt: number | null;
  /** This phone has finished a whole pull. */
  restored: boolean;
  /** Whether the server has told this phone about her profile, and in a form that it can read. */
  serverProfile: 'unknown' | 'checked' | 'unreadable';
  /** Documents on the server that this release cannot read. */
  skippedCount: number;
}

export interface SyncStatus extends SyncProgress {
  /** `retrying` waits out the backoff; `failed` follows the last retry or a refusal. */
  activity: 'idle' | 'syncing' | 'retrying' | 'failed';
  /** Why it is retrying or has failed. */
  problem: SyncProblem | null;
  /** The latest pass found this phone's clock over a day out. */
  clockIsWrong: boolean;
}
