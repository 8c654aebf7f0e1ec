import { Fragment, type ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { BelowTheFold } from '../../components/BelowTheFold';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { timeAxisOf } from '../../domain/charts/trendPlot';
import type { Figure } from '../../domain/progress/trends';
import { useAppSelector } from '../../hooks/useStore';
import { Finding } from '../charts/Finding';
import { TrendChart } from '../charts/TrendChart';
import { MEANINGS, selectSummary } from './clinicianSummary';
import { ReportedSession } from './ReportedSession';
import { WeekByWeek } from './WeekByWeek';

function Findings({ figures }: { figures: Figure[] }): ReactNode {
  return figures.map((figure, i) => (
    <Fragment key={figure.title}>
      {i > 0 && <Divider />}
      <Finding {...figure} />
    </Fragment>
  ));
}

export function ClinicianReport({ weeks }: { weeks: number }): ReactNode {
  const { dates, answers, figures, charts, latest } = useAppSelector(state =>
    selectSummary(state, weeks),
  );
  return (
    <>
      {answers.length > 0 && (
        <Card>
          <Findings figures={answers} />
        </Card>
      )}
      {charts.map(trend => (
        <Card key={trend.title} title={trend.title}>
          <TrendChart trend={trend} axis={timeAxisOf(charts)} />
        </Card>
      ))}
      <Card title={dates}>
        <Findings figures={figures} />
      </Card>
      <BelowTheFold key={dates}>
        <WeekByWeek weeks={weeks} />
      </BelowTheFold>
      <Card title="Latest sessions">
        <BelowTheFold key={dates}>
          {latest.map(session => (
            <ReportedSession key={session.id} session={session} />
          ))}
        </BelowTheFold>
        {latest.length === 0 && (
          <AppText color="softText">No sessions in this period.</AppText>
        )}
      </Card>
      <BelowTheFold>
        <Card title="What the figures mean">
          <AppText color="softText">{MEANINGS.join('\n\n')}</AppText>
        </Card>
      </BelowTheFold>
    </>
  );
}
