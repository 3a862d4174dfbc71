import { Appearance, Dimensions, StyleSheet } from 'react-native';
import { create } from 'zustand';
import { preloadSoon } from './deferred';
import { BREAKPOINTS, THEMES, type Theme } from './tokens';

export type Layout = 'phone' | 'tablet' | 'desktop';

let chosen: Theme['scheme'] | null = null;

function readDevice(): { theme: Theme; layout: Layout } {
  const { width } = Dimensions.get('window');
  return {
    theme: THEMES[chosen ?? (Appearance.getColorScheme() === 'dark' ? 'dark' : 'light')],
    layout: width < BREAKPOINTS.tablet ? 'phone' : width < BREAKPOINTS.desktop ? 'tablet' : 'desktop',
  };
}

// One listener for the whole app: react-native-web's own hook adds a media listener on every render of every caller.
const useDevice = create(readDevice);
Appearance.addChangeListener(() => useDevice.setState(readDevice()));
Dimensions.addEventListener('change', () => useDevice.setState(readDevice()));

/** Null follows the system. */
export function chooseScheme(scheme: Theme['scheme'] | null): void {
  chosen = scheme;
  useDevice.setState(readDevice());
}

export const useTheme = (): Theme => useDevice((device) => device.theme);

export const useLayout = (): Layout => useDevice((device) => device.layout);

/**
 * Returns a hook that gives the current theme's styles. Each theme's sheet is made once: on first use, or soon after
 * the start, since a new rule makes a browser match the page's styles again in the middle of an interaction.
 */
export function makeStyles<T extends StyleSheet.NamedStyles<T>>(build: (theme: Theme) => T): () => T {
  const sheets: Partial<Record<Theme['scheme'], T>> = {};
  const sheetOf = (theme: Theme) => (sheets[theme.scheme] ??= StyleSheet.create(build(theme)));
  preloadSoon(async () => sheetOf(useDevice.getState().theme));
  return function useStyles() {
    return sheetOf(useTheme());
  };
}
