import '@/locales/i18n';
import { useFonts } from 'expo-font';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from '@/components/account/ErrorBoundary';
import { ToastHost } from '@/components/ui/ToastHost';
import { FONT_ASSETS } from '@/constants/fonts';
import { ServicesContext, type AppServices } from '@/contexts/ServicesContext';
import { ThemeProvider } from '@/contexts/ThemeProvider';
import { SessionSwitch } from '@/navigation/SessionSwitch';
import type { PlatformServices } from '@/services/platform/PlatformServices';
import { SessionManager } from '@/services/session/SessionManager';
import { CrashScreen } from '@/screens/account/CrashScreen';

// Each screen that can come first hides it with `useHideSplashScreen`.
void preventAutoHideAsync();

export function App({ services }: { services: PlatformServices }): ReactElement | null {
  const [appServices] = useState<AppServices>(() => ({
    ...services,
    sessionManager: new SessionManager(services),
  }));
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);

  useEffect(() => {
    void appServices.sessionManager.restoreSession();
  }, [appServices]);

  if (!areFontsLoaded && !fontError) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ThemeProvider>
            <ErrorBoundary fallback={<CrashScreen />}>
              <ServicesContext value={appServices}>
                <SessionSwitch />
                <ToastHost />
              </ServicesContext>
            </ErrorBoundary>
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
