import { memo, type ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { MeasuredView } from '../../components/MeasuredView';
import { BEARING_DOWN_DEG } from '../../constants/limits';
import { spreadLabels } from '../../domain/charts/labelLayout';
import { rangeAround } from '../../domain/charts/liftRange';
import { colors } from '../../theme/colors';
import { radius } from '../../theme/radius';
import { spacing } from '../../theme/spacing';
import { typography } from '../../theme/typography';
import { formatDegrees } from '../../utils/format';
import { scale, type Size } from '../../utils/scale';
import { LIFT_MARKS, type LiftMark } from '../charts/liftMarks';
import { GaugeFill } from './GaugeFill';
import { GaugeReading } from './GaugeReading';
import { HoldLevelMark } from './HoldLevelMark';

const LABELS_WIDTH = 84;
const LABEL_HEIGHT = typography.tag.lineHeight;

const HATCH_GAP = 14;

interface Props {
  /** The lift that the gauge is sized for. */
  peakDeg: number;
  usualDeg: number | null;
}

function hatching(top: number, { width, height }: Size): string {
  const depth = height - top;
  return Array.from(
    { length: Math.ceil((width + depth) / HATCH_GAP) },
    (_, i) => `M${i * HATCH_GAP} ${top}l${-depth} ${depth}`,
  ).join('');
}

function marksFor(usualDeg: number | null): LiftMark[] {
  if (usualDeg === null) return LIFT_MARKS;
  const usual: LiftMark = [
    usualDeg,
    `Usual ${formatDegrees(usualDeg)}`,
    'accent',
  ];
  return [...LIFT_MARKS, usual].sort(([a], [b]) => b - a);
}

function Dial({ peakDeg, usualDeg, size }: Props & { size: Size }): ReactNode {
  const track = {
    width: size.width - LABELS_WIDTH - spacing.md,
    height: size.height,
  };
  const y = scale(rangeAround(peakDeg), [size.height, 0]);
  const marks = marksFor(usualDeg);
  const labelTops = spreadLabels(
    marks.map(([deg]) => y(deg) - LABEL_HEIGHT / 2),
    LABEL_HEIGHT,
    size.height - LABEL_HEIGHT,
  );
  return (
    <>
      {marks.map(([, label, color], i) => (
        <AppText
          key={label}
          variant="tag"
          color={color}
          maxFontSizeMultiplier={1}
          style={[styles.label, { top: labelTops[i] }]}
        >
          {label}
        </AppText>
      ))}
      <View style={styles.track}>
        <Svg {...track}>
          <Path
            d={hatching(y(BEARING_DOWN_DEG), track)}
            stroke={colors.bad}
            strokeOpacity={0.55}
          />
          {marks.map(([deg, label, color]) => (
            <Line
              key={label}
              x2={track.width}
              y1={y(deg)}
              y2={y(deg)}
              stroke={colors[color]}
              strokeWidth={deg === 0 ? 6 : 3}
              strokeDasharray={color === 'accent' ? '10 6' : undefined}
            />
          ))}
        </Svg>
        <View style={styles.fill}>
          <GaugeFill y={y} />
        </View>

        <GaugeReading />
        <HoldLevelMark y={y} />
      </View>
    </>
  );
}

export const LiftGauge = memo(
  ({ style, ...dial }: Props & { style: StyleProp<ViewStyle> }): ReactNode => (
    <MeasuredView label="Lift gauge" style={[styles.gauge, style]}>
      {size => <Dial {...dial} size={size} />}
    </MeasuredView>
  ),
);

const styles = StyleSheet.create({
  gauge: { borderRadius: radius.card, backgroundColor: colors.page },
  label: { position: 'absolute', left: spacing.sm },
  track: { flex: 1, marginLeft: LABELS_WIDTH, marginRight: spacing.md },
  // The marks stick out beside the fill, so that it never hides them.
  fill: { position: 'absolute', top: 0, bottom: 0, left: 10, right: 10 },
});
