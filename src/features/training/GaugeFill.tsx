import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TranslateView } from '../../components/TranslateView';
import { shownLiftDeg } from '../../domain/charts/liftRange';
import { colors } from '../../theme/colors';
import type { Scale } from '../../utils/scale';
import { useLiveValue } from './useLiveSignal';

/** Two blocks that wait behind the Rest line: one slides up for a lift, the other down for a push. */
export function GaugeFill({ y }: { y: Scale }): ReactNode {
  const lift = useLiveValue(({ liftDeg }) =>
    y(Math.max(0, shownLiftDeg(liftDeg))),
  );
  const push = useLiveValue(
    ({ liftDeg }) => y(Math.min(0, shownLiftDeg(liftDeg))) - y(0),
  );
  return (
    <View style={StyleSheet.absoluteFill}>
      <View style={[styles.clip, { height: y(0) }]}>
        <TranslateView
          testID="gauge-level"
          axis="Y"
          offset={lift}
          style={styles.lift}
        />
      </View>
      <View style={[styles.clip, styles.below]}>
        <TranslateView
          testID="gauge-push"
          axis="Y"
          offset={push}
          style={styles.push}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
  below: { flex: 1 },
  lift: { height: '100%', backgroundColor: colors.good },
  push: { height: '100%', top: '-100%', backgroundColor: colors.bad },
});
