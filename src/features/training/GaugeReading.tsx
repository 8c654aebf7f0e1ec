import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { TARGET_DEG } from '../../constants/limits';
import { shownLiftDeg } from '../../domain/charts/liftRange';
import type { LiveSignal } from '../../types/training';
import { formatDegrees } from '../../utils/format';
import { useLiveSignal } from './useLiveSignal';

/** A small lift needs its tenths. Over the target they would only flicker. */
function readingOf({ liftDeg }: LiveSignal): string | null {
  if (liftDeg === null) return null;
  if (Math.abs(liftDeg) >= TARGET_DEG) {
    return formatDegrees(Math.trunc(liftDeg));
  }
  return `${shownLiftDeg(liftDeg).toFixed(1)}°`.replace('-', '−');
}

export function GaugeReading(): ReactNode {
  const reading = useLiveSignal(readingOf);
  return (
    <AppText
      variant={reading === null ? 'strong' : 'large'}
      maxFontSizeMultiplier={1}
      style={styles.reading}
    >
      {reading ?? 'No signal'}
    </AppText>
  );
}

const styles = StyleSheet.create({
  reading: {
    position: 'absolute',
    width: 110,
    fontVariant: ['tabular-nums'],
  },
});
