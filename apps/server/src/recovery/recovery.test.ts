import { randomUUID } from 'node:crypto';
import { Chats } from '@team-gantt/core/chat/chats';
import { SyncEngine } from '@team-gantt/core/sync/engine';
import { History } from '@team-gantt/core/sync/history';
import { offersOf } from '@team-gantt/core/sync/recovery';
import { Replica } from '@team-gantt/core/sync/replica';
import { memoryDevice } from '@team-gantt/core/testing/memory-store';
import { visible, visibleComments } from '@team-gantt/core/testing/random-edits';
import { sql } from 'kysely';
import { afterEach, expect, test } from 'vitest';
import { chat, say, startChat } from '../testing/chats';
import { onEachDriver, outcomeOf } from '../testing/each-driver';
import { editAtRandom } from '../testing/simulation/edits';
import { Random } from '../testing/simulation/random';
import { exchange, must, newTeam, newUser } from '../testing/teams';
import { beginEpoch } from './epoch';

onEachDriver({}, (server) => {
  const engines = [];
  afterEach(() => engines.splice(0).forEach((engine) => engine.stop()));

  /** Copies every table. Resolves to the function that puts the copy back. */
  async function backUp() {
    const schema = `backup_${randomUUID().slice(0, 8)}`;
    const { rows } = await sql`select tablename as name from pg_tables where schemaname = 'public'`.execute(server.db);
    const run = (db, statement) => sql.raw(statement).execute(db);
    await run(server.db, `create schema ${schema}`);
    for (const { name } of rows) await run(server.db, `create table ${schema}.${name} as table ${name}`);
    return () =>
      server.db.transaction().execute(async (trx) => {
        await run(trx, 'set local session_replication_role = replica');
        for (const { name } of rows) await run(trx, `delete from ${name}`);
        for (const { name } of rows)
          await run(trx, `insert into ${name} overriding system value table ${schema}.${name}`);
        await run(trx, 'set local session_replication_role = origin');
        await beginEpoch(trx, server.services.now());
      });
  }

  /** A real device, which talks to the server only within `sync`. */
  async function deviceOf(user) {
    const [store, now] = [memoryDevice().open(), server.services.now];
    const replica = new Replica({ now, newId: randomUUID, tierOf: () => 'pro' });
    await replica.open(store, user.id);
    const chats = new Chats({ store, userId: user.id, now, newId: randomUUID });
    async function request(method, path, body) {
      const reply = await user.request(method, path, body);
      if (reply.statusCode >= 300) throw { status: reply.statusCode, ...reply.json() };
      return reply.json();
    }
    const clock = { now, random: () => 0, after: () => () => {} };
    const files = [];
    const onHandedBack = async (projectId, posts) =>
      void files.push(...posts.flatMap(({ attachments }) => attachments.map(({ id }) => [projectId, id])));
    const engine = new SyncEngine({
      replica,
      chats,
      clock,
      onHandedBack,
      transport: { request, connect: () => () => {} },
    });
    engines.push(engine);
    async function sync() {
      await replica.saved();
      engine.setConnected(true);
      // The second round takes what the first has changed for this device too.
      expect([await engine.syncAll(), await engine.syncAll()]).toEqual([true, true]);
      engine.setConnected(false);
      await replica.loadAll();
    }
    await sync();
    const edit = (projectId, edits) => expect(replica.mutate('editTasks', { projectId, ...edits }).refusal).toBeNull();
    return { user, replica, chats, history: new History(replica), sync, edit, files };
  }

  /** A restore ends every session. */
  async function signInAgain(...users) {
    for (const user of users) {
      const { email } = user;
      expect(outcomeOf(await user.request('GET', '/me'))).toMatch(/^401/);
      await server.request('POST', '/auth/code', { email });
      const { token, user: account } = (
        await server.request('POST', '/auth/verify', { email, code: server.codeFor(email), formerToken: user.token })
      ).json();
      expect(account.id).toBe(user.id);
      Object.assign(user, { token, request: server.requestWith(token) });
    }
  }

  async function newCrew() {
    const [ann, bob] = [await newUser(server, 'ann'), await newUser(server, 'bob')];
    const team = await newTeam(ann);
    await must(ann, 'PUT', team.path, { name: 'House', membersCanEdit: true });
    const bobsSeat = await team.admit(bob);
    return { ann, bob, team, bobsSeat };
  }

  const seen = ({ replica: { state } }, projectId) => {
    const plan = visible(state).find(({ id }) => id === projectId);
    return (
      plan && {
        ...plan,
        comments: visibleComments(state).filter(([, taskId]) => plan.tasks.some(({ id }) => id === taskId)),
      }
    );
  };

  test.each([1, 2, 3, 4])("seed %i: one member's device brings back everybody's work", async (seed) => {
    const random = new Random(`recovery ${seed}`);
    const { ann, bob, team } = await newCrew();
    const [owner, member] = [await deviceOf(ann), await deviceOf(bob)];
    async function work(rounds) {
      for (let round = 0; round < rounds; round++) {
        const device = random.pick([owner, member]);
        for (let count = 0; count < 8; count++) editAtRandom(device, [ann.id, bob.id], random);
        await device.sync();
      }
    }
    await work(3);
    const restore = await backUp();
    await work(3);
    const behind = await deviceOf(ann);
    await work(3);
    await member.sync();
    const before = seen(member, team.id);

    await restore();
    await signInAgain(ann, bob);
    for (const device of seed % 2 ? [behind, member, behind] : [member, behind]) await device.sync();
    for (const device of [member, behind, await deviceOf(ann)]) expect(seen(device, team.id)).toEqual(before);
  });

  test('work from before and after the restore merges field by field, without a loop', async () => {
    const { ann, bob, team } = await newCrew();
    const [roof, walls, shed] = [await team.addTask('Roof'), await team.addTask('Walls'), await team.addTask('Shed')];
    const restore = await backUp();
    const [offline, online] = [await deviceOf(ann), await deviceOf(bob)];
    const link = (fromTaskId, toTaskId) => [{ id: randomUUID(), fromTaskId, toTaskId }];
    offline.edit(team.id, {
      update: [{ id: roof, fields: { progress: 80 } }],
      addLinks: link(roof, walls),
      remove: [shed],
    });
    const update = [roof, shed].map((id) => ({ id, fields: { title: 'Renamed' } }));
    online.edit(team.id, { update, addLinks: link(walls, roof) });
    await online.sync();

    await restore();
    await signInAgain(ann, bob);
    for (const device of [offline, online, offline]) await device.sync();
    const plan = seen(online, team.id);
    expect(plan).toEqual(seen(offline, team.id));
    expect(plan.tasks.map(({ title, progress }) => [title, progress])).toEqual([
      ['Renamed', 80],
      ['Walls', 0],
    ]);
    expect(plan.links).toEqual([expect.stringContaining(`${roof} ${walls}`)]);
  });

  test('a project, an account, chats and views that the backup lacked come back, and a removed member stays out', async () => {
    const { ann, bob, team, bobsSeat } = await newCrew();
    const restore = await backUp();
    await must(ann, 'DELETE', `${team.path}/members/${bobsSeat}`);
    const cy = await newUser(server, 'cy');
    const shed = await newTeam(cy, 'Shed');
    await shed.admit(ann);
    await shed.addTask('Door', ann.id);
    const id = await startChat(shed.id, cy, ann);
    const author = await deviceOf(cy);
    await chat(
      cy,
      id,
      Array.from({ length: 30 }, (_, i) => say(`Early ${i}`)),
    );
    await author.sync();
    server.clock.offset += 1000;
    await chat(
      ann,
      id,
      Array.from({ length: 50 }, (_, i) => say(`Late ${i}`)),
    );
    const device = await deviceOf(ann);
    device.replica.mutate('arrange', { id: shed.id, fields: { collapsed: true } });
    await device.sync();
    const before = [
      seen(device, shed.id),
      (await must(ann, 'GET', `/conversations/${id}/messages`)).messages.map(({ body }) => body),
    ];

    await restore();
    await signInAgain(cy, ann, bob);
    for (const each of [device, author, device]) await each.sync();
    const fresh = await deviceOf(ann);
    expect([
      seen(fresh, shed.id),
      (await must(cy, 'GET', `/conversations/${id}/messages`)).messages.map(({ body }) => body),
    ]).toEqual(before);
    expect([fresh.replica.state.isCollapsed(shed.id), device.chats.list[0].last.n]).toEqual([true, 80]);
    expect(outcomeOf(await bob.request('GET', `${team.path}/tasks`))).toBe('403 not_member');
  });

  test('a device is told which files to send again, and they can then be read', async () => {
    const { ann, bob, team } = await newCrew();
    const restore = await backUp();
    const [first, second] = [1, 2].map(() => ({ id: randomUUID(), name: 'a.json', mime: 'text/plain', bytes: 2 }));
    const comment = { taskId: await team.addTask('Roof'), body: '', attachments: [first] };
    await must(ann, 'PUT', `${team.path}/comments/${randomUUID()}`, comment);
    await chat(ann, await startChat(team.id, ann, bob), [say('', { attachments: [second] })]);
    const device = await deviceOf(ann);

    await restore();
    await signInAgain(ann, bob);
    await device.sync();
    expect(device.files).toEqual([first, second].map(({ id }) => [team.id, id]));
    for (const key of device.files) {
      await must(ann, 'PUT', `/attachments/${key.join('/')}`, {});
      expect(await must(bob, 'GET', `/attachments/${key.join('/')}`)).toEqual({});
    }
  });

  test('nothing comes back that was changed, is of this epoch or is offered by an outsider', async () => {
    const { ann, bob, team } = await newCrew();
    const outsider = await newUser(server, 'outsider');
    const restore = await backUp();
    await team.addTask('Roof');
    const { replica } = await deviceOf(bob);
    const { epoch, seq } = replica.streams[team.id].cursor;
    const { rows, seals } = await replica.confirmed(team.id);
    const [offer] = offersOf(rows, seals, epoch, 0);
    const titlesAfter = async (user, body) => {
      await must(user, 'POST', `${team.path}/recovery`, body);
      return (await must(ann, 'GET', `${team.path}/tasks`)).tasks.map(({ title }) => title);
    };
    await must(ann, 'PUT', `${team.path}/tasks`, {
      tasks: [{ id: rows.tasks[0].id, deletedAt: new Date().toISOString() }],
    });
    expect(await titlesAfter(bob, offer)).toEqual([]);

    await restore();
    await signInAgain(ann, bob, outsider);
    const old = await bob.request('POST', `${team.path}/sync`, { ...exchange(), cursor: { epoch, seq } });
    expect(outcomeOf(old)).toBe('426 outdated_app');
    const forged = offer.rows.map((each) => ({ ...each, row: { ...each.row, title: 'Forged' } }));
    expect(await titlesAfter(bob, { ...offer, rows: forged })).toEqual([]);
    expect(await titlesAfter(outsider, offer)).toEqual([]);
    expect(await titlesAfter(bob, offer)).toEqual(['Roof']);
  });
});
