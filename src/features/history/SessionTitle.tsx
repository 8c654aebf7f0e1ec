import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ROUTINE_LABELS } from '../../constants/labels';
import { useAppSelector } from '../../hooks/useStore';
import { selectToday } from '../../store/selectors';
import { spacing } from '../../theme/spacing';
import type { SessionOverview } from '../../types/records';
import { formatSessionTime } from '../../utils/dateFormat';

export function SessionTitle({
  session,
}: {
  session: SessionOverview;
}): ReactNode {
  const today = useAppSelector(selectToday);
  return (
    <View style={styles.title}>
      <AppText variant="strong">{ROUTINE_LABELS[session.routine]}</AppText>
      <AppText variant="small" color="softText">
        {formatSessionTime(session, today)}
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
