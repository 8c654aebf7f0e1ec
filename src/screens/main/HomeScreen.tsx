import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Figures } from '../../components/Figures';
import { Page } from '../../components/Page';
import { Words } from '../../components/Words';
import { ConnectionChip } from '../../features/device/ConnectionChip';
import { RecoveryNotice } from '../../features/history/RecoveryNotice';
import { RestoreNotice } from '../../features/history/RestoreNotice';
import { SessionSummary } from '../../features/history/SessionSummary';
import { SessionTitle } from '../../features/history/SessionTitle';
import { ReminderTrouble } from '../../features/settings/RemindersCard';
import { useStoreValue } from '../../hooks/useStore';
import {
  selectDaysUntilTest,
  selectIsRestoring,
  selectProfile,
  selectSessions,
  selectToday,
  selectWeekCount,
} from '../../store/selectors';
import { dayInWords } from '../../utils/dateWords';
import { counted } from '../../utils/figures';

export function HomeScreen(): ReactNode {
  const { navigate } = useNavigation();
  const today = useStoreValue(selectToday);
  const nickname = useStoreValue(selectProfile)?.nickname;
  const last = useStoreValue(state => selectSessions(state)[0]);
  const weekCount = useStoreValue(selectWeekCount);
  const daysUntilTest = useStoreValue(selectDaysUntilTest);
  const restoring = useStoreValue(selectIsRestoring);
  return (
    <Page
      inTabs
      kicker={dayInWords(today, today)}
      title={nickname ? `Hello, ${nickname}` : 'Hello'}
    >
      <ConnectionChip />
      <RecoveryNotice />
      <RestoreNotice />
      <Card>
        <Figures
          values={{
            'Sessions this week': String(weekCount),
            'Next Self-Test': daysUntilTest
              ? `In ${counted(daysUntilTest, 'day')}`
              : 'Due now',
          }}
        />
      </Card>
      <Button
        icon="play"
        label="Start Training"
        onPress={() => navigate('GetReady', { type: 'training' })}
      />
      <Button
        kind="plain"
        icon="target"
        label="Self-Test"
        onPress={() => navigate('GetReady', { type: 'test' })}
      />
      {last && (
        <Card
          title="Last session"
          onPress={() => navigate('SessionDetail', { id: last.id })}
        >
          <SessionTitle session={last} />
          <SessionSummary session={last} />
        </Card>
      )}
      {!last && !restoring && (
        <Card>
          <Words look="strong" centred>
            No sessions yet – start your first
          </Words>
          <Button
            kind="link"
            icon="book-open"
            label="Learn the lift"
            onPress={() => navigate('Tabs', { screen: 'Learn' })}
          />
        </Card>
      )}
      <ReminderTrouble />
      <Words look="small" color="faintText" centred>
        Follow your prescriber’s plan.
      </Words>
    </Page>
  );
}
