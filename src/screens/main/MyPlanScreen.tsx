import { type ReactNode, useState } from 'react';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { PlanForm } from '../../features/plan/PlanForm';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectPlan } from '../../store/selectors';
import { savePlan } from '../../store/userThunks';
import type { Plan } from '../../types/records';
import type { AppScreenProps } from '../../types/routes';

export function MyPlanScreen({
  navigation,
}: AppScreenProps<'MyPlan'>): ReactNode {
  const dispatch = useAppDispatch();
  const saved = useAppSelector(selectPlan);
  const [removing, setRemoving] = useState(false);
  const save = (plan: Plan | null): Promise<void> =>
    dispatch(savePlan(plan)).then(navigation.goBack);
  return (
    <PlanForm saved={saved} onSave={save} onBack={navigation.goBack}>
      {saved && (
        <Button
          variant="danger"
          label="Remove plan"
          onPress={() => setRemoving(true)}
        />
      )}
      {removing && (
        <ConfirmSheet
          question="Remove your plan?"
          consequence="Your sessions stay. A new plan starts again at week 1."
          confirmLabel="Yes, remove it"
          onConfirm={() => save(null)}
          onClose={() => setRemoving(false)}
        />
      )}
    </PlanForm>
  );
}
