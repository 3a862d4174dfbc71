/**
 * Only one process may open the embedded database, so a command that finds a server on it has that server do the work.
 * They talk through files in the data folder: whoever may write there could change the database anyway.
 *
 *   commands/ID.request → ID.taken → ID.reply
 */
import { randomUUID } from 'node:crypto';
import { existsSync, statSync } from 'node:fs';
import { mkdir, readdir, readFile, rename, rm, utimes, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { repeat } from '../repeat';
import { SetupError } from '../setup-error';

const LOOK_EVERY_MS = 250;
/** A folder that nobody takes a request from for this long was left by a server that crashed. */
const PICK_UP_MS = 8000;
/** A server that is working on a command keeps touching its file. One that has not for this long is gone. */
const SILENCE_MS = 60_000;

type Reply = { said: string } | { failed: string };

const folderIn = (dataDir: string) => join(dataDir, 'commands');

async function writeWhole(path: string, value: unknown): Promise<void> {
  await writeFile(`${path}.part`, JSON.stringify(value));
  await rename(`${path}.part`, path);
}

const succeeds = (job: Promise<unknown>) =>
  job.then(
    () => true,
    () => false,
  );

async function comesTrue(condition: () => boolean, withinMs: number): Promise<boolean> {
  for (let waited = 0; !condition() && waited < withinMs; waited += 50) await pause(50);
  return condition();
}

/** Has the server on `dataDir` run a command. Resolves to what it said, or to null if no server is there. */
export async function relay(dataDir: string, words: string[]): Promise<string | null> {
  const base = join(folderIn(dataDir), randomUUID());
  const [request, answer] = [`${base}.request`, `${base}.reply`];
  if (!(await succeeds(writeWhole(request, words)))) return null;
  await comesTrue(() => !existsSync(request), PICK_UP_MS);
  if (await succeeds(rm(request))) return null;
  const isWorking = () =>
    Date.now() - (statSync(`${base}.taken`, { throwIfNoEntry: false })?.mtimeMs ?? 0) < SILENCE_MS;
  while (isWorking()) await pause(50);
  if (!existsSync(answer))
    throw new SetupError('The server took the command but did not answer. Check its log, and run the command again.');
  const reply = JSON.parse(await readFile(answer, 'utf8')) as Reply;
  await rm(answer);
  if ('failed' in reply) throw new SetupError(reply.failed);
  return reply.said;
}

/** Runs relayed commands, one at a time. Call it while holding the data folder. Resolves to how to stop. */
export async function answerRelayed(dataDir: string, run: (words: string[]) => Promise<string>) {
  const folder = folderIn(dataDir);
  const remove = () => rm(folder, { recursive: true, force: true });
  // What waits from before the start was given up on, and must not run by surprise.
  await remove();
  await mkdir(folder, { mode: 0o700 });

  async function answerAll() {
    for (const name of (await readdir(folder)).filter((each) => each.endsWith('.request'))) {
      const base = join(folder, name.replace('.request', ''));
      if (!(await succeeds(rename(`${base}.request`, `${base}.taken`)))) continue;
      const touch = () => void succeeds(utimes(`${base}.taken`, new Date(), new Date()));
      const pulse = setInterval(touch, 1000);
      const reply: Reply = await readFile(`${base}.taken`, 'utf8')
        .then((json) => run(JSON.parse(json) as string[]))
        .then(
          (said) => ({ said }),
          (error: Error) => ({ failed: error.message }),
        );
      clearInterval(pulse);
      await writeWhole(`${base}.reply`, reply);
      await rm(`${base}.taken`);
    }
  }

  const stop = repeat(LOOK_EVERY_MS, () => succeeds(answerAll()));
  return () => stop().then(remove);
}
