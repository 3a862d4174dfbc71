// Writes dist/, which is what the package holds. npm runs this before it packs.
import { cpSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { install } from '../lib/install.js';
import { ROOT, WEB_BUILD } from '../lib/paths.js';
import { Failure, main } from '../lib/run.js';
import { buildWeb } from '../lib/web-build.js';
import { thirdPartyNotices } from './notices.js';

const DIST = join(ROOT, 'dist');
const SERVER = join(ROOT, 'apps/server/src');
/** These are meant for the npm that runs this, and would mislead the one that installs the tools. */
const OUTER_NPM = ['_PACOTE_NO_PREPARE_', 'npm_config_global', 'npm_config_install_links', 'npm_config_dry_run'];

/** @param {string} folder @returns {Record<string, string>} */
const dependenciesIn = (folder) => JSON.parse(readFileSync(join(folder, 'package.json'), 'utf8')).dependencies;

/** These read files of their own, so they cannot be bundled. */
function ownDependencies() {
  const tested = dependenciesIn(join(SERVER, '..'));
  return Object.entries(dependenciesIn(ROOT)).map(([name, version]) => {
    if (version !== tested[name])
      throw new Failure(`package.json must name ${name} ${tested[name]}, as the server does.`);
    return name;
  });
}

/** The libraries go in at the versions that were tested. */
async function bundleServer() {
  const { build } = await import('esbuild');
  await build({
    entryPoints: [join(SERVER, 'cli/packed.ts')],
    outdir: join(DIST, 'server'),
    absWorkingDir: ROOT,
    bundle: true,
    splitting: true,
    platform: 'node',
    format: 'esm',
    target: 'node20.19',
    external: ownDependencies(),
    // CommonJS libraries ask for Node's own modules by this name.
    banner: { js: "const require = process.getBuiltinModule('node:module').createRequire(import.meta.url);" },
    logLevel: 'error',
  });
  cpSync(join(SERVER, 'i18n/catalogs'), join(DIST, 'server/catalogs'), { recursive: true });
}

await main(async () => {
  for (const name of OUTER_NPM) delete process.env[name];
  await install();
  await buildWeb({ onOutput: (text) => process.stderr.write(text) });
  rmSync(DIST, { recursive: true, force: true });
  cpSync(WEB_BUILD, join(DIST, 'web'), { recursive: true, filter: (path) => !basename(path).startsWith('.') });
  await bundleServer();
  writeFileSync(join(DIST, 'THIRD-PARTY-NOTICES.txt'), thirdPartyNotices());
});
