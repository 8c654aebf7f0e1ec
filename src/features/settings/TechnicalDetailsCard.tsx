import { type ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { FoldingCard } from '../../components/FoldingCard';
import { useAppSelector } from '../../hooks/useStore';
import { selectToday } from '../../store/selectors';
import { formatMoment } from '../../utils/dateFormat';

function FailureList(): ReactNode {
  const today = useAppSelector(selectToday);
  const failures = useAppSelector(state => state.failures);
  return (
    <>
      <AppText color="softText">
        {failures.length === 0
          ? 'Nothing has gone wrong on this phone.'
          : 'What has gone wrong lately, in case support asks. This list stays on your phone.'}
      </AppText>
      {failures.map(({ occurredAt, place, code }, i) => (
        <AppText key={i} selectable>
          {`${formatMoment(occurredAt, today)} · ${place}\n${code}`}
        </AppText>
      ))}
    </>
  );
}

export function TechnicalDetailsCard(): ReactNode {
  return (
    <FoldingCard title="Technical details">
      <FailureList />
    </FoldingCard>
  );
}
