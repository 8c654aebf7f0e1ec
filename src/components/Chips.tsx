import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../theme/colors';
import { radius } from '../theme/radius';
import { spacing } from '../theme/spacing';
import { Touchable } from './Touchable';
import { AppText } from './AppText';

interface Props<T> {
  label: string;
  options: readonly (readonly [value: T, name: string])[];
  chosen: T;
  onChoose: (value: T) => void;
}

export function Chips<T>({
  label,
  options,
  chosen,
  onChoose,
}: Props<T>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(([value, name]) => (
        <Touchable
          key={name}
          role="radio"
          aria-checked={value === chosen}
          onPress={() => onChoose(value)}
          style={[styles.chip, value === chosen && styles.chosen]}
        >
          <AppText variant="tag" color={value === chosen ? 'page' : 'softText'}>
            {name}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.control,
    backgroundColor: colors.raised,
  },
  chip: {
    flexGrow: 1,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.control,
  },
  chosen: { backgroundColor: colors.text },
});
