import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { TARGET_DEG } from '../../constants/limits';
import { shownLiftDeg } from '../../domain/charts/liftRange';
import { colors } from '../../theme/colors';
import { radius } from '../../theme/radius';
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
  const reading = useLiveSignal(readingOf, signal => signal.liftDeg === null);
  return (
    <AppText
      variant={reading === null ? 'strong' : 'large'}
      maxFontSizeMultiplier={1}
      centered
      style={styles.reading}
    >
      {reading ?? 'No signal'}
    </AppText>
  );
}

const styles = StyleSheet.create({
  reading: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    width: 104,
    paddingVertical: 2,
    borderTopLeftRadius: radius.control,
    backgroundColor: colors.page,
    fontVariant: ['tabular-nums'],
  },
});
