import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';
import { BREAKPOINTS, THEMES, type Theme } from './tokens';

export const useTheme = (): Theme => THEMES[useColorScheme() === 'dark' ? 'dark' : 'light'];

/** Returns a hook that gives the current theme's styles. Each theme's sheet is made once, on first use. */
export function makeStyles<T extends StyleSheet.NamedStyles<T>>(build: (theme: Theme) => T): () => T {
  const sheets: Partial<Record<Theme['scheme'], T>> = {};
  return function useStyles() {
    const theme = useTheme();
    return (sheets[theme.scheme] ??= StyleSheet.create(build(theme)));
  };
}

export type Layout = 'phone' | 'tablet' | 'desktop';

export function useLayout(): Layout {
  const { width } = useWindowDimensions();
  if (width < BREAKPOINTS.tablet) return 'phone';
  return width < BREAKPOINTS.desktop ? 'tablet' : 'desktop';
}
