import { type ReactNode, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { colors } from '../theme/colors';
import { spacing } from '../theme/spacing';
import { AppText } from './AppText';

/** A finger that moves this far sideways is swiping, and this far up or down is scrolling. */
const SLOP = 12;
const FULL_SWIPE = 104;

interface Props {
  /** What a swipe to the left uncovers. */
  label: string;
  onSwipe: () => void;
  /** With a mouse, the end of a swipe is also a click. */
  children: (isSwiping: boolean) => ReactNode;
}

export function SwipeRow({ label, onSwipe, children }: Props): ReactNode {
  const [offset] = useState(() => new Animated.Value(0));
  const [isSwiping, setIsSwiping] = useState(false);
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX(-SLOP)
    .failOffsetY([-SLOP, SLOP])
    .onStart(() => setIsSwiping(true))
    .onUpdate(({ translationX }) =>
      offset.setValue(Math.max(-FULL_SWIPE, Math.min(0, translationX))),
    )
    .onEnd(({ translationX }, wasLetGo) => {
      Animated.timing(offset, {
        toValue: 0,
        duration: 150,
        useNativeDriver: true,
      }).start(({ finished }) => finished && setIsSwiping(false));
      if (wasLetGo && translationX < -FULL_SWIPE / 2) onSwipe();
    });
  return (
    <>
      {isSwiping && (
        <View aria-hidden style={styles.behind}>
          <AppText variant="strong" color="page">
            {label}
          </AppText>
        </View>
      )}
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <Animated.View
          style={[styles.front, { transform: [{ translateX: offset }] }]}
        >
          {children(isSwiping)}
        </Animated.View>
      </GestureDetector>
    </>
  );
}

const styles = StyleSheet.create({
  front: { backgroundColor: colors.card },
  behind: {
    ...StyleSheet.absoluteFill,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.bad,
  },
});
