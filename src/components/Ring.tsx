import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors } from '../theme/colors';

interface Props {
  size: number;
  thickness: number;
  segments: number;
  /** How many segments are filled. It may have a fraction. */
  filled: number;
  children?: ReactNode;
}

export function Ring({
  size,
  thickness,
  segments,
  filled,
  children,
}: Props): ReactNode {
  const radius = (size - thickness) / 2;
  const turn = (2 * Math.PI) / segments;
  // An arc cannot end where it began, so a lone segment keeps a gap too small to see.
  const gap = segments > 1 ? (1.6 * thickness) / radius : 0.001;
  const at = (angle: number): string =>
    `${size / 2 + radius * Math.sin(angle)} ${size / 2 - radius * Math.cos(angle)}`;
  const arcs = (count: number): string =>
    Array.from({ length: Math.ceil(count) }, (_, i) => {
      const [from, sweep] = [
        i * turn + gap / 2,
        (turn - gap) * Math.min(1, count - i),
      ];
      return `M${at(from)}A${radius} ${radius} 0 ${Number(sweep > Math.PI)} 1 ${at(from + sweep)}`;
    }).join('');
  return (
    <View>
      <Svg
        aria-hidden
        width={size}
        height={size}
        fill="none"
        strokeWidth={thickness}
        strokeLinecap="round"
      >
        <Path d={arcs(segments)} stroke={colors.line} />
        {filled > 0 && (
          <Path d={arcs(Math.min(segments, filled))} stroke={colors.good} />
        )}
      </Svg>
      {children && (
        <View style={[StyleSheet.absoluteFill, styles.middle]}>{children}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  middle: { alignItems: 'center', justifyContent: 'center' },
});
