import type { Clock, FailureReporter } from '../../types/system';
import type { RecordService } from '../storage/recordService';
import type { RecordTable } from '../storage/recordTable';
import type { Remote } from './remote';
import type { SyncJournal } from './syncJournal';

/** What the steps of a pass work with. */
export interface SyncContext {
  clock: Clock;
  reporter: FailureReporter;
  table: RecordTable;
  records: RecordService;
  journal: SyncJournal;
  /** Documents that have been asked for by name since launch. */
  pulledAgain: Set<string>;
  /** Rejects at the request's deadline, and once the pass has to stop. */
  callServer: <T>(request: (remote: Remote) => Promise<T>) => Promise<T>;
}
