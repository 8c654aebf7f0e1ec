import { lightFormat } from 'date-fns/lightFormat';
import { type ReactNode, useState } from 'react';
import DateTimePicker from 'react-native-modal-datetime-picker';
import { atTimeOfDay } from '../domain/reminderPlan';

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
  const [date] = useState(() => atTimeOfDay(new Date(2025, 0, 15), time));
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
