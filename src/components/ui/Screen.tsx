import { createContext, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '@/constants/theme';
import { createStylesHook, useTheme } from '@/hooks/useTheme';
import { CornerGlow } from './CornerGlow';

interface ScreenLayout {
  /** The padding that scrolling content needs below its last child. */
  bottomPadding: number;
  footerHeight: number;
  /** The first item of a `ScreenScrollView`. */
  scrollingTitle?: ReactNode;
}

export const ScreenLayoutContext = createContext<ScreenLayout>({ bottomPadding: 0, footerHeight: 0 });

interface ScreenProps extends Partial<ScreenLayout> {
  children: ReactNode;
}

/** The canvas of every screen: background, corner glow and top safe area, with no header. */
export function Screen({
  children,
  bottomPadding,
  footerHeight = 0,
  scrollingTitle,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const { scheme } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.screen}>
      <CornerGlow color="accent" opacity={scheme === 'dark' ? 0.17 : 0.22} height={340} />
      <View style={[styles.content, { paddingTop: insets.top }]}>
        <ScreenLayoutContext
          value={{
            bottomPadding: bottomPadding ?? insets.bottom + SPACING.page,
            footerHeight,
            scrollingTitle,
          }}
        >
          {children}
        </ScreenLayoutContext>
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1 },
}));
