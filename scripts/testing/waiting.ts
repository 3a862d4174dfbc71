import { setTimeout as sleep } from 'node:timers/promises';

/** Only tells a hang from slowness. */
export const PATIENCE_MS = 180_000;

/** Resolves to the first truthy answer. */
export async function until<T>(what: string, ask: () => T | Promise<T>): Promise<NonNullable<T>> {
  for (const deadline = Date.now() + PATIENCE_MS; Date.now() < deadline; await sleep(50)) {
    const answer = await ask();
    if (answer) return answer;
  }
  throw new Error(`Waited in vain until ${what}.`);
}
