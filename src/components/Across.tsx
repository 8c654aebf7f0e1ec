import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from '../theme/spacing';

export function Across({ style, ...view }: ViewProps): ReactNode {
  return <View style={[styles.across, style]} {...view} />;
}

const styles = StyleSheet.create({
  across: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm + spacing.xs,
  },
});
