import { memo, type ReactNode } from 'react';
import { Card } from '../../components/Card';
import { Table } from '../../components/Table';
import { feedbackFor } from '../../domain/repFeedback';
import type { Session } from '../../types/records';
import { formatDegrees, formatSeconds } from '../../utils/format';
import { TONE_MARKS } from '../training/toneMarks';

export const RepTable = memo(
  (session: Pick<Session, 'reps' | 'routine'>): ReactNode => {
    const rows = session.reps.map((rep, i) => {
      const { tone, headline } = feedbackFor(session, i);
      return {
        cells: [
          String(i + 1),
          formatDegrees(rep.peakDeg),
          formatSeconds(rep.holdSec),
          headline,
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
  },
);
