import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { Chips } from '../../components/Chips';
import { Figures } from '../../components/Figures';
import { Words } from '../../components/Words';
import { REST_MS, ROUTINES } from '../../constants/routines';
import type { Routine } from '../../types/records';
import { seconds } from '../../utils/figures';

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
        <Words>
          Lift as strongly as you can each time, and hold it until you see
          Relax.
        </Words>
      ) : (
        <Chips<Routine>
          label="Routine"
          options={OPTIONS}
          chosen={routine}
          onChoose={onChoose}
        />
      )}
      <Figures
        values={{
          Reps: String(reps),
          Hold: seconds(holdMs / 1000),
          Rest: seconds(REST_MS / 1000),
          About: `${Math.round((reps * (holdMs + REST_MS)) / 60_000)} min`,
        }}
      />
    </Card>
  );
}
