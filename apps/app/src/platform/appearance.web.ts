import { directionOfLanguage } from '@team-gantt/core/rules/direction';
import type * as Native from './appearance';
import type { WorkerRequest } from './updates.types';

/** A copy of the two preferences that can be read at once. `public/theme.js` reads the theme before the first paint. */
const KEYS = { theme: 'team-gantt/1/theme', language: 'team-gantt/1/language' };

/** A browser that blocks storage throws on any use of it. The stores then report that. */
function withStorage<T>(job: () => T): T | null {
  try {
    return job();
  } catch {
    return null;
  }
}

export const earlyChoices: typeof Native.earlyChoices = () => ({
  theme: (['light', 'dark'] as const).find((each) => each === document.documentElement.dataset.theme) ?? null,
  language: withStorage(() => localStorage.getItem(KEYS.language)),
});

export const applyChoices: typeof Native.applyChoices = (choices) => {
  const { theme } = choices;
  if (theme) document.documentElement.dataset.theme = theme;
  else delete document.documentElement.dataset.theme;
  for (const meta of document.querySelectorAll<HTMLMetaElement>('meta[name=theme-color]')) {
    const { scheme } = meta.dataset;
    meta.media = theme ? (theme === scheme ? 'all' : 'not all') : `(prefers-color-scheme: ${scheme})`;
  }
  for (const name of ['theme', 'language'] as const) {
    const value = choices[name];
    withStorage(() => (value ? localStorage.setItem(KEYS[name], value) : localStorage.removeItem(KEYS[name])));
  }
};

export const announceLanguage: typeof Native.announceLanguage = (language) => {
  document.documentElement.lang = language;
  document.documentElement.dir = directionOfLanguage(language);
  // On a first visit the catalog has come before there was a worker to keep it.
  const request: WorkerRequest = { keepLanguage: language };
  if ('serviceWorker' in navigator)
    void navigator.serviceWorker.ready.then(({ active }) => active?.postMessage(request));
};

export const hideUntil: typeof Native.hideUntil = (ready) => {
  document.body.style.opacity = '0';
  void ready.finally(() => document.body.style.removeProperty('opacity'));
};

export const deviceLanguages: typeof Native.deviceLanguages = () => navigator.languages;

export const onDeviceLanguages: typeof Native.onDeviceLanguages = (listener) =>
  addEventListener('languagechange', listener);
