import type { ReactNode } from 'react';
import { Explainer } from '../../components/Explainer';
import { TaskButton } from '../../components/TaskButton';
import { useStoreDispatch } from '../../hooks/useStore';
import {
  openRadioSettings,
  recheckAccess,
  requestAccess,
} from '../../store/userCommands';
import type { RadioAccess, RadioProblem } from '../../types/trainer';

const PROBLEMS: Record<RadioProblem, { title: string; message: string }> = {
  denied: {
    title: 'Bluetooth needed to train',
    message:
      'Allow it for Steady in your phone’s settings. Android calls it Nearby devices, or Location on older phones.',
  },
  radioOff: {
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
  access: Exclude<RadioAccess, 'ready'>;
}): ReactNode {
  const dispatch = useStoreDispatch();
  if (access === 'checking') {
    return <Explainer icon="spinner" title="Starting Bluetooth" />;
  }
  if (access === 'unasked') {
    return (
      <Explainer
        icon="bluetooth"
        title="Steady uses Bluetooth"
        message="It is how your trainer shows each lift on this screen. Your phone will ask you next, and may call it Nearby devices or Location."
      >
        <TaskButton
          label="Allow Bluetooth"
          task={() => dispatch(requestAccess())}
        />
      </Explainer>
    );
  }
  return (
    <Explainer
      icon={access === 'locationOff' ? 'map-pin' : 'bluetooth'}
      {...PROBLEMS[access]}
    >
      {access !== 'unsupported' && (
        <TaskButton
          label="Open settings"
          task={() => dispatch(openRadioSettings())}
        />
      )}
      {access === 'locationOff' && (
        <TaskButton
          kind="plain"
          label="Check again"
          task={() => dispatch(recheckAccess())}
        />
      )}
    </Explainer>
  );
}
