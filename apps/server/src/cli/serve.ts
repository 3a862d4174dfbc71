import type { FastifyInstance } from 'fastify';
import { checkBucket } from '../attachments/s3-storage';
import { closeGently } from '../http/drain';
import { createServer } from '../http/server';
import { logError } from '../log';
import { closeServices, openServices } from '../services';
import { readSettings, type Settings } from '../settings';
import { SetupError } from '../setup-error';
import { jobFor } from './commands';
import { answerRelayed } from './relay';

function explainListenError(error: unknown, { host, port }: Settings): unknown {
  switch (error instanceof Error && 'code' in error ? error.code : undefined) {
    case 'EADDRINUSE':
      return new SetupError(`Port ${port} is in use. Stop the program that has it, or set PORT to another.`);
    case 'EACCES':
      return new SetupError(`This user may not listen on port ${port}. Set PORT to another, above 1023.`);
    case 'EADDRNOTAVAIL':
    case 'ENOTFOUND':
    case 'EAI_AGAIN':
      return new SetupError(`HOST=${host} is not an address of this machine.`);
    default:
      return error;
  }
}

async function listen(app: FastifyInstance, settings: Settings): Promise<string> {
  const address = await app.listen({ host: settings.host, port: settings.port }).catch((error: unknown) => {
    throw explainListenError(error, settings);
  });
  // Browsers keep a site's data by its name, so always give the same one.
  return settings.publicUrl ?? address.replace('//127.0.0.1:', '//localhost:');
}

/** Starts a server with the settings in `env`. Without a web build, it serves only the API. */
export async function start(
  env: NodeJS.ProcessEnv,
  webRoot?: string,
): Promise<{ url: string; stop: () => Promise<void> }> {
  const settings = readSettings(env);
  if (settings.s3) await checkBucket(settings.s3);
  const services = await openServices(settings);
  let close: (() => Promise<void>) | undefined;
  let stopping: Promise<void> | undefined;
  let stopAnswering: (() => Promise<void>) | undefined;
  const stop = () => (stopping ??= Promise.all([close?.(), stopAnswering?.()]).then(() => closeServices(services)));
  try {
    if (!settings.databaseUrl)
      stopAnswering = await answerRelayed(settings.dataDir, (words) => jobFor(words)(services));
    const app = await createServer(services, { webRoot });
    close = closeGently(app);
    return { url: await listen(app, settings), stop };
  } catch (error) {
    await stop();
    throw error;
  }
}

/** Serves the API and the web build in `webRoot` until the process is told to stop. */
export async function serve(webRoot: string): Promise<void> {
  const { url, stop } = await start(process.env, webRoot);
  // Node would print the error's message, which may quote a user.
  process.on('uncaughtException', (error) => {
    logError('The server has crashed.', error);
    process.exit(1);
  });
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => void stop());
  console.log(`Team Gantt is running at ${url}`);
}
