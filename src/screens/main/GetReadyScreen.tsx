import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { Card } from '../../components/Card';
import { Page } from '../../components/Page';
import { TaskButton } from '../../components/TaskButton';
import { Words } from '../../components/Words';
import { RoutineChoice } from '../../features/training/RoutineChoice';
import { TrainerGate } from '../../features/training/TrainerGate';
import { useStoreDispatch, useStoreValue } from '../../hooks/useStore';
import { selectCanStart, selectUsualRoutine } from '../../store/selectors';
import { startSession } from '../../store/userCommands';
import type { StackProps } from '../../types/routes';

export function GetReadyScreen({
  navigation,
  route,
}: StackProps<'GetReady'>): ReactNode {
  const dispatch = useStoreDispatch();
  const isTest = route.params.type === 'test';
  const usual = useStoreValue(selectUsualRoutine);
  const [routine, setRoutine] = useState(isTest ? 'test' : usual);
  const canStart = useStoreValue(selectCanStart);
  // Otherwise the reconnect sheet could rise over the pairing screen.
  const focused = useIsFocused();

  function start(): void {
    dispatch(startSession(routine));
    navigation.replace('Live');
  }

  return (
    <Page
      kicker="Get ready"
      title={isTest ? 'Self-Test' : 'Training'}
      onBack={navigation.goBack}
      dock={canStart && <TaskButton label="Ready" task={start} />}
    >
      <TrainerGate
        mayInterrupt={focused}
        onPair={() => navigation.navigate('PairDevice')}
        onGiveUp={navigation.goBack}
      >
        <RoutineChoice routine={routine} onChoose={setRoutine} />
        <Card title="Before you start">
          <Words look="strong">
            Insert the trainer as its leaflet shows. Use the same position each
            time. Keep your hips still and relax: the first lift comes in 3 s.
          </Words>
        </Card>
      </TrainerGate>
    </Page>
  );
}
