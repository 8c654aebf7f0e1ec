import { usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Across } from '../../components/Across';
import { BackButton } from '../../components/BackButton';
import { Page } from '../../components/Page';
import { gaugeRange } from '../../domain/charts/liftRange';
import { CueBanner } from '../../features/training/CueBanner';
import { LiftGauge } from '../../features/training/LiftGauge';
import { LiveControls } from '../../features/training/LiveControls';
import { LiveLine } from '../../features/training/LiveLine';
import { RepBadge } from '../../features/training/RepBadge';
import { RepCounter } from '../../features/training/RepCounter';
import { StoppedSheet } from '../../features/training/StoppedSheet';
import { useStoreDispatch, useStoreValue } from '../../hooks/useStore';
import { selectSessions } from '../../store/selectors';
import { dismissSession, pauseSession } from '../../store/userCommands';
import { spacing } from '../../theme/spacing';
import type { StackProps } from '../../types/routes';

export function LiveScreen({ navigation }: StackProps<'Live'>): ReactNode {
  const dispatch = useStoreDispatch();
  const training = useStoreValue(state => state.training);
  const sessions = useStoreValue(selectSessions);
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
    <Page dock={<LiveControls training={training} />}>
      <View style={styles.stack}>
        <Across>
          <BackButton onPress={navigation.goBack} />
          <RepCounter training={training} />
        </Across>
        <CueBanner stage={training.stage} />
        <LiftGauge range={range} />
        <LiveLine range={range} />
        <RepBadge training={training} />
      </View>
      <StoppedSheet training={training} />
    </Page>
  );
}

const styles = StyleSheet.create({
  stack: { flexGrow: 1, gap: spacing.sm + spacing.xs },
});
