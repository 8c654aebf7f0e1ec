import type { SessionOverview } from '../../types/records';
import type { Stoppable } from '../../types/system';
import { type Observable, observable } from '../../utils/observable';
import type { Host } from '../host';
import type { RecordService } from './recordService';

export interface Recovery {
  /** Sessions that were running when the app was last killed. */
  sessions: readonly SessionOverview[];
  /** They are safe, but cannot join her history until the phone has room. */
  needsSpace: boolean;
}

export const NOTHING_RECOVERED: Recovery = { sessions: [], needsSpace: false };

/** Closes what a killed app left behind. If that fails, it tries again each time she comes back. */
export async function recoverRecordings(
  { appState, reporter }: Pick<Host, 'appState' | 'reporter'>,
  records: RecordService,
): Promise<Observable<Recovery> & Stoppable> {
  const sessions = records.recordings();
  const state = observable<Recovery>({ sessions, needsSpace: false });

  async function close(): Promise<void> {
    try {
      for (const { id } of sessions) await records.closeRecording(id);
      state.set({ sessions, needsSpace: false });
    } catch (error) {
      reporter.report('storage.recover', error);
      state.set({ sessions, needsSpace: true });
    }
  }

  await close();
  return {
    ...state,
    stop: appState.subscribe(
      status => status === 'active' && state.get().needsSpace && close(),
    ),
  };
}
