import { type ReactNode, useEffect } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Explainer } from '../../components/Explainer';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { batteryVerdict } from '../../domain/battery';
import { useStoreDispatch, useStoreValue } from '../../hooks/useStore';
import { selectBattery, selectDevice } from '../../store/selectors';
import { connectTrainer } from '../../store/userCommands';
import { AccessHelp } from '../device/AccessHelp';
import { Reconnect } from '../device/Reconnect';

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
  const dispatch = useStoreDispatch();
  const access = useStoreValue(state => state.access);
  const paired = useStoreValue(selectDevice) !== null;
  const battery = useStoreValue(selectBattery);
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
      <Explainer
        icon="bluetooth"
        title="Pair your trainer first"
        message="You only need to do it once."
      >
        <Button label="Pair trainer" onPress={onPair} />
      </Explainer>
    );
  }
  if (verdict === 'block') {
    return (
      <Explainer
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
          <Button kind="plain" label="Not now" onPress={onGiveUp} />
        </Sheet>
      )}
    </>
  );
}
