import { type ReactNode, useEffect } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { StatusMessage } from '../../components/StatusMessage';
import { Row } from '../../components/Row';
import { PAIRING_PROMPT_HINT } from '../../constants/labels';
import { signalStrength, trainerName } from '../../domain/nearbyTrainers';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { leavePairing, pairWith, startScan } from '../../store/userThunks';
import { AccessHelp } from './AccessHelp';

const ADVICE = 'Turn the trainer on and hold it near the phone';

export function PairingSteps({
  onPaired,
}: {
  onPaired: () => void;
}): ReactNode {
  const dispatch = useAppDispatch();
  const access = useAppSelector(state => state.access);
  const pairing = useAppSelector(state => state.pairing);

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
      variant="secondary"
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
        <StatusMessage
          icon="alert-circle"
          title="Could not scan"
          message={pairing.message}
        >
          {rescan}
        </StatusMessage>
      );
    case 'pairing':
    case 'paired':
      return (
        <StatusMessage
          icon="spinner"
          title={`Pairing with ${trainerName(pairing.trainer)}`}
          message={PAIRING_PROMPT_HINT}
        />
      );
    case 'pairFailed':
      return (
        <StatusMessage
          icon="alert-circle"
          title="Pairing failed"
          message={pairing.message}
        >
          <Button
            label="Retry"
            onPress={() => dispatch(pairWith(pairing.trainer))}
          />
          {rescan}
        </StatusMessage>
      );
  }

  const { found, kind } = pairing;
  if (kind === 'scanned' && found.length === 0) {
    return (
      <StatusMessage icon="search" title="No device found" message={ADVICE}>
        {rescan}
      </StatusMessage>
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
        <StatusMessage
          icon="spinner"
          title="Looking for trainers"
          message="This takes up to 20 seconds."
        />
      )}
    </>
  );
}
