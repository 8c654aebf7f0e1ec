import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/spacing';
import { Words } from './Words';

/** Each key is a figure's name. */
export function Figures({
  values,
}: {
  values: Record<string, string>;
}): ReactNode {
  return (
    <View style={styles.figures}>
      {Object.entries(values).map(([name, value]) => (
        <View key={name} accessible style={styles.figure}>
          <Words look="heading">{value}</Words>
          <Words look="small" color="softText">
            {name}
          </Words>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  figure: { flexGrow: 1, flexShrink: 1 },
});
