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
import { inCalendarOrder } from '../../domain/progress/periods';
import { useAppSelector } from '../../hooks/useStore';
import { selectSessions } from '../../store/selectors';
import { spacing } from '../../theme/spacing';
import type { SessionOverview, SessionType } from '../../types/records';
import { DeleteSessionSheet } from './DeleteSessionSheet';
import { RestoreNotice } from './RestoreNotice';
import { SessionListItem } from './SessionListItem';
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
  const [type, setType] = useState<SessionType | null>(null);
  const [deleting, setDeleting] = useState<SessionOverview | null>(null);
  const shown = useMemo(
    () =>
      inCalendarOrder(
        type ? sessions.filter(session => session.type === type) : sessions,
      ),
    [sessions, type],
  );

  return (
    <>
      <FlatList
        data={shown}
        initialNumToRender={3}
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
          <AppText color="softText" centered style={styles.empty}>
            {type
              ? 'No sessions of this kind yet.'
              : 'Your sessions will appear here.'}{' '}
            Start one from Home.
          </AppText>
        }
        renderItem={({ index }) => (
          <SessionListItem
            sessions={shown}
            index={index}
            onOpen={onOpen}
            onDelete={setDeleting}
          />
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
  top: { gap: spacing.sm + spacing.xs },
  empty: { paddingVertical: spacing.md },
});
