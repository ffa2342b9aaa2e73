import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { createContext, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { THEMES, type Theme } from '@/constants/theme';
import { ThemeContext } from './ThemeContext';

export type Appearance = 'system' | Theme['scheme'];

export const ApplyAppearanceContext = createContext<(appearance: Appearance) => void>(() => undefined);

/** Follows the system's colour scheme until a descendant applies the signed-in user's appearance. */
export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [appearance, applyAppearance] = useState<Appearance>('system');
  const theme = THEMES[appearance === 'system' ? systemScheme : appearance];

  useEffect(() => {
    // The root view shows through during transitions and behind the keyboard.
    void setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  return (
    <ApplyAppearanceContext value={applyAppearance}>
      <ThemeContext value={theme}>
        <StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />
        {children}
      </ThemeContext>
    </ApplyAppearanceContext>
  );
}
