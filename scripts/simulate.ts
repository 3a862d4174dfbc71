/** npm run simulate -- [--seeds N] [--from S] [--jobs J] [--postgres] */
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { simulate, type Tally } from '../apps/server/src/testing/simulation/simulate';
import { startTestServer } from '../apps/server/src/testing/test-server';
import { findPostgres, startCluster } from './lib/postgres.js';
import { Failure, main } from './lib/run.js';

const REPORT_EVERY = 250;

const count = (fallback: number) => ({ type: 'string', default: String(fallback) }) as const;
const { values } = parseArgs({
  options: { seeds: count(100), from: count(1), jobs: count(1), postgres: { type: 'boolean', default: false } },
});

function wholeNumber(name: 'seeds' | 'from' | 'jobs'): number {
  if (/^[1-9]\d*$/.test(values[name])) return Number(values[name]);
  throw new Failure(`--${name} must be a whole number from 1.`);
}

/** Tells the parent each seed's tally, or false for a failure. */
async function work(seeds: number[]): Promise<void> {
  const server = await startTestServer({ driver: values.postgres ? 'postgres' : 'embedded' });
  for (const seed of seeds) {
    const tally = await simulate(server.services, seed).catch((error: unknown) => console.error(error));
    await new Promise((sent) => process.send?.(tally ?? false, sent));
  }
  await server.close();
  process.disconnect();
}

async function supervise(seeds: number, jobs: number): Promise<void> {
  const programs = values.postgres ? findPostgres() : undefined;
  if (values.postgres && !programs) throw new Failure('--postgres needs Postgres to be installed.');
  const cluster = programs ? await startCluster(programs) : undefined;
  const [started, total] = [Date.now(), {} as Tally];
  let [passed, failed] = [0, 0];
  function hear(tally: Tally | false) {
    if (tally) passed++;
    else failed++;
    for (const [kind, n] of Object.entries(tally)) total[kind] = (total[kind] ?? 0) + n;
    const [done, seconds] = [passed + failed, Math.round((Date.now() - started) / 1000)];
    if (done % REPORT_EVERY === 0 || done === seeds) console.log(`${passed} passed, ${failed} failed, ${seconds} s`);
  }
  await Promise.all(
    Array.from({ length: jobs }, (_, job) => {
      const env = { ...process.env, TEST_DATABASE_URL: cluster?.url, SIMULATION_JOB: String(job) };
      return once(fork(fileURLToPath(import.meta.url), process.argv.slice(2), { env }).on('message', hear), 'close');
    }),
  );
  await cluster?.stop();
  console.log('Operations:', total);
  if (passed < seeds) throw new Failure(`${seeds - passed} of ${seeds} seeds did not pass.`);
}

await main(async () => {
  const [seeds, from, jobs] = [wholeNumber('seeds'), wholeNumber('from'), wholeNumber('jobs')];
  const job = process.env.SIMULATION_JOB;
  if (job === undefined) return supervise(seeds, jobs);
  await work(Array.from({ length: seeds }, (_, index) => from + index).filter((seed) => seed % jobs === Number(job)));
});
