import type { ReactElement } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Toaster } from 'sonner-native';
import { SPACING } from '@/constants/theme';
import { useTabBarClearance } from '@/hooks/useTabBarClearance';

/** Mount once, after the navigator, inside the gesture, safe area, keyboard and theme providers. */
export function ToastHost(): ReactElement {
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  // A one-row footer is as tall as the tab bar, so one offset clears both.
  const offset = useTabBarClearance() + keyboardHeight;
  return (
    <Toaster position="bottom-center" offset={offset} gap={SPACING.small} swipeToDismissDirection="left" />
  );
}
