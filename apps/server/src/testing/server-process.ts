// The real server as a child process that listens on no port, for tests that cannot load it themselves.
import type { InjectOptions } from 'fastify';
import { newAuthenticator } from './authenticator';
import { startTestServer } from './test-server';

type Call = { id: number } & (
  | { inject: InjectOptions }
  | { codeFor: string }
  | { restart: Record<string, string> }
  | { passkey: 'create' | 'get'; challenge: string }
);

const server = await startTestServer({ env: JSON.parse(process.argv[2] ?? '{}') as Record<string, string> });

const site = new URL(server.services.settings.publicUrl ?? 'http://localhost');
const authenticator = newAuthenticator(site.hostname);

async function answer(call: Call): Promise<unknown> {
  if ('codeFor' in call) return server.codeFor(call.codeFor);
  if ('passkey' in call) return authenticator[call.passkey](call.challenge, site.origin);
  if ('restart' in call) return server.restart(call.restart);
  const { statusCode, body } = await server.app.inject(call.inject);
  return { status: statusCode, body };
}

process.on('message', (call: Call) => void answer(call).then((result) => process.send?.({ id: call.id, result })));
process.on('disconnect', () => process.exit());
process.send?.('ready');
