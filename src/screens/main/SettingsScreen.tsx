import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Page } from '../../components/Page';
import { AccountCard } from '../../features/settings/AccountCard';
import { DeviceCard } from '../../features/settings/DeviceCard';
import { RemindersCard } from '../../features/settings/RemindersCard';
import { SyncCard } from '../../features/settings/SyncCard';

export function SettingsScreen(): ReactNode {
  const { navigate } = useNavigation();
  return (
    <Page inTabs kicker="Steady" title="Settings">
      <DeviceCard onPair={() => navigate('PairDevice')} />
      <RemindersCard />
      <SyncCard />
      <AccountCard />
    </Page>
  );
}
