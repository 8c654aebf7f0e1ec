import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';
import { Drawing } from '../../components/Drawing';
import { LIVE_WINDOW_MS } from '../../constants/limits';
import { liftPath } from '../../domain/charts/liftCurve';
import type { LiftRange } from '../../domain/charts/liftRange';
import { scale, type Size } from '../../utils/scale';
import { ChartLine, HoldBands, LiftGuides } from '../charts/chartParts';
import { useLiveSignal } from './useLiveSignal';

function Trace({ range, size }: { range: LiftRange; size: Size }): ReactNode {
  const { nowMs, points, holds } = useLiveSignal(signal => signal);
  const x = scale([nowMs - LIVE_WINDOW_MS, nowMs], [0, size.width]);
  const y = scale(range, [size.height - 2, 2]);
  return (
    <Svg {...size}>
      <HoldBands holds={holds} x={x} height={size.height} />
      <LiftGuides y={y} width={size.width} />
      <ChartLine path={liftPath(points, x, y)} />
    </Svg>
  );
}

export const LiveLine = memo(({ range }: { range: LiftRange }): ReactNode => {
  return (
    <Drawing label="Your lift over the last 15 seconds" style={styles.line}>
      {size => <Trace range={range} size={size} />}
    </Drawing>
  );
});

const styles = StyleSheet.create({
  line: { flexGrow: 1, minHeight: 56 },
});
