import { hide } from 'expo-splash-screen';
import { useEffect } from 'react';

export function useHideSplashScreen(isContentReady = true): void {
  useEffect(() => {
    if (isContentReady) hide();
  }, [isContentReady]);
}
