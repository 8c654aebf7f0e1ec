import { useIsFocused } from '@react-navigation/native';
import { type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { HStack } from '../../components/HStack';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useAsyncAction } from '../../components/useAsyncAction';
import { CueSettingsCard } from '../../features/training/CueSettingsCard';
import { RoutineChoice } from '../../features/training/RoutineChoice';
import { TrainerGate } from '../../features/training/TrainerGate';
import { TryLift } from '../../features/training/TryLift';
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

  const { error, run } = useAsyncAction();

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
            <Notice message={error} />
            <HStack>
              <Button
                fill
                variant="secondary"
                label="Set gauge to Rest"
                onPress={() => dispatch(startPractice())}
              />
              <Button fill large label="Ready" onPress={() => run(start)} />
            </HStack>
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
        <TryLift position={setup.position} />
        <CueSettingsCard />
      </TrainerGate>
    </Screen>
  );
}
