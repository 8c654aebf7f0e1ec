import { type ReactNode, useLayoutEffect } from 'react';
import { Animated, useAnimatedValue, type ViewProps } from 'react-native';
import type { Observable } from '../utils/observable';

export interface TranslateViewProps extends ViewProps {
  offset: Observable<number>;
}

/** A view that the native animation driver moves up and down, with no render and no layout. */
export function TranslateView({
  offset,
  style,
  ...view
}: TranslateViewProps): ReactNode {
  const value = useAnimatedValue(offset.get(), { useNativeDriver: true });
  useLayoutEffect(() => {
    value.setValue(offset.get());
    return offset.subscribe(points => value.setValue(points));
  }, [offset, value]);
  const transform = [{ translateY: value }];
  return <Animated.View style={[style, { transform }]} {...view} />;
}
