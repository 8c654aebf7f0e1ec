import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { HStack } from '../../components/HStack';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { TimePicker } from '../../components/TimePicker';
import { ToggleRow } from '../../components/ToggleRow';
import { Touchable } from '../../components/Touchable';
import { PLAN_RANGES } from '../../constants/limits';
import {
  activeTimes,
  type ReminderSettings,
  reminderSettings,
  withSuggestedTimes,
} from '../../domain/reminderPlan';
import { useAppSelector } from '../../hooks/useStore';
import type { Plan } from '../../types/records';
import { formatTime } from '../../utils/dateFormat';

interface Props {
  settings: ReminderSettings;
  plan: Plan | null | undefined;
  onChange: (changes: ReminderSettings) => void;
}

export function ReminderRows({ settings, plan, onChange }: Props): ReactNode {
  const firstTime = useAppSelector(
    state => state.phoneSettings.lastReminderTime,
  );
  // Its place among her times. One past the last adds a time.
  const [picking, setPicking] = useState<number | null>(null);
  const times = activeTimes(settings);
  const sessionsPerDay = plan?.sessionsPerDay ?? 1;
  const setTimes = (next: string[]): void => onChange(reminderSettings(next));
  const without = (place: number | null): string[] =>
    times.filter((_, i) => i !== place);

  function toggle(on: boolean): void {
    if (on) {
      setTimes(
        settings.reminderTimes ??
          withSuggestedTimes([firstTime], sessionsPerDay),
      );
    } else onChange({ reminderTime: null, reminderTimes: times });
  }

  function pick(time: string): void {
    setPicking(null);
    setTimes([...without(picking), time]);
  }

  return (
    <>
      <ToggleRow
        label="Daily reminder"
        on={times.length > 0}
        onChange={toggle}
      />
      {times.map((time, i) => (
        <HStack key={time}>
          <View style={styles.time}>
            <Row
              label={times.length > 1 ? `Time ${i + 1}` : 'Reminder time'}
              value={formatTime(time)}
              onPress={() => setPicking(i)}
            />
          </View>
          {times.length > 1 && (
            <Touchable
              aria-label={`Remove ${formatTime(time)}`}
              onPress={() => setTimes(without(i))}
            >
              <Icon name="trash-2" />
            </Touchable>
          )}
        </HStack>
      ))}
      {times.length > 0 && times.length < PLAN_RANGES.sessionsPerDay[1] && (
        <Row
          label="Add a time"
          hint={
            times.length < sessionsPerDay
              ? `Your plan has ${sessionsPerDay} sessions a day.`
              : undefined
          }
          mark={<Icon name="plus" color="accent" />}
          onPress={() => setPicking(times.length)}
        />
      )}
      {picking !== null && (
        <TimePicker
          time={withSuggestedTimes(times, picking + 1)[picking]}
          onPick={pick}
          onCancel={() => setPicking(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  time: { flex: 1 },
});
