import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { HStack } from '../../components/HStack';
import { AppText } from '../../components/AppText';
import { CUE_LABELS } from '../../constants/labels';
import { typography } from '../../theme/typography';
import type { Stage } from '../../types/training';

const LONGEST_GIANT_WORD = 6;

export function CueBanner({ stage }: { stage: Stage }): ReactNode {
  const prompt = stage.kind === 'running' ? stage : null;
  const stoppedWords = stage.kind === 'paused' ? 'Paused' : 'Done';
  const words = prompt ? CUE_LABELS[prompt.cue] : stoppedWords;
  const working = prompt?.cue === 'lift' || prompt?.cue === 'hold';
  return (
    <HStack style={styles.banner}>
      <AppText
        testID="cue"
        variant={words.length > LONGEST_GIANT_WORD ? 'large' : 'giant'}
        color={working ? 'accent' : 'text'}
        fill
      >
        {words}
      </AppText>
      {prompt?.secondsLeft && (
        <AppText variant="giant" color="faintText" style={styles.countdown}>
          {prompt.secondsLeft}
        </AppText>
      )}
    </HStack>
  );
}

const styles = StyleSheet.create({
  banner: { minHeight: typography.giant.lineHeight },
  countdown: { fontVariant: ['tabular-nums'] },
});
