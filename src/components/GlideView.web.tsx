import { type ReactNode, useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';
import type { GlideViewProps } from './GlideView';

/** A browser has no native animation driver; its compositor does the same job. */
export function GlideView({
  distance,
  durationMs,
  startKey,
  ...view
}: GlideViewProps): ReactNode {
  const ref = useRef<View & HTMLElement>(null);
  useLayoutEffect(() => {
    const glide = ref.current!.animate(
      { transform: ['translateX(0px)', `translateX(${-distance}px)`] },
      { duration: durationMs, fill: 'forwards' },
    );
    return () => glide.cancel();
  }, [distance, durationMs, startKey]);
  return <View ref={ref} {...view} />;
}
