// `npm start` on an empty data folder, with its console in a file.
import { spawn } from 'node:child_process';
import { mkdirSync, openSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from '../../scripts/lib/paths.js';
import { scratchEnvironment } from '../../scripts/lib/scratch-server.js';
import { SERVER_FOLDER, SERVER_LOG, SERVER_PORT } from './server-files.js';

const clear = () => rmSync(SERVER_FOLDER, { recursive: true, force: true });

clear();
mkdirSync(SERVER_FOLDER, { mode: 0o700 });
const server = spawn(process.execPath, [join(ROOT, 'scripts/start.js')], {
  env: scratchEnvironment(join(SERVER_FOLDER, 'data'), SERVER_PORT),
  stdio: ['ignore', openSync(SERVER_LOG, 'a'), 'inherit'],
});
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => server.kill(signal));
server.on('exit', (code) => {
  clear();
  process.exitCode = code ?? 1;
});
