import { memo, type ReactNode, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';
import { MeasuredView } from '../../components/MeasuredView';
import { TranslateView } from '../../components/TranslateView';
import { LIVE_WINDOW_MS } from '../../constants/limits';
import { liftPath } from '../../domain/charts/liftCurve';
import { type LiftRange, rangeAround } from '../../domain/charts/liftRange';
import { colors } from '../../theme/colors';
import { radius } from '../../theme/radius';
import { spacing } from '../../theme/spacing';
import { type Scale, scale, type Size } from '../../utils/scale';
import { ChartLine, HoldBands, LiftGuides } from '../charts/chartParts';
import { useLiveSignal, useLiveValue } from './useLiveSignal';

const PEN_SIZE = 12;
const PEN_INSET = spacing.md;
/** The picture is moved along the paper in steps, and reaches two of them ahead. */
const STEP_MS = 3000;

const Bands = memo(HoldBands);

function Ink({
  y,
  pointsPerMs,
  height,
}: {
  y: Scale;
  pointsPerMs: number;
  height: number;
}): ReactNode {
  const { nowMs, points, holds } = useLiveSignal(signal => signal.holds);
  const fromMs = nowMs - (nowMs % STEP_MS) - LIVE_WINDOW_MS;
  const spanMs = LIVE_WINDOW_MS + 2 * STEP_MS;
  const width = spanMs * pointsPerMs;
  const x = useMemo(
    () => scale([fromMs, fromMs + spanMs], [0, width]),
    [fromMs, spanMs, width],
  );
  return (
    <Svg
      width={width}
      height={height}
      style={[styles.ink, { left: fromMs * pointsPerMs }]}
    >
      <Bands holds={holds} x={x} height={height} />
      <ChartLine path={liftPath(points, x, y)} />
    </Svg>
  );
}

/** Like a chart recorder: each frame slides the paper and moves the pen. */
function Recorder({
  range,
  size,
}: {
  range: LiftRange;
  size: Size;
}): ReactNode {
  const penX = size.width - PEN_INSET;
  const pointsPerMs = penX / LIVE_WINDOW_MS;
  const y = scale(range, [size.height - PEN_SIZE / 2, PEN_SIZE / 2]);
  const paperOffset = useLiveValue(({ nowMs }) => penX - nowMs * pointsPerMs);
  const penOffset = useLiveValue(({ liftDeg }) =>
    liftDeg === null ? -PEN_SIZE : y(liftDeg),
  );
  return (
    <>
      <Svg {...size}>
        <LiftGuides y={y} width={size.width} />
      </Svg>
      <TranslateView
        axis="X"
        offset={paperOffset}
        style={StyleSheet.absoluteFill}
      >
        <Ink y={y} pointsPerMs={pointsPerMs} height={size.height} />
      </TranslateView>
      <TranslateView axis="Y" offset={penOffset} style={styles.pen} />
    </>
  );
}

export const LiveLine = memo(({ peakDeg }: { peakDeg: number }): ReactNode => (
  <MeasuredView label="Your lift over the last 15 seconds" style={styles.line}>
    {size => <Recorder range={rangeAround(peakDeg)} size={size} />}
  </MeasuredView>
));

const styles = StyleSheet.create({
  line: { flexGrow: 1, minHeight: 32, overflow: 'hidden' },
  ink: { position: 'absolute' },
  pen: {
    position: 'absolute',
    top: -PEN_SIZE / 2,
    right: PEN_INSET - PEN_SIZE / 2,
    width: PEN_SIZE,
    height: PEN_SIZE,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
});
