import { Failure, main } from '../lib/run.js';
import { calendar } from './calendar';
import type { Command } from './command';
import { holidays } from './holidays';
import { plan } from './plan';

const COMMANDS: Record<string, Command> = { plan, calendar, holidays };

const synopsis = (name: string, { args }: Command) => [name, ...args].join(' ');

const USAGE = [
  "Prints, as JSON, what the app's own readers make of a file.",
  '',
  'Usage: npm run -s inspect -- COMMAND',
  ...Object.entries(COMMANDS).map(([name, command]) => `  ${synopsis(name, command).padEnd(30)}${command.summary}`),
].join('\n');

async function inspect([name, ...args]: string[]): Promise<string> {
  if (name === '--help' || name === '-h') return USAGE;
  if (name === undefined) throw new Failure(USAGE);
  const command = Object.hasOwn(COMMANDS, name) ? COMMANDS[name] : undefined;
  if (!command) throw new Failure(`There is no command "${name}".\n\n${USAGE}`);
  const required = command.args.filter((arg) => !arg.startsWith('['));
  if (args.length < required.length || args.length > command.args.length) {
    throw new Failure(`Usage: npm run -s inspect -- ${synopsis(name, command)}`);
  }
  return JSON.stringify(await command.run(...args), null, 2);
}

await main(async () => console.log(await inspect(process.argv.slice(2))));
