import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '../theme/colors';
import { radius } from '../theme/radius';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export const BackButton = memo(
  ({ onPress }: { onPress: () => void }): ReactNode => {
    return (
      <Touchable
        aria-label="Back"
        onPress={() => onPress()}
        style={styles.circle}
      >
        <Icon name="chevron-left" color="text" size={22} />
      </Touchable>
    );
  },
);

const styles = StyleSheet.create({
  circle: {
    borderRadius: radius.round,
    backgroundColor: colors.raised,
  },
});
