import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../theme/colors';
import { spacing } from '../theme/spacing';
import { AppText } from './AppText';
import { Icon, type IconGlyph } from './Icon';

interface Props {
  icon: IconGlyph;
  label: string;
  color?: ColorName;
}

export function Tag({ icon, label, color = 'softText' }: Props): ReactNode {
  return (
    <View style={styles.tag}>
      <Icon name={icon} color={color} size={15} />
      <AppText variant="tag" color={color} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '52%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  label: { flexShrink: 1 },
});
