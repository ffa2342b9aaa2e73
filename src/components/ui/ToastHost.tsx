import type { ReactElement } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { FadeInDown, FadeOut } from 'react-native-reanimated';
import { Toaster } from 'sonner-native';
import { DURATIONS_MS, SPACING } from '@/constants/theme';
import { useTabBarClearance } from '@/hooks/useTabBarClearance';

/** A footer's buttons are as tall as the tab bar, and may have a caption above them. */
const FOOTER_CAPTION_HEIGHT = 24;

const ANIMATION = {
  enter: FadeInDown.duration(DURATIONS_MS.transition),
  exit: FadeOut.duration(DURATIONS_MS.transition),
};

/** Mount once, after the navigator, inside the gesture, safe area, keyboard and theme providers. */
export function ToastHost(): ReactElement {
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const offset = useTabBarClearance() + FOOTER_CAPTION_HEIGHT + keyboardHeight;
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
