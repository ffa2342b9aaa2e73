import { use, useLayoutEffect, type ReactNode } from 'react';
import { ApplyAppearanceContext } from '@/contexts/ThemeProvider';
import { useAppearance } from '@/hooks/account/useAppearance';
import { useHideSplashScreen } from '@/hooks/account/useHideSplashScreen';
import { useIsTaskListPrefetched } from '@/hooks/tasks/useIsTaskListPrefetched';

/** Renders nothing until the user's appearance and tasks are read, so that the first screen has both. */
export function LaunchGate({ children }: { children: ReactNode }): ReactNode {
  const [appearance] = useAppearance();
  const applyAppearance = use(ApplyAppearanceContext);
  const isReady = useIsTaskListPrefetched() && appearance !== undefined;
  useHideSplashScreen(isReady);

  useLayoutEffect(() => {
    applyAppearance(appearance ?? 'system');
    return () => applyAppearance('system');
  }, [appearance, applyAppearance]);

  return isReady ? children : null;
}
