import { i18n } from '@lingui/core';

/** Beside these languages' digits, a dot would read as a zero. */
const WITH_COMMA = ['ar', 'fa'];

/** Short facts on one line, less those that are empty. */
export const joinFacts = (facts: readonly (string | false | null | undefined)[]): string =>
  facts.filter(Boolean).join(WITH_COMMA.includes(i18n.locale) ? '، ' : ' · ');
