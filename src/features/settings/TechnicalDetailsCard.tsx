import { type ReactNode, useState } from 'react';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { useAppSelector } from '../../hooks/useStore';
import { selectToday } from '../../store/selectors';
import { formatMoment } from '../../utils/dateFormat';

function FailureList(): ReactNode {
  const today = useAppSelector(selectToday);
  const failures = useAppSelector(state => state.failures);
  return (
    <>
      <AppText variant="small" color="softText">
        {failures.length === 0
          ? 'Nothing has gone wrong on this phone.'
          : 'What has gone wrong lately, in case support asks. This list stays on your phone.'}
      </AppText>
      {failures.map(({ occurredAt, place, code }, i) => (
        <AppText key={i} selectable variant="small">
          {`${formatMoment(occurredAt, today)} · ${place}\n${code}`}
        </AppText>
      ))}
    </>
  );
}

export function TechnicalDetailsCard(): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <Card>
      <Row
        label="Technical details"
        aria-expanded={open}
        mark={<Icon name={open ? 'chevron-up' : 'chevron-down'} />}
        onPress={() => setOpen(!open)}
      />
      {open && <FailureList />}
    </Card>
  );
}
