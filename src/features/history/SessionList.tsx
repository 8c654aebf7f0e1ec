import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import {
  FlatList,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { Chips } from '../../components/Chips';
import { AppText } from '../../components/AppText';
import { Divider } from '../../components/Divider';
import { HStack } from '../../components/HStack';
import { daysAfter, mondayOf } from '../../domain/progress/calendar';
import {
  inCalendarOrder,
  sessionsBetween,
} from '../../domain/progress/periods';
import { countLabel } from '../../domain/progress/sessionLabels';
import { useAppSelector } from '../../hooks/useStore';
import { selectSessions, selectToday } from '../../store/selectors';
import { radius } from '../../theme/radius';
import { spacing } from '../../theme/spacing';
import type { SessionOverview, SessionType } from '../../types/records';
import { formatShortDay } from '../../utils/dateFormat';
import { DeleteSessionSheet } from './DeleteSessionSheet';
import { RestoreNotice } from './RestoreNotice';
import { SessionRow } from './SessionRow';
import { TrendsCard } from './TrendsCard';

const FILTERS = [
  [null, 'All'],
  ['training', 'Training'],
  ['test', 'Test'],
] as const;

interface Props {
  contentStyle: StyleProp<ViewStyle>;
  onOpen: (id: string) => void;
  onOpenCheckIns: () => void;
}

export function SessionList({
  contentStyle,
  onOpen,
  onOpenCheckIns,
}: Props): ReactNode {
  const sessions = useAppSelector(selectSessions);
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

  // Weeks are worked out for the rows on screen alone, so that a long history opens as fast as a short one.
  function row(session: SessionOverview, index: number): ReactElement {
    const monday = mondayOf(session.localDate);
    const sunday = daysAfter(monday, 6);
    const isFirst = index === 0 || shown[index - 1].localDate > sunday;
    const isLast =
      index === shown.length - 1 || shown[index + 1].localDate < monday;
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
              {countLabel(sessionsBetween(shown, monday, sunday))}
            </AppText>
          </HStack>
        )}
        <View
          style={[styles.row, isFirst && styles.first, isLast && styles.last]}
        >
          {!isFirst && <Divider />}
          <SessionRow
            session={session}
            onOpen={onOpen}
            onDelete={setDeleting}
          />
        </View>
      </>
    );
  }

  return (
    <>
      <FlatList
        data={shown}
        initialNumToRender={4}
        // A tap has to wait for the batch that is being built.
        maxToRenderPerBatch={3}
        windowSize={5}
        contentContainerStyle={[contentStyle, styles.list]}
        ListHeaderComponent={
          <View style={styles.top}>
            <RestoreNotice />
            <TrendsCard onOpenCheckIns={onOpenCheckIns} />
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
            {type
              ? 'No sessions of this kind yet.'
              : 'Your sessions will appear here.'}{' '}
            Start one from Home.
          </AppText>
        }
        renderItem={({ item, index }) => row(item, index)}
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
  top: { gap: spacing.sm + spacing.xs },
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
