import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import { openPostgres } from '../../../apps/server/src/db/postgres';
import { secondsOf } from '../../testing/timing';
import { until } from '../../testing/waiting';
import type { Case } from '../scene';

export const postgresRestart: Case = async (scene) => {
  const { cluster, nodes } = await scene.twoNodes();
  const crew = await scene.crew(nodes);
  const restarts = scene.quick ? 1 : 5;
  for (let restart = 0; restart < restarts; restart++) {
    await cluster.crash();
    await assert.rejects(crew.people[0].post('/sync'), { status: 503, code: 'database_unavailable' });
    await sleep(restart * 1000);
    await cluster.start();
    await crew.progress(crew.unsent + 10);
  }
  assert(
    nodes.every(({ origin }) => origin),
    'A node has stopped',
  );
  // While it is here: one of the two nodes dies too.
  await nodes[0].stop();
  await crew.progress();
  return `${restarts} restarts, ${await crew.verify()}`;
};

/** Each device stays on one node, so whatever the others write has to cross between the nodes. */
export const listenDrop: Case = async (scene) => {
  const { cluster, nodes } = await scene.twoNodes();
  const crew = await scene.crew(nodes);
  crew.people.forEach((person, index) => (person.nodes = [nodes[index % 2 === 0 ? 0 : 1]]));
  for (const { engine } of crew.devices) engine.setConnected(false);
  crew.nudge();

  const db = await openPostgres(cluster.url);
  scene.atEnd(() => db.destroy());
  const listeners = sql`pg_stat_activity where query ~ '^(listen|select pg_notify)' and pid <> pg_backend_pid()`;
  let drops = 0;
  const cutter = setInterval(() => {
    void sql`select pg_terminate_backend(pid) from ${listeners}`.execute(db).then(({ rows }) => (drops += rows.length));
  }, 100);
  scene.atEnd(() => clearInterval(cutter));
  await until('the connections had been cut', () => drops >= 10);
  const took = await secondsOf(() => crew.settle());
  clearInterval(cutter);

  await until(
    'both nodes listened again',
    async () => (await sql`select from ${listeners}`.execute(db)).rows.length === 2,
  );
  return `${drops} drops, ${await crew.verify()}; with the drops going on, all devices agreed ${took} after the last edit`;
};
