import { z } from 'zod';
import { isLoopback } from './loopback';

export interface Settings {
  port: number;
  host: string;
  /** The origin at which others reach the server. Without one, it serves this machine alone. */
  publicUrl: string | undefined;
}

/** The server cannot start as it is set up. The message says what to change. */
export class SetupError extends Error {}

const PORT_RULE = 'a whole number from 0 to 65535';
const URL_RULE = 'an http or https address with no path, such as https://plan.example.com';

const environment = z.object({
  PORT: z.string().regex(/^\d+$/, PORT_RULE).transform(Number).pipe(z.number().max(65535, PORT_RULE)).default(4280),
  HOST: z.string().default('127.0.0.1'),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: URL_RULE })
    .transform((text) => new URL(text))
    .refine((url) => url.href === `${url.origin}/`, URL_RULE)
    .optional(),
});

/** A setting that is empty counts as unset. */
export function readSettings(env: NodeJS.ProcessEnv): Settings {
  const parsed = environment.safeParse(Object.fromEntries(Object.entries(env).filter(([, value]) => value)));
  if (!parsed.success) {
    const faults = parsed.error.issues.map(({ path, message }) => {
      const name = String(path[0]);
      return `${name} must be ${message}, not ${JSON.stringify(env[name])}.`;
    });
    throw new SetupError(faults.join(' '));
  }
  const { PORT, HOST, PUBLIC_URL } = parsed.data;
  if (!PUBLIC_URL && !isLoopback(HOST)) {
    throw new SetupError(
      `HOST=${HOST} is not a loopback address, so set PUBLIC_URL to the address that people will use.`,
    );
  }
  return { port: PORT, host: HOST, publicUrl: PUBLIC_URL?.origin };
}
