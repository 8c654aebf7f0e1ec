import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Figures } from '../../components/Figures';
import { Words } from '../../components/Words';
import { type Adherence, reportOn } from '../../domain/progress/periods';
import { completedTests } from '../../domain/progress/selfTests';
import { useStoreValue } from '../../hooks/useStore';
import { selectSessions, selectToday } from '../../store/selectors';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/spacing';
import type { Session } from '../../types/records';
import { dayInWords } from '../../utils/dateWords';
import { counted, degrees, seconds } from '../../utils/figures';
import { TestTrend } from '../charts/TestTrend';
import { SessionTitle } from './SessionTitle';

const SESSIONS_LISTED = 10;

const adherenceInWords = ({ daysTrained, days, percent }: Adherence): string =>
  `${daysTrained} of ${counted(days, 'day')}, ${percent}%`;

function ReportedSession({ session }: { session: Session }): ReactNode {
  const boreDown = session.reps.filter(
    rep => rep.fault === 'bearingDown',
  ).length;
  return (
    <View accessible style={styles.session}>
      <SessionTitle session={session} />
      <Words>{`${session.repsDone} of ${session.repsPlanned} reps · ${session.correctPct}% correct · ${boreDown} bore down`}</Words>
      <Words color="softText">{`Avg peak ${degrees(session.avgPeakDeg)} · best hold ${seconds(session.bestHoldSec)}`}</Words>
    </View>
  );
}

export function ClinicianReport({ weeks }: { weeks: number }): ReactNode {
  const sessions = useStoreValue(selectSessions);
  const today = useStoreValue(selectToday);
  const report = useMemo(
    () => reportOn(sessions, weeks, today),
    [sessions, weeks, today],
  );
  const latest = report.sessions.slice(0, SESSIONS_LISTED);
  return (
    <>
      <Card title={`${dayInWords(report.firstDay, today)} to today`}>
        <Figures
          values={{
            'Sessions completed': String(report.completedCount),
            'Ended early': String(report.endedEarlyCount),
          }}
        />
        <Figures
          values={{
            'Adherence: days with a completed session': adherenceInWords(
              report.adherence,
            ),
            ...(report.sinceFirstSession && {
              'Since the first session': adherenceInWords(
                report.sinceFirstSession,
              ),
            }),
          }}
        />
      </Card>
      <TestTrend tests={completedTests(report.sessions)} />
      <Words look="small" color="softText">
        Angles are the probe’s tilt from its resting position, not a measure of
        muscle strength.
      </Words>
      <Card title="Latest sessions">
        {latest.map(session => (
          <ReportedSession key={session.id} session={session} />
        ))}
        {latest.length === 0 && (
          <Words color="softText">No sessions in this period.</Words>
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
