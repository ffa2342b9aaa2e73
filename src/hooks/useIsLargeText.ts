import { useWindowDimensions } from 'react-native';

const MIN_DECORATED_WIDTH = 240;

/** True when the text is so large for the screen that decorative icons must give up their width. */
export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_DECORATED_WIDTH;
}
