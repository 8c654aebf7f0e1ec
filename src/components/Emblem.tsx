import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { EMBLEM } from '../theme/emblem';
import { colors } from '../theme/colors';

export function Emblem(): ReactNode {
  return (
    <Svg
      aria-hidden
      width={120}
      height={120}
      viewBox="0 0 100 100"
      fill="none"
      strokeWidth={EMBLEM.strokeWidth}
      strokeLinecap="round"
    >
      <Path d={EMBLEM.ripples} stroke={colors.text} />
      <Path d={EMBLEM.level} stroke={colors.accent} />
    </Svg>
  );
}
