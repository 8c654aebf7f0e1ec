import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/spacing';
import { AppText } from './AppText';

interface Props {
  left: string;
  right: string;
  strong?: boolean;
}

/** One line of a list's row, with text at each end. */
export function LinePair({ left, right, strong }: Props): ReactNode {
  const look = strong
    ? ({ variant: 'tag' } as const)
    : ({ color: 'softText' } as const);
  return (
    <View style={styles.line}>
      <AppText {...look} fill>
        {left}
      </AppText>
      <AppText {...look}>{right}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: spacing.sm },
});
