import type { ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Chips } from '../../components/Chips';
import { HStack } from '../../components/HStack';
import { exercisesLabel } from '../../domain/plan/planLabels';
import { planMinutes } from '../../domain/plan/sessionPlan';
import type { SessionChoice } from '../../domain/plan/usualChoice';
import { useAppSelector } from '../../hooks/useStore';
import { selectPlan } from '../../store/selectors';
import type { Routine } from '../../types/records';
import type { SessionSetup } from '../../types/training';
import { PositionChips } from '../plan/PositionChips';

const OPTIONS = [
  ['plan', 'My plan'],
  ['quick', 'Quick'],
  ['standard', 'Standard'],
] as const;

interface Props {
  setup: SessionSetup;
  onChoose: (choice: Partial<SessionChoice>) => void;
  onEditPlan: () => void;
}

export function RoutineChoice({
  setup,
  onChoose,
  onEditPlan,
}: Props): ReactNode {
  const hasPlan = useAppSelector(selectPlan) !== null;
  const isTest = setup.routine === 'test';
  return (
    <>
      {!isTest && (
        <Chips<Routine>
          label="Routine"
          options={OPTIONS.slice(hasPlan ? 0 : 1)}
          chosen={setup.routine}
          onChoose={routine => onChoose({ routine })}
        />
      )}
      <PositionChips
        chosen={setup.position}
        onChoose={position => onChoose({ position })}
      />
      <HStack>
        <AppText color="softText" fill>
          {`${exercisesLabel(setup.plan)}${isTest ? ', each as strong as you can' : ''} · ${planMinutes(setup.plan)} min`}
        </AppText>
        {!isTest && (
          <Button
            variant="link"
            label={hasPlan ? 'Edit plan' : 'Set a plan'}
            onPress={onEditPlan}
          />
        )}
      </HStack>
    </>
  );
}
