import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '@/constants/theme';

/** The distance that pinned controls keep from the bottom edge, also on phones with no home bar. */
export function useBottomInset(): number {
  return Math.max(useSafeAreaInsets().bottom, SPACING.card);
}
