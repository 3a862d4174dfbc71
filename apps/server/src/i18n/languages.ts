import { directionOfLanguage, fromTheRight } from '@team-gantt/core/rules/direction';
import { readdirSync, readFileSync } from 'node:fs';
import { setupI18n, type I18n } from '@lingui/core';
import { compileMessage } from '@lingui/message-utils/compileMessage';
import { matchLanguage } from '@team-gantt/core/rules/languages';
import PO from 'pofile';

const SOURCE_LANGUAGE = 'en';

function readCatalog(file: URL, locale: string): I18n {
  const translated = PO.parse(readFileSync(file, 'utf8')).items.filter(
    ({ msgstr, obsolete, flags }) => msgstr[0] && !obsolete && !flags.fuzzy,
  );
  const messages = Object.fromEntries(translated.map(({ msgid, msgstr }) => [msgid, compileMessage(msgstr.join(''))]));
  // A message's id is its English text, which stands in where a translation is missing.
  const i18n = setupI18n({ locale, messages: { [locale]: messages } }).setMessagesCompiler(compileMessage);
  if (directionOfLanguage(locale) === 'rtl') {
    const translate = i18n._.bind(i18n) as (...parts: unknown[]) => string;
    i18n._ = (...parts: unknown[]) => fromTheRight(translate(...parts));
  }
  return i18n;
}

/** Takes a language tag or an Accept-Language header. Without a match, it speaks English. */
export type Translator = (wanted?: string) => I18n;

/** Each LANGUAGE.po in the folder is a language. It is read when it is first wanted. */
export function translatorOf(folder: URL): Translator {
  const files = new Set(readdirSync(folder));
  const loaded = new Map<string, I18n>();
  return (wanted = '') => {
    const tags = wanted.split(',', 20).map((entry) => entry.replace(/;.*/, '').trim());
    const language = matchLanguage(tags, (name) => files.has(`${name}.po`)) ?? SOURCE_LANGUAGE;
    const i18n = loaded.get(language) ?? readCatalog(new URL(`${language}.po`, folder), language);
    loaded.set(language, i18n);
    return i18n;
  };
}

export const inLanguage = translatorOf(new URL('catalogs/', import.meta.url));
