import { memo, type ReactNode } from 'react';
import { Card } from '../../components/Card';
import { Table } from '../../components/Table';
import { FAULT_LABELS } from '../../constants/labels';
import { feedbackFor } from '../../domain/repFeedback';
import type { ColorName } from '../../theme/colors';
import type { Fault, Rep } from '../../types/records';
import { formatDegrees, formatSeconds } from '../../utils/format';

const FAULT_COLORS: Record<Fault, ColorName> = {
  none: 'good',
  bearingDown: 'bad',
  weakHold: 'accent',
  tooShort: 'accent',
};

export const RepTable = memo(
  ({ reps }: { reps: readonly Rep[] }): ReactNode => {
    const rows = reps.map(rep => {
      const { kind, words } = feedbackFor(rep);
      return {
        cells: [
          String(rep.index + 1),
          formatDegrees(rep.peakDeg),
          formatSeconds(rep.holdSec),
          kind === 'nothing' ? words : FAULT_LABELS[rep.fault],
        ],
        lastCellColor: FAULT_COLORS[rep.fault],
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
