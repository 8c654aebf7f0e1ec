import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Across } from '../../components/Across';
import { Words } from '../../components/Words';
import { CUE_WORDS } from '../../constants/words';
import { typography } from '../../theme/typography';
import type { Stage } from '../../types/training';

const LONGEST_GIANT_WORD = 6;

export function CueBanner({ stage }: { stage: Stage }): ReactNode {
  const prompt = stage.kind === 'running' ? stage : null;
  const stoppedWords = stage.kind === 'paused' ? 'Paused' : 'Done';
  const words = prompt ? CUE_WORDS[prompt.cue] : stoppedWords;
  const working = prompt?.cue === 'lift' || prompt?.cue === 'hold';
  return (
    <Across style={styles.banner}>
      <Words
        testID="cue"
        look={words.length > LONGEST_GIANT_WORD ? 'large' : 'giant'}
        color={working ? 'accent' : 'text'}
        fill
      >
        {words}
      </Words>
      {prompt?.secondsLeft && (
        <Words look="giant" color="faintText" style={styles.countdown}>
          {prompt.secondsLeft}
        </Words>
      )}
    </Across>
  );
}

const styles = StyleSheet.create({
  banner: { minHeight: typography.giant.lineHeight },
  countdown: { fontVariant: ['tabular-nums'] },
});
