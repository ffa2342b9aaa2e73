import type { ReactElement } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { FadeInDown, FadeOut } from 'react-native-reanimated';
import { Toaster } from 'sonner-native';
import { DURATIONS_MS, SPACING } from '@/constants/theme';
import { useTabBarClearance } from '@/hooks/useTabBarClearance';

const ANIMATION = {
  enter: FadeInDown.duration(DURATIONS_MS.transition),
  exit: FadeOut.duration(DURATIONS_MS.transition),
};

/** Mount once, after the navigator, inside the gesture, safe area, keyboard and theme providers. */
export function ToastHost(): ReactElement {
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  // A one-row footer is as tall as the tab bar, so one offset clears both.
  const offset = useTabBarClearance() + keyboardHeight;
  return (
    <Toaster
      position="bottom-center"
      animation={ANIMATION}
      offset={offset}
      gap={SPACING.small}
      swipeToDismissDirection="left"
    />
  );
}
