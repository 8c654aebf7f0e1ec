import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ColorName, colors } from '../theme/colors';
import { radius } from '../theme/radius';
import { spacing } from '../theme/spacing';
import { type IconGlyph, Icon } from './Icon';
import { AppText } from './AppText';

export interface PillProps {
  icon: IconGlyph;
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
      <AppText variant="tag" color={color}>
        {label}
      </AppText>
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
