import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Screen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { useHideSplashScreen } from '@/hooks/account/useHideSplashScreen';

/** Centres an `EmptyState` on a screen that replaces the whole app. */
export function RecoveryLayout({ children }: { children: ReactNode }): ReactElement {
  const { height } = useWindowDimensions();
  useHideSplashScreen();
  return (
    <Screen bottomPadding={height * 0.2}>
      <ScreenScrollView contentContainerStyle={styles.content}>{children}</ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
});
