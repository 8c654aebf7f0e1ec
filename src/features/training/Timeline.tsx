import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { GlideView } from '../../components/GlideView';
import { LIVE_WINDOW_MS, REPAINT_MS, TARGET_DEG } from '../../constants/limits';
import { liftPath } from '../../domain/charts/liftCurve';
import { spansWithin } from '../../domain/engine/smoothing';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { colors } from '../../theme/colors';
import type { Span } from '../../types/training';
import type { Scale, Size } from '../../utils/scale';
import { ChartLine } from '../charts/chartParts';
import { useLiveSignal } from './useLiveSignal';

/** How long one glide lasts. The picture has room for that much more than is in view. */
const GLIDE_MS = 10_000;
/** The newest part of the line is behind the gauge, so it need not be drawn at every frame. */
const VISIBLE_MS = LIVE_WINDOW_MS - REPAINT_MS;
const HIDDEN_MS = 1000;
const CORNER = 6;

interface Props {
  y: Scale;
  size: Size;
  gaugeWidth: number;
  running: boolean;
}

function holdsPath(holds: readonly Span[], x: Scale, y: Scale): string {
  const [top, bottom] = [y(TARGET_DEG), y(0)];
  return holds
    .map(({ fromMs, toMs }) => {
      const [left, right] = [x(fromMs), x(toMs)];
      return `M${left} ${bottom}V${top + CORNER}q0 ${-CORNER} ${CORNER} ${-CORNER}H${right - CORNER}q${CORNER} 0 ${CORNER} ${CORNER}V${bottom}`;
    })
    .join('');
}

/** One picture that glides left behind the gauge. With reduced motion it moves in steps. */
export function Timeline({ y, size, gaugeWidth, running }: Props): ReactNode {
  const { nowMs, points, holds } = useLiveSignal(signal => signal);
  const glides = !useReducedMotion() && running;
  const [startMs, setStartMs] = useState(nowMs);
  if (nowMs - startMs > (glides ? GLIDE_MS - 2 * REPAINT_MS : 0)) {
    setStartMs(nowMs);
  }

  const sideWidth = (size.width - gaugeWidth) / 2;
  const pointsPerMs = sideWidth / VISIBLE_MS;
  const distance = GLIDE_MS * pointsPerMs;
  const width = size.width + distance;
  const pastX: Scale = ms =>
    sideWidth + (ms + REPAINT_MS - startMs) * pointsPerMs;
  const futureX: Scale = ms =>
    sideWidth + gaugeWidth + (ms - startMs) * pointsPerMs;
  // A hold is drawn on each side of the gauge, and cut off behind it.
  const past = (spans: readonly Span[]): string =>
    holdsPath(spansWithin(spans, -Infinity, nowMs + HIDDEN_MS), pastX, y);
  const future = holdsPath(
    spansWithin(holds, nowMs - HIDDEN_MS, Infinity),
    futureX,
    y,
  );
  return (
    <GlideView
      testID="live-line"
      distance={glides ? distance : 0}
      durationMs={GLIDE_MS}
      startKey={startMs}
      style={[styles.picture, { width }]}
    >
      <Svg width={width} height={size.height}>
        <Path
          d={past(holds.filter(hold => hold.toMs <= nowMs))}
          fill={colors.holdBand}
        />
        <Path
          testID="next-holds"
          d={past(holds.filter(hold => hold.toMs > nowMs)) + future}
          fill={colors.holdBand}
          stroke={colors.accent}
          strokeWidth={2}
        />
        <ChartLine path={liftPath(points, pastX, y)} width={3} />
      </Svg>
    </GlideView>
  );
}

const styles = StyleSheet.create({
  picture: { position: 'absolute' },
});
