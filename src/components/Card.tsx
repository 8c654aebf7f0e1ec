import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../theme/colors';
import { radius } from '../theme/radius';
import { spacing } from '../theme/spacing';
import { AppText } from './AppText';

interface Props {
  title?: string;
  /** Rows bring their own padding. */
  ofRows?: boolean;
  children: ReactNode;
}

export function Card({ title, ofRows, children }: Props): ReactNode {
  return (
    <View style={[styles.card, ofRows && styles.ofRows]}>
      {title && (
        <AppText variant="tag" color="softText" role="heading">
          {title}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  ofRows: { paddingVertical: spacing.sm },
});
