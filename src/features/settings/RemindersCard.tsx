import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { TaskButton } from '../../components/TaskButton';
import { ToggleRow } from '../../components/ToggleRow';
import { useTask } from '../../components/useTask';
import { DEFAULT_PREFERENCES } from '../../constants/preferences';
import { reminderText } from '../../domain/reminderPlan';
import { useStoreDispatch, useStoreValue } from '../../hooks/useStore';
import { selectProfile } from '../../store/selectors';
import {
  openNotificationSettings,
  savePreferences,
} from '../../store/userCommands';
import type { Preferences } from '../../types/records';
import type { ReminderStatus } from '../../types/reminders';
import { ReminderRows } from './ReminderRows';

const TROUBLE: Partial<Record<ReminderStatus, string>> = {
  denied: 'Notifications are off for Steady, so your reminder cannot appear.',
  failed:
    'The phone would not schedule your reminder. Check its notification settings.',
};

export function ReminderTrouble(): ReactNode {
  const dispatch = useStoreDispatch();
  return (
    <Notice
      tone="accent"
      icon="bell-off"
      message={useStoreValue(state => TROUBLE[state.reminders] ?? null)}
    >
      <TaskButton
        kind="link"
        label="Open notification settings"
        task={() => dispatch(openNotificationSettings())}
      />
    </Notice>
  );
}

export function RemindersCard(): ReactNode {
  const dispatch = useStoreDispatch();
  const preferences = useStoreValue(selectProfile) ?? DEFAULT_PREFERENCES;
  const { error, run } = useTask();
  const save = (changes: Partial<Preferences>): unknown =>
    run(() => dispatch(savePreferences(changes)));
  return (
    <Card title="Reminders">
      <ReminderRows
        time={preferences.reminderTime}
        onChange={reminderTime => save({ reminderTime })}
      />
      <ToggleRow
        label="Discreet notifications"
        hint={`Reads “${reminderText(preferences.discreetNotifications)}”`}
        on={preferences.discreetNotifications}
        onChange={discreetNotifications => save({ discreetNotifications })}
      />
      <Notice message={error} />
      <ReminderTrouble />
    </Card>
  );
}
