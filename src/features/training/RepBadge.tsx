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
import { promptOf } from '../../domain/trainingState';
import { type ColorName, colors } from '../../theme/colors';
import { radius } from '../../theme/radius';
import { spacing } from '../../theme/spacing';
import type { TrainingState } from '../../types/training';
import { TONE_MARKS } from './toneMarks';

const UNSTEADY =
  'The trainer keeps moving, so your rest is unclear. If you start anyway, this rep may be misread.';

const Advice = memo(({ text }: { text: string }): ReactNode => (
  <View testID="verdict" style={styles.badge}>
    <AppText
      variant={text === UNSTEADY ? 'strong' : 'heading'}
      maxFontSizeMultiplier={1}
      centered
    >
      {text}
    </AppText>
  </View>
));

const Verdict = memo(
  ({
    tone,
    headline,
    detail,
  }: Pick<RepFeedback, 'tone' | 'headline'> & {
    detail: string;
  }): ReactNode => {
    const { icon, color } = TONE_MARKS[tone];
    // Light on dark, so that a push differs from a lift by more than its hue.
    const [fill, textColor]: ColorName[] =
      tone === 'down' ? ['deepBad', 'text'] : [color, 'page'];
    return (
      <View
        testID="verdict"
        accessible
        style={[styles.badge, { backgroundColor: colors[fill] }]}
      >
        <View style={styles.headline}>
          <Icon name={icon} color={textColor} size={28} />
          <AppText
            variant="large"
            color={textColor}
            maxFontSizeMultiplier={1}
            fill
          >
            {headline}
          </AppText>
        </View>
        <AppText variant="strong" color={textColor} maxFontSizeMultiplier={1.3}>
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
    paddingHorizontal: spacing.sm + spacing.xs,
    paddingVertical: spacing.xs,
    borderRadius: radius.card,
  },
  headline: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
