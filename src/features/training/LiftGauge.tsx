import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';
import { Drawing } from '../../components/Drawing';
import { Words } from '../../components/Words';
import { BEARING_DOWN_DEG, TARGET_DEG } from '../../constants/limits';
import type { LiftRange } from '../../domain/charts/liftRange';
import { type ColorName, colors } from '../../theme/colors';
import { radius } from '../../theme/radius';
import { spacing } from '../../theme/spacing';
import { degrees } from '../../utils/figures';
import { scale } from '../../utils/scale';
import { GaugeLevel, GaugeReading } from './GaugeLevel';

const TRACK_WIDTH = 92;

const MARKS: [deg: number, words: string, color: ColorName][] = [
  [TARGET_DEG, `Target ${degrees(TARGET_DEG)}`, 'good'],
  [0, 'Rest', 'softText'],
];

export const LiftGauge = memo(({ range }: { range: LiftRange }): ReactNode => {
  return (
    <Drawing label="Lift gauge" style={styles.gauge}>
      {({ height }) => {
        const y = scale(range, [height, 0]);
        const zoneTop = y(BEARING_DOWN_DEG);
        const label = (
          top: number,
          words: string,
          color: ColorName,
        ): ReactNode => (
          <Words
            key={words}
            look="tag"
            color={color}
            maxFontSizeMultiplier={1}
            style={[styles.label, { top }]}
          >
            {words}
          </Words>
        );
        return (
          <View style={styles.columns}>
            <View style={styles.side}>
              {MARKS.map(([deg, words, color]) => label(y(deg), words, color))}
              {label((zoneTop + height) / 2, 'Down', 'bad')}
            </View>
            <View style={styles.track}>
              <Svg width={TRACK_WIDTH} height={height}>
                <Rect
                  y={zoneTop}
                  width={TRACK_WIDTH}
                  height={height}
                  fill={colors.downZone}
                />
                {MARKS.map(([deg, , color]) => (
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
      }}
    </Drawing>
  );
});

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
