import { closeServices, openServices } from '../services';
import { readSettings } from '../settings';
import { SetupError } from '../setup-error';
import { COMMANDS, jobFor, UsageError } from './commands';
import { relay } from './relay';
import { serve } from './serve';

const LINES = [
  ['serve', 'Run the server (the default)'],
  ...Object.entries(COMMANDS).map(([name, { operands, summary }]) => [[name, ...operands].join(' '), summary]),
  ['--help', 'Show this'],
];

const HELP = `Usage: team-gantt [COMMAND]

${LINES.map(([call = '', summary]) => `  ${call.padEnd(28)}${summary}`).join('\n')}

Settings are environment variables: see docs/hosting.md. Give every command the server's DATA_DIR or DATABASE_URL.`;

/** Runs a command on the database that `env` names. Resolves to what to tell the operator. */
export async function runCommand(words: string[], env: NodeJS.ProcessEnv): Promise<string> {
  const job = jobFor(words);
  const settings = readSettings(env);
  const said = settings.databaseUrl ? null : await relay(settings.dataDir, words);
  if (said !== null) return said;
  const services = await openServices(settings);
  return job(services).finally(() => closeServices(services));
}

/** The `team-gantt` command. `webRoot` resolves to the web build, which only `serve` needs. */
export async function main(words: string[], webRoot: () => Promise<string>): Promise<void> {
  const [name = 'serve', ...operands] = words;
  try {
    if (name === 'help' || words.some((word) => word === '--help' || word === '-h')) console.log(HELP);
    else if (name !== 'serve') console.log(await runCommand(words, process.env));
    else if (operands.length > 0) throw new UsageError('serve takes its settings from the environment alone.');
    else await serve(await webRoot());
  } catch (error) {
    if (!(error instanceof SetupError)) throw error;
    console.error(error instanceof UsageError ? `${error.message}\n\n${HELP}` : error.message);
    process.exitCode = error instanceof UsageError ? 2 : 1;
  }
}
