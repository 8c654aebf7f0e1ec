import { type ReactNode, useState } from 'react';
import { Card } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { AsyncButton } from '../../components/AsyncButton';
import { TextField } from '../../components/TextField';
import { AppText } from '../../components/AppText';
import { NICKNAME_MAX_LENGTH } from '../../constants/limits';
import { DEFAULT_PREFERENCES } from '../../constants/preferences';
import { reminderText } from '../../domain/reminderPlan';
import { ReminderRows } from '../../features/settings/ReminderRows';
import { useAppDispatch } from '../../hooks/useStore';
import { signOut } from '../../store/accountThunks';
import { finishSetup } from '../../store/userThunks';

export function SetupScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const [nickname, setNickname] = useState('');
  const [reminderTime, setReminderTime] = useState(
    DEFAULT_PREFERENCES.reminderTime,
  );
  // Only what she chose: her other phone may have set the rest meanwhile.
  const preferences = {
    ...(nickname.trim() && { nickname: nickname.trim() }),
    ...(reminderTime && { reminderTime }),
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
      <Card>
        <ReminderRows time={reminderTime} onChange={setReminderTime} />
        <AppText variant="small" color="softText">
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
