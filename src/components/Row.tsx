import type { ReactNode } from 'react';
import { type PressableProps, StyleSheet, View } from 'react-native';
import { spacing } from '../theme/spacing';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { AppText } from './AppText';

interface Props extends Pick<
  PressableProps,
  'role' | 'aria-checked' | 'aria-expanded' | 'onPress'
> {
  label: string;
  hint?: string;
  value?: string;
  /** In place of the arrow at the end of a row that can be pressed. */
  mark?: ReactNode;
}

export function Row({
  label,
  hint,
  value,
  mark,
  ...control
}: Props): ReactNode {
  const content = (
    <>
      <View style={styles.label}>
        <AppText variant="strong">{label}</AppText>
        {hint && (
          <AppText variant="small" color="softText">
            {hint}
          </AppText>
        )}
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
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  label: { flex: 1 },
  value: { maxWidth: '65%', textAlign: 'right' },
});
