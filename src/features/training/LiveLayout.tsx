import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { gaugePeakDeg } from '../../domain/charts/liftRange';
import { promptOf } from '../../domain/trainingState';
import { useAppSelector } from '../../hooks/useStore';
import { selectUsualLift } from '../../store/selectors';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/spacing';
import type { TrainingState } from '../../types/training';
import { CueBanner } from './CueBanner';
import { LiftStage } from './LiftStage';
import { LiveControls } from './LiveControls';
import { RepBadge } from './RepBadge';
import { RepCounter } from './RepCounter';

/** With less height than this, the cue is smaller and the gaps are tighter. */
const COMPACT_HEIGHT = 640;

/** Everything fits without scrolling: the gauge takes whatever height is left. */
export function LiveLayout({
  training,
}: {
  training: TrainingState;
}): ReactNode {
  const { routine, plan, position, reps, lastHold } = training;
  const insets = useSafeAreaInsets();
  const compact =
    useWindowDimensions().height - insets.top - insets.bottom < COMPACT_HEIGHT;
  const gap = compact ? spacing.sm : spacing.md;
  const usualDeg = useAppSelector(state => selectUsualLift(state, position));
  const peakDeg = gaugePeakDeg(usualDeg, reps);
  const prompt = promptOf(training);
  return (
    <View
      style={[
        styles.screen,
        {
          gap,
          paddingTop: insets.top + gap,
          paddingBottom: insets.bottom + gap,
        },
      ]}
    >
      <RepCounter
        plan={plan}
        beat={prompt?.beat}
        reps={reps}
        lastHold={lastHold}
      />
      <CueBanner training={training} compact={compact} />
      <LiftStage
        peakDeg={peakDeg}
        usualDeg={usualDeg}
        running={prompt !== null}
      />
      <RepBadge training={training} />
      <LiveControls
        storageError={prompt && training.storageError}
        canStartAnyway={prompt?.canStartAnyway ?? false}
        // A test needs its last rest, which tells a lift from a hip movement.
        canFinish={
          routine !== 'test' &&
          reps.length === plan.holds &&
          plan.fastLifts === 0
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    paddingHorizontal: spacing.md,
    backgroundColor: colors.page,
  },
});
