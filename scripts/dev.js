import { install } from './lib/install.js';
import { main, runExpo } from './lib/run.js';

await main(async () => {
  await install();
  await runExpo(['start', '--localhost', '--port', process.env.PORT || '4281', ...process.argv.slice(2)]);
});
