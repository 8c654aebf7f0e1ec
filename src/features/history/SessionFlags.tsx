import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Tag } from '../../components/Tag';
import { sessionCaveat } from '../../domain/progress/sessionLabels';
import { spacing } from '../../theme/spacing';
import type { SessionOverview } from '../../types/records';

/** Only the exceptions: a whole, synced session shows nothing. */
export function SessionFlags({
  session,
}: {
  session: SessionOverview;
}): ReactNode {
  const { syncState, notes } = session;
  const caveat = sessionCaveat(session);
  const hasNote = notes.trim() !== '';
  if (syncState === 'synced' && !caveat && !hasNote) return null;
  return (
    <View style={styles.flags}>
      {syncState === 'local' && (
        <Tag icon="smartphone" label="Saved locally" color="info" />
      )}
      {syncState === 'failed' && (
        <Tag icon="cloud-off" label="Sync failed" color="bad" />
      )}
      {caveat && <Tag icon="flag" label={caveat} color="accent" />}
      {hasNote && <Tag icon="edit-3" label="Note" />}
    </View>
  );
}

const styles = StyleSheet.create({
  flags: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
});
