import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { HStack } from '../../components/HStack';
import { Icon } from '../../components/Icon';
import { feedbackFor, type RepTone } from '../../domain/repFeedback';
import { colors } from '../../theme/colors';
import { radius } from '../../theme/radius';
import { spacing } from '../../theme/spacing';
import type { TrainingState } from '../../types/training';
import { pluralize } from '../../utils/format';
import { TONE_MARKS } from './toneMarks';

const UNMARKED = {
  past: 'faintText',
  current: 'text',
  coming: 'line',
} as const;

const Segment = memo(
  ({
    tone,
    when,
  }: {
    tone?: RepTone;
    when: keyof typeof UNMARKED;
  }): ReactNode => {
    const mark = tone && TONE_MARKS[tone];
    return (
      <View
        style={[
          styles.segment,
          { backgroundColor: colors[mark?.fill ?? UNMARKED[when]] },
        ]}
      >
        {mark && <Icon name={mark.icon} color={mark.onFill} size={14} />}
      </View>
    );
  },
);

type Props = Pick<TrainingState, 'plan' | 'reps' | 'lastHold'> & {
  beat?: number;
};

export const RepCounter = memo(
  ({ plan, beat, reps, lastHold }: Props): ReactNode => {
    const total = beat ? plan.fastLifts : plan.holds;
    // A rep's rest belongs to it, so the count moves on at the next lift.
    const current =
      beat ?? Math.min(total, reps.length + (lastHold === 'scored' ? 0 : 1));
    return (
      <View style={styles.counter}>
        <HStack>
          <AppText
            variant="heading"
            maxFontSizeMultiplier={1}
            fill
          >{`${beat ? 'Fast lift' : 'Rep'} ${current} of ${total}`}</AppText>
          {!beat && plan.fastLifts > 0 && (
            <AppText color="softText" maxFontSizeMultiplier={1}>
              then {pluralize(plan.fastLifts, 'fast lift')}
            </AppText>
          )}
        </HStack>
        <View aria-hidden style={styles.segments}>
          {Array.from({ length: total }, (_, i) => (
            <Segment
              key={i}
              tone={beat || !reps[i] ? undefined : feedbackFor(reps[i]).tone}
              when={
                i + 1 === current ? 'current' : i < current ? 'past' : 'coming'
              }
            />
          ))}
        </View>
      </View>
    );
  },
);

const styles = StyleSheet.create({
  counter: { gap: spacing.xs },
  segments: { flexDirection: 'row', gap: 3 },
  segment: {
    flex: 1,
    minWidth: 0,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});
