import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';
import { MeasuredView } from '../../components/MeasuredView';
import { AppText } from '../../components/AppText';
import { BEARING_DOWN_DEG } from '../../constants/limits';
import type { LiftRange } from '../../domain/charts/liftRange';
import { colors } from '../../theme/colors';
import { radius } from '../../theme/radius';
import { spacing } from '../../theme/spacing';
import { scale } from '../../utils/scale';
import { LIFT_MARKS } from '../charts/liftMarks';
import { GaugeLevel, GaugeReading } from './GaugeLevel';

const TRACK_WIDTH = 112;
const HATCH_GAP = 14;

function hatching(top: number, depth: number): string {
  const count = Math.ceil((TRACK_WIDTH + depth) / HATCH_GAP);
  return Array.from(
    { length: count },
    (_, i) => `M${i * HATCH_GAP} ${top}l${-depth} ${depth}`,
  ).join('');
}

function Dial({
  range,
  height,
}: {
  range: LiftRange;
  height: number;
}): ReactNode {
  const y = scale(range, [height - spacing.sm, spacing.sm]);
  const zoneTop = y(BEARING_DOWN_DEG);
  return (
    <View style={styles.columns}>
      <View style={styles.side}>
        {LIFT_MARKS.map(([deg, words, color]) => (
          <AppText
            key={deg}
            variant="tag"
            color={color}
            maxFontSizeMultiplier={1}
            style={[styles.label, { top: y(deg) }]}
          >
            {words}
          </AppText>
        ))}
      </View>
      <View style={styles.track}>
        <Svg width={TRACK_WIDTH} height={height}>
          <Path
            d={hatching(zoneTop, height - zoneTop)}
            stroke={colors.bad}
            strokeOpacity={0.55}
          />
          {LIFT_MARKS.map(([deg, , color]) => (
            <Line
              key={deg}
              x2={TRACK_WIDTH}
              y1={y(deg)}
              y2={y(deg)}
              stroke={colors[color]}
              strokeWidth={2}
            />
          ))}
        </Svg>
        <GaugeLevel y={y} />
      </View>
      <View style={styles.side}>
        <GaugeReading />
      </View>
    </View>
  );
}

export const LiftGauge = memo(({ range }: { range: LiftRange }): ReactNode => (
  <MeasuredView label="Lift gauge" style={styles.gauge}>
    {({ height }) => <Dial range={range} height={height} />}
  </MeasuredView>
));

const styles = StyleSheet.create({
  gauge: { flexGrow: 5, minHeight: 150 },
  columns: { flex: 1, flexDirection: 'row' },
  side: { flex: 1, justifyContent: 'center' },
  label: {
    position: 'absolute',
    right: spacing.sm + spacing.xs,
    marginTop: -9,
  },
  track: {
    width: TRACK_WIDTH,
    overflow: 'hidden',
    borderRadius: radius.tabBar,
    backgroundColor: colors.raised,
  },
});
