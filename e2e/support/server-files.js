import { tmpdir } from 'node:os';
import { join } from 'node:path';

export const SERVER_PORT = process.env.E2E_PORT || '4282';
/** Emptied for each run. */
export const SERVER_FOLDER = join(tmpdir(), `team-gantt-e2e-${SERVER_PORT}`);
/** The server's console, on which it prints sign-in codes. */
export const SERVER_LOG = join(SERVER_FOLDER, 'console.log');
