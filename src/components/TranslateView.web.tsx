import { type ReactNode, useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';
import type { TranslateViewProps } from './TranslateView';

/** A browser has no native animation driver; its compositor does the same job. */
export function TranslateView({
  offset,
  ...view
}: TranslateViewProps): ReactNode {
  const ref = useRef<View & HTMLElement>(null);
  useLayoutEffect(() => {
    const { style } = ref.current!;
    const move = (points: number): unknown =>
      (style.transform = `translateY(${points}px)`);
    style.willChange = 'transform';
    style.contain = 'layout size';
    move(offset.get());
    return offset.subscribe(move);
  }, [offset]);
  return <View ref={ref} {...view} />;
}
