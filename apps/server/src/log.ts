/**
 * One JSON object a line, on standard error. No line may hold a token, an address or anything that a user wrote, so
 * `message` is always fixed words.
 */
type Facts = Record<string, string | number | undefined>;

/** What an error says of itself in codes and names. Its message is left out: Postgres and mail servers quote input. */
const SAFE_FIELDS = ['name', 'code', 'syscall', 'table', 'constraint', 'routine', 'responseCode', 'status'];

function describe(error: unknown): object {
  if (!(error instanceof Error)) return { name: typeof error };
  const fields = SAFE_FIELDS.map((name) => [name, Reflect.get(error, name)] as const);
  const { stack = '', message, cause } = error;
  const frames = stack.slice(stack.indexOf(message) + message.length).match(/(?<=^ {4}at ).*/gm);
  return {
    ...Object.fromEntries(fields.filter(([, value]) => ['string', 'number'].includes(typeof value))),
    stack: frames?.slice(0, 8),
    cause: cause instanceof Error ? describe(cause) : undefined,
  };
}

const write = (level: string, message: string, facts: object) =>
  console.error(JSON.stringify({ time: new Date().toISOString(), level, message, ...facts }));

/** What a store or the push service has said, less anything like an address or a token. */
export const scrubbed = (said: string): string => said.slice(0, 500).replace(/\S+@\S+|[\w.+/=-]{24,}|\d{9,}/g, '…');

let errors = 0;
export const errorsLogged = (): number => errors;

export const logInfo = (message: string, facts: Facts = {}): void => write('info', message, facts);

export function logError(message: string, error?: unknown, facts: Facts = {}): void {
  errors += 1;
  write('error', message, { ...facts, error: error === undefined ? undefined : describe(error) });
}

/** For a promise's `catch`. */
export const logAs =
  (message: string) =>
  (error: unknown): void =>
    logError(message, error);
