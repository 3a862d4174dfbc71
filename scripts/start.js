import { install } from './lib/install.js';
import { WEB_BUILD } from './lib/paths.js';
import { main } from './lib/run.js';
import { buildWeb } from './lib/web-build.js';

await main(async () => {
  await install();

  // The server runs in this process, so that signals reach it directly.
  const { register } = await import('tsx/esm/api');
  register();
  const cli = await import('../apps/server/src/cli/main.js');
  await cli.main(process.argv.slice(2), () => buildWeb().then(() => WEB_BUILD));
});
