const { mkdirSync, readdirSync, readFileSync } = require('node:fs');
const { createRequire } = require('node:module');
const { dirname, join } = require('node:path');
const { buildSync } = require('esbuild');

const CORE = join(__dirname, '../../../packages/core/src');
const OUTPUT = join(__dirname, '../.cache/zod-mini.js');

function namesUsedIn(folder) {
  return readdirSync(folder, { recursive: true })
    .filter((name) => /(?<!\.test)\.tsx?$/.test(name))
    .flatMap((name) => {
      const source = readFileSync(join(folder, name), 'utf8');
      if (!source.includes("'zod/mini'")) return [];
      if (!/\* as z from 'zod\/mini'/.test(source)) throw new Error(`${name} must import zod/mini as "* as z".`);
      return [...source.matchAll(/\bz\.(\w+)/g)].map(([, member]) => member);
    });
}

/**
 * Writes a `zod/mini` with only the members that the sources use, and returns its path.
 * Metro cannot shake that package, and would bundle all of it with some sixty locales.
 */
module.exports = function slimZod() {
  const exported = createRequire(join(CORE, 'index.js'))('zod/mini');
  // Those that are not exported are types.
  const used = new Set([CORE, join(__dirname, '../src')].flatMap(namesUsedIn).filter((name) => name in exported));
  if (used.has('core')) throw new Error('z.core brings all of zod along. Import its types from zod/v4/core.');
  mkdirSync(dirname(OUTPUT), { recursive: true });
  buildSync({
    stdin: { contents: `export { ${[...used].sort().join(', ')} } from 'zod/mini';`, resolveDir: CORE },
    outfile: OUTPUT,
    bundle: true,
    format: 'esm',
  });
  return OUTPUT;
};
