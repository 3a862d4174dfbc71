import { resolve } from 'node:path';
import { closeServices, openServices } from '../services';
import { readSettings } from '../settings';
import { SetupError } from '../setup-error';
import { COMMANDS, jobFor, UsageError } from './commands';
import { helpText, USAGE } from './help';
import { relay } from './relay';
import { serve } from './serve';

/** Runs a command on the database that `env` names. Resolves to what to tell the operator. */
export async function runCommand([name = '', ...given]: string[], env: NodeJS.ProcessEnv): Promise<string> {
  const job = jobFor([name, ...given]);
  const command = COMMANDS[name];
  // A server that does the work has another working folder.
  const operands = given.map((word, index) => (command?.operands[index] === 'FILE' ? resolve(word) : word));
  const settings = readSettings(env);
  const said = settings.databaseUrl ? null : await relay(settings.dataDir, [name, ...operands]);
  if (said !== null) return said;
  if (command?.alone) return command.alone(operands, settings);
  const services = await openServices(settings);
  return job(services).finally(() => closeServices(services));
}

/** The `team-gantt` command. `webRoot` resolves to the web build, which only `serve` needs. */
export async function main(words: string[], webRoot: () => Promise<string>): Promise<void> {
  const [name = 'serve', ...operands] = words;
  try {
    if (name === 'help' || words.some((word) => word === '--help' || word === '-h')) console.log(helpText());
    else if (name !== 'serve') console.log(await runCommand(words, process.env));
    else if (operands.length > 0) throw new UsageError('serve takes its settings from the environment alone.');
    else await serve(await webRoot());
  } catch (error) {
    if (!(error instanceof SetupError)) throw error;
    console.error(error instanceof UsageError ? `${error.message}\n\n${USAGE}` : error.message);
    process.exitCode = error instanceof UsageError ? 2 : 1;
  }
}
