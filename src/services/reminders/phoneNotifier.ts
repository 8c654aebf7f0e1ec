import notifee, {
  AlarmType,
  AndroidVisibility,
  AuthorizationStatus,
  TriggerType,
} from '@notifee/react-native';
import { openSettings } from 'react-native-permissions';
import { MAX_SCHEDULED } from '../../domain/reminderPlan';
import type { Notifier } from '../../types/reminders';

const IDS = Array.from(
  { length: MAX_SCHEDULED },
  (_, place) => `reminder-${place}`,
);

export const phoneNotifier: Notifier = {
  async isAllowed(mayPrompt) {
    const settings = await (mayPrompt
      ? notifee.requestPermission()
      : notifee.getNotificationSettings());
    return settings.authorizationStatus >= AuthorizationStatus.AUTHORIZED;
  },

  async schedule({ text, times }) {
    const visibility = AndroidVisibility.SECRET;
    // Android fixes a channel's sound when it is made, so 0.1.0's silent one is replaced.
    await notifee.deleteChannel('reminders');
    const channelId = await notifee.createChannel({
      id: 'reminders-2',
      sound: 'default',
      name: 'Reminders',
      visibility,
    });
    // An id replaces its earlier reminder. Cancelling first would race with that.
    for (const [place, timestamp] of times.entries()) {
      await notifee.createTriggerNotification(
        {
          id: IDS[place],
          body: text,
          ios: { sound: 'default' },
          android: {
            channelId,
            sound: 'default',
            visibility,
            smallIcon: 'emblem',
            pressAction: { id: 'default' },
          },
        },
        // This kind of alarm needs no exact-alarm permission.
        {
          type: TriggerType.TIMESTAMP,
          timestamp,
          alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
        },
      );
    }
    const unused = IDS.slice(times.length);
    if (unused.length > 0) await notifee.cancelTriggerNotifications(unused);
  },

  cancelAll: () => notifee.cancelAllNotifications(),

  openSettings: () => openSettings('notifications'),
};
