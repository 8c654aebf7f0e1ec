import { type ReactNode, useCallback } from 'react';
import { Platform } from 'react-native';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { PairingSteps } from '../../features/trainer/PairingSteps';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { firstPairing } from '../../store/slices';

export function FirstPairingScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const moveOn = useCallback(
    () => dispatch(firstPairing.actions.passed()),
    [dispatch],
  );
  // App Review refuses a way to put the system's prompt off.
  const mustAskFirst = useAppSelector(
    ({ access }) =>
      Platform.OS === 'ios' && ['checking', 'unasked'].includes(access),
  );
  return (
    <Screen
      kicker="Step 2 of 2"
      title="Pair your trainer"
      dock={
        !mustAskFirst && (
          <Button variant="link" label="Pair later" onPress={moveOn} />
        )
      }
    >
      <PairingSteps onPaired={moveOn} />
    </Screen>
  );
}
