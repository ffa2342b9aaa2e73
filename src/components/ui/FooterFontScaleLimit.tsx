import { createContext, type ReactElement, type ReactNode } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { MAX_FONT_SCALE } from '@/constants/theme';
import { BarFontScaleLimit } from './BarFontScaleLimit';

/** Overrides the limit of the surrounding bar for the labels of regular buttons. */
export const MaxButtonFontScaleContext = createContext<number | undefined>(undefined);

/** Limits a footer's text like that of any bar, except for its buttons. */
export function FooterFontScaleLimit({ children }: { children: ReactNode }): ReactElement {
  // Above the keyboard, stacked buttons would leave no room for the focused field.
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  return (
    <BarFontScaleLimit>
      <MaxButtonFontScaleContext value={isKeyboardVisible ? undefined : MAX_FONT_SCALE}>
        {children}
      </MaxButtonFontScaleContext>
    </BarFontScaleLimit>
  );
}
