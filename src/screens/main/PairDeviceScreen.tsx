import type { ReactNode } from 'react';
import { Page } from '../../components/Page';
import { PairingSteps } from '../../features/device/PairingSteps';
import type { StackProps } from '../../types/routes';

export function PairDeviceScreen({
  navigation,
}: StackProps<'PairDevice'>): ReactNode {
  return (
    <Page title="Pair your trainer" onBack={navigation.goBack}>
      <PairingSteps onPaired={navigation.goBack} />
    </Page>
  );
}
