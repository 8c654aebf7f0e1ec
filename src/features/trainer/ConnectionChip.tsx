import type { ReactNode } from 'react';
import { Tag } from '../../components/Tag';
import { batteryVerdict } from '../../domain/battery';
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

const BATTERY_MARKS = {
  fine: { icon: 'bluetooth', color: 'good', text: '' },
  warn: { icon: 'battery', color: 'accent', text: 'battery low, ' },
  block: { icon: 'battery-charging', color: 'bad', text: 'battery too low, ' },
} as const;

function selectLabel(state: RootState): string {
  if (!selectDevice(state)) return 'No trainer paired';
  return LABELS[
    state.access === 'ready' ? state.connection.kind : state.access
  ];
}

export function ConnectionChip(): ReactNode {
  const label = useAppSelector(selectLabel);
  const battery = useAppSelector(selectBattery);
  if (battery === null) return <Tag icon="bluetooth" label={label} />;
  const { text, ...mark } = BATTERY_MARKS[batteryVerdict(battery)];
  return <Tag {...mark} label={`${label} · ${text}${battery}%`} />;
}
