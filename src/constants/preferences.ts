import type { Preferences } from '../types/records';

export const DEFAULT_PREFERENCES: Preferences = {
  nickname: null,
  reminderTime: null,
  discreetNotifications: true,
};
