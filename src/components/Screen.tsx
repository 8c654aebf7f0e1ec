import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../theme/colors';
import { sizes, spacing } from '../theme/spacing';
import { HStack } from './HStack';
import { BackButton } from './BackButton';
import { AppText } from './AppText';

interface Props {
  title?: string;
  kicker?: string;
  onBack?: () => void;
  /** Beside the title. */
  action?: ReactNode;
  /** Fixed below the content. */
  dock?: ReactNode;
  /** Leaves room for the floating tab bar. */
  inTabs?: boolean;
  /** A function brings its own scrolling list, and is given the content's style. */
  children: ReactNode | ((contentStyle: StyleProp<ViewStyle>) => ReactNode);
}

export function Screen({
  title,
  kicker,
  onBack,
  action,
  dock,
  inTabs,
  children,
}: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const clearance = {
    paddingBottom:
      insets.bottom + spacing.md + (inTabs ? sizes.tabBar + spacing.md : 0),
  };
  const contentStyle = [styles.content, !dock && clearance];
  // On iOS, padding alone leaves a multiline field under the keyboard.
  const scrollsToField = Platform.OS === 'ios';
  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={!scrollsToField}
      style={[styles.page, { paddingTop: insets.top + spacing.sm }]}
    >
      {title && (
        <HStack style={styles.bar}>
          {onBack && <BackButton onPress={onBack} />}
          <View style={styles.titles}>
            {kicker && (
              <AppText variant="kicker" color="accent">
                {kicker}
              </AppText>
            )}
            <AppText variant={onBack ? 'heading' : 'pageTitle'} role="heading">
              {title}
            </AppText>
          </View>
          {action}
        </HStack>
      )}
      {typeof children === 'function' ? (
        children(contentStyle)
      ) : (
        <ScrollView
          tabIndex={0}
          automaticallyAdjustKeyboardInsets={scrollsToField}
          keyboardDismissMode="interactive"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={contentStyle}
        >
          {children}
        </ScrollView>
      )}
      {dock && <View style={[styles.bar, styles.dock, clearance]}>{dock}</View>}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  bar: { paddingHorizontal: sizes.gutter, paddingVertical: spacing.sm },
  titles: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.sm + spacing.xs,
    paddingHorizontal: sizes.gutter,
    paddingVertical: spacing.sm,
  },
  dock: { gap: spacing.sm },
});
