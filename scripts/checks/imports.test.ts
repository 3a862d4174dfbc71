import { mkdirSync, mkdtempSync, realpathSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { checkImports } from './imports.js';

const EXISTING = {
  'package.json': '{}',
  'apps/app/src/features/tour/Tour.tsx': 'export const Tour = (): unknown => <></>;',
  'apps/app/src/data/prefs.ts': 'export const prefs: number = 1;',
  'apps/app/src/ui/theme.ts': 'export {};',
  'apps/server/src/settings.ts': 'export {};',
  'packages/core/src/day.ts': 'export {};',
  'node_modules/expo-haptics/index.js': '',
  'node_modules/react/index.js': '',
};

async function brokenRules(files: Record<string, string>) {
  const root = realpathSync(mkdtempSync(join(tmpdir(), 'imports-')));
  onTestFinished(() => rmSync(root, { recursive: true }));
  for (const [path, text] of Object.entries({ ...EXISTING, ...files })) {
    mkdirSync(dirname(join(root, path)), { recursive: true });
    writeFileSync(join(root, path), text);
  }
  const { violations } = await checkImports(root);
  return violations.map(({ rule }) => rule.name);
}

test.each([
  ['apps/app/src/data/a.ts', "import { Tour } from '@/features/tour/Tour';", 'layers-import-downwards'],
  ['apps/app/src/platform/a.web.ts', "import type { Prefs } from '@/data/prefs';", 'layers-import-downwards'],
  ['apps/app/src/features/task/A.tsx', "const a = <A b={() => import('../tour/Tour')} />;", 'features-stay-apart'],
  ['apps/app/src/ui/a.ts', "export { prefs } from '@/data/prefs';", 'ui-and-i18n-are-leaves'],
  ['apps/app/src/app/(tabs)/a.tsx', "import 'expo-haptics';", 'only-platform-imports-device-modules'],
  ['apps/app/src/data/a.ts', "import '@/data/missing';", 'imports-resolve'],
  ['apps/server/src/a.ts', "import '../../app/src/data/prefs';", 'app-and-server-stay-apart'],
  ['packages/core/src/a.ts', "import 'node:fs';", 'core-imports-no-node'],
  ['packages/core/src/a.ts', "import 'react';", 'core-imports-no-react'],
])('%s may not have %s', async (path, text, rule) => {
  expect(await brokenRules({ [path]: text })).toEqual([rule]);
});

test('imports may run downwards and within a feature', async () => {
  const step = "import './Tour'; import '@/data/prefs'; import '@/ui/theme';";
  expect(await brokenRules({ 'apps/app/src/features/tour/Step.tsx': step })).toEqual([]);
});

test('a cycle is refused, unless only types close it', async () => {
  const cycle = (back: string) => ({ 'packages/core/src/a.ts': "import './b';", 'packages/core/src/b.ts': back });
  expect(await brokenRules(cycle("import { a } from './a';"))).toEqual(['no-cycles']);
  expect(await brokenRules(cycle("import type { A } from './a';"))).toEqual([]);
});
