import type { ComponentProps, ReactNode } from 'react';
import { Path, Text } from 'react-native-svg';
import { spreadLabels } from '../../domain/charts/labelLayout';
import { colors } from '../../theme/colors';
import { typography } from '../../theme/typography';
import type { Span } from '../../types/training';
import { formatDegrees } from '../../utils/format';
import type { Scale, Size } from '../../utils/scale';

/** The room that `LevelLabels` needs at a chart's right edge. */
export const LABEL_WIDTH = 34;
export const LABEL_HEIGHT = 18;

export function ChartLine({
  path,
  width = 2.5,
}: {
  path: string;
  width?: number;
}): ReactNode {
  return (
    <Path
      d={path}
      fill="none"
      stroke={colors.text}
      strokeWidth={width}
      strokeLinejoin="round"
      strokeLinecap="round"
    />
  );
}

export function HoldBands({
  holds,
  x,
  height,
}: {
  holds: readonly Span[];
  x: Scale;
  height: number;
}): ReactNode {
  const bands = holds.map(
    ({ fromMs, toMs }) => `M${x(fromMs)} 0H${x(toMs)}V${height}H${x(fromMs)}z`,
  );
  return <Path d={bands.join('')} fill={colors.holdBand} />;
}

export function Guides({
  values,
  y,
  width,
}: {
  values: number[];
  y: Scale;
  width: number;
}): ReactNode {
  return (
    <Path
      d={values.map(value => `M0 ${y(value)}H${width}`).join('')}
      stroke={colors.line}
    />
  );
}

export function LevelLabels({
  values,
  format = formatDegrees,
  y,
  size,
}: {
  /** Highest first. */
  values: number[];
  format?: (value: number) => string;
  y: Scale;
  size: Size;
}): ReactNode {
  const baselines = spreadLabels(
    values.map(value => y(value) + 4),
    LABEL_HEIGHT,
    size.height,
  );
  return values.map((value, i) => (
    <ChartLabel key={value} x={size.width} y={baselines[i]} textAnchor="end">
      {format(value)}
    </ChartLabel>
  ));
}

export function ChartLabel(props: ComponentProps<typeof Text>): ReactNode {
  return (
    <Text
      fill={colors.softText}
      fontFamily={typography.body.fontFamily}
      fontSize={typography.caption.fontSize}
      {...props}
    />
  );
}
