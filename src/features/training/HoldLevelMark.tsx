import { type ReactNode, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/spacing';
import { typography } from '../../theme/typography';
import type { Scale } from '../../utils/scale';
import { useLiveValue } from './useLiveSignal';

/** The line that her lift must stay above to count as held. */
export function HoldLevelMark({ y }: { y: Scale }): ReactNode {
  const level = useLiveValue(signal => signal.holdLevelDeg);
  const levelDeg = useSyncExternalStore(level.subscribe, level.get);
  if (levelDeg === null) return null;
  return (
    <View style={[styles.mark, { top: y(levelDeg) }]}>
      <AppText variant="tag" maxFontSizeMultiplier={1} style={styles.label}>
        Stay above
      </AppText>
      <View style={styles.line} />
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    position: 'absolute',
    left: 0,
    right: 0,
    marginTop: -typography.tag.lineHeight / 2,
    flexDirection: 'row',
    alignItems: 'center',
  },
  label: { paddingHorizontal: spacing.sm, backgroundColor: colors.page },
  // Light with dark edges, to show both on the fill and off it.
  line: {
    flex: 1,
    height: 10,
    borderTopWidth: 3,
    borderBottomWidth: 3,
    borderColor: colors.page,
    backgroundColor: colors.text,
  },
});
