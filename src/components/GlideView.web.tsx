import { type ReactNode, useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';
import type { GlideViewProps } from './GlideView';

/** A browser has no native animation driver; its compositor does the same job. */
export function GlideView({
  from,
  to,
  durationMs,
  ...view
}: GlideViewProps): ReactNode {
  const ref = useRef<View & HTMLElement>(null);
  useLayoutEffect(() => {
    const glide = ref.current!.animate(
      { transform: [`translateX(${from}px)`, `translateX(${to}px)`] },
      { duration: durationMs, fill: 'forwards' },
    );
    return () => glide.cancel();
  }, [from, to, durationMs]);
  return <View ref={ref} {...view} />;
}
