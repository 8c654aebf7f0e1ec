import * as v from 'valibot';
import { openStoredValue, type StoredValue } from './storedValue';
import type { UserDatabase } from './userDatabase';

const settingsSchema = v.object({
  spokenCues: v.optional(v.boolean(), false),
  offersCheckIn: v.optional(v.boolean(), true),
  /** Format 2 kept her time here while the reminder was off. */
  lastReminderTime: v.optional(v.pipe(v.string(), v.isoTime()), '09:00'),
  /** The Device that this phone has connected to before. */
  knownDeviceId: v.nullish(v.string(), null),
});

/** What this phone remembers for her, and does not sync. */
export type PhoneSettings = v.InferOutput<typeof settingsSchema>;

export const DEFAULT_PHONE_SETTINGS: PhoneSettings =
  v.getDefaults(settingsSchema);

export function openPhoneSettings(
  database: UserDatabase,
): Promise<StoredValue<PhoneSettings>> {
  return openStoredValue(database, 'phone', settingsSchema);
}
