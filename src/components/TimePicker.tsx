import { type ReactNode, useState } from 'react';
import DateTimePicker from 'react-native-modal-datetime-picker';
import { wallClock } from '../utils/timeZone';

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
  // In UTC on both sides: after a flight, Hermes and the system disagree about her zone.
  const [date] = useState(() => new Date(`2025-01-15T${time}:00Z`));
  return (
    <DateTimePicker
      isVisible
      isDarkModeEnabled
      mode="time"
      timeZoneName="UTC"
      date={date}
      onConfirm={picked => onPick(wallClock(picked.getTime(), 0).time)}
      onCancel={onCancel}
    />
  );
}
