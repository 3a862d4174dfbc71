import { once } from 'node:events';
import { join } from 'node:path';
import { createProxy } from './lib/dev-proxy.js';
import { install } from './lib/install.js';
import { CACHE } from './lib/paths.js';
import { freePorts, LOOPBACK } from './lib/ports.js';
import { Failure, main, runExpo } from './lib/run.js';
import { scratchEnvironment } from './lib/scratch-server.js';

await main(async () => {
  await install();
  const { register } = await import('tsx/esm/api');
  register();
  const { API_PATH } = await import('../packages/core/src/api/paths.js');
  const { start } = await import('../apps/server/src/cli/serve.js');
  const { SetupError } = await import('../apps/server/src/setup-error.js');

  const port = process.env.PORT || '4281';
  const url = `http://localhost:${port}`;
  const api = await start(scratchEnvironment(join(CACHE, 'dev-data'), 0)).catch((error) => {
    throw error instanceof SetupError ? new Failure(error.message) : error;
  });
  const toApi = { host: LOOPBACK, port: Number(new URL(api.url).port) };
  const [metroPort = 0] = await freePorts(1);
  const toMetro = { host: 'localhost', port: metroPort };
  const proxy = createProxy((path) => (API_PATH.test(path) ? toApi : toMetro));

  try {
    await once(proxy.listen(Number(port), LOOPBACK), 'listening').catch((error) => {
      throw new Failure(`Port ${port} cannot be used (${error.code}). Set PORT to another.`);
    });
    console.log(`Open ${url}. The address that Expo prints below has no API.`);
    const env = {
      // Without this, Expo downloads a debugger app at each start. The debugger opens in a browser instead.
      EXPO_UNSTABLE_HEADLESS: '1',
      EXPO_PACKAGER_PROXY_URL: url,
      EXPO_PUBLIC_SERVER_URL: process.env.EXPO_PUBLIC_SERVER_URL || url,
    };
    await runExpo(['start', '--localhost', '--port', String(metroPort), ...process.argv.slice(2)], { env });
  } finally {
    proxy.close().closeAllConnections();
    await api.stop();
  }
});
