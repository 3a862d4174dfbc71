/** Import it once, at the start: it keeps the theme and the language in step with the preferences and the device. */
import { t } from '@lingui/core/macro';
import { directionOfLanguage } from '@team-gantt/core/rules/direction';
import { matchLanguage } from '@team-gantt/core/rules/languages';
import { create } from 'zustand';
import { LANGUAGES, SOURCE } from '@/i18n/languages';
import { activateLanguage, i18n } from '@/i18n/setup';
import * as device from '@/platform/appearance';
import { deviceRegion } from '@/platform/locale';
import { useDirection } from '@/ui/direction';
import { chooseScheme } from '@/ui/theme';
import { notify } from './notices';
import { prefsLoaded, usePrefs } from './prefs';

/** The language on show. Whatever keeps words in a memo or a cache must be keyed by it. */
export const useLanguage = create(() => SOURCE.language);

const hasCatalog = (name: string) => Object.hasOwn(LANGUAGES, name);

export const deviceLanguage = (): string => matchLanguage(device.deviceLanguages(), hasCatalog) ?? SOURCE.language;

let wanted = SOURCE.language;
let loading: Promise<void> = Promise.resolve();

async function load(language: string): Promise<void> {
  const catalog = await LANGUAGES[language]?.load().catch(() => undefined);
  if (wanted !== language) return;
  if (!catalog) {
    wanted = i18n.locale;
    return notify({ text: t`The language could not be loaded. Check your connection.` });
  }
  activateLanguage(deviceRegion(), { language, messages: catalog.messages });
  device.announceLanguage(language);
  useDirection.setState(directionOfLanguage(language));
  useLanguage.setState(language);
}

function show({ theme, language: chosen }: device.Choices): Promise<void> {
  chooseScheme(theme);
  const language = chosen !== null && hasCatalog(chosen) ? chosen : deviceLanguage();
  if (language !== wanted) loading = load((wanted = language));
  return loading;
}

function followPrefs(): Promise<void> {
  device.applyChoices(usePrefs.getState());
  return show(usePrefs.getState());
}

activateLanguage(deviceRegion());

const early = device.earlyChoices();
/** Resolves once the stored theme and language are on show. */
export const appearanceLoaded = prefsLoaded.then(() => {
  usePrefs.subscribe((now, was) => (now.theme !== was.theme || now.language !== was.language) && void followPrefs());
  device.onDeviceLanguages(() => void followPrefs());
  return followPrefs();
});
device.hideUntil(early ? show(early) : appearanceLoaded);
