import { once } from 'node:events';
import { createServer } from 'node:http';
import type { Duplex } from 'node:stream';
import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import { collectDefaultMetrics, Counter, Gauge, Histogram, Registry } from 'prom-client';
import type { Db } from '../db/database';
import { errorsLogged } from '../log';
import { SetupError } from '../setup-error';
import { routeOf } from './request-log';

function measure(app: FastifyInstance, db: Db): Registry {
  const register = new Registry();
  const named = (name: string, help: string) => ({ name: `team_gantt_${name}`, help, registers: [] });
  collectDefaultMetrics({ register });

  const requests = new Histogram({
    ...named('request_seconds', 'The time to answer a request'),
    labelNames: ['method', 'route', 'status'],
    buckets: [0.005, 0.02, 0.05, 0.1, 0.25, 1, 5, 30],
  });
  app.addHook('onResponse', (request, reply, done) => {
    const labels = { method: request.method, route: routeOf(request), status: reply.statusCode };
    requests.observe(labels, reply.elapsedTime / 1000);
    done();
  });

  const sockets = new Gauge(named('sockets', 'Open WebSockets'));
  app.server.on('upgrade', (_request, connection: Duplex) => {
    sockets.inc();
    connection.once('close', () => sockets.dec());
  });

  const errors = new Counter({
    ...named('errors_total', 'Errors in the log'),
    collect() {
      this.reset();
      this.inc(errorsLogged());
    },
  });

  const database = new Gauge({
    ...named('database_seconds', 'The time to get a connection and an answer from the database, or -1'),
    async collect() {
      const stop = this.startTimer();
      await sql`select 1`.execute(db).then(
        () => stop(),
        () => this.set(-1),
      );
    },
  });

  for (const metric of [requests, sockets, errors, database]) register.registerMetric(metric);
  return register;
}

/** Serves `/metrics` on a port of its own, which a proxy in front of the app does not pass on. */
export function serveMetrics(app: FastifyInstance, db: Db, address: { host: string; port: number }): void {
  const register = measure(app, db);
  const server = createServer((request, response) => {
    if (request.url !== '/metrics') return void response.writeHead(404).end();
    register.metrics().then(
      (text) => response.writeHead(200, { 'content-type': register.contentType }).end(text),
      () => response.writeHead(500).end(),
    );
  });
  app.addHook('onReady', async () => {
    await once(server.listen(address), 'listening').catch(({ code }: NodeJS.ErrnoException) => {
      throw new SetupError(
        `Metrics cannot be served at ${address.host}:${address.port} (${code}). Check METRICS_PORT and METRICS_HOST.`,
      );
    });
  });
  app.addHook('onClose', async () => server.close().closeAllConnections());
}
