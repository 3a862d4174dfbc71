import { utimesSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { secondsOf } from '../../testing/timing';
import type { Case } from '../scene';

/** Lets the kill fall anywhere in a write. */
const anyMoment = () => sleep(Math.random() * 300);

export const killEmbedded: Case = async (scene) => {
  const node = await scene.node().start();
  const crew = await scene.crew([node]);
  const kills = scene.quick ? 1 : 50;
  let restart = '';
  for (let kill = 1; kill <= kills; kill++) {
    await anyMoment();
    await node.stop();
    crew.write({ everyMs: 500 });
    // A start waits 8 s for a dead server's lock to go stale. Once in a full run is enough of that.
    if (kill < 50) utimesSync(join(node.env.DATA_DIR, 'server.lock'), 0, 0);
    restart = await secondsOf(() => node.start());
    crew.nudge();
    crew.write({ everyMs: 10 });
    await crew.progress(crew.unsent + 10);
  }
  return `${kills} kills, ${await crew.verify()}; the last restart took ${restart}`;
};

export const killNode: Case = async (scene) => {
  const { nodes } = await scene.twoNodes();
  const crew = await scene.crew(nodes);
  const victims = [...nodes, ...nodes, ...nodes];
  for (const [index, node] of victims.entries()) {
    await victims[index - 1]?.start();
    await crew.progress();
    await anyMoment();
    await node.stop();
    await crew.progress(30);
  }
  return `${victims.length} kills, ${await crew.verify()}`;
};
