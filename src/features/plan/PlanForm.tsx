import { type ReactNode, useState } from 'react';
import { AppText } from '../../components/AppText';
import { AsyncButton } from '../../components/AsyncButton';
import { Card } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { Stepper } from '../../components/Stepper';
import { PLAN_RANGES } from '../../constants/limits';
import { DEFAULT_PLAN } from '../../constants/routines';
import { durationLabel, planSentence } from '../../domain/plan/planLabels';
import type { Plan } from '../../types/records';
import { PositionChips } from './PositionChips';

interface Props {
  saved: Plan | null | undefined;
  onSave: (plan: Plan) => unknown;
  onBack: () => void;
  /** Below the fields. */
  children?: ReactNode;
}

export function PlanForm({
  saved,
  onSave,
  onBack,
  children,
}: Props): ReactNode {
  const [plan, setPlan] = useState(saved ?? DEFAULT_PLAN);
  // A ceiling no longer than the hold is no ceiling.
  const buildToSec = Math.max(plan.holdSec, plan.buildToSec ?? 0);
  const stepper = (
    label: string,
    field: keyof typeof PLAN_RANGES,
    unit = '',
  ): ReactNode => (
    <Stepper
      label={label}
      value={plan[field]}
      text={plan[field] + unit}
      range={PLAN_RANGES[field]}
      onChange={value => setPlan({ ...plan, [field]: value })}
    />
  );
  return (
    <Screen
      title="My plan"
      onBack={onBack}
      dock={
        <>
          <AppText
            variant="strong"
            color="accent"
            maxFontSizeMultiplier={1.3}
          >{`${planSentence(plan)} ${durationLabel(plan)}.`}</AppText>
          <AsyncButton label="Save plan" onPress={() => onSave(plan)} />
        </>
      }
    >
      <Card>
        {stepper('Holds', 'holds')}
        {stepper('Each hold', 'holdSec', ' s')}
        {stepper('Rest between', 'restSec', ' s')}
        {stepper('Fast lifts', 'fastLifts')}
        {stepper('Sessions a day', 'sessionsPerDay')}
      </Card>
      <PositionChips
        chosen={plan.position}
        onChoose={position => setPlan({ ...plan, position })}
      />
      <Card>
        <Stepper
          label="Build the hold up to"
          value={buildToSec}
          text={buildToSec > plan.holdSec ? `${buildToSec} s` : 'Off'}
          range={[plan.holdSec, PLAN_RANGES.holdSec[1]]}
          onChange={value =>
            setPlan({
              ...plan,
              buildToSec: value > plan.holdSec ? value : null,
            })
          }
        />
        {stepper('Weeks', 'weeks')}
      </Card>
      {children}
    </Screen>
  );
}
