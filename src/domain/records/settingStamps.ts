import { dequal } from 'dequal/lite';
import type { Preferences, Profile } from '../../types/records';

/** Each setting, and the field that says when she last changed it. */
const STAMPS = {
  nickname: 'nicknameEditedAt',
  reminderTime: 'reminderEditedAt',
  reminderTimes: 'reminderTimesEditedAt',
  course: 'courseEditedAt',
  discreetNotifications: 'discreetEditedAt',
} as const satisfies Record<keyof Preferences, keyof Profile>;

const SETTINGS = Object.keys(STAMPS) as (keyof Preferences)[];

function editedAt(profile: Profile, setting: keyof Preferences): number {
  return (
    profile[STAMPS[setting]] ?? (setting in profile ? profile.updatedAt : 0)
  );
}

export function withSettingStamps(profile: Profile): Profile {
  const stamped = { ...profile };
  for (const setting of SETTINGS) {
    stamped[STAMPS[setting]] = editedAt(profile, setting);
  }
  return stamped;
}

/** Only a setting that changes is stamped, so one that she left alone cannot undo another phone's edit. */
export function changeSettings(
  profile: Profile,
  next: Preferences,
  changedAt: number,
): Profile {
  const changed = { ...withSettingStamps(profile), ...next };
  for (const setting of SETTINGS) {
    if (!dequal(next[setting], profile[setting])) {
      changed[STAMPS[setting]] = changedAt;
    }
  }
  return changed;
}

/** The settings, with their stamps, that were changed later in `ours`. */
export function laterSettings(
  ours: Profile,
  theirs: Profile,
): Partial<Profile> {
  return Object.fromEntries(
    SETTINGS.filter(
      setting => editedAt(ours, setting) > editedAt(theirs, setting),
    ).flatMap(setting => [
      [setting, ours[setting]],
      [STAMPS[setting], editedAt(ours, setting)],
    ]),
  );
}
