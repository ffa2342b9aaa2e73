import type { ReactElement } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { FadeInDown, FadeOut } from 'react-native-reanimated';
import { Toaster } from 'sonner-native';
import { DURATIONS_MS, SPACING } from '@/constants/theme';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { useObservable } from '@/hooks/useObservable';
import { barClearances } from './toastLayout';

const MAX_TOAST_COUNT = 3;

const ANIMATION = {
  enter: FadeInDown.duration(DURATIONS_MS.transition),
  exit: FadeOut.duration(DURATIONS_MS.transition),
};

/** Mount once, after the navigator, inside the gesture, safe area, keyboard and theme providers. */
export function ToastHost(): ReactElement {
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const offset = Math.max(useBottomInset(), ...Object.values(useObservable(barClearances))) + keyboardHeight;
  const isShortScreen = useIsShortScreen();
  return (
    <Toaster
      position="bottom-center"
      animation={ANIMATION}
      offset={offset}
      visibleToasts={isShortScreen ? 1 : MAX_TOAST_COUNT}
      gap={SPACING.small}
      swipeToDismissDirection="left"
    />
  );
}
