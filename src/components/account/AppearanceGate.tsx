import { use, useLayoutEffect, type ReactNode } from 'react';
import { ApplyAppearanceContext } from '@/contexts/ThemeProvider';
import { useAppearance } from '@/hooks/account/useAppearance';
import { useHideSplashScreen } from '@/hooks/account/useHideSplashScreen';

/** Renders nothing until the user's appearance is read, so that no screen is drawn in the wrong theme. */
export function AppearanceGate({ children }: { children: ReactNode }): ReactNode {
  const [appearance] = useAppearance();
  const applyAppearance = use(ApplyAppearanceContext);
  useHideSplashScreen(appearance !== undefined);

  useLayoutEffect(() => {
    applyAppearance(appearance ?? 'system');
    return () => applyAppearance('system');
  }, [appearance, applyAppearance]);

  return appearance === undefined ? null : children;
}
