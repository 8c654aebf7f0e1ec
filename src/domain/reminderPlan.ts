import type { Preferences, SessionOverview } from '../types/records';
import type { ReminderPlan } from '../types/reminders';
import { momentOf, systemTimeZone } from '../utils/timeZone';
import { dayOf, daysAfter } from './progress/calendar';
import { isCompleted } from './progress/periods';

// One-off reminders, because Android's daily repeat slips when the clocks change.
const DAYS_AHEAD = 30;
/** The systems hold about 50. */
export const MAX_SCHEDULED = 48;
/** A session this near a reminder is the one that it was for. */
const NEAR_MS = 3 * 3_600_000;

const SUGGESTED_TIMES = ['09:00', '19:00', '14:00', '11:30', '16:30', '21:00'];

export type ReminderSettings = Pick<
  Preferences,
  'reminderTime' | 'reminderTimes'
>;

export function reminderText(discreet: boolean): string {
  return discreet
    ? 'Time for your session'
    : 'Time for your pelvic floor training';
}

/** In order, and empty while reminders are off. */
export function activeTimes({
  reminderTime,
  reminderTimes = [],
}: ReminderSettings): string[] {
  return reminderTime
    ? [...new Set([reminderTime, ...reminderTimes.slice(1)])].sort()
    : [];
}

/** The settings for these times. With none, her latest times stay for when she switches reminders on. */
export function reminderSettings(times: readonly string[]): ReminderSettings {
  const reminderTimes = [...new Set(times)].sort();
  return times.length > 0
    ? { reminderTime: reminderTimes[0], reminderTimes }
    : { reminderTime: null };
}

export function withSuggestedTimes(
  times: readonly string[],
  count: number,
): string[] {
  return [...new Set([...times, ...SUGGESTED_TIMES])].slice(0, count);
}

/** When each training session ended that can still skip a reminder, earliest first. `sessions` are latest first. */
export function recentlyTrainedAt(
  sessions: readonly SessionOverview[],
  now: number,
): number[] {
  const ends: number[] = [];
  for (const session of sessions) {
    const endedAt = session.startedAt + session.durationSec * 1000;
    if (now - endedAt > 2 * NEAR_MS) break;
    if (session.type === 'training' && isCompleted(session)) {
      ends.unshift(endedAt);
    }
  }
  return ends;
}

/** Every time after `from` on the nearest days, and one a day after those. */
export function planReminders(
  preferences: Preferences,
  from: number,
  trainedAt: readonly number[] = [],
): ReminderPlan | null {
  const times = activeTimes(preferences);
  if (times.length === 0) return null;
  const [today, zone] = [dayOf(from), systemTimeZone()];
  const momentsOn = (day: number, count = times.length): number[] =>
    times
      .slice(0, count)
      .map(time => momentOf(daysAfter(today, day), time, zone));

  const near = [-1, 0, 1].flatMap(day => momentsOn(day));
  const answered = new Set<number>();
  for (const endedAt of trainedAt) {
    const distance = (moment: number): number => Math.abs(moment - endedAt);
    const [nearest] = near
      .filter(moment => !answered.has(moment) && distance(moment) <= NEAR_MS)
      .sort((a, b) => distance(a) - distance(b));
    if (nearest) answered.add(nearest);
  }

  const scheduled: number[] = [];
  for (let day = 0, daysLeft = DAYS_AHEAD; daysLeft > 0; day++) {
    const room = MAX_SCHEDULED - scheduled.length - (daysLeft - 1);
    const due = momentsOn(day, day > 1 ? room : undefined).filter(
      moment => moment > from && !answered.has(moment),
    );
    scheduled.push(...due.slice(0, room));
    if (due.length > 0) daysLeft--;
  }
  return {
    text: reminderText(preferences.discreetNotifications),
    times: scheduled,
  };
}
