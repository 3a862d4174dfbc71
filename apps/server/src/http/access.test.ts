// Tries every route of the API as every kind of user. A route that is missing from these lists fails the test.
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { SOCKET_UNAUTHORIZED } from '@team-gantt/core/sync/protocol';
import { beforeAll, expect, test, vi } from 'vitest';
import { newNeighbour, newPeople, newScene, ROLES, rowsOf, SECRET_TITLE } from '../testing/access-scene';
import { onEachDriver } from '../testing/each-driver';
import { openSocket } from '../testing/live-device';
import { exchange, must } from '../testing/teams';

const PUBLIC = [
  'GET /health',
  'GET /server',
  'GET /openapi.json',
  'GET /.well-known/apple-app-site-association',
  'GET /.well-known/assetlinks.json',
  'POST /entitlements/apple',
  'POST /entitlements/google',
  'POST /auth/code',
  'POST /auth/verify',
  'POST /auth/passkey/options',
  'POST /auth/passkey/verify',
  // It takes its token as its first message, and has a test of its own below.
  'GET /sync/socket',
];

/** They concern the caller's own account, and name no project. */
const PERSONAL = [
  'GET /me',
  'PATCH /me',
  'DELETE /me',
  'GET /me/invites',
  'POST /me/invites',
  'PUT /me/notifications',
  'POST /me/notifications/take',
  'GET /sessions',
  'DELETE /sessions/:id',
  'POST /auth/sign-out',
  'GET /passkeys',
  'POST /passkeys',
  'POST /passkeys/options',
  'DELETE /passkeys/:id',
  'GET /entitlements',
  'GET /entitlements/billing',
  'POST /entitlements/purchase',
  'GET /projects',
  'POST /sync',
  // A conversation's own members decide these: see the tests of chats.
  'POST /conversations/sync',
  'GET /conversations/:id/messages',
  // Seals decide these: see the tests of recovery.
  'POST /conversations/:id/recovery',
  'POST /projects/:projectId/recovery',
];

const MEMBERS = ['member', 'owner'];
const retitle = (id) => ({ tasks: [{ id, title: randomUUID() }] });

/** Routes under `/projects/:projectId`: who gets through, with what body, and what the path's other ids name. */
const IN_PROJECT = {
  'PUT ': { who: ['owner'], body: () => ({ name: 'Renamed' }) },
  'GET /tasks': { who: MEMBERS },
  'PUT /tasks': { who: MEMBERS, body: (scene) => retitle(scene.membersTask) },
  'GET /tasks/:id/comments': { who: MEMBERS, ids: { id: 'ownersTask' } },
  'PUT /comments/:id': { who: MEMBERS, body: (scene) => ({ taskId: scene.ownersTask, body: 'Hello' }) },
  'DELETE /comments/:id': { who: ['owner'], ids: { id: 'comment' } },
  'GET /links': { who: MEMBERS },
  'PUT /links': { who: ['owner'], body: (scene) => ({ links: [{ id: scene.dependency, lag: 2 }] }) },
  'POST /sync': { who: MEMBERS, body: () => exchange() },
  'GET /operations/:id/parts': { who: MEMBERS, ids: { id: 'upload' } },
  'PUT /operations/:id/parts/:n': { who: MEMBERS, ids: { id: 'upload' }, body: () => ({ text: 'x' }) },
  'GET /invites': { who: ['owner'] },
  'POST /invites': { who: ['owner'], body: () => ({}) },
  'DELETE /invites/:linkId': { who: ['owner'], ids: { linkId: 'inviteLink' } },
  'DELETE /members/:memberId': { who: ['owner'], ids: { memberId: 'memberId' } },
  // Repeating an answer is allowed, and changes nothing.
  'POST /accept': { who: ['invited'], repeats: MEMBERS, body: () => ({}) },
  'POST /decline': { who: ['invited'], repeats: ['declined'], body: () => ({}) },
  'POST /leave': { who: ['member'], body: () => ({}) },
};
const PROJECT_ROUTES = [
  ...Object.entries(IN_PROJECT).map(([route, rule]) => [route.replace(' ', ' /projects/:projectId'), rule]),
  ['PUT /attachments/:projectId/:id', { who: MEMBERS, body: () => ({}) }],
  ['GET /attachments/:projectId/:id', { who: MEMBERS, ids: { id: 'file' } }],
];

