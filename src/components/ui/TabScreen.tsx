import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useTabBarClearance } from '@/hooks/useTabBarClearance';
import { BarFontScaleLimit } from './BarFontScaleLimit';
import { Screen } from './Screen';
import { SplitRow } from './SplitRow';
import { Text } from './Text';
import { ToastSpacer } from './ToastSpacer';

interface TabScreenProps {
  title: string;
  /** The small line above the title. */
  kicker?: string;
  trailing?: ReactNode;
  /** Has no page margins. A list pads its end with `useTabBarClearance`; `ScreenScrollView` does both itself. */
  children: ReactNode;
}

export function TabScreen({ title, kicker, trailing, children }: TabScreenProps): ReactElement {
  const isLargeText = useIsLargeText();
  const tabBarClearance = useTabBarClearance();
  return (
    <Screen bottomPadding={tabBarClearance}>
      <View style={[styles.header, isLargeText && styles.largeTextHeader]}>
        <BarFontScaleLimit>
          <SplitRow trailing={trailing}>
            {kicker ? (
              <Text variant="metadata" color="textMuted" numberOfLines={2}>
                {kicker}
              </Text>
            ) : null}
            <Text variant="tabTitle" role="heading">
              {title}
            </Text>
          </SplitRow>
        </BarFontScaleLimit>
      </View>
      {children}
      <ToastSpacer barClearance={tabBarClearance} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    paddingVertical: SPACING.medium,
    paddingLeft: SPACING.page + SPACING.tiny,
    paddingRight: SPACING.page,
  },
  largeTextHeader: { paddingVertical: SPACING.small },
});
