import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { HStack } from '../../components/HStack';
import { AppText } from '../../components/AppText';
import { ROUTINES } from '../../constants/routines';
import { colors } from '../../theme/colors';
import { radius } from '../../theme/radius';
import { spacing } from '../../theme/spacing';
import type { TrainingState } from '../../types/training';

export function RepCounter({
  training: { routine, reps, lastHold },
}: {
  training: TrainingState;
}): ReactNode {
  const planned = ROUTINES[routine].reps;
  // A rep's rest belongs to it, so the count moves on at the next lift.
  const current = lastHold === 'scored' ? reps.length : reps.length + 1;
  return (
    <View style={styles.counter}>
      <AppText variant="heading">
        Rep {current} of {planned}
      </AppText>
      <HStack style={styles.segments}>
        {Array.from({ length: planned }, (_, i) => (
          <View
            key={i}
            style={[
              styles.segment,
              i < current && styles.current,
              i < reps.length && styles.done,
            ]}
          />
        ))}
      </HStack>
    </View>
  );
}

const styles = StyleSheet.create({
  counter: { flex: 1, gap: spacing.sm },
  segments: { gap: 3 },
  segment: {
    flex: 1,
    height: 5,
    borderRadius: radius.round,
    backgroundColor: colors.line,
  },
  current: { backgroundColor: colors.accent },
  done: { backgroundColor: colors.text },
});
