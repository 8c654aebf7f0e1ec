import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { StatRow } from '../../components/StatRow';
import { AppText } from '../../components/AppText';
import { type Adherence, reportOn } from '../../domain/progress/periods';
import { testResults } from '../../domain/progress/selfTests';
import { useAppSelector } from '../../hooks/useStore';
import { selectSessions, selectToday } from '../../store/selectors';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/spacing';
import type { Session } from '../../types/records';
import { formatDay } from '../../utils/dateFormat';
import { formatDegrees, formatSeconds, pluralize } from '../../utils/format';
import { TestTrend } from '../charts/TestTrend';
import { SessionTitle } from './SessionTitle';

const SESSIONS_LISTED = 10;

const formatAdherence = ({ daysTrained, days, percent }: Adherence): string =>
  `${daysTrained} of ${pluralize(days, 'day')}, ${percent}%`;

function ReportedSession({ session }: { session: Session }): ReactNode {
  const boreDown = session.reps.filter(
    rep => rep.fault === 'bearingDown',
  ).length;
  return (
    <View accessible style={styles.session}>
      <SessionTitle session={session} />
      <AppText>{`${session.repsDone} of ${session.repsPlanned} reps · ${session.correctPct}% correct · ${boreDown} bore down`}</AppText>
      <AppText color="softText">{`Avg peak ${formatDegrees(session.avgPeakDeg)} · best hold ${formatSeconds(session.bestHoldSec)}`}</AppText>
    </View>
  );
}

export function ClinicianReport({ weeks }: { weeks: number }): ReactNode {
  const sessions = useAppSelector(selectSessions);
  const today = useAppSelector(selectToday);
  const report = useMemo(
    () => reportOn(sessions, weeks, today),
    [sessions, weeks, today],
  );
  const latest = report.sessions.slice(0, SESSIONS_LISTED);
  return (
    <>
      <Card title={`${formatDay(report.firstDay, today)} to today`}>
        <StatRow
          values={{
            'Sessions completed': String(report.completedCount),
            'Ended early': String(report.endedEarlyCount),
          }}
        />
        <StatRow
          values={{
            'Adherence: days with a completed session': formatAdherence(
              report.adherence,
            ),
            ...(report.sinceFirstSession && {
              'Since the first session': formatAdherence(
                report.sinceFirstSession,
              ),
            }),
          }}
        />
      </Card>
      <TestTrend tests={testResults(report.sessions)} />
      <AppText variant="small" color="softText">
        Angles are the probe’s tilt from its resting position, not a measure of
        muscle strength.
      </AppText>
      <Card title="Latest sessions">
        {latest.map(session => (
          <ReportedSession key={session.id} session={session} />
        ))}
        {latest.length === 0 && (
          <AppText color="softText">No sessions in this period.</AppText>
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  session: {
    paddingTop: spacing.sm + spacing.xs,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
});
