import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type IconGlyph, Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { AppText } from '../components/AppText';
import { colors } from '../theme/colors';
import { radius } from '../theme/radius';
import { sizes, spacing } from '../theme/spacing';
import type { TabParamList } from '../types/routes';

const ICONS: Record<keyof TabParamList, IconGlyph> = {
  Home: 'home',
  Learn: 'book-open',
  History: 'bar-chart-2',
  Settings: 'settings',
};

export function FloatingTabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactNode {
  return (
    <View
      style={[
        styles.backdrop,
        { paddingBottom: Math.max(insets.bottom, spacing.sm + spacing.xs) },
      ]}
    >
      <View role="tablist" style={styles.bar}>
        {state.routes.map(({ name }, i) => {
          const color = i === state.index ? 'accent' : 'softText';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={i === state.index}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <Icon
                name={ICONS[name as keyof TabParamList]}
                color={color}
                size={22}
              />
              <AppText
                variant="caption"
                color={color}
                maxFontSizeMultiplier={1.2}
              >
                {name}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Hides whatever scrolls beneath the bar and beside it.
  backdrop: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingTop: spacing.xs,
    paddingHorizontal: sizes.gutter,
    backgroundColor: colors.page,
  },
  bar: {
    height: sizes.tabBar,
    flexDirection: 'row',
    borderRadius: radius.tabBar,
    backgroundColor: colors.raised,
  },
  tab: { flex: 1, flexDirection: 'column', gap: spacing.xs },
});
