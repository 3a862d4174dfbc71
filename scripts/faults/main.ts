/** npm run test:faults [-- --quick] [CASE...]: breaks real servers under steady writes. See docs/reliability.md. */
import { parseArgs } from 'node:util';
import { Failure, main } from '../lib/run.js';
import { secondsOf } from '../testing/timing';
import { killBrowser } from './cases/browser';
import { fullDisk } from './cases/full-disk';
import { herd } from './cases/herd';
import { killEmbedded, killNode } from './cases/kills';
import { s3Down, smtpDown } from './cases/outages';
import { oversize } from './cases/oversize';
import { listenDrop, postgresRestart } from './cases/postgres';
import { restore } from './cases/restore';
import { slowReader } from './cases/slow-reader';
import { soak } from './cases/soak';
import { Scene, Skipped, type Case } from './scene';

const CASES: Record<string, Case> = {
  'kill-embedded': killEmbedded,
  'kill-node': killNode,
  'kill-browser': killBrowser,
  'postgres-restart': postgresRestart,
  'listen-drop': listenDrop,
  's3-down': s3Down,
  'smtp-down': smtpDown,
  'full-disk': fullDisk,
  restore,
  'slow-reader': slowReader,
  oversize,
  herd,
  soak,
};
const QUICK = ['kill-embedded', 'postgres-restart'];

async function passes(name: string, quick: boolean): Promise<boolean> {
  const scene = new Scene(quick);
  let figures: string | undefined;
  try {
    const took = await secondsOf(async () => (figures = await CASES[name]?.(scene)));
    console.log(`✓ ${name} (${took}): ${figures}`);
    return true;
  } catch (error) {
    if (error instanceof Skipped) console.log(`Skipped ${name}: ${error.message}`);
    else
      console.log(
        `✗ ${name}`,
        error,
        ...scene.nodes.map(({ output }) => `\nA server's last output:\n${output.slice(-3000)}`),
      );
    return error instanceof Skipped;
  } finally {
    await scene.end();
  }
}

await main(async () => {
  const { values, positionals } = parseArgs({ options: { quick: { type: 'boolean' } }, allowPositionals: true });
  const unknown = positionals.find((name) => !Object.hasOwn(CASES, name));
  if (unknown) throw new Failure(`There is no case "${unknown}". The cases are: ${Object.keys(CASES).join(', ')}.`);
  const { quick = false } = values;
  const names = positionals.length > 0 ? positionals : quick ? QUICK : Object.keys(CASES);

  const outcomes: boolean[] = [];
  // The quick ones mostly wait, so they run side by side.
  if (quick) outcomes.push(...(await Promise.all(names.map((name) => passes(name, quick)))));
  else for (const name of names) outcomes.push(await passes(name, quick));
  const failed = names.filter((_, index) => !outcomes[index]);
  if (failed.length > 0) throw new Failure(`Failed. To run these again: npm run test:faults -- ${failed.join(' ')}`);
});
