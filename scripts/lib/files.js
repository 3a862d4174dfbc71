import { createHash } from 'node:crypto';
import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, join, relative } from 'node:path';
import { ROOT } from './paths.js';

/**
 * Every file under a folder, in a fixed order.
 * @param {string} folder
 * @param {RegExp} [skipped] names of files and folders to leave out
 * @returns {string[]}
 */
export function listFiles(folder, skipped) {
  return readdirSync(folder, { withFileTypes: true })
    .filter(({ name }) => !skipped?.test(name))
    .flatMap((entry) => (entry.isDirectory() ? listFiles(join(folder, entry.name), skipped) : join(folder, entry.name)))
    .sort();
}

/**
 * A hash of the files' names and contents.
 * @param {string[]} files
 */
export function fingerprint(files) {
  const hash = createHash('sha256');
  for (const file of files) hash.update(`${relative(ROOT, file)}\0`).update(readFileSync(file));
  return hash.digest('hex');
}

/**
 * Whether a stamp file says that its folder was made from these inputs.
 * @param {string} stamp
 * @param {string} inputs
 */
export const isCurrent = (stamp, inputs) => existsSync(stamp) && readFileSync(stamp, 'utf8') === inputs;

/** Where a program would be, in each folder of the `PATH`. @param {string} name */
export const onPath = (name) => (process.env.PATH ?? '').split(delimiter).map((folder) => join(folder, name));

/** @type {string[]} */
const scratchFolders = [];

/** An empty folder, which is removed when this process ends. */
export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'team-gantt-'));
  if (scratchFolders.push(folder) === 1) {
    process.once('exit', () => {
      for (const each of scratchFolders) rmSync(each, { recursive: true, force: true, maxRetries: 5 });
    });
  }
  return folder;
}
