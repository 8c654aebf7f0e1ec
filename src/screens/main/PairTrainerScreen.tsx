import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';
import { PairingSteps } from '../../features/trainer/PairingSteps';
import type { AppScreenProps } from '../../types/routes';

export function PairTrainerScreen({
  navigation,
}: AppScreenProps<'PairTrainer'>): ReactNode {
  return (
    <Screen title="Pair your trainer" onBack={navigation.goBack}>
      <PairingSteps onPaired={navigation.goBack} />
    </Screen>
  );
}
