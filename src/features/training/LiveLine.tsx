import { memo, type ReactNode, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';
import { GlideView } from '../../components/GlideView';
import { MeasuredView } from '../../components/MeasuredView';
import { LIVE_WINDOW_MS } from '../../constants/limits';
import { liftPath } from '../../domain/charts/liftCurve';
import { rangeAround } from '../../domain/charts/liftRange';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { type Scale, scale, type Size } from '../../utils/scale';
import { ChartLine, HoldBands, LiftGuides } from '../charts/chartParts';
import { REPAINT_MS, useLiveSignal } from './useLiveSignal';

const LINE_MARGIN = 3;

/** How long one glide lasts. The picture has room for that much more of the line. */
const GLIDE_MS = 5000;

const Guides = memo(LiftGuides);
const Bands = memo(HoldBands);

interface Props {
  peakDeg: number;
  running: boolean;
}

/** It glides left, and twice a second its newest part is drawn just out of sight. */
function ScrollingLine({
  y,
  size,
  running,
}: {
  y: Scale;
  size: Size;
  running: boolean;
}): ReactNode {
  const { nowMs, points, holds } = useLiveSignal(
    signal => signal,
    signal => signal.holds,
  );
  const glides = !useReducedMotion() && running;
  const [startMs, setStartMs] = useState(nowMs);
  if (nowMs - startMs > (glides ? GLIDE_MS - 2 * REPAINT_MS : 0)) {
    setStartMs(nowMs);
  }

  const visibleMs = LIVE_WINDOW_MS - REPAINT_MS;
  const pointsPerMs = size.width / visibleMs;
  const width = (LIVE_WINDOW_MS + GLIDE_MS) * pointsPerMs;
  const x = useMemo(
    () => scale([startMs - LIVE_WINDOW_MS, startMs + GLIDE_MS], [0, width]),
    [startMs, width],
  );
  return (
    <GlideView
      testID="live-line"
      distance={glides ? GLIDE_MS * pointsPerMs : 0}
      durationMs={GLIDE_MS}
      startKey={startMs}
      style={{ width }}
    >
      <Svg width={width} height={size.height}>
        <Bands holds={holds} x={x} height={size.height} />
        <Guides y={y} width={width} />
        <ChartLine path={liftPath(points, x, y)} />
      </Svg>
    </GlideView>
  );
}

export const LiveLine = memo(({ peakDeg, running }: Props): ReactNode => (
  <MeasuredView label="Your lift over the last 15 seconds" style={styles.line}>
    {size => (
      <ScrollingLine
        y={scale(rangeAround(peakDeg), [
          size.height - LINE_MARGIN,
          LINE_MARGIN,
        ])}
        size={size}
        running={running}
      />
    )}
  </MeasuredView>
));

const styles = StyleSheet.create({
  line: { flexGrow: 1, minHeight: 32, overflow: 'hidden' },
});
