import { install } from './lib/install.js';
import { main } from './lib/run.js';
import { buildWeb } from './lib/web-build.js';

await main(async () => {
  await install();
  await buildWeb();
});
