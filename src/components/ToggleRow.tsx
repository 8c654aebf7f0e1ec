import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../theme/colors';
import { radius } from '../theme/radius';
import { Row } from './Row';

interface Props {
  label: string;
  hint?: string;
  on: boolean;
  onChange: (on: boolean) => void;
}

/** The whole row is the switch, which makes a larger target than the system's. */
export function ToggleRow({ on, onChange, ...text }: Props): ReactNode {
  const mark = (
    <View style={[styles.track, on && styles.trackOn]}>
      <View style={[styles.knob, on && styles.knobOn]} />
    </View>
  );
  return (
    <Row
      {...text}
      role="switch"
      aria-checked={on}
      onPress={() => onChange(!on)}
      mark={mark}
    />
  );
}

const styles = StyleSheet.create({
  track: {
    width: 52,
    padding: 3,
    borderRadius: radius.round,
    backgroundColor: colors.firmLine,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.accent },
  knob: {
    width: 26,
    height: 26,
    borderRadius: radius.round,
    backgroundColor: colors.text,
  },
  knobOn: { backgroundColor: colors.page },
});
