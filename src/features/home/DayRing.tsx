import type { ComponentProps, ReactNode } from 'react';
import { Ring } from '../../components/Ring';
import type { TrainingDay } from '../../domain/plan/course';

interface Props extends Pick<
  ComponentProps<typeof Ring>,
  'size' | 'thickness' | 'children'
> {
  day: TrainingDay;
}

/** A segment for each of the day's sessions. One that she ended early fills half. */
export function DayRing({
  day: { prescribed, completed, endedEarly },
  ...ring
}: Props): ReactNode {
  return (
    <Ring
      {...ring}
      segments={Math.max(1, prescribed)}
      filled={completed + (endedEarly > 0 ? 0.5 : 0)}
    />
  );
}
