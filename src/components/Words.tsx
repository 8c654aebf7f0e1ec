import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { type ColorName, colors } from '../theme/colors';
import { typography } from '../theme/typography';

type Look = keyof typeof typography;

interface Props extends TextProps {
  look?: Look;
  color?: ColorName;
  centred?: boolean;
  /** Takes the free space in a row, and wraps inside it. */
  fill?: boolean;
}

// Type that is large already would outgrow the screen at the largest text setting.
const MOST_GROWTH: Partial<Record<Look, number>> = {
  giant: 1,
  large: 1.2,
  pageTitle: 1.4,
  heading: 1.5,
};

export function Words({
  look = 'body',
  color = 'text',
  centred,
  fill,
  style,
  ...text
}: Props): ReactNode {
  return (
    <Text
      maxFontSizeMultiplier={MOST_GROWTH[look] ?? 2}
      style={[
        typography[look],
        tints[color],
        centred && styles.centred,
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
  centred: { textAlign: 'center' },
  fill: { flex: 1 },
});
