import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { type ReactNode, useState } from 'react';
import DateTimePicker from 'react-native-modal-datetime-picker';

export interface TimePickerProps {
  /** HH:mm, as is the time picked. */
  time: string;
  onPick: (time: string) => void;
  onCancel: () => void;
}

export function TimePicker({
  time,
  onPick,
  onCancel,
}: TimePickerProps): ReactNode {
  // A day with no clock change, so that every time of day can be picked.
  const [date] = useState(() => parseISO(`2025-01-15T${time}`));
  return (
    <DateTimePicker
      isVisible
      isDarkModeEnabled
      mode="time"
      date={date}
      onConfirm={picked => onPick(lightFormat(picked, 'HH:mm'))}
      onCancel={onCancel}
    />
  );
}
