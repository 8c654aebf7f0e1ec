import { type ReactNode, useState } from 'react';
import { Card } from '../../components/Card';
import { Page } from '../../components/Page';
import { TaskButton } from '../../components/TaskButton';
import { TextField } from '../../components/TextField';
import { Words } from '../../components/Words';
import { NICKNAME_MAX_LENGTH } from '../../constants/limits';
import { DEFAULT_PREFERENCES } from '../../constants/preferences';
import { reminderText } from '../../domain/reminderPlan';
import { ReminderRows } from '../../features/settings/ReminderRows';
import { useStoreDispatch } from '../../hooks/useStore';
import { finishSetup } from '../../store/userCommands';

export function SetupScreen(): ReactNode {
  const dispatch = useStoreDispatch();
  const [nickname, setNickname] = useState('');
  const [reminderTime, setReminderTime] = useState(
    DEFAULT_PREFERENCES.reminderTime,
  );
  const preferences = {
    ...DEFAULT_PREFERENCES,
    nickname: nickname.trim() || null,
    reminderTime,
  };
  return (
    <Page
      kicker="Step 1 of 2"
      title="Make it yours"
      dock={
        <TaskButton
          label="Continue"
          task={() => dispatch(finishSetup(preferences))}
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
        <Words look="small" color="softText">
          It will say only “{reminderText(preferences.discreetNotifications)}”.
        </Words>
      </Card>
    </Page>
  );
}
