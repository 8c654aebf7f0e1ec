import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { type ColorName, colors } from '../theme/colors';
import { typography } from '../theme/typography';

type Variant = keyof typeof typography;

interface Props extends TextProps {
  variant?: Variant;
  color?: ColorName;
  centered?: boolean;
  /** Takes the free space in a row, and wraps inside it. */
  fill?: boolean;
}

// Type that is large already would outgrow the screen at the largest text setting.
const MAX_FONT_SCALE: Partial<Record<Variant, number>> = {
  giant: 1,
  display: 1,
  large: 1.2,
  pageTitle: 1.4,
  heading: 1.5,
};

export function AppText({
  variant = 'body',
  color = 'text',
  centered,
  fill,
  style,
  ...text
}: Props): ReactNode {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE[variant] ?? 2}
      style={[
        typography[variant],
        tints[color],
        centered && styles.centered,
        fill && styles.fill,
        style,
      ]}
      {...text}
    />
  );
}

const tints = StyleSheet.create(
  Object.fromEntries(
    Object.entries(colors).map(([name, color]) => [name, { color }]),
  ),
);

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  fill: { flex: 1 },
});
