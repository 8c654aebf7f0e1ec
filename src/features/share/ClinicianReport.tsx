import { type ReactNode, useMemo } from 'react';
import { AppText } from '../../components/AppText';
import { BelowTheFold } from '../../components/BelowTheFold';
import { Card } from '../../components/Card';
import { StatRow } from '../../components/StatRow';
import { correctMeaning } from '../../constants/labels';
import { planProgress } from '../../domain/plan/course';
import {
  planSentence,
  progressLabel,
  weekLabel,
} from '../../domain/plan/planLabels';
import { type Adherence, reportOn } from '../../domain/progress/periods';
import { testResults } from '../../domain/progress/selfTests';
import { firstReportedDay, reportOnWeeks } from '../../domain/progress/weeks';
import { useAppSelector } from '../../hooks/useStore';
import {
  selectCourse,
  selectSessions,
  selectToday,
} from '../../store/selectors';
import { formatDay } from '../../utils/dateFormat';
import { pluralize } from '../../utils/format';
import { TestTrend } from '../charts/TestTrend';
import { ReportedSession } from './ReportedSession';
import { WeeklyTable } from './WeeklyTable';

const SESSIONS_LISTED = 10;

const formatAdherence = ({ daysTrained, days, percent }: Adherence): string =>
  `${daysTrained} of ${pluralize(days, 'day')}, ${percent}%`;

export function ClinicianReport({ weeks }: { weeks: number }): ReactNode {
  const sessions = useAppSelector(selectSessions);
  const today = useAppSelector(selectToday);
  const report = useMemo(
    () => reportOn(sessions, weeks, today),
    [sessions, weeks, today],
  );
  const course = useAppSelector(selectCourse);
  const byWeek = reportOnWeeks(
    report.sessions,
    course,
    firstReportedDay(report, course),
    today,
  );
  const progress = planProgress(byWeek.flatMap(week => week.days));
  const latest = report.sessions.slice(0, SESSIONS_LISTED);
  return (
    <>
      <TestTrend tests={testResults(sessions)} />
      {progress.prescribed > 0 && (
        <Card title={weekLabel(course, today) ?? 'Plan'}>
          <StatRow
            values={{
              'Prescribed sessions done': progressLabel(progress),
              'Done in part': String(progress.inPart),
            }}
          />
          {course?.plan && <AppText>{planSentence(course.plan)}</AppText>}
        </Card>
      )}
      <Card title={`${formatDay(report.firstDay, today)} to today`}>
        {report.sinceFirstSession && (
          <StatRow
            values={{
              'Adherence since the first session': formatAdherence(
                report.sinceFirstSession,
              ),
            }}
          />
        )}
        <StatRow
          values={{
            [`Adherence over all ${weeks} weeks`]: formatAdherence(
              report.adherence,
            ),
          }}
        />
        <StatRow
          values={{
            'Sessions completed': String(report.completedCount),
            'Ended early': String(report.endedEarlyCount),
          }}
        />
        <AppText color="softText">
          Adherence counts days with a completed session.
          {report.withoutLiftCount > 0 &&
            ` No lift was measured in ${report.withoutLiftCount} of the ${pluralize(report.completedCount, 'completed session')}.`}
        </AppText>
      </Card>
      {latest.length > 0 && <WeeklyTable weeks={byWeek} />}
      <Card title="Latest sessions">
        <AppText color="softText">
          {correctMeaning()} Angles are the probe’s tilt from its resting
          position, not a measure of muscle strength.
        </AppText>
        <BelowTheFold>
          {latest.map(session => (
            <ReportedSession key={session.id} session={session} />
          ))}
        </BelowTheFold>
        {latest.length === 0 && (
          <AppText color="softText">No sessions in this period.</AppText>
        )}
      </Card>
    </>
  );
}
