import { type ReactNode, useState } from 'react';
import { Card } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { AsyncButton } from '../../components/AsyncButton';
import { TextField } from '../../components/TextField';
import { AppText } from '../../components/AppText';
import { NICKNAME_MAX_LENGTH } from '../../constants/limits';
import { DEFAULT_PREFERENCES } from '../../constants/preferences';
import { withPlan } from '../../domain/plan/course';
import { reminderSettings, reminderText } from '../../domain/reminderPlan';
import { PlanRow } from '../../features/plan/PlanRow';
import { ReminderRows } from '../../features/settings/ReminderRows';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { signOut } from '../../store/accountThunks';
import { selectToday } from '../../store/selectors';
import { finishSetup } from '../../store/userThunks';
import type { AppScreenProps } from '../../types/routes';

export function SetupScreen({
  navigation,
  route,
}: AppScreenProps<'Setup'>): ReactNode {
  const dispatch = useAppDispatch();
  const [nickname, setNickname] = useState('');
  const [reminders, setReminders] = useState(reminderSettings([]));
  const today = useAppSelector(selectToday);
  const plan = route.params?.plan;
  // Only what she chose: her other phone may have set the rest meanwhile.
  const preferences = {
    ...(nickname.trim() && { nickname: nickname.trim() }),
    ...(reminders.reminderTime && reminders),
    ...(plan && { course: withPlan(undefined, plan, today) }),
  };
  return (
    <Screen
      kicker="Step 1 of 2"
      title="Make it yours"
      dock={
        <AsyncButton
          label="Continue"
          onPress={() => dispatch(finishSetup(preferences))}
        />
      }
    >
      <TextField
        label="Nickname"
        hint="Optional"
        placeholder="What shall we call you?"
        autoCorrect={false}
        maxLength={NICKNAME_MAX_LENGTH}
        value={nickname}
        onChangeText={setNickname}
      />
      <Card ofRows>
        <PlanRow
          plan={plan}
          onPress={() => navigation.navigate('FirstPlan', { plan })}
        />
      </Card>
      <Card>
        <ReminderRows
          settings={reminders}
          plan={plan}
          onChange={changes => setReminders({ ...reminders, ...changes })}
        />
        <AppText color="softText">
          It will say only “
          {reminderText(DEFAULT_PREFERENCES.discreetNotifications)}”.
        </AppText>
      </Card>
      <AsyncButton
        variant="link"
        label="Sign out"
        onPress={() => dispatch(signOut())}
      />
    </Screen>
  );
}
