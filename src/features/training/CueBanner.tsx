import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { CUE_LABELS } from '../../constants/labels';
import { isHolding, promptOf } from '../../domain/trainingState';
import { colors } from '../../theme/colors';
import { radius } from '../../theme/radius';
import { spacing } from '../../theme/spacing';
import { typography } from '../../theme/typography';
import type { TrainingState } from '../../types/training';

const LONGEST_GIANT_CUE = 6;
const LONGEST_LARGE_CUE = 12;

interface Props {
  training: TrainingState;
  compact: boolean;
}

/** The block of colour that tells a hold from a rest. Its bar empties a step each second. */
export function CueBanner({ training, compact }: Props): ReactNode {
  const { stage, plan } = training;
  const prompt = promptOf(training);
  const holding = isHolding(prompt);
  const stoppedLabel = stage.kind === 'paused' ? 'Paused' : 'Done';
  const label = prompt ? CUE_LABELS[prompt.cue] : stoppedLabel;
  const color = holding ? 'page' : 'info';
  const largest = compact ? 'display' : 'giant';
  const smaller =
    compact && label.length > LONGEST_LARGE_CUE ? 'heading' : 'large';
  const shareLeft =
    (prompt?.secondsLeft ?? 0) / (holding ? plan.holdSec : plan.restSec);
  return (
    <View
      style={[
        styles.banner,
        !compact && styles.roomy,
        holding && styles.holding,
      ]}
    >
      <View
        style={[
          styles.words,
          { minHeight: typography[largest].lineHeight + 2 },
        ]}
      >
        <AppText
          testID="cue"
          variant={label.length > LONGEST_GIANT_CUE ? smaller : largest}
          color={color}
          maxFontSizeMultiplier={1}
          fill
        >
          {label}
        </AppText>
        <AppText variant={largest} color={color} style={styles.countdown}>
          {prompt?.secondsLeft}
        </AppText>
      </View>
      <View style={[styles.bar, holding && styles.holdingBar]}>
        <View
          style={[
            styles.bar,
            { width: `${100 * shareLeft}%`, backgroundColor: colors[color] },
          ]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    paddingHorizontal: spacing.md,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm + spacing.xs,
    borderRadius: radius.tabBar,
    backgroundColor: colors.card,
  },
  roomy: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md + spacing.xs,
  },
  holding: { backgroundColor: colors.accent },
  words: { flexDirection: 'row', alignItems: 'center' },
  countdown: { fontVariant: ['tabular-nums'] },
  bar: {
    height: spacing.sm,
    borderRadius: radius.round,
    backgroundColor: colors.line,
  },
  holdingBar: { backgroundColor: colors.holdTrack },
});
