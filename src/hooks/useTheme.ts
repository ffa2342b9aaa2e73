import { use } from 'react';
import { StyleSheet } from 'react-native';
import { THEMES, type Theme } from '@/constants/theme';
import { ThemeContext } from '@/contexts/ThemeContext';

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Builds a component's stylesheet once per colour scheme and returns the hook that selects one. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(buildStyles(THEMES.light)),
    dark: StyleSheet.create(buildStyles(THEMES.dark)),
  };
  return function useStyles() {
    return stylesByScheme[useTheme().scheme];
  };
}
