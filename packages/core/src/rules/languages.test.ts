import { expect, test } from 'vitest';
import { matchLanguage } from './languages';

const CATALOGS = ['en', 'he', 'nb', 'pt', 'zh-Hans', 'zh-Hant'];

test.each([
  [['pt-BR'], 'pt'],
  [['zh-TW'], 'zh-Hant'],
  [['zh'], 'zh-Hans'],
  [['no-NO'], 'nb'],
  [['iw-IL'], 'he'],
  [['en-US@posix', 'eu', 'en-GB', 'pt'], 'en'],
  [['eu'], undefined],
])('%j reads %s', (tags, language) => {
  expect(matchLanguage(tags, (name) => CATALOGS.includes(name))).toBe(language);
});
