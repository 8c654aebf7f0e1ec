import { type ReactNode, useMemo, useState } from 'react';
import {
  FlatList,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { Chips } from '../../components/Chips';
import { AppText } from '../../components/AppText';
import { mondayOf } from '../../domain/progress/calendar';
import { inCalendarOrder } from '../../domain/progress/periods';
import { useAppSelector } from '../../hooks/useStore';
import {
  selectSessions,
  selectTests,
  selectToday,
} from '../../store/selectors';
import { spacing } from '../../theme/spacing';
import type { SessionOverview, SessionType } from '../../types/records';
import { formatDay } from '../../utils/dateFormat';
import { TestTrend } from '../charts/TestTrend';
import { DeleteSessionSheet } from './DeleteSessionSheet';
import { RestoreNotice } from './RestoreNotice';
import { SessionRow } from './SessionRow';

const FILTERS = [
  [null, 'All'],
  ['training', 'Training'],
  ['test', 'Test'],
] as const;

interface Props {
  contentStyle: StyleProp<ViewStyle>;
  onOpen: (id: string) => void;
}

export function SessionList({ contentStyle, onOpen }: Props): ReactNode {
  const sessions = useAppSelector(selectSessions);
  const tests = useAppSelector(selectTests);
  const today = useAppSelector(selectToday);
  const [type, setType] = useState<SessionType | null>(null);
  const [deleting, setDeleting] = useState<SessionOverview | null>(null);
  const shown = useMemo(
    () =>
      inCalendarOrder(
        sessions.filter(session => !type || session.type === type),
      ),
    [sessions, type],
  );

  // Worked out for the rows on screen alone, so that a long history opens as fast as a short one.
  function weekHeading(index: number): ReactNode {
    const monday = mondayOf(shown[index].localDate);
    if (index > 0 && mondayOf(shown[index - 1].localDate) === monday) {
      return null;
    }
    return (
      <AppText
        variant="kicker"
        color="softText"
        role="heading"
        style={styles.week}
      >
        {monday === mondayOf(today)
          ? 'This week'
          : `Week of ${formatDay(monday, today)}`}
      </AppText>
    );
  }

  return (
    <>
      <FlatList
        data={shown}
        initialNumToRender={2}
        // A tap has to wait for the batch that is being built.
        maxToRenderPerBatch={3}
        windowSize={5}
        contentContainerStyle={[contentStyle, styles.list]}
        ListHeaderComponent={
          <View style={styles.top}>
            <RestoreNotice />
            <TestTrend tests={tests} />
            <Chips
              label="Show"
              options={FILTERS}
              chosen={type}
              onChoose={setType}
            />
          </View>
        }
        ListEmptyComponent={
          <AppText color="softText" centered style={styles.week}>
            No sessions of this kind yet. Start one from Home.
          </AppText>
        }
        renderItem={({ item, index }) => (
          <View style={styles.item}>
            {weekHeading(index)}
            <SessionRow session={item} onOpen={onOpen} onDelete={setDeleting} />
          </View>
        )}
      />
      {deleting !== null && (
        <DeleteSessionSheet
          session={deleting}
          onClose={() => setDeleting(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // A virtual list cannot allow for a gap between rows that it has not drawn.
  list: { gap: 0 },
  top: { gap: spacing.md },
  item: { paddingTop: spacing.sm },
  week: { paddingTop: spacing.md, paddingBottom: spacing.sm },
});
