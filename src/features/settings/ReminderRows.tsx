import { type ReactNode, useState } from 'react';
import { Row } from '../../components/Row';
import { TimePicker } from '../../components/TimePicker';
import { ToggleRow } from '../../components/ToggleRow';

const FIRST_TIME = '09:00';

interface Props {
  time: string | null;
  onChange: (time: string | null) => void;
}

export function ReminderRows({ time, onChange }: Props): ReactNode {
  const [picking, setPicking] = useState(false);

  function pick(picked: string): void {
    setPicking(false);
    onChange(picked);
  }

  return (
    <>
      <ToggleRow
        label="Daily reminder"
        on={time !== null}
        onChange={on => onChange(on ? FIRST_TIME : null)}
      />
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