function call(send, route, { ids = {}, body }, scene, projectId = scene.team.id) {
  const [method, path] = route.split(' ');
  const url = path.replace(/:(\w+)/g, (_, name) => ({ projectId, n: 0 })[name] ?? scene[ids[name]] ?? randomUUID());
  return send(method, url, body?.(scene));
}

onEachDriver({}, (server) => {
  let people, neighbour;
  beforeAll(async () => {
    people = await newPeople(server);
    neighbour = await newNeighbour(server);
  });

  /** Runs `job`, and fails if the project is any different afterwards. */
  async function untouched({ team }, job) {
    const before = await rowsOf(server, team.id);
    await job();
    expect(await rowsOf(server, team.id)).toEqual(before);
  }

  test('every route has a rule here, and only the public ones are marked so', () => {
    const named = (routes) =>
      routes
        .flatMap(({ method, url }) => [method].flat().map((each) => `${each} ${url}`))
        .filter((route) => !route.startsWith('HEAD '));
    expect(named(server.routes).sort()).toEqual(
      [...PUBLIC, ...PERSONAL, ...PROJECT_ROUTES.map(([route]) => route)].sort(),
    );
    expect(named(server.routes.filter(({ config }) => config?.public)).sort()).toEqual([...PUBLIC].sort());
  });

  test('all the others refuse no token, a forged one and that of an ended session', async () => {
    const scene = await newScene(server, people);
    const ended = await server.signIn(people.owner.email);
    await must(ended, 'POST', '/auth/sign-out');
    const [header, , signature] = people.outsider.token.split('.');
    const forged = [header, people.owner.token.split('.')[1], signature].join('.');
    await untouched(scene, async () => {
      for (const [route, rule] of [...PERSONAL.map((each) => [each, {}]), ...PROJECT_ROUTES]) {
        for (const token of [undefined, forged, ended.token])
          expect((await call(server.requestWith(token), route, rule, scene)).statusCode, route).toBe(401);
      }
    });
  });

  test.each(PROJECT_ROUTES)('%s', async (route, rule) => {
    const scene = await newScene(server, people);
    await untouched(scene, async () => {
      for (const role of ROLES.filter((each) => !rule.who.includes(each))) {
        const reply = await call(people[role].request, route, rule, scene);
        expect(reply.statusCode, role).toBe(rule.repeats?.includes(role) ? 200 : 403);
        expect(reply.body, role).not.toContain(SECRET_TITLE);
        // On that code, the app drops the project.
        if (MEMBERS.includes(role)) expect(reply.json().code, role).not.toBe('not_member');
      }
      // The same ids, under a project that the caller owns.
      const reply = await call(neighbour.user.request, route, rule, scene, neighbour.team.id);
      expect(reply.statusCode).toBeLessThan(500);
      if (route.startsWith('DELETE')) expect(reply.statusCode).toBe(404);
      expect(reply.body).not.toContain(SECRET_TITLE);
    });
    for (const role of rule.who)
      expect((await call(people[role].request, route, rule, scene)).statusCode, role).toBeLessThan(300);
  });

  test('personal routes tell of a project only its members, and the invited its name', async () => {
    const { team } = await newScene(server, people);
    for (const route of PERSONAL.filter((each) => /^GET [^:]+$/.test(each) || each === 'POST /sync')) {
      const [method, url] = route.split(' ');
      const told = [];
      for (const role of ROLES) {
        const reply = JSON.stringify(await must(people[role], method, url, method === 'POST' ? exchange() : undefined));
        expect(reply).not.toContain(SECRET_TITLE);
        if (reply.includes(team.id)) told.push(role);
      }
      expect(told, route).toEqual({ '/projects': MEMBERS, '/sync': MEMBERS, '/me/invites': ['invited'] }[url] ?? []);
    }
  });

  test("nobody removes another's session or passkey", async () => {
    const { owner, member } = people;
    const [session] = (await must(owner, 'GET', '/sessions')).sessions;
    const passkey = {
      id: randomUUID(),
      user_id: owner.id,
      credential_id: 'a',
      public_key: 'b',
      counter: 0,
      device: '',
      created_at: 0,
    };
    await server.db.insertInto('passkeys').values(passkey).execute();
    for (const url of [`/sessions/${session.id}`, `/passkeys/${passkey.id}`])
      expect((await member.request('DELETE', url)).statusCode).toBe(404);
    expect((await must(owner, 'GET', '/passkeys')).passkeys).toHaveLength(1);
  });

  const edits = ({ ownersTask, membersTask, dependency }, projectId) => [
    ['editTasks', { projectId, update: [{ id: ownersTask, fields: { title: 'Taken' } }] }],
    ['editTasks', { projectId, update: [{ id: membersTask, fields: { assigneeId: null } }] }],
    ['editTasks', { projectId, remove: [membersTask] }],
    ['editTasks', { projectId, removeLinks: [dependency] }],
  ];
  const projectEdits = (id) => [
    ['updateProject', { id, fields: { membersCanEdit: true } }],
    ['deleteProject', { id }],
  ];

  test('operations obey roles', async () => {
    const scene = await newScene(server, people);
    const { id, path } = scene.team;
    const operations = [...edits(scene, id), ...projectEdits(id)];
    await untouched(scene, async () => {
      for (const role of ROLES.filter((each) => !MEMBERS.includes(each)))
        expect((await people[role].request('POST', `${path}/sync`, exchange(...operations))).json().code).toBe(
          'not_member',
        );
      const { results } = await must(people.member, 'POST', `${path}/sync`, exchange(...operations));
      expect(results.map(({ refusal }) => refusal?.code)).toEqual(operations.map(() => 'forbidden'));
      await must(people.member, 'POST', `${path}/sync`, exchange(['revert', { of: scene.operation }]));
      expect((await people.member.request('PUT', `${path}/tasks`, retitle(scene.ownersTask))).statusCode).toBe(403);
    });
  });

  test("operations cannot reach another project through one's own", async () => {
    const scene = await newScene(server, people);
    const { user, team, task } = neighbour;
    const reaching = [
      ['editTasks', { projectId: team.id, update: [{ id: task, fields: { parentId: scene.ownersTask } }] }],
      ['editTasks', { projectId: team.id, update: [{ id: task, fields: { assigneeId: people.member.id } }] }],
      [
        'editTasks',
        { projectId: team.id, addLinks: [{ id: randomUUID(), fromTaskId: scene.ownersTask, toTaskId: task }] },
      ],
      ...edits(scene, scene.team.id),
      ...projectEdits(scene.team.id),
    ];
    await untouched(scene, async () => {
      for (const url of [`${team.path}/sync`, '/sync']) {
        const reply = await must(
          user,
          'POST',
          url,
          exchange(...reaching, ...edits(scene, team.id), ['revert', { of: scene.operation }]),
        );
        expect(reply.results.slice(0, reaching.length).map(({ refusal }) => refusal)).not.toContain(null);
        expect(JSON.stringify(reply)).not.toContain(SECRET_TITLE);
      }
    });
  });

  test('the socket carries a project to its members alone, and to a removed one no longer', async () => {
    const origin = await server.listen();
    async function connect(token) {
      const socket = openSocket(origin);
      const heard = { socket, text: '' };
      socket.on('message', (frame) => (heard.text += frame));
      await once(socket, 'open');
      socket.send(JSON.stringify({ token }));
      return heard;
    }
    for (const token of [undefined, 'forged']) {
      const refused = await connect(token);
      expect([(await once(refused.socket, 'close'))[0], refused.text]).toEqual([SOCKET_UNAUTHORIZED, '']);
    }

    const { team, memberId } = await newScene(server, people);
    const ears = {};
    for (const role of ROLES) ears[role] = await connect(people[role].token);
    const until = (role, text) => vi.waitFor(() => expect(ears[role].text).toContain(text), 10_000);
    for (const role of ROLES) await until(role, '"ready"');

    async function whoHears(title) {
      await team.addTask(title);
      await until('owner', title);
      // A pong comes after whatever else was sent.
      await Promise.all(ROLES.map((role) => (ears[role].socket.ping(), once(ears[role].socket, 'pong'))));
      return ROLES.filter((role) => ears[role].text.includes(title));
    }
    expect(await whoHears('First news')).toEqual(MEMBERS);
    await must(people.owner, 'DELETE', `${team.path}/members/${memberId}`);
    expect(await whoHears('Second news')).toEqual(['owner']);
  });
});
