import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ColorName, colors } from '../theme/colors';
import { spacing } from '../theme/spacing';
import { AppText } from './AppText';
import { BelowTheFold } from './BelowTheFold';

interface Props {
  label: string;
  /** Each column's name, and its share of the width. */
  columns: Record<string, number>;
  rows: { cells: string[]; color?: ColorName; lastCellColor?: ColorName }[];
}

export function Table({ label, columns, rows }: Props): ReactNode {
  const names = Object.keys(columns);
  const widths = Object.values(columns).map(flex => ({ flex }));
  return (
    <View role="table" aria-label={label}>
      <View role="row" style={styles.row}>
        {names.map((name, i) => (
          <AppText
            key={name}
            role="columnheader"
            color="softText"
            style={widths[i]}
          >
            {name}
          </AppText>
        ))}
      </View>
      <BelowTheFold>
        {rows.map(({ cells, color, lastCellColor = color }, rowIndex) => (
          <View
            key={rowIndex}
            role="row"
            accessible
            aria-label={cells
              .map((cell, i) => `${names[i]} ${cell}`)
              .join(', ')}
            style={[styles.row, styles.ruled]}
          >
            {cells.map((cell, i) => (
              <AppText
                key={names[i]}
                role="cell"
                variant="tag"
                color={i === cells.length - 1 ? lastCellColor : color}
                style={widths[i]}
              >
                {cell}
              </AppText>
            ))}
          </View>
        ))}
      </BelowTheFold>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs, paddingVertical: spacing.sm },
  ruled: { borderTopWidth: 1, borderColor: colors.line },
});
