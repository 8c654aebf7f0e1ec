import { type ReactNode, useState } from 'react';
import { AsyncButton } from '../../components/AsyncButton';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { GOOD_DAYS, longerHoldSec } from '../../domain/plan/buildUp';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectPlan, selectSessions } from '../../store/selectors';
import { savePlan } from '../../store/userThunks';

export function BuildUpOffer(): ReactNode {
  const dispatch = useAppDispatch();
  const plan = useAppSelector(selectPlan);
  const holdSec = useAppSelector(
    state => plan && longerHoldSec(plan, selectSessions(state)),
  );
  const [answer, setAnswer] = useState<'yes' | 'no' | null>(null);
  if (plan && answer === 'yes') {
    return (
      <Notice
        tone="info"
        icon="check"
        message={`Your holds are now ${plan.holdSec} s.`}
      />
    );
  }
  if (!plan || !holdSec || answer) return null;
  return (
    <Notice
      tone="info"
      icon="trending-up"
      message={`You have kept most of your ${plan.holdSec} s holds on ${GOOD_DAYS} days or more. Your plan builds up to ${plan.buildToSec} seconds.`}
    >
      <AsyncButton
        label={`Make them ${holdSec} s`}
        onPress={() =>
          dispatch(savePlan({ ...plan, holdSec })).then(() => setAnswer('yes'))
        }
      />
      <Button variant="link" label="Not yet" onPress={() => setAnswer('no')} />
    </Notice>
  );
}
