import { type CSSProperties, type ReactNode, useState } from 'react';
import { radius } from '../theme/radius';
import { spacing } from '../theme/spacing';
import { typography } from '../theme/typography';
import { Button } from './Button';
import { Sheet } from './Sheet';
import type { TimePickerProps } from './TimePicker';

export function TimePicker({
  time,
  onPick,
  onCancel,
}: TimePickerProps): ReactNode {
  const [typed, setTyped] = useState(time);
  return (
    <Sheet label="Pick a time" onClose={onCancel}>
      <input
        type="time"
        aria-label="Time of day"
        value={typed}
        onChange={event => setTyped(event.target.value)}
        style={inputStyle}
      />
      <Button label="Confirm" disabled={!typed} onPress={() => onPick(typed)} />
      <Button variant="secondary" label="Cancel" onPress={onCancel} />
    </Sheet>
  );
}

const { fontFamily, fontSize } = typography.heading;
const inputStyle: CSSProperties = {
  fontFamily,
  fontSize,
  padding: spacing.md,
  border: 0,
  borderRadius: radius.control,
};
