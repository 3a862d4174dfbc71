import { fileURLToPath } from 'node:url';
import { main, run } from '../lib/run.js';

await main(async () => {
  // Standard output is for the JSON alone, so the install runs apart and reports on standard error.
  await run('Installing packages', [process.execPath, fileURLToPath(new URL('install.js', import.meta.url))], {
    onOutput: (text) => process.stderr.write(text),
  });
  // Both hooks, since the app's files are CommonJS to Node and the others are modules.
  (await import('tsx/cjs/api')).register();
  (await import('tsx/esm/api')).register();
  await import('./main.js');
});
