import assert from 'node:assert/strict';
import { randomBytes, randomUUID } from 'node:crypto';
import type { Case } from '../scene';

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

  const socket = await owner.openSocket();
  socket.on('error', () => {}).pause();

  const held = async () => node.memory().then(({ heapUsed, external }) => heapUsed + external);
  let [sent, most] = [0, 0];
  const before = await held();
  for (let round = 0; socket.readyState === socket.OPEN; round++) {
    assert(sent < MOST_SENT, 'The slow reader was never dropped');
    const changed = tasks.map((task) => ({
      ...task,
      description: randomBytes(DESCRIPTION_LENGTH / 2).toString('hex'),
    }));
    await owner.put(`/projects/${crew.projectId}/tasks`, { tasks: changed });
    sent += tasks.length * DESCRIPTION_LENGTH;
    // This is also how it learns that it has been dropped.
    socket.pong();
    if (round % 20 === 0) most = Math.max(most, (await held()) - before);
  }
  assert(most < 20 * MB, `The server grew by ${most / MB} MB`);
  return `${await crew.verify()}; dropped after ${Math.round(sent / MB)} MB of changes, for which the server held at most ${Math.round(most / MB)} MB`;
};
