import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { coachingFor } from '../../domain/coaching';
import { feedbackDetail, latestFeedback } from '../../domain/repFeedback';
import { promptOf } from '../../domain/trainingState';
import { type ColorName, colors } from '../../theme/colors';
import { radius } from '../../theme/radius';
import { spacing } from '../../theme/spacing';
import type { Prompt, TrainingState } from '../../types/training';
import { TONE_MARKS } from './toneMarks';

function adviceFor(prompt: Prompt | null): string | null {
  if (prompt?.canStartAnyway) {
    return 'The trainer keeps moving, so your rest is unclear. If you start anyway, this rep may be misread.';
  }
  return prompt?.cue === 'keepStill' ? 'Put the phone down and let go.' : null;
}

/** The latest verdict, as a block of its colour. In its absence, what to do meanwhile. */
export function RepBadge({ training }: { training: TrainingState }): ReactNode {
  const advice = adviceFor(promptOf(training));
  const feedback = latestFeedback(training);
  if (advice || !feedback) {
    return (
      <View testID="verdict" style={styles.badge}>
        <AppText
          variant={promptOf(training)?.canStartAnyway ? 'strong' : 'heading'}
          maxFontSizeMultiplier={1}
          centered
        >
          {advice ?? 'Keep breathing'}
        </AppText>
      </View>
    );
  }
  const { icon, color } = TONE_MARKS[feedback.tone];
  // Light on dark, so that a push differs from a lift by more than its hue.
  const [fill, textColor]: ColorName[] =
    feedback.tone === 'down' ? ['deepBad', 'text'] : [color, 'page'];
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
          {feedback.headline}
        </AppText>
      </View>
      <AppText variant="strong" color={textColor} maxFontSizeMultiplier={1.3}>
        {coachingFor(training) ?? feedbackDetail(feedback)}
      </AppText>
    </View>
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
