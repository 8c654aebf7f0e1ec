import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TranslateView } from '../../components/TranslateView';
import { AppText } from '../../components/AppText';
import { BEARING_DOWN_DEG, TARGET_DEG } from '../../constants/limits';
import { type ColorName, colors } from '../../theme/colors';
import type { LiveSignal } from '../../types/training';
import { formatDegrees } from '../../utils/format';
import type { Scale } from '../../utils/scale';
import { useLiveSignal, useLiveValue } from './useLiveSignal';

const SURFACE_HEIGHT = 10;

function colorOf({ liftDeg }: LiveSignal): ColorName {
  if (liftDeg === null) return 'firmLine';
  if (liftDeg < BEARING_DOWN_DEG) return 'bad';
  return liftDeg >= TARGET_DEG ? 'good' : 'info';
}

const Column = memo(
  ({ y, color }: { y: Scale; color: ColorName }): ReactNode => {
    const offset = useLiveValue(({ liftDeg }) => y(liftDeg ?? 0));
    const paint = { backgroundColor: colors[color] };
    return (
      <TranslateView
        testID="gauge-level"
        axis="Y"
        offset={offset}
        style={styles.column}
      >
        <View style={[styles.surface, paint]} />
        <View style={[styles.depth, paint]} />
      </TranslateView>
    );
  },
);

export function GaugeLevel({ y }: { y: Scale }): ReactNode {
  return <Column y={y} color={colorOf(useLiveSignal(colorOf))} />;
}

const Reading = memo(AppText);

export function GaugeReading(): ReactNode {
  const signal = useLiveSignal(colorOf);
  if (signal.liftDeg === null) {
    return (
      <Reading variant="heading" color="softText" centered>
        No signal
      </Reading>
    );
  }
  // Whole degrees, because tenths flicker; cut, so that 4.9° never reads as the target.
  return (
    <Reading variant="large" color={colorOf(signal)} centered>
      {formatDegrees(Math.trunc(signal.liftDeg))}
    </Reading>
  );
}

const styles = StyleSheet.create({
  column: {
    position: 'absolute',
    top: -SURFACE_HEIGHT / 2,
    bottom: 0,
    left: 0,
    right: 0,
  },
  surface: { height: SURFACE_HEIGHT },
  depth: { flex: 1, opacity: 0.24 },
});
