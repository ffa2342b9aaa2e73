import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { buildLargeContentProps } from '@/components/ui/buildLargeContentProps';
import { PressableSurface } from '@/components/ui/PressableSurface';
import { Text } from '@/components/ui/Text';
import { FONTS, RADII, SIZES, SPACING } from '@/constants/theme';
import { createStylesHook, useTheme } from '@/hooks/useTheme';

/** The bar has a fixed size, so labels scale only this far; iOS enlarges them on a long press. */
const MAX_LABEL_SCALE = 1.2;
/** The screen width that the five labels fill at 100% text. */
const FILLED_SCREEN_WIDTH = 320;

interface TabBarItemProps {
  options: BottomTabNavigationOptions;
  isFocused: boolean;
  onPress: () => void;
}

export function TabBarItem({ options, isFocused, onPress }: TabBarItemProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { title, tabBarIcon, tabBarBadge: badge } = options;
  const { width } = useWindowDimensions();
  const maxLabelScale = Math.max(1, Math.min(MAX_LABEL_SCALE, width / FILLED_SCREEN_WIDTH));
  const color = isFocused ? 'onAccent' : 'textMuted';

  return (
    <PressableSurface
      role="tab"
      aria-label={badge ? t('common.tabWithBadge', { title, badge }) : title}
      aria-selected={isFocused}
      {...buildLargeContentProps(title)}
      onPress={onPress}
      style={[styles.tab, isFocused && styles.focusedTab]}
    >
      {tabBarIcon?.({ focused: isFocused, color: colors[color], size: 22 })}
      <Text
        variant="caption"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={maxLabelScale}
        style={!isFocused && styles.unfocusedLabel}
      >
        {title}
      </Text>
      {badge ? (
        <View testID="queue-badge" style={styles.badge}>
          <Text variant="caption" color="onAccent" numberOfLines={1} maxFontSizeMultiplier={1}>
            {badge}
          </Text>
        </View>
      ) : null}
    </PressableSurface>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    paddingHorizontal: SPACING.tiny,
    borderRadius: RADII.round,
  },
  focusedTab: { backgroundColor: colors.accent },
  unfocusedLabel: { fontFamily: FONTS.medium },
  badge: {
    position: 'absolute',
    top: 0,
    left: '50%',
    marginLeft: 3,
    minWidth: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 5,
    borderRadius: RADII.round,
    backgroundColor: colors.badge,
  },
}));
