import { type ReactNode, useState } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Row } from '../../components/Row';
import { AppText } from '../../components/AppText';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectBattery, selectDevice } from '../../store/selectors';
import { forgetDevice } from '../../store/userThunks';

export function TrainerCard({ onPair }: { onPair: () => void }): ReactNode {
  const dispatch = useAppDispatch();
  const device = useAppSelector(selectDevice);
  const battery = useAppSelector(selectBattery);
  const damagedFrames = useAppSelector(({ connection }) =>
    connection.kind === 'connected' ? connection.damagedFrames : 0,
  );
  const [forgetting, setForgetting] = useState(false);

  if (!device) {
    return (
      <Card title="Device">
        <AppText color="softText">No trainer is paired.</AppText>
        <Button
          variant="secondary"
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
      <Row label="Firmware" value={device.firmware || 'Unknown'} />
      <Row label="Serial" value={device.serial || 'Unknown'} />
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
        variant="secondary"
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
