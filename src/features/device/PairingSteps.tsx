import { type ReactNode, useEffect } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Explainer } from '../../components/Explainer';
import { Row } from '../../components/Row';
import { signalStrength, trainerName } from '../../domain/nearbyTrainers';
import { useStoreDispatch, useStoreValue } from '../../hooks/useStore';
import { leavePairing, pairWith, startScan } from '../../store/userCommands';
import { AccessHelp } from './AccessHelp';

const ADVICE = 'Turn the trainer on and hold it near the phone';

export function PairingSteps({
  onPaired,
}: {
  onPaired: () => void;
}): ReactNode {
  const dispatch = useStoreDispatch();
  const access = useStoreValue(state => state.access);
  const pairing = useStoreValue(state => state.pairing);

  useEffect(() => {
    dispatch(startScan());
    return () => dispatch(leavePairing());
  }, [dispatch]);

  useEffect(() => {
    if (pairing.kind === 'paired') onPaired();
  }, [pairing.kind, onPaired]);

  if (access !== 'ready') {
    return (
      <Card>
        <AccessHelp access={access} />
      </Card>
    );
  }

  const rescan = (
    <Button
      kind="plain"
      icon="refresh-cw"
      label="Rescan"
      onPress={() => dispatch(startScan())}
    />
  );
  switch (pairing.kind) {
    case 'idle':
      return null;
    case 'scanFailed':
      return (
        <Explainer
          icon="alert-circle"
          title="Could not scan"
          message={pairing.message}
        >
          {rescan}
        </Explainer>
      );
    case 'pairing':
    case 'paired':
      return (
        <Explainer
          icon="spinner"
          title={`Pairing with ${trainerName(pairing.trainer)}`}
        />
      );
    case 'pairFailed':
      return (
        <Explainer
          icon="alert-circle"
          title="Pairing failed"
          message={pairing.message}
        >
          <Button
            label="Retry"
            onPress={() => dispatch(pairWith(pairing.trainer))}
          />
          {rescan}
        </Explainer>
      );
  }

  const { found, kind } = pairing;
  if (kind === 'scanned' && found.length === 0) {
    return (
      <Explainer icon="search" title="No device found" message={ADVICE}>
        {rescan}
      </Explainer>
    );
  }
  // The list comes first, so that nothing which changes can move it under her finger.
  return (
    <>
      {found.length > 0 && (
        <Card title="Tap your trainer">
          {found.map(trainer => (
            <Row
              key={trainer.bleId}
              label={trainerName(trainer)}
              hint={`${signalStrength(trainer)} signal`}
              onPress={() => dispatch(pairWith(trainer))}
            />
          ))}
        </Card>
      )}
      {kind === 'scanned' ? (
        rescan
      ) : (
        <Explainer
          icon="spinner"
          title="Looking for trainers"
          message="This takes up to 20 seconds."
        />
      )}
    </>
  );
}
