import { transformSync } from 'esbuild';
import { expect, test } from 'vitest';
import { findGaps } from './hermes-gaps.js';

function gapsIn(source, sourcefile = 'src/plan.ts') {
  const { code, map } = transformSync(source, { sourcefile, sourcemap: true });
  return findGaps(code, map).map((gap) => gap.trim());
}

test('each gap is named with its file and line', () => {
  const source = [
    'rows.toSorted();',
    'map.values().map(f);',
    'new Intl.ListFormat();',
    'new TextDecoder("shift_jis");',
    'crypto.randomUUID();',
  ];
  expect(gapsIn(source.join('\n'))).toEqual([
    'src/plan.ts:1: .toSorted(',
    'src/plan.ts:2: .values().map(',
    'src/plan.ts:3: Intl.ListFormat',
    'src/plan.ts:4: new TextDecoder(',
    'src/plan.ts:5: crypto.randomUUID',
  ]);
});

test('an exception holds for its package and its name alone', () => {
  const source = 'new Worker(url);\nrows.toSorted();';
  expect(gapsIn(source, 'node_modules/fflate/a.js')).toEqual(['node_modules/fflate/a.js:2: .toSorted(']);
  expect(gapsIn(source)).toHaveLength(2);
});

test('what phones have passes', () => {
  const source = `Object.keys(row).map(f); new Intl.PluralRules(); new TextDecoder(); new TextDecoder('utf-8');
    crypto.getRandomValues(bytes);`;
  expect(gapsIn(source)).toEqual([]);
});
