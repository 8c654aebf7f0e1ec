import type { ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { StatRow } from '../../components/StatRow';
import { correctMeaning } from '../../constants/labels';
import { planOf } from '../../domain/plan/sessionPlan';
import { figureNotes } from '../../domain/progress/sessionReview';
import type { ScoredRep, SessionOverview } from '../../types/records';
import {
  formatDegrees,
  formatDuration,
  formatSeconds,
} from '../../utils/format';

interface Props {
  session: SessionOverview;
  reps: ScoredRep[] | null;
}

export function SessionFigures({ session, reps }: Props): ReactNode {
  return (
    <Card>
      <StatRow
        values={{
          Reps: `${session.repsDone}/${session.repsPlanned}`,
          Correct: `${session.correctPct}%`,
          Duration: formatDuration(session.durationSec),
          'Avg peak': formatDegrees(session.avgPeakDeg),
          'Peak lift': formatDegrees(session.maxPeakDeg),
          'Best hold': formatSeconds(session.bestHoldSec),
        }}
      />
      <AppText color="softText">
        {[
          correctMeaning(planOf(session)),
          ...(reps ? figureNotes(session, reps) : []),
        ].join(' ')}
      </AppText>
    </Card>
  );
}
