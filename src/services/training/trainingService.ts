import { batteryVerdict } from '../../domain/battery';
import { NO_SIGNAL } from '../../domain/engine/liveWindow';
import type { RecordService } from '../../types/records';
import type { Clock, Presence } from '../../types/system';
import type { RadioService } from '../../types/trainer';
import type { TrainingService, TrainingState } from '../../types/training';
import { type Observable, observable } from '../../utils/observable';
import { LiveSession } from './liveSession';

interface Parts {
  clock: Clock;
  presence: Observable<Presence>;
  keepAwake?: (awake: boolean) => void;
}

export function createTrainingService(
  { clock, presence, keepAwake }: Parts,
  records: RecordService,
  radio: RadioService,
): TrainingService {
  const state = observable<TrainingState | null>(null);
  const signal = observable(NO_SIGNAL);
  let session: LiveSession | null = null;

  const subscriptions = [
    radio.onFrame(frame =>
      session?.drive((engine, at) => engine.frame(frame, at)),
    ),
    presence.subscribe(
      now =>
        now !== 'active' &&
        session?.drive((engine, at) => engine.pause('leftApp', at)),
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
      const connection = radio.connection.get();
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
      session.drive((engine, at) => engine.tick(at));
      keepAwake?.(true);
    },
    startAnyway: () => session?.drive((engine, at) => engine.startAnyway(at)),
    pause: () => session?.drive((engine, at) => engine.pause('asked', at)),
    resume: () => session?.drive((engine, at) => engine.resume(at)),
    end: () => session?.drive((engine, at) => engine.end(at)),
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
