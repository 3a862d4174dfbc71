import { APP, ROOT } from '../lib/paths.js';
import { ensurePostgres } from '../lib/postgres.js';
import { Failure, runTool } from '../lib/run.js';
import { findSeaweed, SEAWEED_ADVICE } from '../lib/seaweed.js';
import { buildWeb } from '../lib/web-build.js';
import { exportNative, prebuildNative } from './native.js';

/** @typedef {(options: import('../lib/run.js').RunOptions, args: string[]) => Promise<unknown>} Step */

const TYPED_PROJECTS = ['packages/core', 'apps/app', 'apps/app/service-worker', 'apps/server', 'scripts'];
const UNTYPED_CODE = [
  '**/*.test.*',
  'e2e',
  'apps/app/tests',
  'apps/app/metro',
  'apps/app/plugins',
  'bench',
  '**/*.config.*',
];

/**
 * The quick ones come first. Those that import a package do it late, since it may not be installed yet.
 * @type {Record<string, Step>}
 */
export const STEPS = {
  format: (options) => runTool('oxfmt', ['oxfmt', '--check'], options),
  async lint(options) {
    await runTool('oxlint', ['oxlint', '--deny-warnings'], options);
    const skipped = UNTYPED_CODE.flatMap((pattern) => ['--ignore-pattern', pattern]);
    await runTool('oxlint', ['oxlint', '--deny-warnings', '--type-aware', ...skipped], options);
  },
  async types(options) {
    for (const project of TYPED_PROJECTS) await runTool('typescript', ['tsc', '-p', project], options);
  },
  async imports() {
    const { checkImports } = await import('./imports.js');
    const { violations, report } = await checkImports(ROOT);
    if (violations.length > 0) throw new Failure(report);
  },
  unused: (options) => runTool('knip', ['knip', '--no-progress'], options),
  catalog: async (options) => (await import('./catalog.js')).checkCatalog(options),
  async unit(options, args) {
    await ensurePostgres(options);
    if (!findSeaweed()) console.log(`Skipped: the tests of S3. ${SEAWEED_ADVICE}`);
    await runTool('vitest', ['vitest', 'run', ...args], options);
  },
  faults: (options) => runTool('tsx', ['tsx', 'scripts/faults/main.ts', '--quick'], options),
  phone: (options, args) => runTool('jest', ['jest', ...args], { ...options, cwd: APP }),
  async browser(options, args) {
    const { ensureChromium } = await import('../lib/chromium.js');
    await ensureChromium(options);
    await buildWeb(options);
    await runTool('@playwright/test', ['playwright', 'test', ...args], options);
  },
  export: exportNative,
  prebuild: prebuildNative,
};
