import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ColorName, colors } from '../theme/colors';
import { radius } from '../theme/radius';
import { spacing } from '../theme/spacing';
import { type Glyph, Icon } from './Icon';
import { Words } from './Words';

export interface PillProps {
  icon: Glyph;
  label: string;
  color?: ColorName;
}

export function Pill({
  icon,
  label,
  color = 'softText',
}: PillProps): ReactNode {
  return (
    <View style={styles.pill}>
      <Icon name={icon} color={color} size={14} />
      <Words look="tag" color={color}>
        {label}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.round,
    backgroundColor: colors.raised,
  },
});
