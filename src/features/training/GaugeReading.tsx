import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { TARGET_DEG } from '../../constants/limits';
import { colors } from '../../theme/colors';
import { radius } from '../../theme/radius';
import { formatDegrees } from '../../utils/format';
import { useLiveSignal } from './useLiveSignal';

/** A small lift needs its tenths. Over the target they would only flicker. */
function readingOf(liftDeg: number): string {
  return formatDegrees(
    Math.abs(liftDeg) < TARGET_DEG ? liftDeg : Math.trunc(liftDeg),
  );
}

const Reading = memo(AppText);

export function GaugeReading(): ReactNode {
  const { liftDeg } = useLiveSignal(signal => signal.liftDeg === null);
  return (
    <Reading
      variant={liftDeg === null ? 'strong' : 'large'}
      maxFontSizeMultiplier={1}
      centered
      style={styles.reading}
    >
      {liftDeg === null ? 'No signal' : readingOf(liftDeg)}
    </Reading>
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
