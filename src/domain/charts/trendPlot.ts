import { scale, type Scale, type Size } from '../../utils/scale';
import type { Trend, TrendPoint } from '../progress/trends';

const MARGIN = 8;

export type TimeAxis = [first: TrendPoint, last: TrendPoint];

/** Charts that stand together share their dates. */
export function timeAxisOf(trends: readonly Trend[]): TimeAxis {
  const ends = trends
    .flatMap(({ points }) => [points[0], points[points.length - 1]])
    .sort((a, b) => a.at - b.at);
  return [ends[0], ends[ends.length - 1]];
}

export interface TrendPlot {
  /** Highest first. */
  levels: number[];
  y: Scale;
  spots: [x: number, y: number][];
  path: string;
}

export function plotTrend(
  { points }: Trend,
  [first, last]: TimeAxis,
  { width, height }: Size,
): TrendPlot {
  const half = Math.ceil(Math.max(1, ...points.map(point => point.value)) / 2);
  const x = scale([first.at, last.at], [MARGIN, width - MARGIN]);
  const y = scale([0, 2 * half], [height - MARGIN, MARGIN]);
  const spots = points.map(({ at, value }): [number, number] => [
    Math.round(x(at)),
    Math.round(y(value)),
  ]);
  const path = spots
    .map((spot, i) => {
      const pen = i === 0 || points[i].followsGap ? 'M' : 'L';
      return `${pen}${spot[0]} ${spot[1]}`;
    })
    .join('');
  return { levels: [2 * half, half, 0], y, spots, path };
}
