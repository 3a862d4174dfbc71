import { randomBytes, randomUUID } from 'node:crypto';
import fs from 'node:fs';
import fsp from 'node:fs/promises';
import { request as httpRequest } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { directChatId } from '@team-gantt/core/chat/operations';
import { MS_PER_DAY } from '@team-gantt/core/model/day';
import { LIMITS } from '@team-gantt/core/model/limits';
import { afterAll, afterEach, beforeAll, expect, test, vi } from 'vitest';
import { onEachDriver, outcomeOf } from '../testing/each-driver';
import { exchange, must, newTeam, newUser } from '../testing/teams';
import { diskStorage } from './disk-storage';
import { usageOf } from './quota';
import { sweep } from './sweep';

const DATA_DIR = fs.mkdtempSync(join(tmpdir(), 'attachments-'));
afterAll(() => fs.rmSync(DATA_DIR, { recursive: true }));

const MB = 1024 * 1024;
const PNG = Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex');
const staged = () => fs.readdirSync(join(DATA_DIR, 'attachments', '.staging'));

onEachDriver({ env: { DATA_DIR, ATTACHMENT_QUOTA_GB: String(24 / 1024) } }, (server) => {
  let ann, ben;
  beforeAll(async () => ([ann, ben] = [await newUser(server, 'ann'), await newUser(server, 'ben')]));
  afterEach(() => void (server.clock.offset = 0));

  /** A project of a new owner, with Ann and Ben in it. */
  async function newScene() {
    const owner = await newUser(server, 'owner');
    const team = await newTeam(owner);
    await server.db.deleteFrom('sent_invites').execute();
    for (const user of [ann, ben]) await team.admit(user);
    const taskId = await team.addTask('Tiles');
    const url = (id) => `/attachments/${team.id}/${id}`;
    const facts = (id, name = 'a.png') => ({ id, name, mime: 'image/png', bytes: 1 });
    const put = (user, id, body, headers = {}) =>
      server.app.inject({
        method: 'PUT',
        url: url(id),
        body,
        headers: { authorization: `Bearer ${user.token}`, ...headers },
      });
    const get = (user, id) => user.request('GET', url(id));
    async function chat(user, conversationId, name, args = {}) {
      const operations = [{ id: randomUUID(), conversationId, name, args }];
      expect(
        (await must(user, 'POST', '/conversations/sync', { known: {}, operations })).results[0].refusal,
      ).toBeNull();
    }
    return {
      owner,
      team,
      taskId,
      url,
      put,
      get,
      chat,
      async upload(user, body = PNG) {
        const id = randomUUID();
        expect(outcomeOf(await put(user, id, body))).toBe('200');
        return id;
      },
      async comment(user, fileId, name, on = taskId) {
        const path = `${team.path}/comments/${randomUUID()}`;
        await must(user, 'PUT', path, { taskId: on, body: '', attachments: [facts(fileId, name)] });
        return path;
      },
      async message(user, conversationId, fileId) {
        const id = randomUUID();
        await chat(user, conversationId, 'send', { id, body: '', attachments: [facts(fileId)] });
        return id;
      },
      async edit(name, args) {
        const sent = exchange([name, args]);
        await must(owner, 'POST', `${team.path}/sync`, sent);
        return () => must(owner, 'POST', `${team.path}/sync`, exchange(['revert', { of: sent.operations[0].id }]));
      },
      /** What the owner, Ann and Ben get. */
      reads: async (id) =>
        (await Promise.all([owner, ann, ben].map((user) => get(user, id)))).map(({ statusCode }) => statusCode),
      onDisk: () => fs.readdirSync(join(DATA_DIR, 'attachments', team.id)).sort(),
    };
  }

  /** As two nodes at once. */
  async function sweepAfter(days) {
    server.clock.offset += days * MS_PER_DAY;
    const filing = { ...server.services, storage: diskStorage(DATA_DIR) };
    await Promise.all([sweep(filing), sweep(filing)]);
  }

  test('an upload is synced with its folder before the answer, and a repeat stores and counts it once', async () => {
    const { owner, team, put, get, onDisk } = await newScene();
    const [id, body] = [randomUUID(), randomBytes(300_000)];
    const synced = [];
    const probe = await fsp.open(DATA_DIR);
    const handles = Object.getPrototypeOf(probe);
    await probe.close();
    const { sync } = handles;
    const spy = vi.spyOn(handles, 'sync').mockImplementation(async function () {
      await sync.call(this);
      synced.push((await this.stat()).ino);
    });
    expect((await put(ann, id, body, { 'content-type': 'application/json' })).json()).toEqual({ bytes: body.length });
    spy.mockRestore();
    const folder = join(DATA_DIR, 'attachments', team.id);
    expect(synced[0]).toBe(fs.statSync(join(folder, id)).ino);
    expect(synced).toContain(fs.statSync(folder).ino);

    expect((await Promise.all([1, 2, 3].map(() => put(ann, id, body)))).map(outcomeOf)).toEqual(['200', '200', '200']);
    expect(outcomeOf(await put(ann, id, PNG))).toBe('409 exists');
    expect(outcomeOf(await put(ben, id, body))).toBe('409 exists');
    expect((await get(ann, id)).rawPayload.equals(body)).toBe(true);
    expect([onDisk(), staged(), await usageOf(server.db, owner.id)]).toEqual([[id], [], body.length]);
  });

  test("it needs the uploader's Pro, and 20 MB at most however the length is given", async () => {
    const { team, url, put, get, upload, onDisk } = await newScene();
    const starter = await newUser(server, 'starter', 'starter');
    await team.admit(starter);
    expect(outcomeOf(await put(starter, randomUUID(), PNG))).toBe('402 plan');
    expect(outcomeOf(await put(ann, '..%2Fkeys', PNG))).toBe('400 invalid');

    const most = Buffer.alloc(LIMITS.attachmentBytes);
    const [full, empty] = [await upload(ann, most), await upload(ann, Buffer.alloc(0))];
    expect((await get(ann, empty)).rawPayload).toHaveLength(0);

    const address = await server.listen();
    const headers = { authorization: `Bearer ${ann.token}` };
    for (const body of [Buffer.concat([most, PNG]), Readable.from([most, PNG, PNG])]) {
      const reply = await fetch(address + url(randomUUID()), { method: 'PUT', headers, body, duplex: 'half' });
      expect([reply.status, (await reply.json()).code]).toEqual([413, 'too_large']);
    }

    const cut = httpRequest(address + url(randomUUID()), {
      method: 'PUT',
      headers: { ...headers, 'content-length': MB },
    });
    cut.on('error', () => {}).write(PNG);
    await vi.waitFor(() => expect(staged()).toHaveLength(1), 10_000);
    cut.destroy();
    await vi.waitFor(() => expect(staged()).toEqual([]), 10_000);
    expect(onDisk()).toEqual([full, empty].sort());
  });

  test("parallel uploads stop at the owner's quota, and deleting a post makes room at once", async () => {
    const { owner, put, comment, onDisk } = await newScene();
    const body = Buffer.alloc(7 * MB);
    const tries = [ann, ben, ann, ben, ann].map((user) => ({ user, id: randomUUID() }));
    const outcomes = (await Promise.all(tries.map(({ user, id }) => put(user, id, body)))).map(outcomeOf);
    expect(outcomes.toSorted()).toEqual(['200', '200', '200', '413 quota_full', '413 quota_full']);
    expect([onDisk().length, await usageOf(server.db, owner.id)]).toEqual([3, 21 * MB]);

    const [stored, refused] = [tries[outcomes.indexOf('200')], tries[outcomes.indexOf('413 quota_full')]];
    await must(stored.user, 'DELETE', await comment(stored.user, stored.id));
    expect(outcomeOf(await put(refused.user, refused.id, body))).toBe('200');
  });

  test("a comment's file is its uploader's, then the members', for as long as the comment shows", async () => {
    const { team, taskId, get, upload, comment, edit, reads } = await newScene();
    const id = await upload(ann);
    await comment(ben, id);
    expect(await reads(id)).toEqual([404, 200, 404]);
    const path = await comment(ann, id);
    expect(await reads(id)).toEqual([200, 200, 200]);

    for (const deletion of [
      ['editTasks', { projectId: team.id, remove: [taskId] }],
      ['deleteProject', { id: team.id }],
    ]) {
      const undo = await edit(...deletion);
      expect(await reads(id)).toEqual([404, 404, 404]);
      await undo();
      expect(await reads(id)).toEqual([200, 200, 200]);
    }
    await must(ben, 'POST', `${team.path}/leave`, {});
    expect(outcomeOf(await get(ben, id))).toBe('403 not_member');
    await must(ann, 'DELETE', path);
    expect(await reads(id)).toEqual([404, 404, 403]);
  });

  test("the owner cannot get the files of two members' direct chat, nor tell that there are any", async () => {
    const { owner, team, url, put, get, chat, comment, message, reads } = await newScene();
    const [direct, own] = [directChatId(team.id, [ann.id, ben.id]), randomUUID()];
    await chat(ann, direct, 'create', { projectId: team.id, kind: 'direct', name: '', memberIds: [ben.id] });
    const id = randomUUID();
    const messageId = await message(ann, direct, id);
    const unknown = (await get(owner, randomUUID())).body;
    expect(outcomeOf(await get(ben, id))).toBe('404 not_uploaded');
    expect((await get(owner, id)).body).toBe(unknown);
    expect(outcomeOf(await put(owner, id, PNG))).toBe('409 exists');
    expect(outcomeOf(await put(ann, id, PNG))).toBe('200');

    // Nor by naming it in a post, even if Ann does.
    await chat(owner, own, 'create', { projectId: team.id, kind: 'group', name: '', memberIds: [ann.id] });
    for (const user of [owner, ann]) await Promise.all([comment(user, id), message(user, own, id)]);
    expect(await reads(id)).toEqual([404, 200, 200]);
    expect((await get(owner, id)).body).toBe(unknown);
    expect((await owner.request('HEAD', url(id))).statusCode).toBe(404);
    expect((await owner.request('GET', `/attachments/${(await newTeam(owner)).id}/${id}`)).body).toBe(unknown);

    await chat(ann, direct, 'remove', { id: messageId });
    expect(await reads(id)).toEqual([404, 404, 404]);
  });

  test('leaving a group ends access to its files, also to the ones that one sent', async () => {
    const { team, upload, chat, message, reads } = await newScene();
    const [group, id] = [randomUUID(), await upload(ann)];
    await chat(ann, group, 'create', { projectId: team.id, kind: 'group', name: '', memberIds: [ben.id] });
    await message(ann, group, id);
    await chat(ann, group, 'leave');
    expect(await reads(id)).toEqual([404, 404, 200]);
  });

  test('only a plain raster image is served inline, whatever the sender called it', async () => {
    const { get, upload, comment } = await newScene();
    const name = '設計 "<b>"\r\nSet-Cookie: a=1.png';
    for (const [body, type, disposition] of [
      [PNG, 'image/png', 'inline'],
      ['<svg xmlns="http://www.w3.org/2000/svg"><script/></svg>', 'application/octet-stream', 'attachment'],
      ['<!doctype html>', 'application/octet-stream', 'attachment'],
    ]) {
      const id = await upload(ann, body);
      await comment(ann, id, name);
      const { headers } = await get(ben, id);
      expect(headers).toMatchObject({ 'content-type': type, 'x-content-type-options': 'nosniff' });
      expect(headers['content-security-policy']).toBe("sandbox; default-src 'none'");
      expect(headers['set-cookie']).toBeUndefined();
      const [, kind, encoded] = /^(\w+); [ -~]+ filename\*=UTF-8''(\S+)$/.exec(headers['content-disposition']);
      expect([kind, decodeURIComponent(encoded)]).toEqual([disposition, name]);
    }
  });

  test('the sweep takes each file when nobody can get back to it, and gives its room back', async () => {
    const { owner, team, upload, comment, message, chat, edit, onDisk } = await newScene();
    const [unclaimed, ofComment, ofMessage, ofTask, undone, kept] = await Promise.all(
      Array.from({ length: 6 }, () => upload(ann)),
    );
    const [group, task, otherTask] = [randomUUID(), await team.addTask('Gone'), await team.addTask('Back')];
    await chat(ann, group, 'create', { projectId: team.id, kind: 'group', name: '', memberIds: [] });
    await chat(ann, group, 'remove', { id: await message(ann, group, ofMessage) });
    await must(ann, 'DELETE', await comment(ann, ofComment));
    await message(ann, group, kept);
    await comment(ann, ofTask, 'a', task);
    await comment(ann, undone, 'a', otherTask);
    await edit('editTasks', { projectId: team.id, remove: [task] });
    const undo = await edit('editTasks', { projectId: team.id, remove: [otherTask] });
    const left = (...ids) => expect(onDisk()).toEqual(ids.sort());

    await sweepAfter(0);
    left(unclaimed, ofTask, undone, kept);
    fs.writeFileSync(join(DATA_DIR, 'attachments', '.staging', 'crashed'), PNG);
    await sweepAfter(29);
    left(ofTask, undone, kept);
    expect(staged()).toEqual([]);
    await undo();
    await sweepAfter(2);
    left(undone, kept);
    expect(await usageOf(server.db, owner.id)).toBe(2 * PNG.length);

    // A deletion that is made now and bears an old time can still be undone.
    await edit('deleteProject', { id: team.id });
    await server.db.updateTable('projects').set({ deleted_at: 0 }).where('id', '=', team.id).execute();
    await sweepAfter(0);
    left(undone, kept);
    await sweepAfter(31);
    left();
    expect(await usageOf(server.db, owner.id)).toBe(0);
  });

  test("a deleted account takes its projects' files along, and leaves those in others'", async () => {
    const { owner, team, get, upload, comment, onDisk } = await newScene();
    const guest = await newUser(server, 'guest');
    await team.admit(guest);
    const id = await upload(guest);
    await comment(guest, id);
    await must(guest, 'DELETE', '/me');
    await sweepAfter(0);
    expect(outcomeOf(await get(ann, id))).toBe('200');
    await must(owner, 'DELETE', '/me');
    await sweepAfter(0);
    expect(onDisk()).toEqual([]);
  });
});
