import type { ReactNode } from 'react';
import { type PressableProps, StyleSheet, View } from 'react-native';
import { spacing } from '../theme/spacing';
import { Icon, type IconGlyph } from './Icon';
import { Touchable } from './Touchable';
import { AppText } from './AppText';

interface Props extends Pick<
  PressableProps,
  'role' | 'aria-checked' | 'aria-expanded' | 'onPress'
> {
  label: string;
  icon?: IconGlyph;
  hint?: string;
  /** Draws her eye to the icon and the hint. */
  isDue?: boolean;
  value?: string;
  /** In place of the arrow at the end of a row that can be pressed. */
  mark?: ReactNode;
}

export function Row({
  label,
  icon,
  hint,
  isDue,
  value,
  mark,
  ...control
}: Props): ReactNode {
  const color = isDue ? 'accent' : 'softText';
  const content = (
    <>
      {icon && <Icon name={icon} color={color} size={22} />}
      <View style={styles.label}>
        <AppText variant="strong">{label}</AppText>
        {hint && <AppText color={color}>{hint}</AppText>}
      </View>
      {value !== undefined && (
        <AppText color="softText" style={styles.value}>
          {value}
        </AppText>
      )}
    </>
  );
  if (!control.onPress) {
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable style={styles.row} {...control}>
      {content}
      {mark ?? <Icon name="chevron-right" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm + spacing.xs,
    paddingVertical: spacing.xs,
  },
  label: { flex: 1 },
  value: { maxWidth: '65%', textAlign: 'right' },
});
