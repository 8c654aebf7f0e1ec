import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { MeasuredView } from '../../components/MeasuredView';
import { TARGET_DEG } from '../../constants/limits';
import { gaugeRange } from '../../domain/charts/liftRange';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/spacing';
import { typography } from '../../theme/typography';
import { formatDegrees } from '../../utils/format';
import { scale, type Size } from '../../utils/scale';
import { GaugeReading } from './GaugeReading';
import { LiftGauge } from './LiftGauge';
import { Timeline } from './Timeline';

const GAUGE_SHARE = 0.26;

interface Props {
  /** The lift that the gauge is sized for. */
  peakDeg: number;
  usualDeg: number | null;
  running: boolean;
}

function Stage({
  peakDeg,
  usualDeg,
  running,
  size,
}: Props & { size: Size }): ReactNode {
  const y = scale(gaugeRange(peakDeg), [size.height, 0]);
  const gaugeWidth = Math.round(size.width * GAUGE_SHARE);
  const label = (text: string, top: number): ReactNode => (
    <AppText
      variant="tag"
      color="softText"
      maxFontSizeMultiplier={1}
      style={[styles.label, { top: Math.max(0, top) }]}
    >
      {text}
    </AppText>
  );
  return (
    <View style={styles.window}>
      <View style={[styles.restLine, { top: y(0) }]} />
      <Timeline y={y} size={size} gaugeWidth={gaugeWidth} running={running} />
      <LiftGauge y={y} width={gaugeWidth} />
      {usualDeg !== null && usualDeg < TARGET_DEG && (
        <View
          testID="usual-lift"
          style={[
            styles.usual,
            { top: y(usualDeg), left: (size.width + gaugeWidth) / 2 },
          ]}
        />
      )}
      {label(
        `Target ${formatDegrees(TARGET_DEG)}`,
        y(TARGET_DEG) - typography.tag.lineHeight - spacing.xs,
      )}
      {label('Rest', y(0) + spacing.xs)}
      <GaugeReading />
    </View>
  );
}

/** The gauge is the present. Her line leaves it to the left, and the next hold comes from the right. */
export const LiftStage = memo((props: Props): ReactNode => (
  <MeasuredView label="Lift gauge" style={styles.stage}>
    {size => <Stage {...props} size={size} />}
  </MeasuredView>
));

const styles = StyleSheet.create({
  stage: { flexGrow: 1 },
  window: { flex: 1, overflow: 'hidden' },
  restLine: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 1,
    backgroundColor: colors.firmLine,
  },
  usual: {
    position: 'absolute',
    width: 14,
    height: 4,
    marginTop: -2,
    borderRadius: 2,
    backgroundColor: colors.info,
  },
  label: { position: 'absolute', right: 0 },
});
