import { readdirSync, readFileSync } from 'node:fs';
import { matchLanguage } from '@team-gantt/core/rules/languages';
import { expect, test } from 'vitest';
import { LANGUAGE_NAMES } from './language-names';

const here = (path) => new URL(path, import.meta.url);

test('each catalog has a name for the picker, and plural rules for phones', () => {
  const polyfills = readFileSync(here('polyfills.ts'), 'utf8');
  for (const file of readdirSync(here('catalogs'))) expect(LANGUAGE_NAMES).toHaveProperty([file.replace('.po', '')]);
  for (const language of Object.keys(LANGUAGE_NAMES))
    expect(polyfills).toContain(`/locale-data/${new Intl.Locale(language).language}.js`);
});

test.each(
  Object.entries({
    no: 'nb',
    'nn-NO': 'nb',
    'zh-TW': 'zh-Hant',
    'zh-HK': 'zh-Hant',
    'zh-Hans-HK': 'zh-Hans',
    'zh-SG': 'zh-Hans',
    'iw-IL': 'he',
    in: 'id',
    'pt-BR': 'pt',
    'es-419': 'es',
  }),
)('a device in %s reads %s', (tag, language) =>
  expect(matchLanguage(['xx', tag, 'en'], (name) => name in LANGUAGE_NAMES)).toBe(language),
);
