import { batteryVerdict } from '../../domain/battery';
import { NO_SIGNAL } from '../../domain/engine/liveWindow';
import type { Routine } from '../../types/records';
import type { AppStatus, Clock, Stoppable } from '../../types/system';
import type { LiveSignal, TrainingState } from '../../types/training';
import { type Observable, observable } from '../../utils/observable';
import type { RecordService } from '../storage/recordService';
import type { TrainerManager } from '../trainer/trainerManager';
import { LiveSession } from './liveSession';

export interface TrainingService extends Stoppable {
  /** Null between sessions. */
  state: Observable<TrainingState | null>;
  signal: Observable<LiveSignal>;
  start: (routine: Routine) => void;
  startAnyway: () => void;
  pause: () => void;
  resume: () => void;
  /** Saves the finished reps, from a running or a paused session. */
  end: () => void;
  retrySave: () => void;
  /** Drops the session and its stored recording; `state` becomes null. */
  discard: () => Promise<void>;
  /** Puts away a saved or empty session; `state` becomes null. */
  dismiss: () => void;
}

interface Parts {
  clock: Clock;
  appState: Observable<AppStatus>;
  keepAwake?: (awake: boolean) => void;
}

export function createTrainingService(
  { clock, appState, keepAwake }: Parts,
  records: RecordService,
  trainer: TrainerManager,
): TrainingService {
  const state = observable<TrainingState | null>(null);
  const signal = observable(NO_SIGNAL);
  let session: LiveSession | null = null;

  const subscriptions = [
    trainer.onFrame(frame =>
      session?.drive((engine, uptime) => engine.frame(frame, uptime)),
    ),
    appState.subscribe(
      now =>
        now !== 'active' &&
        session?.drive((engine, uptime) => engine.pause('leftApp', uptime)),
    ),
  ];

  function putAway(): void {
    if (session) keepAwake?.(false);
    session?.close();
    session = null;
    state.set(null);
    signal.set(NO_SIGNAL);
  }

  return {
    state,
    signal,
    start(routine) {
      if (session) return;
      const { device } = records.snapshot.get();
      const connection = trainer.connection.get();
      if (!device || connection.kind !== 'connected') {
        throw new Error('The trainer is not connected.');
      }
      if (batteryVerdict(connection.battery) === 'block') {
        throw new Error('Charge the trainer before you start.');
      }
      session = new LiveSession(
        { clock, records, onState: state.set, onSignal: signal.set },
        routine,
        device.id,
      );
      session.drive((engine, uptime) => engine.tick(uptime));
      keepAwake?.(true);
    },
    startAnyway: () =>
      session?.drive((engine, uptime) => engine.startAnyway(uptime)),
    pause: () =>
      session?.drive((engine, uptime) => engine.pause('asked', uptime)),
    resume: () => session?.drive((engine, uptime) => engine.resume(uptime)),
    end: () => session?.drive((engine, uptime) => engine.end(uptime)),
    retrySave() {
      if (state.get()?.storageError) session?.store();
    },
    async discard() {
      if (session) await records.discardRecording(session.origin.id);
      putAway();
    },
    dismiss() {
      const kind = state.get()?.stage.kind;
      if (kind === 'saved' || kind === 'empty') putAway();
    },
    stop() {
      subscriptions.forEach(unsubscribe => unsubscribe());
      putAway();
    },
  };
}
