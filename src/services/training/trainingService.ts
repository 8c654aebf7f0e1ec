import { GAP_MS } from '../../constants/limits';
import { batteryVerdict } from '../../domain/battery';
import { NO_SIGNAL } from '../../domain/engine/liveWindow';
import { Practice } from '../../domain/engine/practice';
import type { Stoppable } from '../../types/system';
import type { Frame } from '../../types/trainer';
import type {
  LiveSignal,
  SessionSetup,
  TrainingState,
} from '../../types/training';
import { cancelSlot } from '../../utils/cancelSlot';
import { type Observable, observable } from '../../utils/observable';
import type { Host } from '../host';
import type { RecordService } from '../storage/recordService';
import type { TrainerManager } from '../trainer/trainerManager';
import { LiveSession } from './liveSession';
import { watchPauses } from './pauseWatch';

export interface TrainingService extends Stoppable {
  /** Null between sessions. */
  state: Observable<TrainingState | null>;
  signal: Observable<LiveSignal>;
  /** Shows her lift in `signal`, unscored and unstored. Calling it again finds her rest afresh. */
  startPractice: () => void;
  stopPractice: () => void;
  start: (setup: SessionSetup) => void;
  startAnyway: () => void;
  pause: () => void;
  /** Pauses, so that she can confirm. */
  askToEnd: () => void;
  resume: () => void;
  /** Saves the finished reps, from a running or a paused session. */
  end: () => void;
  retrySave: () => void;
  /** Drops the session and its stored recording; `state` becomes null. */
  discard: () => Promise<void>;
  /** Puts away a saved or empty session; `state` becomes null. */
  dismiss: () => void;
}

type Parts = Pick<Host, 'clock' | 'appState' | 'keepAwake'>;

export function createTrainingService(
  { clock, appState, keepAwake }: Parts,
  records: RecordService,
  trainer: TrainerManager,
): TrainingService {
  const state = observable<TrainingState | null>(null);
  const signal = observable(NO_SIGNAL);
  let session: LiveSession | null = null;

  let practice: Practice | null = null;
  const [signalLoss, retained] = [cancelSlot(), cancelSlot()];

  function onFrame(frame: Frame): void {
    if (session) session.drive((engine, uptime) => engine.frame(frame, uptime));
    else if (practice) {
      signal.set({
        ...NO_SIGNAL,
        nowMs: clock.uptime(),
        liftDeg: practice.liftDeg(frame, clock.uptime()),
      });
      signalLoss.replace(clock.after(GAP_MS, () => signal.set(NO_SIGNAL)));
    }
  }

  function stopPractice(): void {
    practice = null;
    signalLoss.cancel();
  }

  const subscriptions = [
    trainer.onFrame(onFrame),
    watchPauses({ clock, appState, keepAwake }, state, () =>
      session?.abandon(),
    ),
    appState.subscribe(
      now =>
        now !== 'active' &&
        session?.drive((engine, uptime) => engine.pause('leftApp', uptime)),
    ),
  ];

  function putAway(): void {
    retained.cancel();
    session?.close();
    session = null;
    state.set(null);
    signal.set(NO_SIGNAL);
  }

  return {
    state,
    signal,
    startPractice() {
      practice = new Practice();
    },
    stopPractice,
    start(setup) {
      if (session) return;
      const { device } = records.snapshot.get();
      const connection = trainer.connection.get();
      if (!device || connection.kind !== 'connected') {
        throw new Error('The trainer is not connected.');
      }
      if (batteryVerdict(connection.battery) === 'block') {
        throw new Error('Charge the trainer before you start.');
      }
      stopPractice();
      session = new LiveSession(
        { clock, records, onState: state.set, onSignal: signal.set },
        setup,
        device.id,
      );
      session.drive((engine, uptime) => engine.tick(uptime));
      retained.replace(trainer.retain());
    },
    startAnyway: () =>
      session?.drive((engine, uptime) => engine.startAnyway(uptime)),
    pause: () =>
      session?.drive((engine, uptime) => engine.pause('asked', uptime)),
    askToEnd: () =>
      session?.drive((engine, uptime) => engine.pause('ending', uptime)),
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
      stopPractice();
      putAway();
      subscriptions.forEach(unsubscribe => unsubscribe());
    },
  };
}
