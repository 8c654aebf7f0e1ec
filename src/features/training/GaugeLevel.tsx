import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Words } from '../../components/Words';
import { BEARING_DOWN_DEG, TARGET_DEG } from '../../constants/limits';
import { type ColorName, colors } from '../../theme/colors';
import type { LiveSignal } from '../../types/training';
import { degrees } from '../../utils/figures';
import type { Scale } from '../../utils/scale';
import { useLiveSignal } from './useLiveSignal';

function colorOf({ liftDeg }: LiveSignal): ColorName {
  if (liftDeg === null) return 'faintText';
  if (liftDeg < BEARING_DOWN_DEG) return 'bad';
  return liftDeg >= TARGET_DEG ? 'good' : 'text';
}

export function GaugeLevel({ y }: { y: Scale }): ReactNode {
  const liftDeg = useLiveSignal(signal => signal.liftDeg);
  const backgroundColor = colors[useLiveSignal(colorOf)];
  if (liftDeg === null) {
    return <View style={[StyleSheet.absoluteFill, styles.noSignal]} />;
  }
  const [rest, level] = [y(0), y(liftDeg)];
  return (
    <View
      testID="gauge-level"
      style={[
        styles.level,
        {
          backgroundColor,
          top: Math.min(rest, level) - 3,
          height: Math.abs(rest - level) + 6,
        },
      ]}
    />
  );
}

export function GaugeReading(): ReactNode {
  // Whole degrees, because tenths flicker; cut, so that 4.9° never reads as the target.
  const wholeDeg = useLiveSignal(({ liftDeg }) =>
    liftDeg === null ? null : degrees(Math.trunc(liftDeg)),
  );
  const color = useLiveSignal(colorOf);
  return (
    <Words look={wholeDeg ? 'large' : 'heading'} color={color} centred>
      {wholeDeg ?? 'No signal'}
    </Words>
  );
}

const styles = StyleSheet.create({
  level: { position: 'absolute', left: 0, right: 0 },
  noSignal: { backgroundColor: colors.firmLine },
});
