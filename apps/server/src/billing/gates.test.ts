// Tries every feature on every plan. A feature that is missing from ATTEMPTS fails the test.
import { randomUUID } from 'node:crypto';
import { MS_PER_DAY } from '@team-gantt/core/model/day';
import { FEATURE_TIERS } from '@team-gantt/core/rules/plans';
import { WHO_MAY } from '@team-gantt/core/testing/plan-table';
import { afterAll, expect, test } from 'vitest';
import { chat, say, startChat } from '../testing/chats';
import { exchange, freshAddress, must, newTeam } from '../testing/teams';
import { startTestServer } from '../testing/test-server';
import { grant, revokeGrant } from './grants';
import { startStores } from './testing/stand-in-stores';

const stores = await startStores();
const server = await startTestServer({ env: stores.env });
afterAll(() => Promise.all([server.close(), stores.close()]));

/** Each resolves to `allowed`, or to the feature that the refusal names. */
const ofReply = (reply) => (reply.statusCode < 300 ? 'allowed' : (reply.json().feature ?? reply.body));
const ofResults = ({ results: [{ refusal }] }) => (refusal ? (refusal.feature ?? refusal) : 'allowed');
const push = ({ user, team }, name, args) =>
  must(user, 'POST', `${team.path}/sync`, exchange([name, { projectId: team.id, ...args }])).then(ofResults);
const putTask = ({ user, team }, task) => user.request('PUT', `${team.path}/tasks`, { tasks: [task] }).then(ofReply);

/** Null for what happens on the device alone. */
const ATTEMPTS = {
  moreProjects: ({ user }) => user.request('PUT', `/projects/${randomUUID()}`, { name: 'More' }).then(ofReply),
  moreTasks: (scene) =>
    putTask(scene, { id: randomUUID(), title: 'More', startDate: '2027-06-03', endDate: '2027-06-03' }),
  invites: ({ user, team }) => user.request('POST', `${team.path}/invites`, {}).then(ofReply),
  nearby: null,
  comments: (scene) =>
    push(scene, 'addComment', { id: randomUUID(), taskId: scene.first, body: 'Hi', attachments: [] }),
  descriptions: (scene) => putTask(scene, { id: scene.first, description: 'New' }),
  parents: (scene) => putTask(scene, { id: scene.second, parentId: scene.first }),
  chat: ({ user, chatId }) => chat(user, chatId, [say('Hi')]).then(ofResults),
  attachments: ({ user, team }) =>
    user.request('PUT', `/attachments/${team.id}/${randomUUID()}`, Buffer.from('x')).then(ofReply),
  backup: (scene) => {
    const project = { name: 'Kitchen', color: 'blue', holidayRegion: null, membersCanEdit: false };
    return push(scene, 'restorePlan', { project, sortIndex: 'a0', tasks: [], links: [], comments: [] });
  },
  export: null,
};

const PURCHASES = {
  free: [],
  starter: [['starter']],
  pro: [['pro']],
  lapsed: [['pro', { renews: false, expiresAt: Date.now() + MS_PER_DAY }]],
  'lapsed with starter': [['starter'], ['pro', { renews: false, expiresAt: Date.now() + MS_PER_DAY }]],
};

/** An owner who is at the free limits, and has a member, a chat and a description from a time of Pro. */
async function sceneOn(plan) {
  server.clock.offset = 0;
  const [user, member] = [await server.signIn(freshAddress('owner')), await server.signIn(freshAddress('member'))];
  await grant(server.services, user.email, 'pro');
  const team = await newTeam(user);
  await team.admit(member);
  const scene = { user, team, first: await team.addTask('First'), second: await team.addTask('Second') };
  await putTask(scene, { id: scene.first, description: 'Old' });
  const chatId = await startChat(team.id, user, member);
  await revokeGrant(server.services, user.email, 'pro');

  for (const order of PURCHASES[plan])
    await must(user, 'POST', '/entitlements/purchase', (await stores.sell('google', ...order)).body);
  server.clock.offset = 2 * MS_PER_DAY;
  return { ...scene, chatId };
}

test('every feature has a row', () => {
  for (const table of [ATTEMPTS, WHO_MAY]) expect(Object.keys(table).sort()).toEqual(Object.keys(FEATURE_TIERS).sort());
});

test.each(Object.keys(PURCHASES))('%s', async (plan) => {
  const scene = await sceneOn(plan);
  expect(await putTask(scene, { id: scene.first, title: 'Still editable' })).toBe('allowed');
  expect((await scene.team.pull()).tasks).toContainEqual(expect.objectContaining({ description: 'Old' }));
  for (const [feature, attempt] of Object.entries(ATTEMPTS))
    if (attempt) expect.soft(await attempt(scene), feature).toBe(WHO_MAY[feature].includes(plan) ? 'allowed' : feature);
});
