import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useId, type ReactElement } from 'react';
import { Platform, View, type ViewProps } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { RADII, SIZES, SPACING } from '@/constants/theme';
import { useBottomInset } from '@/hooks/useBottomInset';
import { createStylesHook, useTheme } from '@/hooks/useTheme';
import { TabBarItem } from './TabBarItem';

/** With few tabs the bar stays a compact pill instead of stretching across the screen. */
const MAX_TAB_WIDTH = 112;
/** iOS has no trait for the `tab` and `tablist` roles; VoiceOver recognises tabs by a `tabbar` parent. */
const BAR_ROLE_PROPS: ViewProps =
  Platform.OS === 'ios' ? { accessibilityRole: 'tabbar' } : { role: 'tablist' };

export function TabBar({ state, descriptors, navigation }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const gradientId = useId();
  const bottomInset = useBottomInset();

  function selectTab(route: (typeof state.routes)[number]): void {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(route.name, route.params);
  }

  return (
    <View style={[styles.container, { paddingBottom: bottomInset }]}>
      <View aria-hidden style={styles.fade}>
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
              <Stop offset={0} stopColor={colors.background} stopOpacity={0} />
              <Stop offset={0.7} stopColor={colors.background} stopOpacity={0.92} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      <View {...BAR_ROLE_PROPS} style={[styles.bar, { maxWidth: state.routes.length * MAX_TAB_WIDTH }]}>
        {state.routes.map((route, index) => (
          <TabBarItem
            key={route.key}
            options={descriptors[route.key]?.options ?? {}}
            isFocused={index === state.index}
            onPress={() => selectTab(route)}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, scheme }) => ({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    alignItems: 'center',
    paddingTop: SPACING.medium,
    paddingHorizontal: SPACING.card,
    pointerEvents: 'box-none',
  },
  fade: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  bar: {
    width: '100%',
    height: SIZES.tabBar,
    flexDirection: 'row',
    padding: 6,
    borderRadius: RADII.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: scheme === 'dark' ? colors.surfaceRaised : colors.surface,
    boxShadow: `0 6px 20px ${colors.shadow}`,
  },
}));
