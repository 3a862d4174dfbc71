import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { PassThrough } from 'node:stream';
import { LIMITS } from '@team-gantt/core/model/limits';
import { afterAll, expect, test } from 'vitest';
import { chat, say, startChat } from '../testing/chats';
import { DRIVERS } from '../testing/databases';
import { outcomeOf, PUBLIC } from '../testing/each-driver';
import { openSocket } from '../testing/live-device';
import { newTeam, newUser } from '../testing/teams';
import { startTestServer } from '../testing/test-server';
import { ACCOUNT_LIMITS, SOCKETS_PER_ACCOUNT } from './account-limits';

const started = Date.now();
const server = await startTestServer({ driver: DRIVERS.at(-1), env: PUBLIC, now: () => started });
afterAll(() => server.close());

const [owner, member] = [await newUser(server, 'owner'), await newUser(server, 'member')];
const team = await newTeam(owner);
await team.admit(member);

const text = (length) => 'x'.repeat(length);
const task = (fields) => ({
  id: randomUUID(),
  title: 'Task',
  startDate: '2027-06-03',
  endDate: '2027-06-04',
  ...fields,
});
const put = (path, body) => owner.request('PUT', team.path + path, body);
const putTask = (fields) => put('/tasks', { tasks: [task(fields)] });
function nested(depth) {
  const tasks = [];
  while (tasks.length <= depth) tasks.push(task({ parentId: tasks.at(-1)?.id ?? null }));
  return put('/tasks', { tasks });
}
const comment = async (length) =>
  put(`/comments/${randomUUID()}`, { taskId: await team.addTask('Roof'), body: text(length) });

test.each([
  ['project name', LIMITS.projectName, (length) => put('', { name: text(length) })],
  ['title', LIMITS.taskTitle, (length) => putTask({ title: text(length) })],
  ['description', LIMITS.description, (length) => putTask({ description: text(length) })],
  ['comment', LIMITS.post, comment],
  ['last year', 2199, (year) => putTask({ endDate: `${year}-12-31` })],
  ['first year', -1970, (year) => putTask({ startDate: `${-year}-01-01` })],
  ['depth', LIMITS.parentDepth, nested],
])('the %s may reach its limit, and a refusal names that', async (_, limit, send) => {
  expect((await send(limit)).statusCode).toBeLessThan(300);
  const refused = await send(limit + 1);
  expect([refused.statusCode, refused.json().message]).toEqual([400, expect.stringContaining(String(Math.abs(limit)))]);
});

test('a message may reach its limit', async () => {
  const id = await startChat(team.id, owner, member);
  const { results } = await chat(owner, id, [say(text(LIMITS.post + 1)), say(text(LIMITS.post))]);
  expect(results.map(({ refusal }) => refusal)).toEqual([
    { code: 'invalid', field: 'body', problem: 'too_long' },
    null,
  ]);
});

test.each([
  [`${team.path}/tasks`, 5],
  [`/attachments/${team.id}/${randomUUID()}`, 20],
])('a body with no end is refused once it has passed its limit', async (url, megabytes) => {
  const body = new PassThrough();
  body.write(Buffer.alloc(megabytes * 2 ** 20 + 1, ' '));
  const headers = { authorization: `Bearer ${owner.token}`, 'content-type': 'application/json' };
  const reply = await server.app.inject({ method: 'PUT', url, headers, body });
  expect([outcomeOf(reply), reply.json().message]).toEqual([
    '413 too_large',
    expect.stringContaining(`${megabytes} MB`),
  ]);
});

test("an account's rate is its own, and starts afresh each minute", async () => {
  const upload = (user) => user.request('PUT', '/attachments/no/id', {});
  const replies = [];
  while (replies.length <= ACCOUNT_LIMITS.uploads) replies.push(await upload(member));
  const refused = replies.filter(({ statusCode }) => statusCode === 429);
  expect(refused.map(({ headers }) => headers['retry-after'])).toEqual(['60']);
  expect([await upload(owner), await member.request('GET', '/me')].map(outcomeOf)).toEqual(['400 invalid', '200']);
  server.clock.offset += 60_000;
  expect(outcomeOf(await upload(member))).toBe('400 invalid');
});

test('an account has only so many sockets', async () => {
  const origin = await server.listen();
  async function connect({ token }) {
    const socket = openSocket(origin).on('error', () => {});
    await once(socket, 'open');
    socket.send(JSON.stringify({ token }));
    return new Promise((resolve) => socket.on('close', resolve).on('message', () => resolve('ready')));
  }
  const answers = await Promise.all(Array.from({ length: SOCKETS_PER_ACCOUNT + 1 }, () => connect(member)));
  expect([answers.filter((answer) => answer !== 'ready'), await connect(owner)]).toEqual([[1013], 'ready']);
});
