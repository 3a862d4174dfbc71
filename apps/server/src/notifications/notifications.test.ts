import { randomUUID } from 'node:crypto';
import { NOTICE_KINDS } from '@team-gantt/core/api/notifications';
import { afterAll, beforeEach, describe, expect, test, vi } from 'vitest';
import { authenticate, startSession } from '../auth/sessions';
import { chat, say, startChat } from '../testing/chats';
import { onEachDriver, outcomeOf } from '../testing/each-driver';
import { startExpoPush } from '../testing/expo-push';
import { exchange, must, newTeam, newUser } from '../testing/teams';
import { registerDevice } from './devices';
import { PUSH_DELAY_MS } from './queue';
import { dropStaleNotices, FRESH_MS } from './take';

const expo = await startExpoPush();
afterAll(expo.close);
const { ExpoService } = await import('./push/expo-service');
const { checkReceipts, RECEIPT_WAIT_MS } = await import('./push/receipts');
const { sendBatch } = await import('./push/send');

const ALL = { language: 'en', kinds: [...NOTICE_KINDS] };
const listen = (user, settings = {}) => must(user, 'PUT', '/me/notifications', { ...ALL, ...settings });
const take = async (user, inView = []) => (await must(user, 'POST', '/me/notifications/take', { inView })).notices;
const heard = async (user) => (await take(user)).map(({ title, body }) => `${title} | ${body}`);
const newToken = (build = '') => `ExponentPushToken[${build}${randomUUID()}]`;

async function comment(user, team, taskId, body) {
  const path = `${team.path}/comments/${randomUUID()}`;
  await must(user, 'PUT', path, { taskId, body });
  return path;
}

