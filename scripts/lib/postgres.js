import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, existsSync, mkdirSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { canInstallFromDebian, installFromDebian } from './debian.js';
import { onPath } from './files.js';
import { Failure } from './run.js';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';
/** While this exists, Debian's package sets up no cluster and starts no service of its own. */
const NO_MAIN_CLUSTER = '/etc/postgresql-common/createcluster.d/team-gantt-tests.conf';

/** The folder of Postgres's server programs. The tests' cluster needs a Unix socket. */
export function findPostgres() {
  if (process.platform === 'win32') return undefined;
  const versions = existsSync(DEBIAN_VERSIONS)
    ? readdirSync(DEBIAN_VERSIONS).sort((a, b) => Number(b) - Number(a))
    : [];
  const folders = [...onPath('postgres').map(dirname), ...versions.map((each) => join(DEBIAN_VERSIONS, each, 'bin'))];
  return folders.find((folder) => ['initdb', 'postgres'].every((program) => existsSync(join(folder, program))));
}

/**
 * Installs Debian's Postgres if the tests have none and that is possible.
 * @param {import('./run.js').RunOptions} options
 */
export async function ensurePostgres(options) {
  if (process.env.TEST_DATABASE_URL || findPostgres()) return;
  if (canInstallFromDebian()) {
    console.log('Installing Postgres for the server tests.');
    mkdirSync(dirname(NO_MAIN_CLUSTER), { recursive: true });
    writeFileSync(NO_MAIN_CLUSTER, 'create_main_cluster = false\n');
    await installFromDebian(['postgresql'], options).catch((error) => console.log(error.message));
    rmSync(NO_MAIN_CLUSTER);
  }
  if (!findPostgres()) skipPostgres();
}

export function skipPostgres() {
  const advice = 'Install Postgres, or set TEST_DATABASE_URL to one in which tests may make databases.';
  if (process.env.CI) throw new Failure(`The server tests need Postgres. ${advice}`);
  console.log(`Skipped: the server tests on real Postgres. They run on the embedded database only. ${advice}`);
}

/** Postgres refuses to run as root. */
function unprivilegedUser() {
  if (process.getuid?.() !== 0) return undefined;
  const id = (/** @type {string} */ flag) => Number(execFileSync('id', [flag, 'nobody'], { encoding: 'utf8' }));
  return { uid: id('-u'), gid: id('-g') };
}

/** @param {import('node:child_process').ChildProcessByStdio<null, null, import('node:stream').Readable>} server */
const ready = (server) =>
  new Promise((resolve, reject) => {
    let log = '';
    server.stderr.setEncoding('utf8').on('data', function read(text) {
      if (!(log += text).includes('ready to accept connections')) return;
      resolve(server.stderr.off('data', read).resume());
    });
    once(server, 'exit').then(() => reject(new Failure(`The tests' Postgres did not start.\n${log}`)), reject);
  });

/**
 * Starts a throwaway cluster that listens only on a socket in its own private folder.
 * @param {string} programs
 */
export async function startCluster(programs, { durable = false } = {}) {
  const folder = mkdtempSync(join(tmpdir(), 'team-gantt-pg-'));
  const remove = () => rmSync(folder, { recursive: true, force: true, maxRetries: 5 });
  const user = unprivilegedUser();
  if (user) chownSync(folder, user.uid, user.gid);
  // Neither PGDATA nor PGPORT may reach it, and its messages are read in English.
  const options = { ...user, cwd: folder, env: { PATH: process.env.PATH, LC_ALL: 'C' } };

  try {
    execFileSync(
      join(programs, 'initdb'),
      ['-D', 'data', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-sync'],
      options,
    );
    const flags = ['-D', 'data', '-k', folder, '-h', '', '-c', `fsync=${durable}`, '-c', 'max_connections=200'];
    const launch = () => spawn(join(programs, 'postgres'), flags, { ...options, stdio: ['ignore', 'ignore', 'pipe'] });
    let server = launch();
    process.once('exit', () => {
      server.kill('SIGQUIT');
      remove();
    });
    /** With no checkpoint, as in a crash. */
    async function crash() {
      if (server.kill('SIGQUIT')) await once(server, 'exit');
    }
    await ready(server);
    return {
      url: `postgres://postgres@localhost:5432/postgres?host=${encodeURIComponent(folder)}`,
      crash,
      start: () => ready((server = launch())),
      stop: () => crash().then(remove),
    };
  } catch (error) {
    remove();
    throw error;
  }
}
