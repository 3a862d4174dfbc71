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

/** Part of a file's path, and what may be named there. */
const HARMLESS = {
  // Each tests for it first.
  'uuid/dist/v4': 'randomUUID',
  '@formatjs/intl-supportedvaluesof/': 'supportedValuesOf',
  '@exodus/bytes/': 'TextDecoder',
  // In a function that nothing calls.
  '@formatjs/': 'ListFormat',
  'expo/src/async-require/': 'Worker',
  'expo/src/winter/TextDecoderStream': 'TextDecoder',
  // Only its asynchronous classes start one, and the app uses the others.
  'fflate/': 'Worker',
  // platform/encoding-detector.ts gives it a full decoder first.
  'jschardet/': 'TextDecoder',
  // The keys of a `require.context` are an array.
  'expo-router/build/get': '.keys()',
  'src/i18n/catalog-files': '.keys()',
};

const COMMENT = /^\s*(?:\/\/|\/?\*)/;
const ANY_MISSING = new RegExp(MISSING.map(({ source }) => source).join('|'), 'g');

/**
 * @param {string} code
 * @param {string} sourceMap
 * @returns {string[]} each as `file:line: text`
 */
export function findGaps(code, sourceMap) {
  const map = new SourceMap(JSON.parse(sourceMap));
  return code.split('\n').flatMap((text, line) =>
    (COMMENT.test(text) ? [] : [...text.matchAll(ANY_MISSING)]).flatMap(({ 0: use, index }) => {
      const entry = map.findEntry(line, index);
      const [source, at] = 'originalSource' in entry ? [entry.originalSource, entry.originalLine + 1] : ['', 0];
      const allowed = Object.entries(HARMLESS).some(
        ([path, name]) => source.includes(`/${path}`) && use.includes(name),
      );
      return allowed ? [] : `  ${source}:${at}: ${use}`;
    }),
  );
}
