import { getCalendars, getLocales } from 'expo-localization';

/** Such as GB. It is a setting of its own, apart from the phone's language. */
export function regionCode(): string | null {
  return getLocales()[0].regionCode;
}

export function uses24HourClock(): boolean {
  return getCalendars()[0].uses24hourClock ?? true;
}
