import { getLocales } from 'expo-localization';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { Appearance } from 'react-native';
import { onReturn } from './foreground';

export interface Choices {
  theme: 'light' | 'dark' | null;
  language: string | null;
}

/** The user's choices, where they can be known before the stores have been read. */
export const earlyChoices = (): Choices | null => null;

/** Makes what the app does not draw itself follow: keyboards, pickers, the status bar. */
export const applyChoices = ({ theme }: Choices): void => Appearance.setColorScheme(theme ?? 'unspecified');

/** For screen readers and fonts. Phones take it from the system. */
export const announceLanguage = (_language: string): void => undefined;

/** Keeps the first screen out of sight until `ready`. */
export function hideUntil(ready: Promise<unknown>): void {
  void preventAutoHideAsync();
  void ready.finally(hide);
}

/** Language tags, the most wanted first. */
export const deviceLanguages = (): readonly string[] => getLocales().map((locale) => locale.languageTag);

/** Android changes its language under a running app. */
export const onDeviceLanguages = (listener: () => void): void => void onReturn(listener);
