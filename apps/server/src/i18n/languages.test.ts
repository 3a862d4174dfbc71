import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { codeMail, inviteMail } from '../mail/messages';
import { wordNotice } from '../notifications/wording';
import { translatorOf } from './languages';
import { excerpt } from './user-text';

const CATALOGS = {
  en: '',
  nb: '',
  'zh-Hans': '',
  'zh-Hant': '',
  pl: `
msgid "{name} assigned {count, plural, one {# task} other {# tasks}} to you."
msgstr "{name}: {count, plural, one {# zadanie} few {# zadania} other {# zadań}} dla Ciebie."

msgid "{code} is your Team Gantt sign-in code"
msgstr "{code} to Twój kod logowania"

msgid "Your sign-in code is {code}"
msgstr ""

#, fuzzy
msgid "If you did not ask for it, you can ignore this message."
msgstr "Niepewne"
`,
};

const folder = mkdtempSync(join(tmpdir(), 'catalogs-'));
afterAll(() => rmSync(folder, { recursive: true }));
for (const [name, items] of Object.entries(CATALOGS))
  writeFileSync(join(folder, `${name}.po`), `msgid ""\nmsgstr "Language: ${name}\\n"\n${items}`);
const inLanguage = translatorOf(pathToFileURL(`${folder}/`));

test.each([
  ['pl-PL', 'pl'],
  ['xx, pl;q=0.8, en;q=0.5', 'pl'],
  ['en-GB,pl;q=0.9', 'en'],
  ['zh-TW', 'zh-Hant'],
  ['zh', 'zh-Hans'],
  ['no', 'nb'],
  ['*', 'en'],
  ['../pl', 'en'],
  [undefined, 'en'],
])('%s reads %s', (wanted, language) => expect(inLanguage(wanted).locale).toBe(language));

test('a .po file is all that a language needs, with its own plurals, and English where it has gaps', () => {
  const assigned = (count) =>
    wordNotice(inLanguage('pl'), { kind: 'assignment', actor: 'Ola', project: '', subject: '', text: '', count }).body;
  expect([assigned(3), assigned(5)]).toEqual(['Ola: 3 zadania dla Ciebie.', 'Ola: 5 zadań dla Ciebie.']);
  expect(codeMail(inLanguage('pl'), 'ola@example.com', '12345678')).toMatchObject({
    subject: '12345678 to Twój kod logowania',
    text: expect.stringMatching(/^Your sign-in code is 12345678\n.*If you did not ask/s),
    consoleLine: 'Sign-in code for ola@example.com: 12345678',
  });
});

test("users' text stays text, on one line", () => {
  const pieces = fc.constantFrom('\\u000a', '\\x41', '\\', '\n', '\u2028', '{name}', "'", '#', 'a', '🧱');
  fc.assert(
    fc.property(fc.string({ unit: pieces }), (name) => {
      const { text } = inviteMail(inLanguage(), 'a@example.com', { email: 'b@example.com', displayName: '' }, name, '');
      expect(text.split('\n')[0]).toContain(`the project “${excerpt(name, 100)}”.`);
    }),
    { seed: 1 },
  );
  expect(excerpt('🧱🧱🧱🧱', 3)).toBe('🧱🧱…');
});
