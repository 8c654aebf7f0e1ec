import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { coachingFor } from '../../domain/coaching';
import { feedbackDetail, latestFeedback } from '../../domain/repFeedback';
import { colors } from '../../theme/colors';
import { radius } from '../../theme/radius';
import { spacing } from '../../theme/spacing';
import type { TrainingState } from '../../types/training';
import { TONE_MARKS } from './toneMarks';

export function RepBadge({ training }: { training: TrainingState }): ReactNode {
  const feedback = latestFeedback(training);
  return (
    <View style={styles.badge}>
      <AppText
        variant="heading"
        color={feedback ? TONE_MARKS[feedback.tone].color : 'softText'}
      >
        {feedback?.headline ?? 'Keep breathing'}
      </AppText>
      {feedback && (
        <AppText>{coachingFor(training) ?? feedbackDetail(feedback)}</AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Tall enough for the longest verdict, so that the gauge above never changes size.
  badge: {
    minHeight: 72,
    paddingHorizontal: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
});
