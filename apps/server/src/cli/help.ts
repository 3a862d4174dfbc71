import { environment } from '../environment';
import { COMMANDS } from './commands';

const table = (rows: string[][]) => rows.map(([name = '', meaning]) => `  ${name.padEnd(26)}${meaning}`).join('\n');

export const USAGE = `Usage: team-gantt [COMMAND]

${table([
  ['serve', 'Run the server (the default)'],
  ...Object.entries(COMMANDS).map(([name, { operands, summary }]) => [[name, ...operands].join(' '), summary]),
  ['--help', 'Explain the commands and the settings'],
])}`;

export function helpText(): string {
  const settings = Object.entries(environment.shape).map(([name, schema]) => {
    const fallback = String(schema.safeParse(undefined).data ?? '');
    return [name, `${schema.description}${fallback && ` (default: ${fallback})`}`];
  });
  return `${USAGE}

Settings are environment variables, with commas in lists. Give every command the same ones as the server.

${table(settings)}`;
}
