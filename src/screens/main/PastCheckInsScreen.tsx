import type { ReactNode } from 'react';
import { FlatList } from 'react-native';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { StatusMessage } from '../../components/StatusMessage';
import { answersLabel } from '../../domain/progress/checkIns';
import { useFormatDay } from '../../hooks/useFormatDay';
import { useAppSelector } from '../../hooks/useStore';
import { selectCheckIns } from '../../store/selectors';
import type { AppScreenProps } from '../../types/routes';

export function PastCheckInsScreen({
  navigation,
}: AppScreenProps<'PastCheckIns'>): ReactNode {
  const checkIns = useAppSelector(selectCheckIns);
  const formatDay = useFormatDay();
  return (
    <Screen title="Check-ins" onBack={navigation.goBack}>
      {contentStyle => (
        <FlatList
          data={checkIns}
          contentContainerStyle={contentStyle}
          ListEmptyComponent={
            <StatusMessage
              icon="edit-3"
              title="No check-ins"
              message="Make one from Home."
            />
          }
          renderItem={({ item }) => (
            <Card ofRows>
              <Row
                label={formatDay(item.localDate)}
                hint={answersLabel(item)}
                onPress={() => navigation.navigate('CheckIn', { id: item.id })}
              />
            </Card>
          )}
        />
      )}
    </Screen>
  );
}
