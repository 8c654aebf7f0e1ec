import { type ReactNode, useState } from 'react';
import { Row } from '../../components/Row';
import { TimePicker } from '../../components/TimePicker';
import { ToggleRow } from '../../components/ToggleRow';
import { useAppSelector } from '../../hooks/useStore';

interface Props {
  time: string | null;
  onChange: (time: string | null) => void;
}

export function ReminderRows({ time, onChange }: Props): ReactNode {
  const [picking, setPicking] = useState(false);

  const storedTime = useAppSelector(
    state => state.phoneSettings.lastReminderTime,
  );
  // Setup stores nothing until Continue.
  const [timeWhenOn, setTimeWhenOn] = useState<string | null>(null);

  function toggle(on: boolean): void {
    setTimeWhenOn(time);
    onChange(on ? (timeWhenOn ?? storedTime) : null);
  }

  function pick(picked: string): void {
    setPicking(false);
    onChange(picked);
  }

  return (
    <>
      <ToggleRow label="Daily reminder" on={time !== null} onChange={toggle} />
      {time !== null && (
        <Row
          label="Reminder time"
          value={time}
          onPress={() => setPicking(true)}
        />
      )}
      {time !== null && picking && (
        <TimePicker
          time={time}
          onPick={pick}
          onCancel={() => setPicking(false)}
        />
      )}
    </>
  );
}
