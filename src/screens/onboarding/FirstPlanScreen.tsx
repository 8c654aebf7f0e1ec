import type { ReactNode } from 'react';
import { PlanForm } from '../../features/plan/PlanForm';
import type { AppScreenProps } from '../../types/routes';

/** Hands the plan to Setup, which stores nothing until Continue. */
export function FirstPlanScreen({
  navigation,
  route,
}: AppScreenProps<'FirstPlan'>): ReactNode {
  return (
    <PlanForm
      saved={route.params.plan}
      onSave={plan => navigation.popTo('Setup', { plan })}
      onBack={navigation.goBack}
    />
  );
}
