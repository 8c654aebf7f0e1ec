import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { BelowTheFold } from '../../components/BelowTheFold';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { LinePair } from '../../components/LinePair';
import { timeAxisOf } from '../../domain/charts/trendPlot';
import type { Figure } from '../../domain/progress/trends';
import { Finding } from '../charts/Finding';
import { TrendChart } from '../charts/TrendChart';
import {
  type ClinicianSummary,
  MEANINGS,
  type WeekRow,
} from './clinicianSummary';
import { ReportedSession } from './ReportedSession';

function Findings({ figures }: { figures: Figure[] }): ReactNode {
  return figures.map((figure, i) => (
    <Fragment key={figure.title}>
      {i > 0 && <Divider />}
      <Finding {...figure} />
    </Fragment>
  ));
}

function ReportedWeek({
  week,
  days,
  sessions,
  lift,
  hold,
  pushes,
}: WeekRow): ReactNode {
  return (
    <>
      <Divider />
      <View testID="week" accessible>
        <LinePair strong left={week} right={`Days ${days}`} />
        <LinePair left={sessions} right={`Pushes ${pushes}`} />
        <LinePair left={`Lift ${lift}`} right={`Hold ${hold}`} />
      </View>
    </>
  );
}

export function ClinicianReport({
  dates,
  answers,
  figures,
  charts,
  weeks,
  latest,
}: ClinicianSummary): ReactNode {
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
        {weeks.length > 0 && (
          <Card title="Week by week">
            {weeks.map(row => (
              <ReportedWeek key={row.week} {...row} />
            ))}
          </Card>
        )}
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
      <Card title="What the figures mean">
        <AppText color="softText">{MEANINGS.join('\n\n')}</AppText>
      </Card>
    </>
  );
}
