import { join } from 'node:path';
import { scratchFolder } from '../../lib/files.js';
import { secondsOf } from '../../testing/timing';
import type { Case } from '../scene';

/** The embedded server is lost with its disk, and its older backup is restored into Postgres. */
export const restore: Case = async (scene) => {
  const [lost, file] = [await scene.node().start(), join(scratchFolder(), 'older.backup')];
  const crew = await scene.crew([lost]);
  await lost.run('backup', file);
  const backedUp = crew.edits;
  await crew.progress(crew.unsent + 200);
  await lost.stop();
  const lacking = crew.edits - crew.unsent - backedUp;

  const node = scene.node({ DATABASE_URL: (await scene.postgres()).url });
  await node.run('restore', file);
  await node.start();
  const took = await secondsOf(async () => {
    // They come back one by one, so that new edits meet the rows that others are still handing back.
    for (const person of crew.people) {
      person.nodes = [node];
      await person.signIn();
      crew.nudge();
      await crew.progress(1);
    }
    await crew.settle();
  });
  return `${await crew.verify()}, of which the backup lacked at least ${lacking} acknowledged ones; all back in ${took}`;
};
