import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { AppText } from '../../components/AppText';
import { planProgress } from '../../domain/plan/course';
import { progressLabel, weekLabel } from '../../domain/plan/planLabels';
import { sessionGist } from '../../domain/progress/sessionLabels';
import { DeletionNotice } from '../../features/account/DeletionNotice';
import { RecoveryNotice } from '../../features/history/RecoveryNotice';
import { RestoreNotice } from '../../features/history/RestoreNotice';
import { SessionSummary } from '../../features/history/SessionSummary';
import { SessionTitle } from '../../features/history/SessionTitle';
import { StrandedNotice } from '../../features/history/StrandedNotice';
import { ThisWeekCard } from '../../features/history/ThisWeekCard';
import { WrongDateNotice } from '../../features/history/WrongDateNotice';
import { ReviewNotice } from '../../features/plan/ReviewNotice';
import { ReminderTrouble } from '../../features/settings/RemindersCard';
import { ChargeHint } from '../../features/trainer/ChargeHint';
import { ConnectionChip } from '../../features/trainer/ConnectionChip';
import { useAppSelector } from '../../hooks/useStore';
import {
  selectCourse,
  selectIsRestoring,
  selectThisWeek,
  selectProfile,
  selectSessions,
  selectToday,
} from '../../store/selectors';
import { formatDay } from '../../utils/dateFormat';

export function HomeScreen(): ReactNode {
  const { navigate } = useNavigation();
  const today = useAppSelector(selectToday);
  const nickname = useAppSelector(selectProfile)?.nickname?.trim();
  const last = useAppSelector(state => selectSessions(state)[0]);

  const course = useAppSelector(selectCourse);
  const progress = planProgress(useAppSelector(selectThisWeek).days.slice(-1));
  const restoring = useAppSelector(selectIsRestoring);
  return (
    <Screen
      inTabs
      titleLines={1}
      kicker={weekLabel(course, today) ?? formatDay(today, today)}
      title={nickname ? `Hello, ${nickname}` : 'Hello'}
    >
      <ConnectionChip />
      <ChargeHint />
      <DeletionNotice />
      <RecoveryNotice />
      <RestoreNotice />
      <WrongDateNotice />
      <ReviewNotice />
      {course?.plan && (
        <AppText variant="heading">
          {progressLabel(progress)} today
          {progress.inPart > 0 && `, and ${progress.inPart} in part`}
        </AppText>
      )}

      <Button
        icon="play"
        label="Start Training"
        onPress={() => navigate('GetReady', { type: 'training' })}
      />
      <Button
        variant="secondary"
        icon="target"
        label="Self-Test"
        onPress={() => navigate('GetReady', { type: 'test' })}
      />
      {!last && !restoring && (
        <Card>
          <AppText variant="strong" centered>
            No sessions yet – start your first
          </AppText>
          <Button
            variant="link"
            icon="book-open"
            label="Learn the lift"
            onPress={() => navigate('Tabs', { screen: 'Learn' })}
          />
        </Card>
      )}
      <ThisWeekCard />
      <StrandedNotice />
      {last && (
        <Card
          title="Last session"
          onPress={() => navigate('SessionDetail', { id: last.id })}
        >
          <SessionTitle session={last} />
          <AppText>{sessionGist(last)}</AppText>
          <SessionSummary session={last} />
        </Card>
      )}
      <ReminderTrouble />
      <AppText variant="small" color="faintText" centered>
        Follow your prescriber’s plan.
      </AppText>
    </Screen>
  );
}
