import { memo, type ReactNode } from 'react';
import { Card } from '../../components/Card';
import { Table } from '../../components/Table';
import { feedbackFor } from '../../domain/repFeedback';
import { countedDeg, wasNotLetGo } from '../../domain/repOutcome';
import type { ScoredRep } from '../../types/records';
import { formatDegrees, formatSeconds } from '../../utils/format';
import { TONE_MARKS } from '../training/toneMarks';

export const RepTable = memo(({ reps }: { reps: ScoredRep[] }): ReactNode => {
  const rows = reps.map((rep, i) => {
    const { tone, headline } = feedbackFor(rep);
    return {
      cells: [
        String(i + 1),
        formatDegrees(rep.peakDeg),
        formatSeconds(rep.holdSec),
        wasNotLetGo(rep)
          ? `${headline}. Not let go: counts as ${formatDegrees(countedDeg(rep))}`
          : headline,
      ],
      lastCellColor: TONE_MARKS[tone].color,
    };
  });
  return (
    <Card title="Each rep">
      <Table
        label="Each rep"
        columns={{ Rep: 2, Peak: 3, Hold: 3, Result: 6 }}
        rows={rows}
      />
    </Card>
  );
});
