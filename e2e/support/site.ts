import { appendFileSync, cpSync, readdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { startTestServer } from '../../apps/server/src/testing/test-server';
import { WEB_BUILD } from '../../scripts/lib/paths.js';
import { writeServiceWorker } from '../../scripts/lib/service-worker.js';
import { test as base } from './test';

const CATALOG = /\/[a-z]{2}-/;
const SCRIPTS = '/_expo/static/js/web';

/** The real server on a copy of the build, which one test may stop or update without disturbing the others. */
async function startSite(folder: string) {
  cpSync(WEB_BUILD, folder, { recursive: true, filter: (path) => !/\.(br|gz)$/.test(path) });
  const server = await startTestServer({ webRoot: folder });
  const url = await server.listen();
  const scripts = () => readdirSync(join(folder, SCRIPTS)).map((name) => `${SCRIPTS}/${name}`);
  let stopping;

  return {
    url,
    /** Without the catalogs, of which a browser keeps only those that it has shown. */
    scripts: () => scripts().filter((path) => !CATALOG.test(path)),
    stop: () => (stopping ??= server.close()),

    /** Replaces the build as a deployment does: the entry script gets a new name, and the old one is gone. */
    async release(version: number) {
      const before = scripts().find((path) => path.includes('/entry-'));
      const after = `${SCRIPTS}/entry-${String(version).padStart(32, '0')}.js`;
      renameSync(join(folder, before), join(folder, after));
      appendFileSync(join(folder, after), `\n;document.documentElement.dataset.version = ${version};`);
      const page = join(folder, 'index.html');
      writeFileSync(page, readFileSync(page, 'utf8').replace(before, after));
      await writeServiceWorker(folder);
      return { removedScript: before };
    },
  };
}

export const test = base.extend<{ site: Awaited<ReturnType<typeof startSite>> }>({
  serviceWorkers: 'allow',
  site: async ({}, use, testInfo) => {
    const folder = testInfo.outputPath('site');
    const site = await startSite(folder);
    await use(site);
    await site.stop();
    rmSync(folder, { recursive: true });
  },
  baseURL: ({ site }, use) => use(site.url),
});
