import { type ReactNode, useLayoutEffect } from 'react';
import {
  Animated,
  Easing,
  useAnimatedValue,
  type ViewProps,
} from 'react-native';

export interface GlideViewProps extends ViewProps {
  distance: number;
  durationMs: number;
  /** The glide starts again when this changes. */
  startKey: number;
}

/** A view that the native animation driver moves left at a steady pace. */
export function GlideView({
  distance,
  durationMs,
  startKey,
  style,
  ...view
}: GlideViewProps): ReactNode {
  const translateX = useAnimatedValue(0);
  useLayoutEffect(() => {
    translateX.setValue(0);
    const glide = Animated.timing(translateX, {
      toValue: -distance,
      duration: durationMs,
      easing: Easing.linear,
      useNativeDriver: true,
    });
    glide.start();
    return () => glide.stop();
  }, [translateX, distance, durationMs, startKey]);
  return (
    <Animated.View style={[style, { transform: [{ translateX }] }]} {...view} />
  );
}
