import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { GlideView } from '../../components/GlideView';
import { LIVE_WINDOW_MS, TARGET_DEG } from '../../constants/limits';
import { liftPath } from '../../domain/charts/liftCurve';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { colors } from '../../theme/colors';
import type { Span } from '../../types/training';
import type { Scale, Size } from '../../utils/scale';
import { ChartLine } from '../charts/chartParts';
import { REPAINT_MS, useLiveSignal } from './useLiveSignal';

/** How long one glide lasts. A picture has room for that much more than its lane shows. */
const GLIDE_MS = 10_000;
/** The newest part of the line is behind the gauge, so it need not be drawn at every frame. */
const VISIBLE_MS = LIVE_WINDOW_MS - REPAINT_MS;
const CORNER = 6;

interface Props {
  y: Scale;
  size: Size;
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

interface LaneProps extends Omit<Props, 'y'> {
  /** The time at the lane's left edge. */
  leftMs: number;
  children: (x: Scale) => ReactNode;
}

/** A picture that glides left. With reduced motion it moves in steps. */
function Lane({ size, running, leftMs, children }: LaneProps): ReactNode {
  const glides = !useReducedMotion() && running;
  const [startMs, setStartMs] = useState(leftMs);
  if (leftMs - startMs > (glides ? GLIDE_MS - 2 * REPAINT_MS : 0)) {
    setStartMs(leftMs);
  }
  const pointsPerMs = size.width / VISIBLE_MS;
  const width = size.width + GLIDE_MS * pointsPerMs;
  return (
    <View style={[size, styles.lane]}>
      <GlideView
        testID="live-lane"
        distance={glides ? GLIDE_MS * pointsPerMs : 0}
        durationMs={GLIDE_MS}
        startKey={startMs}
        style={{ width }}
      >
        <Svg width={width} height={size.height}>
          {children(ms => (ms - startMs) * pointsPerMs)}
        </Svg>
      </GlideView>
    </View>
  );
}

export function PastLane({ y, ...lane }: Props): ReactNode {
  const { nowMs, points, holds } = useLiveSignal(signal => signal);
  return (
    <Lane {...lane} leftMs={nowMs - LIVE_WINDOW_MS}>
      {x => (
        <>
          <Path d={holdsPath(holds, x, y)} fill={colors.holdBand} />
          <Path
            d={holdsPath(
              holds.filter(hold => hold.toMs > nowMs),
              x,
              y,
            )}
            fill="none"
            stroke={colors.accent}
            strokeWidth={2}
          />
          <ChartLine path={liftPath(points, x, y)} width={3} />
        </>
      )}
    </Lane>
  );
}

export function FutureLane({ y, ...lane }: Props): ReactNode {
  const { nowMs, holds } = useLiveSignal(signal => signal);
  return (
    <Lane {...lane} leftMs={nowMs}>
      {x => (
        <Path
          testID="next-holds"
          d={holdsPath(holds, x, y)}
          fill={colors.holdBand}
          stroke={colors.accent}
          strokeWidth={2}
        />
      )}
    </Lane>
  );
}

const styles = StyleSheet.create({
  lane: { overflow: 'hidden' },
});
