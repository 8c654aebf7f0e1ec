import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { StatRow } from '../../components/StatRow';
import { Pill, type PillProps } from '../../components/Pill';
import { spacing } from '../../theme/spacing';
import type { Session, SyncState } from '../../types/records';
import { formatDegrees } from '../../utils/format';

const SYNC_MARKS: Record<SyncState, PillProps> = {
  local: { icon: 'smartphone', label: 'Saved locally', color: 'info' },
  synced: { icon: 'cloud', label: 'Synced' },
  failed: { icon: 'cloud-off', label: 'Sync failed', color: 'bad' },
};

export function SessionSummary({ session }: { session: Session }): ReactNode {
  return (
    <>
      <StatRow
        values={{
          Reps: `${session.repsDone} of ${session.repsPlanned}`,
          'Avg peak': formatDegrees(session.avgPeakDeg),
          Correct: `${session.correctPct}%`,
        }}
      />
      <View style={styles.pills}>
        <Pill {...SYNC_MARKS[session.syncState]} />
        {session.status === 'aborted' && (
          <Pill icon="flag" label="Ended early" color="accent" />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
