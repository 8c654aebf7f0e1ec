import type { Preferences, SessionOverview } from '../types/records';
import type { ReminderPlan } from '../types/reminders';
import { momentOf, systemTimeZone } from '../utils/timeZone';
import { dayOf, daysAfter } from './progress/calendar';
import { isCompleted } from './progress/periods';

// One-off reminders, because Android's daily repeat slips when the clocks change.
const DAYS_AHEAD = 30;
/** A reminder this soon after a completed session is left out. */
const JUST_TRAINED_MS = 3 * 3_600_000;

export function reminderText(discreet: boolean): string {
  return discreet
    ? 'Time for your session'
    : 'Time for your pelvic floor training';
}

/** When her latest completed session ended, if that can still skip a reminder. `sessions` are latest first. */
export function justTrainedAt(
  sessions: readonly SessionOverview[],
  now: number,
): number | null {
  const latest = sessions.find(isCompleted);
  if (!latest) return null;
  const endedAt = latest.startedAt + latest.durationSec * 1000;
  return now - endedAt <= JUST_TRAINED_MS ? endedAt : null;
}

/** Always as many times, so that each plan replaces the whole of the one before it. */
export function planReminders(
  { reminderTime, discreetNotifications }: Preferences,
  now: number,
  trainedAt: number | null = null,
): ReminderPlan | null {
  if (!reminderTime) return null;
  const today = dayOf(now);
  const zone = systemTimeZone();
  const isNeedless = (time: number): boolean =>
    trainedAt !== null &&
    time >= trainedAt &&
    time - trainedAt <= JUST_TRAINED_MS;
  return {
    text: reminderText(discreetNotifications),
    times: Array.from({ length: DAYS_AHEAD + 2 }, (_, day) =>
      momentOf(daysAfter(today, day), reminderTime, zone),
    )
      .filter(time => time > now && !isNeedless(time))
      .slice(0, DAYS_AHEAD),
  };
}
