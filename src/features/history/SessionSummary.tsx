import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { StatRow } from '../../components/StatRow';
import { Pill, type PillProps } from '../../components/Pill';
import { peakFigure, sessionCaveat } from '../../domain/progress/sessionLabels';
import { spacing } from '../../theme/spacing';
import type { SessionOverview, SyncState } from '../../types/records';

const SYNC_MARKS: Record<SyncState, PillProps> = {
  local: { icon: 'smartphone', label: 'Saved locally', color: 'info' },
  synced: { icon: 'cloud', label: 'Synced' },
  failed: { icon: 'cloud-off', label: 'Sync failed', color: 'bad' },
};

export function SessionSummary({
  session,
}: {
  session: SessionOverview;
}): ReactNode {
  const [peakName, peak] = peakFigure(session);
  const caveat = sessionCaveat(session);
  return (
    <>
      <StatRow
        values={{
          Reps: `${session.repsDone} of ${session.repsPlanned}`,
          [peakName]: peak,
          Correct: `${session.correctPct}%`,
        }}
      />
      <View style={styles.pills}>
        <Pill {...SYNC_MARKS[session.syncState]} />
        {caveat && <Pill icon="flag" label={caveat} color="accent" />}
        {session.notes.trim() !== '' && <Pill icon="edit-3" label="Note" />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
