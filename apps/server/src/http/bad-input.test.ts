// Input is made from the route table and the operations' schemas, so what is added to those is tried too.
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { CHAT_ARGS } from '@team-gantt/core/chat/operations';
import { MUTATIONS } from '@team-gantt/core/mutations/run';
import { amountOf, dice, spoil, spoilBytes, spoilText } from '@team-gantt/core/testing/bad-input';
import { afterAll, describe, expect, test } from 'vitest';
import { newPeople, newScene, rowsOf } from '../testing/access-scene';
import { say, startChat } from '../testing/chats';
import { DRIVERS } from '../testing/databases';
import { likelyValues } from '../testing/likely-values';
import { openSocket } from '../testing/live-device';
import { exchange, must } from '../testing/teams';
import { startTestServer } from '../testing/test-server';

const DEEP = `${'['.repeat(50_000)}${']'.repeat(50_000)}`;
const timeout = amountOf(60_000);
const brief = (value) =>
  JSON.stringify(value)
    ?.replace(/(..)\1{20,}/g, '$1…')
    .slice(0, 1500);

// The usual amount runs on the faster database alone.
describe.each(process.env.FUZZ ? DRIVERS : DRIVERS.slice(-1))('bad input on %s', { timeout }, async (driver) => {
  const server = await startTestServer({ driver });
  afterAll(() => server.close());

  async function newStage() {
    const people = await newPeople(server);
    const { owner, member } = people;
    const { team, membersTask, ownersTask, ...ids } = await newScene(server, people);
    const chatId = await startChat(team.id, owner, member);
    const { cursor } = (await must(owner, 'POST', `${team.path}/sync`, exchange())).update;
    const hints = [
      [/^projectId$/, [team.id]],
      [/^(conversationId|known)$/, [chatId]],
      [/^(assigneeId|memberIds)$/, [owner.id, member.id]],
      [/taskId|parentId|^remove$/i, [membersTask, ownersTask]],
      [/^id$/, [team.id, chatId, membersTask, ownersTask, ids.comment, ids.dependency, ids.file, randomUUID()]],
      [/Ids?$|^of$|^removeLinks$/, Object.values(ids)],
      [/Date$/, [20_000, '2027-06-03']],
      [/^sortIndex$/, ['a0', 'a1']],
      [/^email$/, [member.email, 'new@example.com']],
      [/^epoch$/, [cursor.epoch]],
      [/^holidayRegion$/, ['GB']],
      [/^mime$/, ['text/plain']],
    ];
    return { owner, member, team, chatId, ownersTask, hints };
  }

  /** The request that the route's schemas describe, spoilt in one of its parts or not at all. */
  function requestsFor({ method, url, schema = {} }, { hints, owner }, roll) {
    const makers = ['params', 'querystring', 'body'].flatMap((part) =>
      schema[part] ? [[part, likelyValues(schema[part], hints, roll)]] : [],
    );
    const inUrl = (value) => encodeURIComponent((typeof value === 'string' ? value : `${brief(value)}`).toWellFormed());
    return () => {
      const likely = Object.fromEntries(makers.map(([part, make]) => [part, make()]));
      const part = roll.pick([
        ...Object.keys(likely),
        ...(likely.body ? ['body', 'body', 'body', 'text'] : []),
        'header',
      ]);
      const { params, querystring, body } = { ...likely, [part]: spoil(likely[part], roll) };
      const json = JSON.stringify(body);
      const headers = { authorization: `Bearer ${owner.token}`, 'content-type': 'application/json' };
      if (part === 'header')
        headers[roll.pick(['content-type', 'accept-language', 'user-agent', 'origin', 'range'])] = inUrl(
          spoil('', roll),
        );
      return {
        method,
        headers,
        url: url.replace(/:(\w+)/g, (_, name) => inUrl(params?.[name])),
        query: Object.entries(querystring ?? {})
          .map(([key, value]) => `${inUrl(key)}=${inUrl(value)}`)
          .join('&'),
        body: part === 'text' ? roll.pick([spoilText(json, roll), json.replace(/"[^"]*"(?=[,}])/, DEEP)]) : json,
      };
    };
  }

  test('no route fails, and a refused request changes nothing', async () => {
    const failures = [];
    let stage = await newStage();
    for (const route of server.routes.filter(({ method, websocket }) => method !== 'HEAD' && !websocket)) {
      const roll = dice(`${route.method} ${route.url}`);
      let next = requestsFor(route, stage, roll);
      let rows = await rowsOf(server, stage.team.id);
      const { params, querystring, body } = route.schema ?? {};
      for (let left = body ? amountOf(12) : params || querystring ? amountOf(4) : 1; left > 0; left--) {
        const request = next();
        const reply = await server.app.inject(request);
        const fail = (why) =>
          failures.push(`${why}: ${request.method} ${brief([request.url, request.query, request.body])}`);
        if (reply.statusCode >= 500) fail(reply.statusCode);
        if (reply.statusCode >= 400) expect(reply.json()).toMatchObject({ code: /\w/, message: /\w/ });
        if (route.method === 'GET') continue;
        const before = rows;
        rows = await rowsOf(server, stage.team.id);
        if (reply.statusCode >= 400 && rows.join() !== before.join()) fail('Refused, but written');
        // It may well have ended the session, the account or the project.
        if (
          reply.statusCode < 400 &&
          (await stage.owner.request('GET', `${stage.team.path}/links`)).statusCode !== 200
        ) {
          stage = await newStage();
          [next, rows] = [requestsFor(route, stage, roll), await rowsOf(server, stage.team.id)];
        }
      }
    }
    expect(failures).toEqual([]);
  });

  test.each(['project', 'views', 'chat'])('a bad operation (%s) blocks none behind it', async (kind) => {
    const { owner, member, team, chatId, ownersTask, hints } = await newStage();
    await must(owner, 'PUT', team.path, { name: 'Open', membersCanEdit: true });
    const { arrange, deleteProject: _, ...ofProjects } = MUTATIONS;
    const argsOf = (mutations) => Object.entries(mutations).map(([name, { args }]) => [name, args]);
    const [path, schemas, good] = {
      project: [
        `${team.path}/sync`,
        argsOf(ofProjects),
        () => ['updateProject', { id: team.id, fields: { archived: false } }],
      ],
      views: ['/sync', argsOf({ arrange }), () => ['arrange', { id: ownersTask, fields: { collapsed: true } }]],
      chat: ['/conversations/sync', Object.entries(CHAT_ARGS), () => say('Hello')],
    }[kind];
    const roll = dice(kind);
    const makers = schemas.map(([name, schema]) => [name, likelyValues(schema, hints, roll)]);
    function badOperation() {
      const [name, make] = roll.pick(makers);
      const [operation] = exchange([name, roll.below(3) === 0 ? make() : spoil(make(), roll)]).operations;
      const { id, ...rest } = operation;
      return roll.below(8) === 0 ? { id, ...spoil(rest, roll) } : operation;
    }
    for (let left = amountOf(15); left > 0; left--) {
      const request = { ...exchange(good()), known: {} };
      const operations = [...Array.from({ length: 12 }, badOperation), ...request.operations];
      request.operations = operations.map((each) => ({ ...each, conversationId: chatId }));
      const reply = await owner.request('POST', path, request);
      expect(reply.statusCode, operations.map(brief).join('\n')).toBe(200);
      const { results } = reply.json();
      expect([results.length, results.at(-1).refusal]).toEqual([operations.length, null]);
    }
    // Whatever was let in must not break anyone's reading.
    await must(member, 'POST', path, { ...exchange(), known: {} });
    await must(member, 'GET', `${team.path}/tasks`);
    await must(member, 'POST', '/me/notifications/take', {});
  });

  test('a socket that is sent anything but a token is closed, and the next one works', async () => {
    const [origin, roll, { token }] = [
      await server.listen(),
      dice('socket'),
      await server.signIn('socket@example.com'),
    ];
    const greeting = JSON.stringify({ token });
    async function greet(message, options) {
      const socket = openSocket(origin).on('error', () => {});
      await once(socket, 'open');
      socket.send(message, options);
      const answer = await new Promise((resolve) =>
        socket.on('close', resolve).on('message', () => resolve('admitted')),
      );
      socket.terminate();
      return answer;
    }
    for (let left = amountOf(30); left > 0; left--) {
      const bad = roll.pick([
        JSON.stringify(spoil({ token }, roll)) ?? '',
        spoilBytes(Buffer.from(`{"token":"${token}x"}`), roll),
      ]);
      // Not a valid session, not UTF-8, too long.
      expect([4401, 1007, 1009], brief(bad)).toContain(await greet(bad, { binary: roll.below(2) === 0 }));
    }
    expect(await greet(greeting)).toBe('admitted');
  });
});
