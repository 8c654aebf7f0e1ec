import { type ReactNode, useEffect } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { StatusMessage } from '../../components/StatusMessage';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { batteryVerdict } from '../../domain/battery';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectBattery, selectDevice } from '../../store/selectors';
import { connectTrainer } from '../../store/userThunks';
import { AccessHelp } from '../trainer/AccessHelp';
import { Reconnect } from '../trainer/Reconnect';

interface Props {
  mayInterrupt: boolean;
  onPair: () => void;
  onGiveUp: () => void;
  children: ReactNode;
}

/** Shows whatever keeps a session from starting, or else its children. */
export function TrainerGate({
  mayInterrupt,
  onPair,
  onGiveUp,
  children,
}: Props): ReactNode {
  const dispatch = useAppDispatch();
  const access = useAppSelector(state => state.access);
  const paired = useAppSelector(selectDevice) !== null;
  const battery = useAppSelector(selectBattery);
  const verdict = battery === null ? null : batteryVerdict(battery);

  useEffect(() => {
    if (access === 'ready' && paired) dispatch(connectTrainer());
  }, [access, paired, dispatch]);

  if (access !== 'ready') {
    return (
      <Card>
        <AccessHelp access={access} />
      </Card>
    );
  }
  if (!paired) {
    return (
      <StatusMessage
        icon="bluetooth"
        title="Pair your trainer first"
        message="You only need to do it once."
      >
        <Button label="Pair trainer" onPress={onPair} />
      </StatusMessage>
    );
  }
  if (verdict === 'block') {
    return (
      <StatusMessage
        icon="battery-charging"
        title="Charge your trainer"
        message={`Its battery is at ${battery}%, too low for a session.`}
      />
    );
  }
  return (
    <>
      {verdict === 'warn' && (
        <Notice
          tone="accent"
          icon="battery"
          message={`Battery low: ${battery}%. Charge your trainer after this session.`}
        />
      )}
      {children}
      {battery === null && mayInterrupt && (
        <Sheet label="Reconnect" onClose={onGiveUp}>
          <Reconnect />
          <Button
            variant="secondary"
            label="Pair another trainer"
            onPress={onPair}
          />
          <Button variant="secondary" label="Not now" onPress={onGiveUp} />
        </Sheet>
      )}
    </>
  );
}
