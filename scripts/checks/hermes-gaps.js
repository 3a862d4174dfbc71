/** Finds in a phone's bundle what neither Hermes nor the polyfills provide. Jest runs on V8, and would not notice. */
import { SourceMap } from 'node:module';

const MISSING = [
  /\.toSorted\(/,
  /\b(?:Object|Map)\.groupBy\b/,
  /\bArray\.fromAsync\b/,
  /\bIterator\.(?:from|prototype)\b/,
  // Iterator helpers, where the iterator is plain to see.
  /\.(?:(?:keys|values|entries)\(\)|matchAll\([^()]*\))\.(?:map|filter|find|some|every|flatMap|take|drop|toArray|reduce|forEach)\(/,
  // PluralRules, Locale and getCanonicalLocales come from i18n/polyfills.ts.
  /\bIntl\.(?!Collator|DateTimeFormat|NumberFormat|PluralRules|Locale\b|getCanonicalLocales)\w+/,
  /\.formatRange(?:ToParts)?\(/,
  // platform/random.ts provides getRandomValues alone.
  /\bcrypto\??\.(?!getRandomValues)(?:subtle|randomUUID)\b/,
  // Expo's TextDecoder knows only UTF-8.
  /\bnew TextDecoder\((?!\)|["'`]utf-?8["'`])/,
  /\b(?:WebAssembly\.|new (?:(?:Dec|C)ompressionStream|BroadcastChannel|DOMParser|Worker)\()/,
  /\b(?:localStorage|sessionStorage|indexedDB|navigator\.locks)\./,
];

/** @type {{ file: string, uses: string, why: string }[]} */
const NEVER_REACHED = [];

const ANY_MISSING = new RegExp(MISSING.map(({ source }) => source).join('|'), 'g');

/**
 * @param {string} code
 * @param {string} sourceMap
 * @returns {string[]} each as `file:line: text`
 */
export function findGaps(code, sourceMap) {
  const map = new SourceMap(JSON.parse(sourceMap));
  return code.split('\n').flatMap((text, line) =>
    [...text.matchAll(ANY_MISSING)].flatMap(({ 0: use, index }) => {
      const entry = map.findEntry(line, index);
      const [source, at] = 'originalSource' in entry ? [entry.originalSource, entry.originalLine + 1] : ['', 0];
      const allowed = NEVER_REACHED.some(({ file, uses }) => source.includes(file) && use.includes(uses));
      return allowed ? [] : `  ${source}:${at}: ${use}`;
    }),
  );
}
