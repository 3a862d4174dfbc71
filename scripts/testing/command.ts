// The `team-gantt` command, which also tells its parent its port and, when asked, how much memory it holds.
import { subscribe } from 'node:diagnostics_channel';
import type { AddressInfo } from 'node:net';
import type { FastifyInstance } from 'fastify';
import { main } from '../../apps/server/src/cli/main';

// With PUBLIC_URL, the port is not printed.
subscribe('fastify.initialization', (message) => {
  const { server } = (message as { fastify: FastifyInstance }).fastify;
  server.once('listening', () => process.send?.((server.address() as AddressInfo).port));
});
process.on('message', () => {
  globalThis.gc?.();
  process.send?.(process.memoryUsage());
});
process.on('disconnect', () => process.kill(process.pid, 'SIGKILL'));
process.channel?.unref();

await main(process.argv.slice(2), async () => process.env.WEB_ROOT ?? '');
