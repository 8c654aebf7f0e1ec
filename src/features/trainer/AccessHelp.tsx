import type { ReactNode } from 'react';
import { StatusMessage } from '../../components/StatusMessage';
import { AsyncButton } from '../../components/AsyncButton';
import { useAppDispatch } from '../../hooks/useStore';
import {
  openBluetoothSettings,
  recheckAccess,
  requestAccess,
} from '../../store/userThunks';
import type { BluetoothAccess, BluetoothProblem } from '../../types/trainer';

const PROBLEMS: Record<BluetoothProblem, { title: string; message: string }> = {
  denied: {
    title: 'Bluetooth needed to train',
    message:
      'Allow it for Steady in your phone’s settings. Android calls it Nearby devices, or Location on older phones.',
  },
  bluetoothOff: {
    title: 'Bluetooth is off',
    message: 'Turn Bluetooth on in your phone’s settings, then come back.',
  },
  locationOff: {
    title: 'Location is off',
    message:
      'This phone finds Bluetooth devices only while Location is on. Steady never looks at where you are.',
  },
  unsupported: {
    title: 'This phone has no Bluetooth',
    message:
      'To train, sign in on a phone with Bluetooth Low Energy. You can still see your history here.',
  },
};

export function AccessHelp({
  access,
}: {
  access: Exclude<BluetoothAccess, 'ready'>;
}): ReactNode {
  const dispatch = useAppDispatch();
  if (access === 'checking') {
    return <StatusMessage icon="spinner" title="Starting Bluetooth" />;
  }
  if (access === 'unasked') {
    return (
      <StatusMessage
        icon="bluetooth"
        title="Steady uses Bluetooth"
        message="It is how your trainer shows each lift on this screen. Your phone will ask you next, and may call it Nearby devices or Location."
      >
        <AsyncButton
          label="Continue"
          onPress={() => dispatch(requestAccess())}
        />
      </StatusMessage>
    );
  }
  return (
    <StatusMessage
      icon={access === 'locationOff' ? 'map-pin' : 'bluetooth'}
      {...PROBLEMS[access]}
    >
      {access !== 'unsupported' && (
        <AsyncButton
          label="Open settings"
          onPress={() => dispatch(openBluetoothSettings())}
        />
      )}
      {access === 'locationOff' && (
        <AsyncButton
          variant="secondary"
          label="Check again"
          onPress={() => dispatch(recheckAccess())}
        />
      )}
    </StatusMessage>
  );
}
