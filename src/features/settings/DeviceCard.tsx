import { type ReactNode, useState } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Row } from '../../components/Row';
import { Words } from '../../components/Words';
import { useStoreDispatch, useStoreValue } from '../../hooks/useStore';
import { selectBattery, selectDevice } from '../../store/selectors';
import { forgetDevice } from '../../store/userCommands';

export function DeviceCard({ onPair }: { onPair: () => void }): ReactNode {
  const dispatch = useStoreDispatch();
  const device = useStoreValue(selectDevice);
  const battery = useStoreValue(selectBattery);
  const damagedFrames = useStoreValue(({ connection }) =>
    connection.kind === 'connected' ? connection.damagedFrames : 0,
  );
  const [forgetting, setForgetting] = useState(false);

  if (!device) {
    return (
      <Card title="Device">
        <Words color="softText">No trainer is paired.</Words>
        <Button
          kind="plain"
          icon="bluetooth"
          label="Pair trainer"
          onPress={onPair}
        />
      </Card>
    );
  }
  return (
    <Card title="Device">
      <Row label="Name" value={device.name} />
      <Row label="Firmware" value={device.firmware} />
      <Row
        label="Battery"
        value={
          battery === null
            ? `${device.lastBattery}% when last seen`
            : `${battery}%`
        }
      />
      {damagedFrames > 0 && (
        <Row label="Damaged readings" value={`${damagedFrames} ignored`} />
      )}
      <Button
        kind="plain"
        label="Forget device"
        onPress={() => setForgetting(true)}
      />
      {forgetting && (
        <ConfirmSheet
          question="Forget this trainer?"
          consequence="Your sessions stay. You will need to pair a trainer before the next one."
          confirmLabel="Forget trainer"
          onConfirm={() => dispatch(forgetDevice())}
          onClose={() => setForgetting(false)}
        />
      )}
    </Card>
  );
}
