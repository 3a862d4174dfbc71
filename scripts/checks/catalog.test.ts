import { expect, test } from 'vitest';
import { findBareStrings } from './bare-strings.js';
import { translationChecker } from './translations.js';

const TASKS = '{count, plural, one {# task} other {# tasks}}';

test.each([
  ['de', 'Remove {name}', '{name} entfernen', undefined],
  ['de', 'Remove {name}', '', 'no translation'],
  ['de', 'Remove {name}', undefined, 'no translation'],
  ['de', 'Remove {name}', '{Name} entfernen', 'its placeholders must be: name'],
  ['de', 'Remove {name}', '{name entfernen', 'its braces or its plural cannot be read'],
  // A straight apostrophe quotes the brace after it.
  ['fr', 'Open {name}', "Ouvrir l'{name}'", 'its placeholders must be: name'],
  ['de', 'From <0>Lucide</0>', 'Von <0>Lucide', 'its tags must be: </0> <0>'],
  ['ja', TASKS, '{count, plural, other {#件}}', undefined],
  ['ja', TASKS, '{count, plural, one {#件} other {#件}}', 'its plural forms must be: other'],
  ['fr', TASKS, '{count, plural, =0 {Rien} one {# tâche} other {# tâches}}', undefined],
  ['de', TASKS, '{count} Aufgaben', 'its plural forms must be: one other'],
  ['pl', TASKS, '{count, plural, one {# zadanie} other {# zadań}}', 'its plural forms must be: few many one other'],
  [
    'de',
    '{n, plural, one {# on {day}} other {# on {day}}}',
    '{n, plural, one {#} other {#}}',
    'its placeholders must be: day n',
  ],
])('in %s, %s as %s: %s', (language, english, translation, fault) =>
  expect(translationChecker(language)(english, translation)).toBe(fault),
);

test.each([
  ['<Text>Save</Text>', ['Save']],
  ['<>{busy ? t`Saving` : "Save"}</>', ['Save']],
  ['<Button aria-label="Close" testID="close" />', ['Close']],
  ['<Field placeholder={name ?? `Task ${count}`} />', ['Task']],
  ['notify({ text: "Saved", tone: "error" })', ['Saved']],
  ['<Trans>From <Link>Lucide</Link></Trans>', []],
  ['<Text label={t({ message: "Left" })}>Team Gantt · {count}%</Text>', []],
])('%s shows %j without the catalog', (code, texts) =>
  expect(findBareStrings(code, 'a.tsx')).toEqual(texts.map((text) => `a.tsx:1: ${text}`)),
);
