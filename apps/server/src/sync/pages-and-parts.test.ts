import { randomUUID } from 'node:crypto';
import { MS_PER_DAY } from '@team-gantt/core/model/day';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { onEachDriver } from '../testing/each-driver';
import { newTask, syncClient } from '../testing/sync-client';
import { PARTS_TEXT } from './parts';
import { pull } from './pull';
import { dropStale } from './upkeep';

const HOUR = 3600_000;

let time = Date.UTC(2027, 0, 1);

onEachDriver({ now: () => time }, (server) => {
  const client = syncClient(server);

  describe('pulling', () => {
    test('pages add up to the project as of the last one, whatever is written meanwhile', async () => {
      const tasks = Array.from({ length: 30 }, () => newTask());
      const { owner, plan } = await client.team(tasks);
      const held = new Map();
      let step = 0;
      for (let page; step === 0 || page; step++) {
        const { update, next } = await pull(server.services, plan.id, {
          cursor: null,
          page,
          size: { rows: 5, bytes: 9 },
        });
        for (const row of [...update.tasks, ...update.links]) held.set(row.id, row);
        page = next;
        if (!next || step > 12) continue;
        const [a, b] = [tasks[step], tasks[29 - step]];
        await plan.push(owner, [
          plan.edit({
            update: [a, b].map(({ id }) => ({ id, fields: { description: `Step ${step}` } })),
            addLinks: [{ id: randomUUID(), fromTaskId: a.id, toTaskId: b.id }],
          }),
        ]);
      }
      const { update } = await plan.push(owner, []);
      expect(step).toBeGreaterThan(13);
      expect(held).toEqual(new Map([...update.tasks, ...update.links].map((row) => [row.id, row])));
    });

    test('a page reads only its own rows, even before the table has statistics', async () => {
      const { plan } = await client.team(Array.from({ length: 10_000 }, () => newTask()));
      const counter = sql`select seq_tup_read + idx_tup_fetch as n from pg_stat_xact_user_tables where relname = 'tasks'`;
      await server.db.transaction().execute(async (db) => {
        const rowsRead = async () => (await counter.execute(db)).rows[0].n;
        const before = await rowsRead();
        await pull({ ...server.services, db }, plan.id, { cursor: null, size: { rows: 200, bytes: 9 } });
        expect(Math.round(((await rowsRead()) - before) / 100)).toBe(2);
      });
    });

    test('a cursor of another epoch, or from the future, starts over', async () => {
      const { owner, plan } = await client.team([newTask()]);
      const { cursor } = (await plan.push(owner, [])).update;
      expect((await plan.push(owner, [], { cursor })).update).toMatchObject({ from: cursor.seq, tasks: [] });
      for (const odd of [{ epoch: 'other' }, { seq: 2 ** 50 }]) {
        const { update } = await plan.push(owner, [], { cursor: { ...cursor, ...odd } });
        expect(update).toMatchObject({ from: 0, tasks: [{}] });
      }
      expect((await plan.post(owner, [], { page: 'nonsense' })).statusCode).toBe(400);
    });
  });

  describe('parts', () => {
    const pathOf = (plan, id) => `/projects/${plan.id}/operations/${id}/parts`;

    test('a large operation waits for its parts, commits whole and comes back in pages', async () => {
      const [user, stranger, plan] = [await client.signUp(), await client.signUp(), client.project()];
      const tasks = Array.from({ length: 4100 }, () => newTask({ title: '🚀' }));
      const text = JSON.stringify({ projectId: plan.id, newProject: plan.create().args, tasks });
      const cut = text.indexOf('🚀') + 1;
      const batch = [client.operation('importPlan', undefined, { parts: 2 }), plan.set(tasks[0].id, { progress: 9 })];
      const path = pathOf(plan, batch[0].id);

      await user.request('PUT', `${path}/1`, { text: text.slice(cut) });
      await stranger.request('PUT', `${path}/0`, { text: 'Kept apart' });
      expect((await user.request('GET', path)).json()).toEqual({ parts: [1], done: false });
      expect(await plan.push(user, batch)).toEqual({ results: [], update: null });

      await user.request('PUT', `${path}/0`, { text: text.slice(0, cut) });
      const first = await plan.push(user, batch);
      const second = await plan.push(user, [], { page: first.next });
      const pulled = [...first.update.tasks, ...second.update.tasks];
      expect(first.results).toMatchObject([{ refusal: null }, { refusal: null }]);
      expect([pulled.length, second.next, second.update.from]).toEqual([4100, undefined, 0]);
      expect(new Set(pulled.map(({ title }) => title))).toEqual(new Set(['🚀']));

      await user.request('PUT', `${path}/0`, { text: 'A late repeat' });
      expect((await user.request('GET', path)).json()).toEqual({ parts: [], done: true });
      expect((await stranger.request('GET', path)).statusCode).toBe(403);
    });

    test('they are bounded, dropped when stale, and refused when not JSON', async () => {
      const { owner, plan } = await client.team();
      const broken = client.operation('editTasks', undefined, { parts: 1 });
      const path = pathOf(plan, broken.id);
      await owner.request('PUT', `${path}/0`, { text: '{\0' });
      await server.db
        .updateTable('operation_parts')
        .set({ length: PARTS_TEXT })
        .where('user_id', '=', owner.id)
        .execute();
      expect((await owner.request('PUT', `${path}/1`, { text: '}' })).statusCode).toBe(413);
      time += 3 * MS_PER_DAY;
      await dropStale(server.services);
      expect((await owner.request('GET', path)).json().parts).toEqual([]);

      await owner.request('PUT', `${path}/0`, { text: '{\0' });
      expect(await plan.codes(owner, [broken, plan.edit({})])).toEqual(['invalid', null]);
    });
  });

  test("an account's stream holds its own views, and lists its projects, plan and invites", async () => {
    const { owner, member, plan } = await client.team();
    const invitedTo = client.project();
    await invitedTo.push(owner, [invitedTo.create()]);
    await invitedTo.setMember(member, 'invited');
    const sync = async (user, ...body) => (await user.request('POST', '/sync', client.bodyOf(...body))).json();
    const arrange = (fields) => client.operation('arrange', { id: plan.id, fields });

    const offline = arrange({ collapsed: true, sortIndex: 'a5' });
    time += HOUR;
    await sync(member, [arrange({ collapsed: false })]);
    const reply = await sync(member, [offline, plan.create()]);
    expect(reply).toMatchObject({
      results: [{ refusal: null }, { refusal: { code: 'invalid' } }],
      views: [{ id: plan.id, collapsed: false, sortIndex: 'a5', deletedAt: null }],
      projects: [{ id: plan.id, seq: 2, deleted: false }],
      entitlement: { proActive: false },
      pendingInvites: 1,
    });
    expect((await sync(member, [], { cursor: reply.cursor })).views).toEqual([]);
    expect(await sync(owner, [])).toMatchObject({ views: [], entitlement: { proActive: true }, pendingInvites: 0 });
  });
});
