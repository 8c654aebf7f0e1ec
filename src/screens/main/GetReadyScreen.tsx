import { useIsFocused } from '@react-navigation/native';
import { type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { AsyncButton } from '../../components/AsyncButton';
import { CueSettingsCard } from '../../features/training/CueSettingsCard';
import { RoutineChoice } from '../../features/training/RoutineChoice';
import { TrainerGate } from '../../features/training/TrainerGate';
import { TryLiftCard } from '../../features/training/TryLiftCard';
import { useSessionSetup } from '../../features/training/useSessionSetup';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectCanStart } from '../../store/selectors';
import { startPractice, startSession } from '../../store/userThunks';
import type { AppScreenProps } from '../../types/routes';

export function GetReadyScreen({
  navigation,
  route,
}: AppScreenProps<'GetReady'>): ReactNode {
  const dispatch = useAppDispatch();
  const isTest = route.params.type === 'test';
  const [setup, choose] = useSessionSetup(route.params.type);
  const canStart = useAppSelector(selectCanStart);
  // Otherwise the reconnect sheet could rise over the pairing screen.
  const focused = useIsFocused();

  function start(): void {
    dispatch(startSession(setup));
    navigation.replace('Live');
  }

  return (
    <Screen
      kicker="Get ready"
      title={isTest ? 'Self-Test' : 'Training'}
      onBack={navigation.goBack}
      dock={
        canStart && (
          <>
            <Button
              variant="link"
              icon="rotate-ccw"
              label="Set gauge to Rest"
              onPress={() => dispatch(startPractice())}
            />
            <AsyncButton large label="Ready" onPress={start} />
          </>
        )
      }
    >
      <TrainerGate
        mayInterrupt={focused}
        onPair={() => navigation.navigate('PairTrainer')}
        onGiveUp={navigation.goBack}
      >
        <RoutineChoice
          setup={setup}
          onChoose={choose}
          onEditPlan={() => navigation.navigate('MyPlan')}
        />
        <TryLiftCard position={setup.position} />
        <CueSettingsCard />
      </TrainerGate>
    </Screen>
  );
}
