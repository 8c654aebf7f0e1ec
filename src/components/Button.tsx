import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { type ColorName, colors } from '../theme/colors';
import { radius } from '../theme/radius';
import { sizes, spacing } from '../theme/spacing';
import { type Glyph, Icon } from './Icon';
import { Touchable } from './Touchable';
import { Words } from './Words';

const LABEL_COLORS = {
  main: 'page',
  plain: 'text',
  danger: 'bad',
  link: 'accent',
} satisfies Record<string, ColorName>;

interface Props {
  label: string;
  onPress: () => void;
  kind?: keyof typeof LABEL_COLORS;
  icon?: Glyph;
  busy?: boolean;
  disabled?: boolean;
  large?: boolean;
  /** Shares a row equally with its neighbours. */
  fill?: boolean;
}

export function Button({
  label,
  onPress,
  kind = 'main',
  icon,
  busy,
  disabled,
  large,
  fill,
}: Props): ReactNode {
  const color = LABEL_COLORS[kind];
  return (
    <Touchable
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[
        styles.button,
        kind !== 'link' && styles.boxed,
        kind === 'main' && styles.main,
        large && styles.large,
        fill && styles.fill,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        icon && <Icon name={icon} color={color} size={18} />
      )}
      <Words
        look={large ? 'heading' : 'strong'}
        color={color}
        centred
        style={styles.label}
      >
        {label}
      </Words>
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
    borderWidth: 1,
    borderColor: colors.firmLine,
    backgroundColor: colors.raised,
  },
  main: { backgroundColor: colors.text, borderColor: colors.text },
  large: { minHeight: 64 },
  fill: { flex: 1 },
  label: { flexShrink: 1 },
});
