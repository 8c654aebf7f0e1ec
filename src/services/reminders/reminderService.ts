import { dequal } from 'dequal/lite';
import { MAX_PAUSE_MS, MAX_SESSION_MS } from '../../constants/limits';
import {
  activeTimes,
  planReminders,
  recentlyTrainedAt,
} from '../../domain/reminderPlan';
import type { ReminderPlan, ReminderStatus } from '../../types/reminders';
import type { Stoppable } from '../../types/system';
import { cancelSlot } from '../../utils/cancelSlot';
import { type Observable, observable } from '../../utils/observable';
import { serialQueue } from '../../utils/serialQueue';
import type { Host } from '../host';
import type { RecordSnapshot } from '../storage/recordIndex';
import type { RecordService } from '../storage/recordService';

/** Keeps the phone's notifications in step with her profile. */
export interface ReminderService extends Stoppable {
  status: Observable<ReminderStatus>;
  /** When the next is due. */
  nextAt: Observable<number | null>;
  openSettings: () => Promise<void>;
  /** Removes every scheduled and shown reminder. */
  cancelAll: () => Promise<void>;
}

/** The longest that a session can last, with a pause. */
const QUIET_MS = MAX_SESSION_MS + MAX_PAUSE_MS;

type Parts = Pick<Host, 'clock' | 'appState' | 'notifier' | 'reporter'>;

export function createReminderService(
  { clock, appState, notifier, reporter }: Parts,
  { snapshot }: RecordService,
  isTraining: Observable<boolean>,
): ReminderService {
  const status = observable<ReminderStatus>('off');
  const nextAt = observable<number | null>(null);
  const afterNext = cancelSlot();
  const inTurn = serialQueue();
  let stopped = false;

  const currentPlan = (): ReminderPlan | null => {
    const { profile, sessions } = snapshot.get();
    const now = clock.now();
    return (
      profile &&
      planReminders(
        profile,
        isTraining.get() ? now + QUIET_MS : now,
        recentlyTrainedAt(sessions, now),
      )
    );
  };

  async function schedule(mayPrompt: boolean): Promise<ReminderStatus> {
    if (stopped) return status.get();
    const allowed =
      snapshot.get().profile?.reminderTime &&
      (await notifier.isAllowed(mayPrompt));
    // Planned again: the first time may have passed while she read the prompt.
    const plan = currentPlan();
    nextAt.set(plan && allowed ? plan.times[0] : null);
    if (!plan || !allowed) {
      await notifier.cancelAll();
      return plan ? 'denied' : 'off';
    }
    await notifier.schedule(plan);
    return 'scheduled';
  }

  function renew(mayPrompt: boolean): void {
    inTurn(() => schedule(mayPrompt)).then(status.set, error => {
      reporter.report('reminders.schedule', error);
      status.set('failed');
    });
  }

  const basisOf = ({ profile, sessions }: RecordSnapshot): unknown[] => [
    profile && activeTimes(profile),
    profile?.discreetNotifications,
    recentlyTrainedAt(sessions, clock.now()),
  ];
  let before = snapshot.get();
  const subscriptions = [
    snapshot.subscribe(latest => {
      if (!dequal(basisOf(latest), basisOf(before))) {
        renew(latest.profile !== before.profile);
      }
      before = latest;
    }),
    isTraining.subscribe(training => {
      const dueAt = nextAt.get();
      if (dueAt && (!training || dueAt <= clock.now() + QUIET_MS)) renew(false);
    }),
    // Only the figure moves on: scheduling again could replace a reminder that Android is delivering late.
    nextAt.subscribe(dueAt => {
      if (dueAt === null) return afterNext.cancel();
      afterNext.replace(
        clock.after(dueAt + 1000 - clock.now(), () =>
          nextAt.set(currentPlan()?.times[0] ?? null),
        ),
      );
    }),
    // No prompt here: on Android a prompt is itself a trip out of the foreground.
    appState.subscribe(now => now === 'active' && renew(false)),
  ];
  renew(true);

  return {
    status,
    nextAt,
    openSettings: notifier.openSettings,
    cancelAll: () => inTurn(notifier.cancelAll),
    stop() {
      stopped = true;
      afterNext.cancel();
      subscriptions.forEach(unsubscribe => unsubscribe());
    },
  };
}
