import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { AsyncButton } from '../../components/AsyncButton';
import { Row } from '../../components/Row';
import { ToggleRow } from '../../components/ToggleRow';
import { useAsyncAction } from '../../components/useAsyncAction';
import { DEFAULT_PREFERENCES } from '../../constants/preferences';
import { reminderText } from '../../domain/reminderPlan';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectProfile, selectToday } from '../../store/selectors';
import {
  openNotificationSettings,
  savePreferences,
} from '../../store/userThunks';
import type { Preferences } from '../../types/records';
import type { ReminderStatus } from '../../types/reminders';
import { formatMoment } from '../../utils/dateFormat';
import { ReminderRows } from './ReminderRows';

const TROUBLE: Partial<Record<ReminderStatus, string>> = {
  denied: 'Notifications are off for Steady, so your reminder cannot appear.',
  failed:
    'The phone would not schedule your reminder. Check its notification settings.',
};

export function ReminderTrouble(): ReactNode {
  const dispatch = useAppDispatch();
  return (
    <Notice
      tone="accent"
      icon="bell-off"
      message={useAppSelector(state => TROUBLE[state.reminders] ?? null)}
    >
      <AsyncButton
        variant="link"
        label="Open notification settings"
        onPress={() => dispatch(openNotificationSettings())}
      />
    </Notice>
  );
}

export function RemindersCard(): ReactNode {
  const dispatch = useAppDispatch();
  const preferences = useAppSelector(selectProfile) ?? DEFAULT_PREFERENCES;
  const nextAt = useAppSelector(state => state.nextReminderAt);
  const today = useAppSelector(selectToday);
  const { error, run } = useAsyncAction();
  const save = (changes: Partial<Preferences>): unknown =>
    run(() => dispatch(savePreferences(changes)));
  return (
    <Card title="Reminders">
      <ReminderRows
        settings={preferences}
        plan={preferences.course?.plan}
        onChange={save}
      />
      {nextAt !== null && (
        <Row label="Next reminder" value={formatMoment(nextAt, today)} />
      )}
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
