import { type ReactNode, useCallback } from 'react';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { PairingSteps } from '../../features/trainer/PairingSteps';
import { useAppDispatch } from '../../hooks/useStore';
import { firstPairing } from '../../store/slices';

export function FirstPairingScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const moveOn = useCallback(
    () => dispatch(firstPairing.actions.passed()),
    [dispatch],
  );
  return (
    <Screen
      kicker="Step 2 of 2"
      title="Pair your trainer"
      dock={<Button variant="link" label="Pair later" onPress={moveOn} />}
    >
      <PairingSteps onPaired={moveOn} />
    </Screen>
  );
}
