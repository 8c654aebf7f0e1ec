import type { ReactNode } from 'react';
import { HStack } from '../../components/HStack';
import { Pill } from '../../components/Pill';
import { useAppSelector } from '../../hooks/useStore';
import { selectBattery, selectDevice } from '../../store/selectors';
import type { RootState } from '../../store/slices';
import type { Connection, BluetoothAccess } from '../../types/trainer';

const LABELS: Record<
  Exclude<BluetoothAccess, 'ready'> | Connection['kind'],
  string
> = {
  checking: 'Connecting…',
  unasked: 'Bluetooth not allowed yet',
  denied: 'Bluetooth not allowed',
  bluetoothOff: 'Bluetooth is off',
  locationOff: 'Location is off',
  unsupported: 'No Bluetooth',
  idle: 'Not connected',
  failed: 'Not connected',
  connecting: 'Connecting…',
  searching: 'Connecting…',
  connected: 'Connected',
};

function selectLabel(state: RootState): string {
  if (!selectDevice(state)) return 'No trainer paired';
  return LABELS[
    state.access === 'ready' ? state.connection.kind : state.access
  ];
}

export function ConnectionChip(): ReactNode {
  const label = useAppSelector(selectLabel);
  const battery = useAppSelector(selectBattery);
  return (
    <HStack>
      {battery === null ? (
        <Pill icon="bluetooth" label={label} />
      ) : (
        <Pill
          icon="bluetooth"
          color="good"
          label={`${label} · battery ${battery}%`}
        />
      )}
    </HStack>
  );
}
