import {
  Feather,
  type FeatherIconName,
} from '@react-native-vector-icons/feather/static';
import type { ReactNode } from 'react';
import { type ColorName, colors } from '../theme/colors';

export type IconGlyph = FeatherIconName;

interface Props {
  name: IconGlyph;
  color?: ColorName;
  size?: number;
}

export function Icon({
  name,
  color = 'softText',
  size = 20,
}: Props): ReactNode {
  return <Feather aria-hidden name={name} color={colors[color]} size={size} />;
}
