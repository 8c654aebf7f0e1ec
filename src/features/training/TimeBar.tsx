import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GlideView } from '../../components/GlideView';
import { REST_MS, ROUTINES } from '../../constants/routines';
import { isHolding } from '../../domain/trainingState';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { colors } from '../../theme/colors';
import { radius } from '../../theme/radius';
import type { Routine } from '../../types/records';
import type { Prompt } from '../../types/training';

interface Props {
  prompt: Prompt | null;
  routine: Routine;
}

/** Empties as the hold or the rest runs out. The cue's figure says the same to a screen reader. */
export function TimeBar({ prompt, routine }: Props): ReactNode {
  const [width, setWidth] = useState(0);
  const reducedMotion = useReducedMotion();
  const holding = isHolding(prompt);
  const totalSeconds = (holding ? ROUTINES[routine].holdMs : REST_MS) / 1000;
  const offsetWith = (secondsLeft: number): number =>
    width * (secondsLeft / totalSeconds - 1);
  return (
    <View
      aria-hidden
      style={styles.track}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      {prompt?.secondsLeft && (
        <GlideView
          testID="time-left"
          from={offsetWith(prompt.secondsLeft)}
          to={offsetWith(prompt.secondsLeft - (reducedMotion ? 0 : 1))}
          durationMs={1000}
          style={[styles.left, holding && styles.holding]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 14,
    overflow: 'hidden',
    borderRadius: radius.round,
    backgroundColor: colors.page,
  },
  left: { flex: 1, backgroundColor: colors.info },
  holding: { backgroundColor: colors.accent },
});
