/** What can be wrong with a translation, short of its wording. */
import { compileMessageOrThrow } from '@lingui/message-utils/compileMessage';

/** @typedef {import('@lingui/message-utils/compileMessage').CompiledMessage} Tokens */

/**
 * A message's placeholders, and the forms that each of its plurals gives.
 * @param {Tokens} tokens
 * @param {{ names: Set<string>, plurals: string[][] }} shape
 */
function shapeOf(tokens, shape = { names: new Set(), plurals: [] }) {
  for (const token of tokens) {
    if (typeof token === 'string') continue;
    const [name, type, choices] = token;
    shape.names.add(name);
    if (!choices || typeof choices !== 'object') continue;
    const forms = Object.entries(choices).filter(([form]) => form !== 'offset');
    if (type === 'plural') shape.plurals.push(forms.map(([form]) => form));
    for (const [, inner] of forms) shapeOf(/** @type {Tokens} */ (inner), shape);
  }
  return shape;
}

/** @param {Iterable<string>} items */
const listed = (items) => [...new Set(items)].sort().join(' ') || 'none';

/** @param {string} message */
const tagsOf = (message) => listed(message.match(/<\/?\d+\/?>/g) ?? []);

/**
 * Returns a function that says what is wrong with a translation into the language, if anything.
 * @param {string} language
 * @returns {(english: string, translation?: string) => string | undefined}
 */
export function translationChecker(language) {
  const rules = new Intl.PluralRules(language);
  /** @type {string[]} */
  const known = rules.resolvedOptions().pluralCategories;
  // Forms that only fractions or round millions take may be left to `other`.
  const needed = new Set(['other', ...Array.from({ length: 200 }, (_, count) => rules.select(count))]);

  return (english, translation) => {
    if (!translation?.trim()) return 'no translation';
    const source = shapeOf(compileMessageOrThrow(english));
    let own;
    try {
      own = shapeOf(compileMessageOrThrow(translation));
    } catch {
      return 'its braces or its plural cannot be read';
    }
    if (listed(own.names) !== listed(source.names)) return `its placeholders must be: ${listed(source.names)}`;
    if (tagsOf(translation) !== tagsOf(english)) return `its tags must be: ${tagsOf(english)}`;
    /** @param {string[]} forms */
    const isWhole = (forms) =>
      [...needed].every((form) => forms.includes(form)) &&
      forms.every((form) => known.includes(form) || /^\d+$/.test(form));
    const dropsPlural = source.plurals.length > 0 && own.plurals.length === 0;
    return dropsPlural || !own.plurals.every(isWhole) ? `its plural forms must be: ${listed(needed)}` : undefined;
  };
}
