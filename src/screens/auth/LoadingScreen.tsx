import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useAppSelector } from '../../hooks/useStore';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/spacing';

export function LoadingScreen(): ReactNode {
  const progress = useAppSelector(state => state.openProgress);
  return (
    <View style={styles.page}>
      <ActivityIndicator aria-label="Opening Steady" color={colors.accent} />
      {progress !== null && (
        <AppText centered>
          Updating your history: {Math.round(100 * progress)}%
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    justifyContent: 'center',
    gap: spacing.md,
    backgroundColor: colors.page,
  },
});
