import { type ReactNode, useState } from 'react';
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
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={style}
      // A hidden screen measures 0 by 0.
      onLayout={({ nativeEvent: { layout } }) =>
        layout.width > 0 &&
        setSize({ width: layout.width, height: layout.height })
      }
    >
      <View style={StyleSheet.absoluteFill}>{size && children(size)}</View>
    </View>
  );
}
