import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { coachingFor } from '../../domain/coaching';
import {
  feedbackDetail,
  latestFeedback,
  type RepFeedback,
} from '../../domain/repFeedback';
import { areFastLiftsNext, promptOf } from '../../domain/trainingState';
import { colors } from '../../theme/colors';
import { radius } from '../../theme/radius';
import { spacing } from '../../theme/spacing';
import type { TrainingState } from '../../types/training';
import { TONE_MARKS } from './toneMarks';
import { useLiveSignal } from './useLiveSignal';

const UNSTEADY =
  'The trainer keeps moving, so your rest is unclear. If you start anyway, this rep may be misread.';

const Advice = memo(({ text }: { text: string }): ReactNode => {
  const pushing = useLiveSignal(signal => signal.trouble === 'pushing');
  return (
    <View testID="verdict" style={styles.badge}>
      <AppText
        variant={text === UNSTEADY ? 'tag' : 'heading'}
        color={pushing ? 'bad' : 'softText'}
        maxFontSizeMultiplier={1}
        centered
      >
        {pushing ? 'Draw gently up and in' : text}
      </AppText>
    </View>
  );
});

const Verdict = memo(
  ({
    tone,
    headline,
    detail,
  }: Pick<RepFeedback, 'tone' | 'headline'> & {
    detail: string;
  }): ReactNode => {
    const { icon, fill, onFill } = TONE_MARKS[tone];
    return (
      <View
        testID="verdict"
        accessible
        style={[styles.badge, { backgroundColor: colors[fill] }]}
      >
        <View style={styles.headline}>
          <Icon name={icon} color={onFill} size={28} />
          <AppText
            variant="pageTitle"
            color={onFill}
            maxFontSizeMultiplier={1}
            fill
          >
            {headline}
          </AppText>
        </View>
        <AppText
          variant="strong"
          color={tone === 'correct' ? onFill : 'text'}
          maxFontSizeMultiplier={1.2}
        >
          {detail}
        </AppText>
      </View>
    );
  },
);

/** The latest verdict, as a block of its colour. In its absence, what to do meanwhile. */
export function RepBadge({ training }: { training: TrainingState }): ReactNode {
  const prompt = promptOf(training);
  if (prompt?.canStartAnyway) return <Advice text={UNSTEADY} />;
  if (prompt?.cue === 'keepStill') {
    return <Advice text="Put the phone down and let go." />;
  }
  if (prompt?.cue === 'stayRelaxed' && areFastLiftsNext(training)) {
    return <Advice text="Fast lifts next: lift at each buzz, then let go." />;
  }
  const feedback = latestFeedback(training);
  if (!feedback) return <Advice text="Keep breathing" />;
  return (
    <Verdict
      tone={feedback.tone}
      headline={feedback.headline}
      detail={coachingFor(training) ?? feedbackDetail(feedback)}
    />
  );
}

const styles = StyleSheet.create({
  // Tall enough for a tip of two lines, so that the gauge above keeps its size.
  badge: {
    minHeight: 96,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.card,
  },
  headline: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
