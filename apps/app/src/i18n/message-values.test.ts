import { setupI18n } from '@lingui/core';
import { expect, it } from 'vitest';
import { prepareValues } from './message-values';

it("leaves a user's backslashes alone", () => {
  const i18n = setupI18n({ locale: 'en', messages: { en: { added: ['Added ', ['title']] } } });
  prepareValues(i18n);
  const values = { title: String.raw`C:\x64\u0041\ \u005c` };
  expect([i18n._('added', values), i18n.t({ id: 'added', values })]).toEqual(Array(2).fill(`Added ${values.title}`));
});
