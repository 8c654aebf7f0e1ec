import type { ReactNode } from 'react';
import { Row } from '../../components/Row';
import { planSentence } from '../../domain/plan/planLabels';
import type { Plan } from '../../types/records';

interface Props {
  plan: Plan | null | undefined;
  onPress: () => void;
}

export function PlanRow({ plan, onPress }: Props): ReactNode {
  return (
    <Row
      label="My plan"
      hint={
        plan
          ? planSentence(plan)
          : 'Optional. Enter what your prescriber gave you.'
      }
      onPress={onPress}
    />
  );
}
