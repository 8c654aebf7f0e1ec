import { type ReactNode, useCallback } from 'react';
import { Button } from '../../components/Button';
import { Page } from '../../components/Page';
import { PairingSteps } from '../../features/device/PairingSteps';
import { useStoreDispatch } from '../../hooks/useStore';
import { firstPairing } from '../../store/slices';

export function FirstPairingScreen(): ReactNode {
  const dispatch = useStoreDispatch();
  const moveOn = useCallback(
    () => dispatch(firstPairing.actions.passed()),
    [dispatch],
  );
  return (
    <Page
      kicker="Step 2 of 2"
      title="Pair your trainer"
      dock={<Button kind="link" label="Pair later" onPress={moveOn} />}
    >
      <PairingSteps onPaired={moveOn} />
    </Page>
  );
}
