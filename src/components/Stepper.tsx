import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../theme/colors';
import { radius } from '../theme/radius';
import { spacing } from '../theme/spacing';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  value: number;
  range: readonly [least: number, most: number];
  /** The value as she reads it. */
  text?: string;
  onChange: (value: number) => void;
}

export function Stepper({
  label,
  value,
  range: [least, most],
  text = String(value),
  onChange,
}: Props): ReactNode {
  const button = (step: 1 | -1): ReactNode => (
    <Touchable
      repeats
      aria-label={`${label}: ${step > 0 ? 'more' : 'less'}`}
      disabled={step > 0 ? value >= most : value <= least}
      onPress={() => onChange(value + step)}
      style={styles.button}
    >
      <Icon name={step > 0 ? 'plus' : 'minus'} color="text" size={24} />
    </Touchable>
  );
  return (
    <View style={styles.row}>
      <AppText variant="strong" style={styles.label}>
        {label}
      </AppText>
      <View style={styles.control}>
        {button(-1)}
        <AppText
          variant="heading"
          centered
          aria-live="polite"
          style={styles.value}
        >
          {text}
        </AppText>
        {button(1)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
  },
  label: { flexGrow: 1, flexBasis: 76 },
  control: { flexDirection: 'row', alignItems: 'center' },
  button: {
    width: spacing.xxl,
    height: spacing.xxl,
    borderRadius: radius.control,
    backgroundColor: colors.line,
  },
  value: { minWidth: 60 },
});
