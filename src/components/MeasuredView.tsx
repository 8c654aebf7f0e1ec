import { type ReactNode, useLayoutEffect, useRef, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import type { Size } from '../utils/scale';

interface Props {
  /** What the picture says, for a screen reader. */
  label: string;
  style: StyleProp<ViewStyle>;
  children: (size: Size) => ReactNode;
}

/** A picture that is drawn to the size that the layout gives it. */
export function MeasuredView({ label, style, children }: Props): ReactNode {
  const [size, setSize] = useState<Size | null>(null);
  const ref = useRef<View>(null);

  function resize(width: number, height: number): void {
    // A hidden screen measures 0 by 0.
    if (width > 0) {
      setSize(old =>
        old?.width === width && old.height === height ? old : { width, height },
      );
    }
  }
  // Sooner than `onLayout`, so that the picture appears with its screen.
  useLayoutEffect(
    () =>
      ref.current?.measure((_x, _y, width, height) => resize(width, height)),
    [],
  );

  return (
    <View
      ref={ref}
      accessible
      role="img"
      aria-label={label}
      style={style}
      onLayout={({ nativeEvent: { layout } }) =>
        resize(layout.width, layout.height)
      }
    >
      <View style={StyleSheet.absoluteFill}>{size && children(size)}</View>
    </View>
  );
}
