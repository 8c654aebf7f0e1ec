import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { Chips } from '../../components/Chips';
import { StatRow } from '../../components/StatRow';
import { AppText } from '../../components/AppText';
import { REST_MS, ROUTINES } from '../../constants/routines';
import type { Routine } from '../../types/records';
import { formatSeconds } from '../../utils/format';

const OPTIONS = [
  ['quick', 'Quick'],
  ['standard', 'Standard'],
] as const;

interface Props {
  routine: Routine;
  onChoose: (routine: Routine) => void;
}

export function RoutineChoice({ routine, onChoose }: Props): ReactNode {
  const { reps, holdMs } = ROUTINES[routine];
  return (
    <Card title="Routine">
      {routine === 'test' ? (
        <AppText>
          Lift as strongly as you can each time, and hold it until you see
          Relax.
        </AppText>
      ) : (
        <Chips<Routine>
          label="Routine"
          options={OPTIONS}
          chosen={routine}
          onChoose={onChoose}
        />
      )}
      <StatRow
        values={{
          Reps: String(reps),
          Hold: formatSeconds(holdMs / 1000),
          Rest: formatSeconds(REST_MS / 1000),
          About: `${Math.round((reps * (holdMs + REST_MS)) / 60_000)} min`,
        }}
      />
    </Card>
  );
}
