import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { PublisherLinks } from '../../features/account/PublisherLinks';
import { PlanRow } from '../../features/plan/PlanRow';
import { AccountCard } from '../../features/settings/AccountCard';
import { TrainerCard } from '../../features/settings/TrainerCard';
import { RemindersCard } from '../../features/settings/RemindersCard';
import { SyncCard } from '../../features/settings/SyncCard';
import { TechnicalDetailsCard } from '../../features/settings/TechnicalDetailsCard';
import { useAppSelector } from '../../hooks/useStore';
import { selectPlan } from '../../store/selectors';

export function SettingsScreen(): ReactNode {
  const { navigate } = useNavigation();
  const plan = useAppSelector(selectPlan);
  return (
    <Screen inTabs kicker="Steady" title="Settings">
      <Card ofRows>
        <PlanRow plan={plan} onPress={() => navigate('MyPlan')} />
      </Card>
      <TrainerCard onPair={() => navigate('PairTrainer')} />
      <RemindersCard />
      <SyncCard />
      <AccountCard />
      <TechnicalDetailsCard />
      <PublisherLinks />
    </Screen>
  );
}
