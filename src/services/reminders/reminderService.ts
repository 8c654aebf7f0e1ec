import { dequal } from 'dequal/lite';
import { justTrainedAt, planReminders } from '../../domain/reminderPlan';
import type { ReminderPlan, ReminderStatus } from '../../types/reminders';
import type { Stoppable } from '../../types/system';
import { type Observable, observable } from '../../utils/observable';
import { serialQueue } from '../../utils/serialQueue';
import type { Host } from '../host';
import type { PhoneSettings } from '../storage/phoneSettings';
import type { RecordSnapshot } from '../storage/recordIndex';
import type { RecordService } from '../storage/recordService';
import type { StoredValue } from '../storage/storedValue';

/** Keeps the phone's notifications in step with her profile. */
export interface ReminderService extends Stoppable {
  status: Observable<ReminderStatus>;
  openSettings: () => Promise<void>;
  /** Removes every scheduled and shown reminder. */
  cancelAll: () => Promise<void>;
}

type Parts = Pick<Host, 'clock' | 'appState' | 'notifier' | 'reporter'>;

export function createReminderService(
  { clock, appState, notifier, reporter }: Parts,
  { snapshot }: RecordService,
  phoneSettings: StoredValue<PhoneSettings>,
): ReminderService {
  const status = observable<ReminderStatus>('off');
  const inTurn = serialQueue();
  let stopped = false;

  const currentPlan = (): ReminderPlan | null => {
    const { profile, sessions } = snapshot.get();
    const now = clock.now();
    return profile && planReminders(profile, now, justTrainedAt(sessions, now));
  };

  async function schedule(mayPrompt: boolean): Promise<ReminderStatus> {
    if (stopped) return status.get();
    const allowed =
      snapshot.get().profile?.reminderTime &&
      (await notifier.isAllowed(mayPrompt));
    // Planned again: the first time may have passed while she read the prompt.
    const plan = currentPlan();
    if (!plan || !allowed) {
      await notifier.cancelAll();
      return plan ? 'denied' : 'off';
    }
    await notifier.schedule(plan);
    return 'scheduled';
  }

  function renew(mayPrompt: boolean): void {
    const lastReminderTime = snapshot.get().profile?.reminderTime;
    if (lastReminderTime) {
      phoneSettings
        .update({ lastReminderTime })
        .catch(error => reporter.report('reminders.remember', error));
    }
    inTurn(() => schedule(mayPrompt)).then(status.set, error => {
      reporter.report('reminders.schedule', error);
      status.set('failed');
    });
  }

  const basisOf = ({ profile, sessions }: RecordSnapshot): unknown[] => [
    profile?.reminderTime,
    profile?.discreetNotifications,
    justTrainedAt(sessions, clock.now()),
  ];
  let before = snapshot.get();
  const subscriptions = [
    snapshot.subscribe(latest => {
      if (!dequal(basisOf(latest), basisOf(before))) {
        renew(latest.profile !== before.profile);
      }
      before = latest;
    }),
    // No prompt here: on Android a prompt is itself a trip out of the foreground.
    appState.subscribe(now => now === 'active' && renew(false)),
  ];
  renew(true);

  return {
    status,
    openSettings: notifier.openSettings,
    cancelAll: () => inTurn(notifier.cancelAll),
    stop() {
      stopped = true;
      subscriptions.forEach(unsubscribe => unsubscribe());
    },
  };
}
