import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { Notice } from '../../components/Notice';
import { ToggleRow } from '../../components/ToggleRow';
import { useAsyncAction } from '../../components/useAsyncAction';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectPlan } from '../../store/selectors';
import { savePhoneSettings } from '../../store/userThunks';
import { PlanRow } from '../plan/PlanRow';

export function CourseCard({
  onEditPlan,
}: {
  onEditPlan: () => void;
}): ReactNode {
  const dispatch = useAppDispatch();
  const plan = useAppSelector(selectPlan);
  const isOffered = useAppSelector(state => state.phoneSettings.offersCheckIn);
  const { error, run } = useAsyncAction();
  return (
    <Card ofRows>
      <PlanRow plan={plan} onPress={onEditPlan} />
      <Divider />
      <ToggleRow
        label="Weekly check-in"
        hint="Its row on Home"
        on={isOffered}
        onChange={offersCheckIn =>
          run(() => dispatch(savePhoneSettings({ offersCheckIn })))
        }
      />
      <Notice message={error} />
    </Card>
  );
}
