import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { isHolding } from '../../domain/trainingState';
import { colors } from '../../theme/colors';
import { radius } from '../../theme/radius';
import type { SessionPlan } from '../../types/records';
import type { Prompt } from '../../types/training';

interface Props {
  prompt: Prompt | null;
  plan: SessionPlan;
}

/** Empties, a step each second, as the hold or the rest runs out. The cue's figure says the same to a screen reader. */
export function TimeBar({ prompt, plan }: Props): ReactNode {
  const holding = isHolding(prompt);
  const totalSeconds = holding ? plan.holdSec : plan.restSec;
  const width =
    `${(100 * (prompt?.secondsLeft ?? 0)) / totalSeconds}%` as const;
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.left, holding && styles.holding, { width }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 14,
    borderRadius: radius.round,
    backgroundColor: colors.page,
  },
  left: { flex: 1, borderRadius: radius.round, backgroundColor: colors.info },
  holding: { backgroundColor: colors.accent },
});