onEachDriver({}, (server) => {
  const { services } = server;

  /** Olive owns the Kitchen, where Ann and Bob are members. All three have a browser that listens. */
  async function newPeople() {
    const people = await Promise.all(['olive', 'ann', 'bob'].map((name) => newUser(server, name)));
    const [olive, ann, bob] = people;
    const team = await newTeam(olive);
    await team.admit(ann);
    await team.admit(bob);
    for (const person of people) await listen(person);
    return { olive, ann, bob, team };
  }

  test('an invite is told once, and not after it is withdrawn', async () => {
    const { olive, ann, bob } = await newPeople();
    const hall = await newTeam(olive, 'Hall');
    await hall.invite(ann.email);
    await hall.invite(ann.email);
    await must(olive, 'DELETE', `${hall.path}/members/${await hall.invite(bob.email)}`);
    expect(await take(ann)).toMatchObject([
      { title: 'Hall', body: `olive (${olive.email}) invited you to this project.`, destination: { to: 'invites' } },
    ]);
    expect([await take(ann), await take(bob)]).toEqual([[], []]);
  });

  test('assignments fold into one notice, and none goes to the actor or for a task taken back', async () => {
    const { olive, ann, bob, team } = await newPeople();
    const dates = { startDate: '2027-06-03', endDate: '2027-06-05' };
    const tasks = [ann, ann, ann, bob, olive].map(({ id }) => ({ id: randomUUID(), title: 'Tile', assigneeId: id }));
    const put = (list) => must(olive, 'PUT', `${team.path}/tasks`, { tasks: list });
    await put(tasks.map((task) => ({ ...task, ...dates })));
    await put(tasks.map(({ id }) => ({ id, progress: 50 })));
    expect(await take(ann)).toMatchObject([
      { body: 'olive assigned 3 tasks to you.', destination: { to: 'project', projectId: team.id } },
    ]);
    expect(await take(bob)).toMatchObject([
      { body: 'olive assigned “Tile” to you.', destination: { to: 'task', projectId: team.id, taskId: tasks[3].id } },
    ]);

    await put([{ id: await team.addTask('Paint', ann.id), assigneeId: null }]);
    expect([await take(ann), await take(olive)]).toEqual([[], []]);
  });

  test('a comment reaches the assignee, the owner and earlier commenters, but no one who has left', async () => {
    const { olive, ann, bob, team } = await newPeople();
    await listen(ann, { kinds: ['comment'] });
    const taskId = await team.addTask('Roof', ann.id);
    await comment(olive, team, taskId, 'Slate\nor tin?');
    expect(await take(ann)).toMatchObject([
      { title: 'Roof', body: 'olive: Slate or tin?', destination: { to: 'task', taskId, tab: 'comments' } },
    ]);
    expect([await take(bob), await take(olive)]).toEqual([[], []]);

    await comment(bob, team, taskId, 'Slate');
    await comment(ann, team, taskId, 'Tin');
    expect(await heard(olive)).toEqual(['Roof | bob: Slate', 'Roof | ann: Tin']);
    expect(await heard(bob)).toEqual(['Roof | ann: Tin']);

    await must(ann, 'POST', `${team.path}/leave`, {});
    await comment(olive, team, taskId, 'Slate it is');
    expect(await take(ann)).toEqual([]);
  });

  test('a repeated operation, a restored copy and a deleted post tell nobody, and no words are stored', async () => {
    const { olive, ann, team } = await newPeople();
    const taskId = await team.addTask('Roof');
    const post = (more) => ['addComment', { projectId: team.id, id: randomUUID(), taskId, attachments: [], ...more }];
    const push = exchange(post({ body: 'Once' }), post({ body: 'Old', copiedFrom: { name: 'Cy', at: 1 } }));
    for (let tries = 0; tries < 2; tries++) await must(ann, 'POST', `${team.path}/sync`, push);
    const path = await comment(ann, team, taskId, 'Secret');
    expect(JSON.stringify(await server.db.selectFrom('notices').selectAll().execute())).not.toContain('Secret');
    await must(ann, 'DELETE', path);
    expect(await heard(olive)).toEqual(['Roof | ann: Once']);
  });

  test('a message reaches the members who have not muted, read or got the thread in view', async () => {
    const { olive, ann, bob, team } = await newPeople();
    const direct = await startChat(team.id, ann, bob);
    await chat(ann, direct, [say('First'), say('Last')]);
    expect(await take(bob)).toMatchObject([
      { title: 'ann', body: 'Last', destination: { to: 'chat', conversationId: direct } },
    ]);
    expect([await take(olive), await take(ann)]).toEqual([[], []]);

    const group = await startChat(team.id, ann, bob, olive);
    await chat(bob, group, [['mute', { muted: true }]]);
    await chat(ann, group, [say('Lunch?')]);
    expect([await heard(olive), await heard(bob)]).toEqual([['Kitchen | ann: Lunch?'], []]);

    const gone = say('Oops');
    await chat(ann, direct, [gone]);
    await chat(ann, direct, [['remove', { id: gone[1].id }]]);
    await chat(ann, group, [say('Read')]);
    const { epoch, seq, last } = (await chat(olive, group)).updates[0].conversation;
    await chat(olive, group, [], { [group]: { epoch, seq, readTo: last.n } });
    expect([await heard(olive), await heard(bob)]).toEqual([[], []]);

    const bobsLaptop = await server.signIn(bob.email);
    await chat(ann, direct, [say('Seen')]);
    await take(bobsLaptop, [direct]);
    expect(await take(bob)).toEqual([]);
  });

  test('a browser that was closed is told nothing old, and bad settings are refused', async () => {
    const { ann, bob, team } = await newPeople();
    await team.addTask('Roof', ann.id);
    await team.addTask('Wall', bob.id);
    server.clock.offset += FRESH_MS + 1;
    expect(await take(ann)).toEqual([]);
    await dropStaleNotices(services);
    expect(await server.db.selectFrom('notices').select('id').execute()).toEqual([]);

    for (const bad of [{ language: '../en' }, { kinds: ['all'] }, { pushToken: 'x' }])
      expect(outcomeOf(await ann.request('PUT', '/me/notifications', { ...ALL, ...bad }))).toBe('400 invalid');
    expect(await listen(ann, { pushToken: newToken() })).toEqual({ push: false });
    await team.addTask('Door', ann.id);
    expect(await take(ann)).toHaveLength(1);
  });

  // The server's own sender stays off until the last test, so that these can take its steps one by one.
  describe('push', () => {
    const service = new ExpoService(undefined);
    const pushing = { ...services, settings: { ...services.settings, push: 'expo' } };
    let log;
    beforeEach(() => {
      Object.assign(expo, { pushes: [], status: null });
      log = vi.spyOn(console, 'error').mockImplementation(() => {});
      return () => log.mockRestore();
    });

    async function newPhone(user, pushToken = newToken()) {
      const { token } = await startSession(services, { id: user.id, email: user.email, displayName: '' }, 'Phone');
      await registerDevice(pushing, await authenticate(services, token), { ...ALL, pushToken });
      return { pushToken, request: server.requestWith(token) };
    }

    /** Two nodes send at once. Resolves to the tokens that Expo took a push for. */
    async function sendAfter(ms = PUSH_DELAY_MS) {
      server.clock.offset += ms;
      const node = async () => {
        while (await sendBatch(services, service));
      };
      await Promise.all([node(), node()]);
      return expo.pushes.splice(0).map(({ to }) => to);
    }

    test('each phone gets one push, in batches, also when builds are mixed', async () => {
      const { ann, team } = await newPeople();
      const tokens = Array.from({ length: 105 }, (_, index) => newToken(index % 50 ? '' : 'other'));
      for (const token of tokens) await newPhone(ann, token);
      await team.addTask('Roof', ann.id);
      expect((await sendAfter()).sort()).toEqual(tokens.sort());
      expect(await sendAfter(3600_000)).toEqual([]);
    });

    test('an outage is tried again with growing waits, and a refusal is not', async () => {
      const { ann, team } = await newPeople();
      const { pushToken } = await newPhone(ann);
      await team.addTask('Roof', ann.id);
      expo.status = 503;
      await sendAfter();
      expo.status = null;
      expo.ticketErrors.set(pushToken, 'MessageRateExceeded');
      await sendAfter(5000);
      expo.ticketErrors.clear();
      expect(await sendAfter(1000)).toEqual([]);
      expect(await sendAfter(9000)).toEqual([pushToken]);
      expect(log.mock.calls.join()).toMatch(/Status 503.*a device: MessageRateExceeded/);

      await team.addTask('Wall', ann.id);
      expo.status = 401;
      await sendAfter();
      expo.status = null;
      expect(await sendAfter(3600_000)).toEqual([]);
    });

    test('a token goes with its ticket, its receipt, its session, or to whoever next signs in', async () => {
      const { ann, bob, team } = await newPeople();
      const [byTicket, byReceipt, signedOut, handedOn, kept] = await Promise.all(
        Array.from({ length: 5 }, () => newPhone(ann)),
      );
      expo.ticketErrors.set(byTicket.pushToken, 'DeviceNotRegistered');
      expo.receiptErrors.set(byReceipt.pushToken, 'DeviceNotRegistered');
      await team.addTask('Roof', ann.id);
      await must(signedOut, 'POST', '/auth/sign-out', {});
      await newPhone(bob, handedOn.pushToken);
      expect((await sendAfter()).sort()).toEqual([byReceipt.pushToken, kept.pushToken].sort());

      server.clock.offset += RECEIPT_WAIT_MS;
      await checkReceipts(services, service);
      expect(await server.db.selectFrom('push_tickets').select('id').execute()).toEqual([]);
      expo.ticketErrors.clear();
      await team.addTask('Wall', ann.id);
      expect(await sendAfter()).toEqual([kept.pushToken]);
    });

    test('with PUSH=expo the server pushes by itself, within the size that a push may have', async () => {
      await server.restart({ PUSH: 'expo', EXPO_ACCESS_TOKEN: 'key' });
      const { olive, ann, team } = await newPeople();
      const pushToken = newToken();
      expect(await listen(olive, { pushToken })).toEqual({ push: true });
      await listen(olive);
      const taskId = await team.addTask('🏠'.repeat(250));
      await comment(ann, team, taskId, '🧱'.repeat(10_000));
      expect(await take(olive)).toEqual([]);
      await vi.waitFor(() => expect(expo.pushes).toHaveLength(1), 20_000);
      expect(expo.pushes[0]).toMatchObject({ to: pushToken, channelId: 'comment', data: { to: 'task', taskId } });
      expect(expo.pushes[0].body).toMatch(/^ann: (🧱)+…$/u);
      expect(Buffer.byteLength(JSON.stringify(expo.pushes[0]))).toBeLessThan(4096);
      expect(expo.authorization).toBe('Bearer key');
    });
  });
});
