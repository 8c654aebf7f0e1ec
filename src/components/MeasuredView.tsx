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

  function resize(box: Size): void {
    // The two ways of measuring differ by a fraction, which is no reason to draw again.
    const [width, height] = [Math.round(box.width), Math.round(box.height)];
    // A hidden screen measures 0 by 0.
    if (width > 0) {
      setSize(old =>
        old?.width === width && old.height === height ? old : { width, height },
      );
    }
  }
  // Sooner than `onLayout`, so that the picture appears with its screen.
  useLayoutEffect(() => {
    if (ref.current) resize(ref.current.getBoundingClientRect());
  }, []);

  return (
    <View
      ref={ref}
      accessible
      role="img"
      aria-label={label}
      style={style}
      onLayout={event => resize(event.nativeEvent.layout)}
    >
      <View style={StyleSheet.absoluteFill}>{size && children(size)}</View>
    </View>
  );
}
