import { type ReactNode, useLayoutEffect } from 'react';
import {
  Animated,
  Easing,
  useAnimatedValue,
  type ViewProps,
} from 'react-native';

export interface GlideViewProps extends ViewProps {
  from: number;
  to: number;
  durationMs: number;
}

/** A view that the native animation driver moves sideways at a steady pace. */
export function GlideView({
  from,
  to,
  durationMs,
  style,
  ...view
}: GlideViewProps): ReactNode {
  const translateX = useAnimatedValue(from);
  useLayoutEffect(() => {
    translateX.setValue(from);
    const glide = Animated.timing(translateX, {
      toValue: to,
      duration: durationMs,
      easing: Easing.linear,
      useNativeDriver: true,
    });
    glide.start();
    return () => glide.stop();
  }, [translateX, from, to, durationMs]);
  return (
    <Animated.View style={[style, { transform: [{ translateX }] }]} {...view} />
  );
}
