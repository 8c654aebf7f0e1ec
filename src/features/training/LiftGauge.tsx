import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { TranslateView } from '../../components/TranslateView';
import { TARGET_DEG } from '../../constants/limits';
import { shownLiftDeg } from '../../domain/charts/liftRange';
import { colors } from '../../theme/colors';
import { radius } from '../../theme/radius';
import type { LiveSignal } from '../../types/training';
import type { Scale } from '../../utils/scale';
import { useLiveValue } from './useLiveSignal';

const MARK_HEIGHT = 6;

/** Three blocks wait behind the Rest mark: a lift and a sagging lift slide up, and a push slides down. */
export function LiftGauge({
  y,
  width,
}: {
  y: Scale;
  width: number;
}): ReactNode {
  const topOf =
    (sagging: boolean) =>
    ({ liftDeg, trouble }: LiveSignal): number =>
      y(
        sagging === (trouble === 'sagging')
          ? Math.max(0, shownLiftDeg(liftDeg))
          : 0,
      );
  const lift = useLiveValue(topOf(false));
  const sag = useLiveValue(topOf(true));
  const push = useLiveValue(
    ({ liftDeg }) => y(Math.min(0, shownLiftDeg(liftDeg))) - y(0),
  );
  return (
    <View style={[styles.track, { width }]}>
      <View style={[styles.clip, { height: y(0) }]}>
        <TranslateView testID="gauge-level" offset={lift} style={styles.lift} />
        <TranslateView
          testID="gauge-sag"
          offset={sag}
          style={[StyleSheet.absoluteFill, styles.sag]}
        />
      </View>
      <View style={[styles.clip, styles.below]}>
        <TranslateView testID="gauge-push" offset={push} style={styles.push} />
      </View>
      <View style={[styles.mark, styles.rest, { top: y(0) }]} />
      <View style={[styles.mark, { top: y(TARGET_DEG) }]}>
        <Svg
          width="100%"
          height={MARK_HEIGHT}
          strokeDasharray="7 7"
          strokeWidth={3}
        >
          {/* Dark dashes show on the fill, and light ones off it. */}
          <Line
            x2="100%"
            y1="50%"
            y2="50%"
            stroke={colors.line}
            strokeDashoffset={7}
          />
          <Line x2="100%" y1="50%" y2="50%" stroke={colors.accent} />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flex: 1,
    alignSelf: 'center',
    overflow: 'hidden',
    borderRadius: radius.tabBar,
    backgroundColor: colors.line,
  },
  clip: { overflow: 'hidden' },
  below: { flex: 1 },
  lift: { height: '100%', backgroundColor: colors.good },
  sag: { borderWidth: 6, borderColor: colors.accent },
  push: { height: '100%', top: '-100%', backgroundColor: colors.bad },
  mark: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: MARK_HEIGHT,
    marginTop: -MARK_HEIGHT / 2,
  },
  rest: { backgroundColor: colors.text },
});
