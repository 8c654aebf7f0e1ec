import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { peakFigure, sessionCaveat } from '../../domain/progress/sessionLabels';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/spacing';
import type { SessionOverview } from '../../types/records';
import { formatSeconds } from '../../utils/format';
import { SessionTitle } from '../history/SessionTitle';

export function ReportedSession({
  session,
}: {
  session: SessionOverview;
}): ReactNode {
  const [peakName, peak] = peakFigure(session);
  const caveat = sessionCaveat(session);
  return (
    <View accessible style={styles.session}>
      <SessionTitle session={session} />
      {caveat && (
        <AppText variant="tag" color="accent">
          {caveat}
        </AppText>
      )}
      <AppText>{`${session.repsDone} of ${session.repsPlanned} reps · ${session.correctPct}% correct · ${session.stats.pushCount} pushed`}</AppText>
      <AppText color="softText">{`${peakName} ${peak} · best hold ${formatSeconds(session.bestHoldSec)}`}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  session: {
    paddingTop: spacing.sm + spacing.xs,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
});
