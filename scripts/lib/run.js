import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { APP, ROOT } from './paths.js';

/** @typedef {{ cwd?: string, env?: NodeJS.ProcessEnv, shell?: boolean, onOutput?: (text: string) => void }} RunOptions */

/** A failure whose message is all that the user needs, so it is printed without a stack. */
export class Failure extends Error {}

/** @param {() => Promise<unknown>} script */
export async function main(script) {
  try {
    await script();
  } catch (error) {
    console.error(error instanceof Failure ? error.message : error);
    process.exitCode = 1;
  }
}

/**
 * Runs a program to its end. Its output goes to `onOutput`, or else to this terminal.
 * @param {string} name what to call it if it fails
 * @param {string[]} command
 * @param {RunOptions} [options]
 */
export async function run(name, [program = '', ...args], { cwd = ROOT, env, shell, onOutput } = {}) {
  const child = spawn(program, args, {
    cwd,
    shell,
    env: { ...process.env, ...env },
    stdio: onOutput ? ['ignore', 'pipe', 'pipe'] : 'inherit',
  });
  if (onOutput) for (const stream of [child.stdout, child.stderr]) stream?.setEncoding('utf8').on('data', onOutput);
  await once(child, 'close');
  if (child.exitCode !== 0) throw new Failure(`${name} failed (${child.signalCode ?? `exit code ${child.exitCode}`}).`);
}

/**
 * Runs an installed package's command through Node, since the shims in `.bin` need a shell on Windows.
 * @param {string} packageName
 * @param {string[]} command the command's name, then its arguments
 * @param {RunOptions} [options]
 */
export function runTool(packageName, [name = '', ...args], options) {
  const folder = join(ROOT, 'node_modules', packageName);
  /** @type {{ bin: string | Record<string, string> }} */
  const { bin } = JSON.parse(readFileSync(join(folder, 'package.json'), 'utf8'));
  const script = join(folder, typeof bin === 'string' ? bin : (bin[name] ?? ''));
  return run(name, [process.execPath, script, ...args], options);
}

/** Keeps Expo's CLI from calling home and from advertising itself over mDNS. */
const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_BONJOUR: '0' };

/**
 * @param {string[]} args
 * @param {RunOptions} [options]
 */
export const runExpo = (args, options) =>
  runTool('expo', ['expo', ...args], { cwd: APP, ...options, env: { ...EXPO_ENV, ...options?.env } });

/** For `expo export`. By itself Metro leaves cores idle, and on two it uses one. */
export const ALL_CORES = ['--max-workers', String(Math.min(8, availableParallelism()))];
