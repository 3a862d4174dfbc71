import assert from 'node:assert/strict';
import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { Person } from '../../testing/person';
import type { Case } from '../scene';

const MINUTES = 10;
/** Caches fill and code is compiled in these. */
const WARM_MINUTES = 2;
const MB = 2 ** 20;
const MOST_HEAP_GROWTH = 8 * MB;
const MOST_RESIDENT_GROWTH = 100 * MB;
/** Three files of the database's log, and for each edit its result and how to undo it. */
const mostDiskGrowth = (edits: number) => 48 * MB + 1500 * edits;

const sizeOf = (folder: string) =>
  readdirSync(folder, { recursive: true, encoding: 'utf8' }).reduce(
    (sum, name) => sum + (statSync(join(folder, name), { throwIfNoEntry: false })?.size ?? 0),
    0,
  );

/** The embedded server, since its database has no upkeep but ours. Devices come and go meanwhile. */
export const soak: Case = async (scene) => {
  const node = await scene.node().start();
  const crew = await scene.crew([node]);
  const visitors = await scene.crewOf([await new Person([node]).signIn()]);
  crew.write({ everyMs: 40, mostRows: 500 });

  async function after(minutes: number) {
    for (let visit = 0; visit < minutes * 60; visit++) {
      for (const { engine } of visitors.devices) engine.setConnected(visit % 2 === 0);
      await sleep(1000);
    }
    return { ...(await node.memory()), disk: sizeOf(node.env.DATA_DIR), edits: crew.edits };
  }
  const [warm, end] = [await after(WARM_MINUTES), await after(MINUTES - WARM_MINUTES)];

  const change = (key: 'heapUsed' | 'rss' | 'disk') =>
    `${(warm[key] / MB).toFixed(0)} to ${(end[key] / MB).toFixed(0)} MB`;
  const figures = `from minute ${WARM_MINUTES} to ${MINUTES}, heap ${change('heapUsed')}, resident ${change('rss')}, disk ${change('disk')}`;
  assert(end.heapUsed - warm.heapUsed < MOST_HEAP_GROWTH && end.rss - warm.rss < MOST_RESIDENT_GROWTH, figures);
  assert(end.disk - warm.disk < mostDiskGrowth(end.edits - warm.edits), figures);
  return `${await crew.verify()}; ${figures}`;
};
