import { install } from './lib/install.js';
import { main, runExpo } from './lib/run.js';

await main(async () => {
  await install();
  // Without this, Expo downloads a debugger app at each start. The debugger opens in a browser instead.
  const env = { EXPO_UNSTABLE_HEADLESS: '1' };
  await runExpo(['start', '--localhost', '--port', process.env.PORT || '4281', ...process.argv.slice(2)], { env });
});
