import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { feedbackFor } from '../../domain/repFeedback';
import { colors } from '../../theme/colors';
import type { TrainingState } from '../../types/training';
import { TONE_MARKS } from './toneMarks';

const SEGMENT_PITCH = 14;

type Props = Pick<TrainingState, 'plan' | 'reps' | 'lastHold'> & {
  beat?: number;
};

export const RepCounter = memo(
  ({ plan, beat, reps, lastHold }: Props): ReactNode => {
    const planned = plan.holds;
    // A rep's rest belongs to it, so the count moves on at the next lift.
    const current =
      lastHold === 'scored' ? reps.length : Math.min(planned, reps.length + 1);
    const marks = Array.from({ length: planned }, (_, i) =>
      i < reps.length
        ? TONE_MARKS[feedbackFor(reps[i]).tone]
        : ({
            ...TONE_MARKS.unmeasured,
            color: i < current ? 'text' : 'faintText',
          } as const),
    );
    return (
      <View style={styles.counter}>
        <AppText variant="heading" maxFontSizeMultiplier={1.2}>
          {beat
            ? `Fast lift ${beat} of ${plan.fastLifts}`
            : `Rep ${current} of ${planned}`}
        </AppText>
        <Svg
          aria-hidden
          width="100%"
          height={16}
          viewBox={`0 0 ${planned * SEGMENT_PITCH} 10`}
          preserveAspectRatio="xMinYMid meet"
        >
          {marks.map(({ segment, color }, i) => (
            <Path
              key={i}
              d={segment}
              fill={colors[color]}
              transform={`translate(${i * SEGMENT_PITCH} 0)`}
            />
          ))}
        </Svg>
      </View>
    );
  },
);

const styles = StyleSheet.create({
  counter: { flex: 1, gap: 2 },
});
