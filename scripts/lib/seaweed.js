import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { onPath } from './files.js';
import { freePorts, LOOPBACK } from './ports.js';

const KEYS = { accessKeyId: 'tests', secretAccessKey: 'tests-secret' };
const PARTS = ['master', 'volume', 'filer', 's3'];

export const SEAWEED_ADVICE = 'Put SeaweedFS\'s "weed" on the PATH: conda-forge has it as seaweedfs.';

/** The path of SeaweedFS's program, if it is installed. */
export const findSeaweed = () => onPath('weed').find(existsSync);

/** @param {string} bucket */
async function takesFiles(bucket) {
  // Not at the top, as `npm test` loads this file before it installs the packages.
  const { AwsClient } = await import('aws4fetch');
  const client = new AwsClient({ ...KEYS, service: 's3', retries: 0 });
  try {
    await client.fetch(bucket, { method: 'PUT' });
    return (await client.fetch(`${bucket}/ready`, { method: 'PUT', body: 'x'.repeat(100_000) })).ok;
  } catch {
    return false;
  }
}

/**
 * Starts a throwaway S3 server on loopback, with one bucket. `env` holds the settings that lead a server to it.
 * `crash` and `start` take it down and bring it back with its files.
 * @param {string} program
 */
export async function startSeaweed(program) {
  const folder = mkdtempSync(join(tmpdir(), 'team-gantt-s3-'));
  const credentials = [{ accessKey: KEYS.accessKeyId, secretKey: KEYS.secretAccessKey }];
  const identities = [{ name: 'tests', credentials, actions: ['Admin', 'Read', 'Write', 'List'] }];
  writeFileSync(join(folder, 's3.json'), JSON.stringify({ identities }));
  const ports = await freePorts(PARTS.length * 2);
  const flags = [
    '-dir=.',
    `-ip=${LOOPBACK}`,
    `-ip.bind=${LOOPBACK}`,
    '-master.telemetry=false',
    '-master.volumeSizeLimitMB=256',
    '-volume.max=64',
    '-s3',
    '-s3.config=s3.json',
    `-s3.ip.bind=${LOOPBACK}`,
    '-s3.port.iceberg=0',
    '-filer.localSocket=filer.sock',
    '-s3.localSocket=s3.sock',
    '-master.electionTimeout=500ms',
    ...PARTS.flatMap((part, at) => [`-${part}.port=${ports[at]}`, `-${part}.port.grpc=${ports[at + PARTS.length]}`]),
  ];
  const bucket = `http://${LOOPBACK}:${ports[PARTS.indexOf('s3')]}/plans`;

  /** @type {import('node:child_process').ChildProcess | undefined} */
  let server;
  const isRunning = () => server?.exitCode === null && !server.signalCode;
  const remove = () => rmSync(folder, { recursive: true, force: true, maxRetries: 5 });
  process.once('exit', () => {
    server?.kill('SIGKILL');
    remove();
  });

  async function crash() {
    if (!server || !isRunning()) return;
    server.kill('SIGKILL');
    await once(server, 'exit');
  }

  async function start() {
    let log = '';
    server = spawn(program, ['server', ...flags], { cwd: folder, env: {}, stdio: ['ignore', 'ignore', 'pipe'] });
    server.stderr?.setEncoding('utf8').on('data', (text) => (log = (log + text).slice(-2000)));
    for (const giveUp = Date.now() + 120_000; !(await takesFiles(bucket)); await pause(250)) {
      if (isRunning() && Date.now() < giveUp) continue;
      await crash();
      throw new Error(`SeaweedFS did not start.\n${log}`);
    }
  }

  await start();
  const env = { S3_URL: bucket, S3_ACCESS_KEY_ID: KEYS.accessKeyId, S3_SECRET_ACCESS_KEY: KEYS.secretAccessKey };
  return { env, crash, start, stop: () => crash().then(remove) };
}
