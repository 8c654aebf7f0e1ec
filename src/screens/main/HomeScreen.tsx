import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';
import { AppText } from '../../components/AppText';
import { weekLabel } from '../../domain/plan/planLabels';
import { DeletionNotice } from '../../features/account/DeletionNotice';
import { RecoveryNotice } from '../../features/history/RecoveryNotice';
import { RestoreNotice } from '../../features/history/RestoreNotice';
import { StrandedNotice } from '../../features/history/StrandedNotice';
import { NextSteps } from '../../features/home/NextSteps';
import { ThisWeekCard } from '../../features/home/ThisWeekCard';
import { TodayCard } from '../../features/home/TodayCard';
import { WrongDateNotice } from '../../features/history/WrongDateNotice';
import { ReviewNotice } from '../../features/plan/ReviewNotice';
import { ReminderTrouble } from '../../features/settings/RemindersCard';
import { ChargeHint } from '../../features/trainer/ChargeHint';
import { ConnectionChip } from '../../features/trainer/ConnectionChip';
import { useAppSelector } from '../../hooks/useStore';
import { selectCourse, selectToday } from '../../store/selectors';
import { formatDay } from '../../utils/dateFormat';

export function HomeScreen(): ReactNode {
  const { navigate } = useNavigation();
  const today = useAppSelector(selectToday);
  const course = useAppSelector(selectCourse);
  return (
    <Screen
      inTabs
      kicker={weekLabel(course, today) ?? formatDay(today, today)}
      title="Today"
      action={<ConnectionChip />}
    >
      <DeletionNotice />
      <RecoveryNotice />
      <RestoreNotice />
      <WrongDateNotice />
      <TodayCard onStart={() => navigate('GetReady', { type: 'training' })} />
      <ChargeHint />
      <ReviewNotice />
      <ThisWeekCard />
      <NextSteps />
      <StrandedNotice />
      <ReminderTrouble />
      <AppText color="softText" centered>
        Follow your prescriber’s plan.
      </AppText>
    </Screen>
  );
}
