import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { Row } from '../../components/Row';
import { sessionGist } from '../../domain/progress/sessionLabels';
import { useAppSelector } from '../../hooks/useStore';
import {
  selectCheckIns,
  selectDaysUntilCheckIn,
  selectDaysUntilTest,
  selectIsRestoring,
  selectSessions,
  selectToday,
} from '../../store/selectors';
import { formatShortDay } from '../../utils/dateFormat';
import { pluralize } from '../../utils/format';

const dueLabel = (days: number): string =>
  days ? `In ${pluralize(days, 'day')}` : 'Due now';

export function NextSteps(): ReactNode {
  const { navigate } = useNavigation();
  const today = useAppSelector(selectToday);
  const last = useAppSelector(state => selectSessions(state)[0]);
  const restoring = useAppSelector(selectIsRestoring);
  const daysUntilTest = useAppSelector(selectDaysUntilTest);
  const offersCheckIn = useAppSelector(
    state => state.phoneSettings.offersCheckIn,
  );
  const [lastCheckIn] = useAppSelector(selectCheckIns);
  const daysUntilCheckIn = useAppSelector(selectDaysUntilCheckIn);
  return (
    <Card ofRows>
      {last ? (
        <Row
          icon="activity"
          label={`Last session, ${last.localDate === today ? 'today' : formatShortDay(last.localDate, today)}`}
          hint={sessionGist(last)}
          onPress={() => navigate('SessionDetail', { id: last.id })}
        />
      ) : (
        <Row
          icon="book-open"
          label="Learn the lift"
          hint={restoring ? undefined : 'No sessions yet – start your first'}
          onPress={() => navigate('Tabs', { screen: 'Learn' })}
        />
      )}
      <Divider />
      <Row
        icon="target"
        label="Self-Test"
        hint={dueLabel(daysUntilTest)}
        isDue={daysUntilTest === 0}
        onPress={() => navigate('GetReady', { type: 'test' })}
      />
      {offersCheckIn && (
        <>
          <Divider />
          <Row
            icon="edit-3"
            label="Weekly check-in"
            hint={dueLabel(daysUntilCheckIn)}
            isDue={daysUntilCheckIn === 0}
            onPress={() =>
              navigate(
                'CheckIn',
                daysUntilCheckIn ? { id: lastCheckIn.id } : {},
              )
            }
          />
        </>
      )}
    </Card>
  );
}
