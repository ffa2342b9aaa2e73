import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useObservable } from '@/hooks/useObservable';
import { barClearances, toastHeights, useRegisterHeight } from './toastLayout';

/**
 * Follows a screen's content. Keeps toasts `barClearance` above the bottom edge, and takes their height from the
 * content, so that all of it can scroll clear of them.
 */
export function ToastSpacer({ barClearance }: { barClearance: number }): ReactElement | null {
  const isFocused = useIsFocused();
  useRegisterHeight(barClearances, isFocused ? barClearance : 0);
  const height = Object.values(useObservable(toastHeights)).reduce(
    (sum, toastHeight) => sum + toastHeight,
    0,
  );
  return isFocused && height > 0 ? <View style={{ height, flexShrink: 1 }} /> : null;
}
