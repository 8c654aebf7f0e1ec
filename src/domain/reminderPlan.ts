import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';
import { startOfDay } from 'date-fns/startOfDay';
import type { Preferences } from '../types/records';

// One-off reminders, because Android's daily repeat slips when the clocks change.
const DAYS_AHEAD = 30;

export interface ReminderPlan {
  text: string;
  times: number[];
}

export function reminderText(discreet: boolean): string {
  return discreet
    ? 'Time for your session'
    : 'Time for your pelvic floor training';
}

export function atTimeOfDay(day: Date | number, time: string): Date {
  const [hours, minutes] = time.split(':').map(Number);
  return set(startOfDay(day), { hours, minutes });
}

export function planReminders(
  { reminderTime, discreetNotifications }: Preferences,
  now: number,
): ReminderPlan | null {
  if (!reminderTime) return null;
  return {
    text: reminderText(discreetNotifications),
    times: Array.from({ length: DAYS_AHEAD + 1 }, (_, day) =>
      atTimeOfDay(addDays(now, day), reminderTime).getTime(),
    )
      .filter(time => time > now)
      .slice(0, DAYS_AHEAD),
  };
}
