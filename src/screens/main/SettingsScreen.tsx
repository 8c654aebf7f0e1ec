import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';
import { PublisherLinks } from '../../features/account/PublisherLinks';
import { AccountCard } from '../../features/settings/AccountCard';
import { CourseCard } from '../../features/settings/CourseCard';
import { TrainerCard } from '../../features/settings/TrainerCard';
import { RemindersCard } from '../../features/settings/RemindersCard';
import { SyncCard } from '../../features/settings/SyncCard';
import { TechnicalDetailsCard } from '../../features/settings/TechnicalDetailsCard';

export function SettingsScreen(): ReactNode {
  const { navigate } = useNavigation();
  return (
    <Screen inTabs kicker="Steady" title="Settings">
      <CourseCard onEditPlan={() => navigate('MyPlan')} />
      <TrainerCard onPair={() => navigate('PairTrainer')} />
      <RemindersCard />
      <SyncCard />
      <AccountCard />
      <TechnicalDetailsCard />
      <PublisherLinks />
    </Screen>
  );
}
