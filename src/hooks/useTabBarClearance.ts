import { SIZES, SPACING } from '@/constants/theme';
import { useBottomInset } from './useBottomInset';

/** The bottom padding that lets a list's last row scroll clear of the floating tab bar. */
export function useTabBarClearance(): number {
  return useBottomInset() + SIZES.tabBar + SPACING.medium;
}
