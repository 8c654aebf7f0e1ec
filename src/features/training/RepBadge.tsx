import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { HStack } from '../../components/HStack';
import { type IconGlyph, Icon } from '../../components/Icon';
import { AppText } from '../../components/AppText';
import { latestFeedback, type RepFeedback } from '../../domain/repFeedback';
import { type ColorName, colors } from '../../theme/colors';
import { radius } from '../../theme/radius';
import { spacing } from '../../theme/spacing';
import type { TrainingState } from '../../types/training';

const LONGEST_LARGE_VERDICT = 34;

const MARKS: Record<
  RepFeedback['kind'],
  { name: IconGlyph; color: ColorName }
> = {
  good: { name: 'check-circle', color: 'good' },
  partial: { name: 'arrow-up-circle', color: 'accent' },
  nothing: { name: 'minus-circle', color: 'text' },
  down: { name: 'arrow-down-circle', color: 'bad' },
  unmeasured: { name: 'repeat', color: 'info' },
};

export function RepBadge({ training }: { training: TrainingState }): ReactNode {
  const feedback = latestFeedback(training);
  const mark = feedback
    ? MARKS[feedback.kind]
    : ({ name: 'wind', color: 'softText' } as const);
  return (
    <HStack style={styles.badge}>
      <Icon {...mark} size={26} />
      <AppText
        variant={
          feedback && feedback.words.length <= LONGEST_LARGE_VERDICT
            ? 'heading'
            : 'strong'
        }
        color={mark.color}
        fill
      >
        {feedback?.words ?? 'Keep breathing'}
      </AppText>
    </HStack>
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
