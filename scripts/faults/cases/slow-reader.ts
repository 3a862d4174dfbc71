import assert from 'node:assert/strict';
import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { openSocket } from '../../../apps/server/src/testing/live-device';
import type { Case } from '../scene';
import { PATIENCE_MS } from '../waiting';

const MB = 2 ** 20;
const MOST_SENT = 200 * MB;
const DESCRIPTION_LENGTH = 20_000;

/** A member's socket stops reading, though it still answers pings, while large changes pour in. */
export const slowReader: Case = async (scene) => {
  const node = await scene.node({ DATABASE_URL: (await scene.postgres()).url }).start();
  const crew = await scene.crew([node]);
  const [owner] = crew.people;
  const tasks = [1, 2, 3, 4].map(() => ({
    id: randomUUID(),
    title: 'Long',
    startDate: '2027-06-03',
    endDate: '2027-06-04',
  }));
  for (const { id, title } of tasks) crew.expect(id, title);

  const socket = openSocket(node.origin ?? '').on('error', () => {});
  await once(socket, 'open');
  socket.send(JSON.stringify({ token: owner.token }));
  await once(socket, 'message');
  socket.pause();

  const held = async () => node.memory().then(({ heapUsed, external }) => heapUsed + external);
  let [sent, most] = [0, 0];
  const before = await held();
  for (let round = 0; socket.readyState === socket.OPEN; round++) {
    assert(sent < MOST_SENT, 'The slow reader was never dropped');
    const changed = tasks.map((task) => ({
      ...task,
      description: randomBytes(DESCRIPTION_LENGTH / 2).toString('hex'),
    }));
    await owner.transport.request('PUT', `/projects/${crew.projectId}/tasks`, { tasks: changed }, PATIENCE_MS);
    sent += tasks.length * DESCRIPTION_LENGTH;
    // This is also how it learns that it has been dropped.
    socket.pong();
    if (round % 20 === 0) most = Math.max(most, (await held()) - before);
  }
  assert(most < 20 * MB, `The server grew by ${most / MB} MB`);
  return `${await crew.verify()}; dropped after ${Math.round(sent / MB)} MB of changes, for which the server held at most ${Math.round(most / MB)} MB`;
};
