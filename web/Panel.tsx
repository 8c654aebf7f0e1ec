import type { ReactNode } from 'react';
import { useAsyncAction } from '../src/components/useAsyncAction';
import type { UserServices } from '../src/services/userServices';
import type { Observable } from '../src/utils/observable';
import {
  Checkbox,
  Slider,
  useArrowKeysToLift,
  useObserved,
} from './panelControls';
import { lastAnnouncement, scheduledReminders } from './previewHost';
import { connectionsRefused, scansStarted, trainer } from './previewTrainer';
import { loadSampleHistory } from './sampleHistory';
import { flip, type Switches, switches } from './switches';

const SCRIPTS: [Switches['script'], string][] = [
  ['good', 'Good'],
  ['lifelike', 'Lifelike'],
  ['beginner', 'Beginner'],
  ['mistakes', 'Mistakes'],
  ['bearingDown', 'Bearing down'],
  ['weak', 'Weak'],
  ['short', 'Short'],
  ['still', 'Still'],
];

function Announcement(): ReactNode {
  return <p aria-live="assertive">{useObserved(lastAnnouncement)}</p>;
}

export function Panel({
  user,
  warning,
}: {
  user: Observable<UserServices | null>;
  warning?: string;
}): ReactNode {
  const chosen = useObserved(switches).script;
  const reminders = useObserved(scheduledReminders);
  const records = useObserved(user)?.records;
  const { busy, error, run } = useAsyncAction();
  useArrowKeysToLift();
  return (
    <>
      <fieldset>
        <legend>Stand-in script</legend>
        {SCRIPTS.map(([script, name]) => (
          <label key={script}>
            <input
              type="radio"
              name="script"
              checked={script === chosen}
              onChange={() => flip({ script })}
            />
            {name}
          </label>
        ))}
        <Slider name="strengthDeg" label="Strength" max={20} unit="°" />
        <p>
          To move it yourself, choose Still, then hold ↑ to lift or ↓ to bear
          down.
        </p>
      </fieldset>
      <fieldset>
        <legend>Stand-in trainer</legend>
        <Slider name="battery" label="Battery" max={100} unit="%" />
        <Checkbox name="switchedOn" label="Switched on" />
        <Checkbox name="patchy" label="Patchy signal" />
        <Checkbox name="stranger" label="A stranger’s trainer nearby" />
        <Checkbox name="advertising" label="Advertising" />
        <button onClick={() => trainer.stopFor(10_000)}>Stop for 10 s</button>
        <p>
          Scans started: {useObserved(scansStarted)}. Connections refused:{' '}
          {useObserved(connectionsRefused)}.
        </p>
      </fieldset>
      <fieldset>
        <legend>Phone</legend>
        <Checkbox name="bluetoothOn" label="Bluetooth on" />
        <Checkbox name="airplane" label="Airplane mode" />
        <Checkbox name="bluetoothDenied" label="Deny Bluetooth" />
        <Checkbox name="notificationsDenied" label="Deny notifications" />
        <Checkbox name="storageFull" label="Storage full" />
        <Checkbox name="storageUnreadable" label="Storage unreadable" />
        {reminders && (
          <p>
            Next reminder: “{reminders.text}”,{' '}
            {new Date(reminders.times[0]).toLocaleString()}
          </p>
        )}
      </fieldset>
      <fieldset>
        <legend>Account</legend>
        {[3, 12, 26].map(weeks => (
          <button
            key={weeks}
            disabled={!records || busy}
            onClick={() =>
              records &&
              run(() =>
                loadSampleHistory(records, weeks, switches.get().historyDeg),
              )
            }
          >
            Load {weeks} weeks of sample history
          </button>
        ))}
        <Slider name="historyDeg" label="Her first lifts" max={20} unit="°" />
        <p>
          {error ??
            warning ??
            'Any made-up email will do: accounts live in the local emulator.'}
        </p>
      </fieldset>
      <Announcement />
    </>
  );
}
