import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { HStack } from '../../components/HStack';
import { CUE_LABELS } from '../../constants/labels';
import { isHolding } from '../../domain/trainingState';
import { typography } from '../../theme/typography';
import type { Stage } from '../../types/training';

const LONGEST_GIANT_CUE = 6;
const LONGEST_LARGE_CUE = 12;

interface Props {
  stage: Stage;
  compact: boolean;
}

export function CueBanner({ stage, compact }: Props): ReactNode {
  const prompt = stage.kind === 'running' ? stage : null;
  const stoppedLabel = stage.kind === 'paused' ? 'Paused' : 'Done';
  const label = prompt ? CUE_LABELS[prompt.cue] : stoppedLabel;
  const largest = compact ? 'display' : 'giant';
  const smaller =
    compact && label.length > LONGEST_LARGE_CUE ? 'heading' : 'large';
  return (
    <HStack style={{ minHeight: typography[largest].lineHeight }}>
      <AppText
        testID="cue"
        variant={label.length > LONGEST_GIANT_CUE ? smaller : largest}
        color={isHolding(prompt) ? 'accent' : 'text'}
        maxFontSizeMultiplier={1}
        fill
      >
        {label}
      </AppText>
      {prompt?.secondsLeft && (
        <AppText
          variant={largest}
          color={isHolding(prompt) ? 'accent' : 'info'}
          style={styles.countdown}
        >
          {prompt.secondsLeft}
        </AppText>
      )}
    </HStack>
  );
}

const styles = StyleSheet.create({
  countdown: { fontVariant: ['tabular-nums'] },
});
