import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import {
  fastSetResult,
  positionLabel,
  sessionCaveat,
} from '../../domain/progress/sessionLabels';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/spacing';
import type { SessionOverview } from '../../types/records';
import { formatSeconds } from '../../utils/format';
import { SessionLines } from '../history/SessionLines';

export function ReportedSession({
  session,
}: {
  session: SessionOverview;
}): ReactNode {
  const details = [
    positionLabel(session),
    `best hold ${formatSeconds(session.bestHoldSec)}`,
    `${session.stats.pushCount} pushed`,
  ];
  const remarks = [sessionCaveat(session), fastSetResult(session)].filter(
    Boolean,
  );
  return (
    <View accessible style={styles.session}>
      <SessionLines session={session} />
      <AppText color="softText">
        {[details.join(' · '), ...remarks].join('\n')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  session: {
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
});
