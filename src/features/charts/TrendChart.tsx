import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { MeasuredView } from '../../components/MeasuredView';
import { plotTrend, type TimeAxis } from '../../domain/charts/trendPlot';
import type { Trend } from '../../domain/progress/trends';
import { colors } from '../../theme/colors';
import { formatFullDay } from '../../utils/dateFormat';
import type { Size } from '../../utils/scale';
import {
  ChartLabel,
  ChartLine,
  Guides,
  LABEL_HEIGHT,
  LABEL_WIDTH,
  LevelLabels,
} from './chartParts';

/** More dots than this would hide the line. */
const MOST_DOTS = 27;

interface Props {
  trend: Trend;
  axis: TimeAxis;
}

function Plot({ trend, axis, size }: Props & { size: Size }): ReactNode {
  const width = size.width - LABEL_WIDTH;
  const { levels, y, spots, path } = plotTrend(trend, axis, {
    width,
    height: size.height - LABEL_HEIGHT,
  });
  const [latestX, latestY] = spots[spots.length - 1];
  return (
    <Svg {...size}>
      <Guides values={levels} y={y} width={width} />
      <LevelLabels
        values={levels}
        format={value => value + trend.unit}
        y={y}
        size={size}
      />
      <ChartLine path={path} />
      {spots.length <= MOST_DOTS && (
        <ChartLine
          path={spots.map(spot => `M${spot}h0.1`).join('')}
          width={7}
        />
      )}
      <Circle cx={latestX} cy={latestY} r={6} fill={colors.accent} />
      <ChartLabel y={size.height - 3}>{formatFullDay(axis[0].day)}</ChartLabel>
      <ChartLabel x={width} y={size.height - 3} textAnchor="end">
        {formatFullDay(axis[1].day)}
      </ChartLabel>
    </Svg>
  );
}

export function TrendChart({
  isShort,
  ...props
}: Props & { isShort?: boolean }): ReactNode {
  const { title, points, unit } = props.trend;
  return (
    <MeasuredView
      label={`${title}: ${points.length} results, from ${points[0].value}${unit} to ${points[points.length - 1].value}${unit}`}
      style={isShort ? styles.shortPlot : styles.plot}
    >
      {size => <Plot {...props} size={size} />}
    </MeasuredView>
  );
}

const styles = StyleSheet.create({
  plot: { height: 112 },
  shortPlot: { height: 88 },
});
