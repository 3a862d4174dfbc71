import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join, relative, sep } from 'node:path';
import { build } from 'esbuild';
import { listFiles } from './files.js';
import { APP } from './paths.js';

/** Metro's output, whose names change with their content. */
const HASHED = /^\/(_expo|assets)\//;

/**
 * Writes `sw.js` into a web build, with the list of the files to keep for offline use.
 * @param {string} folder
 */
export async function writeServiceWorker(folder) {
  const files = listFiles(folder, /^\.|\.(md|txt|br|gz)$|^sw\.js$/).map((file) => {
    const url = `/${relative(folder, file).replaceAll(sep, '/')}`;
    if (HASHED.test(url)) return { url, revision: null };
    // If the server is updated during an install, the integrity check fails it rather than mix two versions.
    const hash = createHash('sha256').update(readFileSync(file)).digest('base64');
    return { url, revision: hash.slice(0, 12), integrity: `sha256-${hash}` };
  });
  await build({
    entryPoints: [join(APP, 'service-worker/sw.ts')],
    outfile: join(folder, 'sw.js'),
    bundle: true,
    minify: true,
    target: 'es2020',
    define: { BUILD_FILES: JSON.stringify(files) },
  });
}
