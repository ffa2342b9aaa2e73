import '@/locales/i18n';
import { useFonts } from 'expo-font';
import { useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ToastHost } from '@/components/ui/ToastHost';
import { FONT_ASSETS } from '@/constants/fonts';
import { ServicesContext, type AppServices } from '@/contexts/ServicesContext';
import { SessionSwitch } from '@/navigation/SessionSwitch';
import type { PlatformServices } from '@/services/platform/PlatformServices';
import { SessionManager } from '@/services/session/SessionManager';

export function App({ services }: { services: PlatformServices }): ReactElement | null {
  const [appServices] = useState<AppServices>(() => ({
    ...services,
    sessionManager: new SessionManager(services),
  }));
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  if (!areFontsLoaded && !fontError) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={appServices}>
            <SessionSwitch />
            <ToastHost />
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
