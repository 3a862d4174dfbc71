import { randomUUID } from 'node:crypto';
import { MS_PER_DAY } from '@team-gantt/core/model/day';
import { sql } from 'kysely';
import { describe, expect, test, vi } from 'vitest';
import { removeUserFromPlans } from '../projects/change-project';
import { onEachDriver } from '../testing/each-driver';
import { newTask, syncClient } from '../testing/sync-client';
import { dropStale } from './upkeep';

const HOUR = 3600_000;

let time = Date.UTC(2027, 0, 1);

onEachDriver({ now: () => time }, (server) => {
  const client = syncClient(server);

  describe('guards', () => {
    test('a cursor misses nothing of parallel edits', async () => {
      const { owner, member, plan } = await client.team();
      const seen = new Set();
      let cursor = null;
      const read = async () => {
        const { update } = await plan.push(member, [], { cursor });
        cursor = update.cursor;
        for (const task of update.tasks) seen.add(task.id);
      };
      const writes = Array.from({ length: 20 }, () => plan.push(owner, [plan.edit({ add: [newTask()] })]));
      for (const write of writes) await Promise.all([write, read()]);
      await read();
      expect(seen.size).toBe(20);
    });

    test('two members cannot make a loop together', async () => {
      const [a, b] = [newTask(), newTask()];
      const { owner, member, plan } = await client.team([a, b]);
      const link = (from, to) => [
        plan.edit({ addLinks: [{ id: randomUUID(), fromTaskId: from.id, toTaskId: to.id }] }),
      ];
      const codes = await Promise.all([plan.codes(owner, link(a, b)), plan.codes(member, link(b, a))]);
      expect(codes.flat()).toEqual(expect.arrayContaining([null, 'loop']));
      expect((await plan.push(owner, [])).update.links).toHaveLength(1);
    });

    test('parallel projects and tasks stop at the free limits', async () => {
      const user = await client.signUp(null);
      const plans = Array.from({ length: 6 }, () => client.project());
      const created = await Promise.all(plans.map((plan) => plan.codes(user, [plan.create()])));
      expect(created.flat().filter((code) => code === 'plan')).toHaveLength(5);

      // A lapsed plan leaves an owner with several projects, whose rows do not lock each other.
      const lapsed = await client.signUp();
      const owned = Array.from({ length: 6 }, () => client.project());
      for (const plan of owned) await plan.push(lapsed, [plan.create()]);
      await server.db
        .updateTable('entitlements')
        .set({ pro_expires_at: time })
        .where('user_id', '=', lapsed.id)
        .execute();
      const added = await Promise.all(owned.map((plan) => plan.codes(lapsed, [plan.edit({ add: [newTask()] })])));
      expect(added.flat().filter((code) => code === null)).toHaveLength(2);
    });

    test('a repeat gets the first result and changes nothing', async () => {
      const user = await client.signUp(null);
      const [plan, task] = [client.project(), newTask()];
      const batch = [plan.create(), plan.edit({ add: [task] }), plan.set(task.id, { description: 'Needs Pro' })];
      const [first, twin] = await Promise.all([plan.push(user, batch), plan.push(user, batch)]);
      expect(first.results.map(({ refusal }) => refusal)).toEqual([
        null,
        null,
        { code: 'plan', feature: 'descriptions' },
      ]);
      expect(twin.results).toEqual(first.results);

      await user.request('POST', '/entitlements/purchase', { product: 'pro' });
      time += HOUR;
      const again = await plan.push(user, [...batch, batch[1]]);
      expect(again.results).toEqual([...first.results, first.results[1]]);
      expect(again.update.tasks).toEqual(first.update.tasks);
    });

    test('a fast clock wins nothing', async () => {
      const task = newTask();
      const { owner, member, plan } = await client.team([task]);
      const fast = 24 * HOUR;
      await plan.push(member, [plan.set(task.id, { title: 'From the future' }, { stamp: time + fast })]);
      await plan.push(owner, [plan.set(task.id, { title: 'Arrived later' })]);
      expect((await plan.task(owner, task.id)).title).toBe('Arrived later');

      const offline = plan.set(task.id, { title: 'Old' }, { stamp: time + HOUR + fast });
      time += 2 * HOUR;
      await plan.push(owner, [plan.set(task.id, { title: 'New' })]);
      time += HOUR;
      await plan.push(member, [offline], { clock: time + fast });
      expect((await plan.task(owner, task.id)).title).toBe('New');
    });

    test("a device's edits keep their order when its clock is set back, also after a lost reply", async () => {
      const task = newTask();
      const { owner, plan } = await client.team([task]);
      time += 3 * HOUR;
      const first = plan.set(task.id, { title: 'First' });
      await plan.push(owner, [first]);
      await plan.push(owner, [first, plan.set(task.id, { title: 'Second' }, { stamp: time - HOUR })]);
      expect((await plan.task(owner, task.id)).title).toBe('Second');
    });

    test('each field goes to its last write, and the dates are one field', async () => {
      const task = newTask();
      const { owner, member, plan } = await client.team([task]);
      time += HOUR;
      const offline = plan.set(task.id, { startDate: 20_003, endDate: 20_004, progress: 80, title: 'Offline' });
      time += HOUR;
      // Setting the title to what it is still outdates the older edit.
      await plan.push(owner, [plan.set(task.id, { startDate: 20_000, endDate: 20_001, title: 'Task' })]);
      await server.restart();
      await plan.push(member, [offline]);
      const stored = await plan.task(owner, task.id);
      expect(stored).toMatchObject({ startDate: 20_000, endDate: 20_001, progress: 80, title: 'Task' });
      expect(Object.keys(stored).sort()).toEqual(
        'assigneeId deletedAt description endDate id parentId progress projectId sortIndex startDate title updatedAt'.split(
          ' ',
        ),
      );
    });

    test('a member who may not edit a task cannot outdate edits of it', async () => {
      const task = newTask();
      const { owner, member, plan } = await client.team([task]);
      await plan.push(owner, [client.operation('updateProject', { id: plan.id, fields: { membersCanEdit: false } })]);
      const offline = plan.set(task.id, { title: 'Offline' });
      time += HOUR;
      const tries = [plan.set(task.id, { title: 'Task' }), plan.set(task.id, { title: 'Mine' })];
      expect(await plan.codes(member, tries)).toEqual([null, 'forbidden']);
      await plan.push(owner, [offline]);
      expect((await plan.task(owner, task.id)).title).toBe('Offline');
    });

    test('a deleted task stays deleted', async () => {
      const task = newTask();
      const { owner, member, plan } = await client.team([task]);
      await plan.push(owner, [plan.edit({ remove: [task.id] })]);
      time += HOUR;
      const stale = [plan.set(task.id, { title: 'Later' }), plan.edit({ add: [task] })];
      expect(await plan.codes(member, stale)).toEqual(['missing', 'exists']);
      expect((await plan.task(member, task.id)).deletedAt).toBe(time - HOUR);
    });

    test('a failed transaction leaves nothing in memory', async () => {
      const { owner, plan } = await client.team();
      const add = plan.edit({ add: [newTask({ title: 'Unlucky' })] });
      await sql`alter table tasks add constraint unlucky check (title <> 'Unlucky')`.execute(server.db);
      const log = vi.spyOn(console, 'error').mockImplementation(() => {});
      expect((await plan.post(owner, [add])).statusCode).toBe(500);
      log.mockRestore();
      await sql`alter table tasks drop constraint unlucky`.execute(server.db);
      const { results, update } = await plan.push(owner, [add]);
      expect([results[0].refusal, update.tasks.length]).toEqual([null, 1]);
    });
  });

  describe('operations', () => {
    test('a malformed one is refused alone', async () => {
      const [task, other] = [newTask(), client.project()];
      const { owner, plan } = await client.team([task]);
      await other.push(owner, [other.create()]);
      const good = () => plan.set(task.id, { progress: 5 });
      const bad = [
        { ...good(), id: 'not an id' },
        { ...good(), stamp: 'now' },
        { ...good(), name: 'constructor' },
        { ...good(), name: '\0' },
        { ...good(), args: null },
        { ...good(), parts: -1 },
        { id: randomUUID() },
        plan.set(task.id, { title: 'a\0b' }),
        plan.set(task.id, { title: '\ud83d' }),
        plan.set(task.id, { startDate: 1e300, endDate: 1e300 }),
        other.edit({ add: [newTask()] }),
        client.operation('arrange', { id: plan.id, fields: { collapsed: true } }),
        client.operation('revert', { of: 7 }),
      ];
      const odd = { ...good(), stamp: -1e308, seen: 0.5 };
      expect(await plan.codes(owner, [...bad, odd, good()])).toEqual([...bad.map(() => 'invalid'), null, null]);
      expect((await plan.task(owner, task.id)).progress).toBe(5);
    });

    test('a project that the server lacks refuses edits and has no update', async () => {
      const [user, plan] = [await client.signUp(), client.project()];
      const reply = await plan.push(user, [
        plan.edit({ add: [newTask()] }),
        client.operation('revert', { of: plan.id }),
      ]);
      expect(reply).toMatchObject({ update: null, results: Array(2).fill({ refusal: { code: 'missing' } }) });
    });

    test('only accepted members get in, and an invited address shows no name', async () => {
      const task = newTask();
      const { owner, member, plan } = await client.team([task]);
      const [invited, outsider] = [await client.signUp(), await client.signUp()];
      await plan.setMember(invited, 'invited');
      await plan.push(owner, [plan.set(task.id, { assigneeId: member.id })]);
      await plan.setMember(member, 'left');
      for (const user of [member, invited, outsider]) {
        for (const operations of [[], [plan.create()], [plan.set(task.id, { title: 'No' })]]) {
          const reply = await plan.post(user, operations);
          expect([reply.statusCode, reply.json().code]).toEqual([403, 'not_member']);
        }
      }
      const { update } = await plan.push(owner, [plan.set(task.id, { progress: 1 })]);
      expect(update.tasks).toMatchObject([{ title: 'Task', assigneeId: null }]);
      expect(update.project.ownerPlan.proActive).toBe(true);
      const named = update.project.members.map(({ status, name }) => [status, name !== '']);
      expect(Object.fromEntries(named)).toEqual({ accepted: true, left: true, invited: false });
    });

    test('members see a project deleted, and brought back', async () => {
      const { owner, member, plan } = await client.team([newTask()]);
      const remove = client.operation('deleteProject', { id: plan.id });
      await plan.push(owner, [remove]);
      expect((await plan.push(member, [])).update.project.deletedAt).toBe(time);
      await plan.push(owner, [client.operation('revert', { of: remove.id })]);
      expect((await plan.push(member, [])).update).toMatchObject({ project: { deletedAt: null }, tasks: [{}] });
    });

    test("a revert runs only the server's record of the same user's operation, once", async () => {
      const task = newTask();
      const { owner, member, plan } = await client.team([task]);
      const revert = (of, rest = {}) => client.operation('revert', { of, ...rest });
      const titleAfter = async (user, ...operations) => {
        expect(await plan.codes(user, operations)).toEqual(operations.map(() => null));
        return (await plan.task(owner, task.id)).title;
      };
      const none = { restore: [], remove: [], fields: [] };
      const fields = [{ id: task.id, from: {}, to: { title: 'Crafted' } }];
      const crafted = { projectId: plan.id, projects: none, views: none, links: none, tasks: { ...none, fields } };
      const rename = plan.set(task.id, { title: 'Renamed' });

      expect(await titleAfter(owner, rename, revert(randomUUID(), crafted))).toBe('Renamed');
      expect(await titleAfter(member, revert(rename.id))).toBe('Renamed');
      const undo = revert(rename.id, crafted);
      expect(await titleAfter(owner, undo)).toBe('Task');
      const redo = revert(undo.id);
      expect(await titleAfter(owner, redo, revert(rename.id))).toBe('Renamed');
      const again = plan.set(task.id, { title: 'Again' });
      expect(await titleAfter(owner, again, revert(again.id))).toBe('Renamed');

      time += 31 * MS_PER_DAY;
      await dropStale(server.services);
      expect(await titleAfter(owner, revert(redo.id))).toBe('Renamed');
    });

    test("a removed user's projects go, and others' lose them", async () => {
      const task = newTask();
      const { owner, member, plan } = await client.team([task]);
      await plan.push(owner, [plan.set(task.id, { assigneeId: member.id })]);
      await removeUserFromPlans(server.services, member.id);
      const { update } = await plan.push(owner, []);
      expect(update).toMatchObject({ project: { members: [{ userId: owner.id }] }, tasks: [{ assigneeId: null }] });
      await removeUserFromPlans(server.services, owner.id);
      expect((await plan.post(owner, [plan.set(task.id, { progress: 1 })])).json().code).toBe('not_member');
    });
  });
});
