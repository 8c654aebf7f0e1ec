import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Divider } from '../../components/Divider';
import { HStack } from '../../components/HStack';
import { mondayOf } from '../../domain/progress/calendar';
import { countLabel } from '../../domain/progress/sessionLabels';
import { useAppSelector } from '../../hooks/useStore';
import { selectToday } from '../../store/selectors';
import { radius } from '../../theme/radius';
import { spacing } from '../../theme/spacing';
import type { SessionOverview } from '../../types/records';
import { formatShortDay } from '../../utils/dateFormat';
import { SessionRow } from './SessionRow';

interface Props {
  /** Latest day first. */
  sessions: readonly SessionOverview[];
  index: number;
  onOpen: (id: string) => void;
  onDelete: (session: SessionOverview) => void;
}

/** A row works out its own week, so that a long history opens as fast as a short one. */
export const SessionListItem = memo(
  ({ sessions, index, ...actions }: Props): ReactNode => {
    const today = useAppSelector(selectToday);
    const monday = mondayOf(sessions[index].localDate);
    const isInWeek = (i: number): boolean =>
      i in sessions && mondayOf(sessions[i].localDate) === monday;
    let end = index + 1;
    while (isInWeek(end)) end++;
    const [isFirst, isLast] = [!isInWeek(index - 1), end === index + 1];
    return (
      <>
        {isFirst && (
          <HStack style={styles.week}>
            <AppText variant="strong" role="heading" fill>
              {monday === mondayOf(today)
                ? 'This week'
                : `Week of ${formatShortDay(monday, today)}`}
            </AppText>
            <AppText color="softText">
              {countLabel(sessions.slice(index, end))}
            </AppText>
          </HStack>
        )}
        <View
          style={[styles.row, isFirst && styles.first, isLast && styles.last]}
        >
          {!isFirst && <Divider />}
          <SessionRow session={sessions[index]} {...actions} />
        </View>
      </>
    );
  },
);

const styles = StyleSheet.create({
  row: { overflow: 'hidden' },
  first: {
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  last: {
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  week: { paddingTop: spacing.md, paddingBottom: spacing.sm },
});
