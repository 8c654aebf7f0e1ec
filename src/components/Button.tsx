import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { type ColorName, colors } from '../theme/colors';
import { radius } from '../theme/radius';
import { sizes, spacing } from '../theme/spacing';
import { type IconGlyph, Icon } from './Icon';
import { Touchable } from './Touchable';
import { AppText } from './AppText';

const LABEL_COLORS = {
  primary: 'page',
  secondary: 'text',
  danger: 'bad',
  link: 'accent',
} satisfies Record<string, ColorName>;

interface Props {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconGlyph;
  busy?: boolean;
  disabled?: boolean;
  large?: boolean;
  /** Shares a row equally with its neighbours. */
  fill?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  busy,
  disabled,
  large,
  fill,
}: Props): ReactNode {
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[
        styles.button,
        variant !== 'link' && styles.boxed,
        variant === 'primary' && styles.primary,
        large && styles.large,
        fill && styles.fill,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        icon && <Icon name={icon} color={color} size={18} />
      )}
      <AppText
        variant={large ? 'heading' : 'strong'}
        color={color}
        centered
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  boxed: {
    minHeight: sizes.button,
    borderRadius: radius.control,
    backgroundColor: colors.line,
  },
  primary: { backgroundColor: colors.text },
  large: { minHeight: 60 },
  fill: { flex: 1, alignSelf: 'stretch' },
  label: { flexShrink: 1 },
});
