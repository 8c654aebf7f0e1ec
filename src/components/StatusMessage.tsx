import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors } from '../theme/colors';
import { radius } from '../theme/radius';
import { spacing } from '../theme/spacing';
import { type IconGlyph, Icon } from './Icon';
import { AppText } from './AppText';

interface Props {
  icon: IconGlyph | 'spinner';
  title: string;
  message?: string;
  /** What she can do next. */
  children?: ReactNode;
}

/** A loading, empty or failed state. */
export function StatusMessage({
  icon,
  title,
  message,
  children,
}: Props): ReactNode {
  return (
    <View style={styles.explainer}>
      <View aria-live="polite" style={styles.text}>
        <View style={styles.disc}>
          {icon === 'spinner' ? (
            <ActivityIndicator aria-hidden color={colors.accent} />
          ) : (
            <Icon name={icon} color="accent" size={22} />
          )}
        </View>
        <AppText variant="heading" role="heading" centered>
          {title}
        </AppText>
        {message && (
          <AppText color="softText" centered>
            {message}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  explainer: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm },
  text: { gap: spacing.sm, paddingBottom: spacing.sm },
  disc: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: spacing.xxl,
    height: spacing.xxl,
    borderRadius: radius.round,
    backgroundColor: colors.raised,
  },
});
