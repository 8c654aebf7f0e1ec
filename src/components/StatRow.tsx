import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/spacing';
import { AppText } from './AppText';

/** Each key is a figure's name. */
export function StatRow({
  values,
}: {
  values: Record<string, string>;
}): ReactNode {
  return (
    <View style={styles.figures}>
      {Object.entries(values).map(([name, value]) => (
        <View key={name} accessible style={styles.figure}>
          <AppText variant="heading">{value}</AppText>
          <AppText color="softText">{name}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  figure: {
    minWidth: '33%',
    flexGrow: 1,
    flexShrink: 1,
    paddingRight: spacing.xs,
  },
});
