import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BackButton } from '../../components/BackButton';
import { HStack } from '../../components/HStack';
import { gaugePeakDeg } from '../../domain/charts/liftRange';
import { isHolding, promptOf } from '../../domain/trainingState';
import { useAppSelector } from '../../hooks/useStore';
import { selectUsualLift } from '../../store/selectors';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/spacing';
import type { TrainingState } from '../../types/training';
import { CueBanner } from './CueBanner';
import { LiftGauge } from './LiftGauge';
import { LiveControls } from './LiveControls';
import { LiveLine } from './LiveLine';
import { RepBadge } from './RepBadge';
import { RepCounter } from './RepCounter';
import { TimeBar } from './TimeBar';

/** With less height than this, the cue is smaller and the gaps are tighter. */
const COMPACT_HEIGHT = 640;

interface Props {
  training: TrainingState;
  onBack: () => void;
}

/** Everything fits without scrolling: the gauge takes whatever height is left. */
export function LiveLayout({ training, onBack }: Props): ReactNode {
  const { stage, routine, plan, position, reps, lastHold } = training;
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
        isHolding(prompt) && styles.holding,
        {
          gap,
          paddingTop: insets.top + gap,
          paddingBottom: insets.bottom + gap,
        },
      ]}
    >
      <HStack>
        <BackButton onPress={onBack} />
        <RepCounter
          plan={plan}
          beat={prompt?.beat}
          reps={reps}
          lastHold={lastHold}
        />
      </HStack>
      <View>
        <CueBanner stage={stage} compact={compact} />
        <TimeBar prompt={prompt} plan={plan} />
      </View>
      <LiftGauge peakDeg={peakDeg} usualDeg={usualDeg} style={styles.gauge} />
      {!prompt?.canStartAnyway && (
        <LiveLine peakDeg={peakDeg} running={prompt !== null} />
      )}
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
    backgroundColor: colors.restTint,
  },
  holding: { backgroundColor: colors.holdTint },
  gauge: { flexGrow: 8 },
});
