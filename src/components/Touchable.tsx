import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { sizes } from '../theme/spacing';
import { shieldTap } from './TapShield';

interface Props extends PressableProps {
  style?: StyleProp<ViewStyle>;
  /** It stays in place, and is meant to be tapped again at once. */
  repeats?: boolean;
}

/** The base of every control: big enough for a thumb, and it shows a press. */
export function Touchable({
  style,
  repeats,
  onPress,
  ...pressable
}: Props): ReactNode {
  return (
    <Pressable
      role="button"
      onPress={event => {
        if (!repeats) shieldTap(event);
        onPress?.(event);
      }}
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
