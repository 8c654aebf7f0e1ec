import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { colors } from '../theme/colors';
import { radius } from '../theme/radius';
import { spacing } from '../theme/spacing';
import { HStack } from './HStack';
import { type IconGlyph, Icon } from './Icon';
import { AppText } from './AppText';

interface Props {
  /** Null shows nothing. */
  message: string | null;
  tone?: 'bad' | 'accent' | 'info';
  icon?: IconGlyph;
  /** What she can do about it. */
  children?: ReactNode;
}

export function Notice({
  message,
  tone = 'bad',
  icon,
  children,
}: Props): ReactNode {
  useEffect(() => {
    // Phones, unlike browsers, do not read an alert out by themselves.
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <View style={styles.notice}>
      <HStack>
        <Icon
          name={icon ?? (tone === 'info' ? 'info' : 'alert-circle')}
          color={tone}
        />
        <AppText role="alert" fill>
          {message}
        </AppText>
      </HStack>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.raised,
  },
});
