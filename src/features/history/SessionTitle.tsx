import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Words } from '../../components/Words';
import { ROUTINE_NAMES } from '../../constants/words';
import { dayOf } from '../../domain/progress/calendar';
import { useDayInWords } from '../../hooks/useDayInWords';
import { spacing } from '../../theme/spacing';
import type { Session } from '../../types/records';
import { timeInWords } from '../../utils/dateWords';

export function SessionTitle({
  session: { routine, localDate, startedAt },
}: {
  session: Session;
}): ReactNode {
  const day = useDayInWords()(localDate);
  // In a distant time zone the hour would belong to another date than the one shown.
  const when =
    dayOf(startedAt) === localDate ? `${day}, ${timeInWords(startedAt)}` : day;
  return (
    <View style={styles.title}>
      <Words look="strong">{ROUTINE_NAMES[routine]}</Words>
      <Words look="small" color="softText">
        {when}
      </Words>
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
