import { createContext, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE } from '@/constants/theme';

const MAX_BAR_FONT_SCALE = 1.5;
/** The width, at 100% text, that a footer's two buttons need to share a row. */
const MIN_BAR_WIDTH = 256;

export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

/** Limits the text, other than titles, of bars and toasts, which do not scroll and would crowd out the content. */
export function BarFontScaleLimit({ children }: { children: ReactNode }): ReactElement {
  const { width } = useWindowDimensions();
  const maxFontScale = Math.max(1, Math.min(MAX_BAR_FONT_SCALE, width / MIN_BAR_WIDTH));
  return <MaxFontScaleContext value={maxFontScale}>{children}</MaxFontScaleContext>;
}
