import { usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { HStack } from '../../components/HStack';
import { BackButton } from '../../components/BackButton';
import { Screen } from '../../components/Screen';
import { gaugeRange } from '../../domain/charts/liftRange';
import { CueBanner } from '../../features/training/CueBanner';
import { LiftGauge } from '../../features/training/LiftGauge';
import { LiveControls } from '../../features/training/LiveControls';
import { LiveLine } from '../../features/training/LiveLine';
import { RepBadge } from '../../features/training/RepBadge';
import { RepCounter } from '../../features/training/RepCounter';
import { StoppedSheet } from '../../features/training/StoppedSheet';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectSessions } from '../../store/selectors';
import { dismissSession, pauseSession } from '../../store/userThunks';
import { spacing } from '../../theme/spacing';
import type { AppScreenProps } from '../../types/routes';

export function LiveScreen({ navigation }: AppScreenProps<'Live'>): ReactNode {
  const dispatch = useAppDispatch();
  const training = useAppSelector(state => state.training);
  const sessions = useAppSelector(selectSessions);
  const [range] = useState(() => gaugeRange(sessions));
  const savedId =
    training?.stage.kind === 'saved' ? training.stage.sessionId : null;
  const gone = training === null;

  // Going back pauses, and the pause asks whether to end.
  usePreventRemove(!gone && !savedId, () => dispatch(pauseSession()));

  useEffect(() => {
    if (savedId) navigation.replace('SessionDetail', { id: savedId });
    else if (gone) navigation.goBack();
  }, [savedId, gone, navigation]);

  useEffect(() => () => dispatch(dismissSession()), [dispatch]);

  if (gone) return null;
  return (
    <Screen dock={<LiveControls training={training} />}>
      <View style={styles.stack}>
        <HStack>
          <BackButton onPress={navigation.goBack} />
          <RepCounter training={training} />
        </HStack>
        <CueBanner stage={training.stage} />
        <LiftGauge range={range} />
        <LiveLine range={range} />
        <RepBadge training={training} />
      </View>
      <StoppedSheet training={training} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  stack: { flexGrow: 1, gap: spacing.sm + spacing.xs },
});
