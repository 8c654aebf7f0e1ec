import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { sizes } from '../theme/spacing';

interface Props extends PressableProps {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: big enough for a thumb, and it shows a press. */
export function Touchable({ style, ...pressable }: Props): ReactNode {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [
        styles.target,
        style,
        (pressed || pressable.disabled) && styles.dimmed,
      ]}
      {...pressable}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: sizes.touch,
    minWidth: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
  dimmed: { opacity: 0.55 },
});
