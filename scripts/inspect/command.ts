import { readFile, stat } from 'node:fs/promises';
import { resolve } from 'node:path';
import { LIMITS } from '@team-gantt/core/model/limits';
import { Failure } from '../lib/run.js';

export interface Command {
  /** The names of its arguments, as the usage shows them. Those in brackets may be left out. */
  args: readonly string[];
  summary: string;
  /** Returns what to print as JSON, or throws a `Failure`. */
  run(...args: string[]): unknown;
}

const MEGABYTE = 1024 * 1024;

const FILE_ERRORS: Record<string, string> = {
  ENOENT: 'there is no such file',
  EISDIR: 'it is a folder',
  EACCES: 'permission is denied',
};

/** Reads a file as the app does: its size is checked first. */
export async function readBytes(file: string): Promise<Uint8Array> {
  // npm runs scripts in the package's root, and keeps the user's own folder in INIT_CWD.
  const path = resolve(process.env.INIT_CWD ?? '.', file);
  const refuse = (error: NodeJS.ErrnoException): never => {
    throw new Failure(`Cannot read ${file}: ${FILE_ERRORS[error.code ?? ''] ?? error.message}.`);
  };
  const { size } = await stat(path).catch(refuse);
  if (size > LIMITS.importBytes) {
    throw new Failure(`${file} is ${Math.ceil(size / MEGABYTE)} MB. The limit is ${LIMITS.importBytes / MEGABYTE} MB.`);
  }
  return readFile(path).catch(refuse);
}

export const readInput = async (file: string): Promise<string> => new TextDecoder().decode(await readBytes(file));
