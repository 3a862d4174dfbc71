import { i18n as active, setupI18n } from '@lingui/core';
import { expect, it } from 'vitest';
import { prepareValues } from './message-values';

active.loadAndActivate({ locale: 'ar', locales: ['ar-EG'], messages: {} });

it('keeps a Latin name apart in an Arabic sentence, and writes its numbers alike', () => {
  const counted = [['name'], ' ', ['row'], ' ', ['count', 'plural', { few: ['#', ' مهام'], other: ['#', ' مهمة'] }]];
  const i18n = setupI18n({ locale: 'ar', locales: ['ar-EG'], messages: { ar: { counted } } });
  prepareValues(i18n);
  expect(i18n._('counted', { name: 'C++', row: 12, count: 3 })).toBe('\u200f\u2066C++\u2069 ١٢ ٣ مهام');
});

it("leaves a user's backslashes alone", () => {
  const i18n = setupI18n({ locale: 'en', messages: { en: { added: ['Added ', ['title']] } } });
  prepareValues(i18n);
  const values = { title: String.raw`C:\x64\u0041\ \u005c` };
  expect([i18n._('added', values), i18n.t({ id: 'added', values })]).toEqual(Array(2).fill(`Added ${values.title}`));
});
