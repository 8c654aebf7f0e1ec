import type { ReactNode } from 'react';
import { Across } from '../../components/Across';
import { Pill } from '../../components/Pill';
import { useStoreValue } from '../../hooks/useStore';
import { selectBattery, selectDevice } from '../../store/selectors';
import type { StoreState } from '../../store/slices';
import type { Connection, RadioAccess } from '../../types/trainer';

const WORDS: Record<
  Exclude<RadioAccess, 'ready'> | Connection['kind'],
  string
> = {
  checking: 'Connecting…',
  unasked: 'Bluetooth not allowed yet',
  denied: 'Bluetooth not allowed',
  radioOff: 'Bluetooth is off',
  locationOff: 'Location is off',
  unsupported: 'No Bluetooth',
  idle: 'Not connected',
  failed: 'Not connected',
  connecting: 'Connecting…',
  searching: 'Connecting…',
  connected: 'Connected',
};

function selectWords(state: StoreState): string {
  if (!selectDevice(state)) return 'No trainer paired';
  return WORDS[state.access === 'ready' ? state.connection.kind : state.access];
}

export function ConnectionChip(): ReactNode {
  const words = useStoreValue(selectWords);
  const battery = useStoreValue(selectBattery);
  return (
    <Across>
      {battery === null ? (
        <Pill icon="bluetooth" label={words} />
      ) : (
        <Pill
          icon="bluetooth"
          color="good"
          label={`${words} · battery ${battery}%`}
        />
      )}
    </Across>
  );
}
