import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ROUTINE_LABELS } from '../../constants/labels';
import { dayOf } from '../../domain/progress/calendar';
import { useFormatDay } from '../../hooks/useFormatDay';
import { spacing } from '../../theme/spacing';
import type { Session } from '../../types/records';
import { wallClock } from '../../utils/timeZone';

export function SessionTitle({
  session: { routine, localDate, startedAt },
}: {
  session: Session;
}): ReactNode {
  const day = useFormatDay()(localDate);
  // In a distant time zone the hour would belong to another date than the one shown.
  const when =
    dayOf(startedAt) === localDate
      ? `${day}, ${wallClock(startedAt).time}`
      : day;
  return (
    <View style={styles.title}>
      <AppText variant="strong">{ROUTINE_LABELS[routine]}</AppText>
      <AppText variant="small" color="softText">
        {when}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  title: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
