import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { directChatId } from '@team-gantt/core/chat/operations';
import { expect, test, vi } from 'vitest';
import { chat, say, startChat } from '../testing/chats';
import { onEachDriver, outcomeOf } from '../testing/each-driver';
import { openSocket } from '../testing/live-device';
import { exchange, freshAddress, must, newTeam, newUser } from '../testing/teams';

const codes = ({ results }) => results.map(({ refusal }) => refusal?.code ?? 'ok');
const cursorsOf = ({ updates }) =>
  Object.fromEntries(updates.map(({ conversation: { id, epoch, seq, readTo } }) => [id, { epoch, seq, readTo }]));

onEachDriver({}, (server) => {
  async function newPeople() {
    const [owner, ann, bob] = await Promise.all(['owner', 'ann', 'bob'].map((name) => newUser(server, name)));
    const team = await newTeam(owner);
    await team.admit(ann);
    await team.admit(bob);
    return { owner, ann, bob, team };
  }
  const bodies = async (user, id, query = '') =>
    (await must(user, 'GET', `/conversations/${id}/messages${query}`)).messages.map(({ body }) => body);

  test("the owner gets nothing of two members' direct chat, by route, pull or socket", async () => {
    const { owner, ann, bob, team } = await newPeople();
    const socket = openSocket(await server.listen());
    let heard = '';
    socket
      .on('message', (frame) => (heard += frame))
      .on('open', () => socket.send(JSON.stringify({ token: owner.token })));
    await vi.waitFor(() => expect(heard).toContain('ready'), 10_000);

    const id = await startChat(team.id, ann, bob);
    const secret = say('Secret');
    const known = cursorsOf(await chat(ann, id, [secret]));
    const tries = [
      ['create', { projectId: team.id, kind: 'direct', name: '', memberIds: [ann.id] }],
      ['create', { projectId: team.id, kind: 'group', name: '', memberIds: [ann.id, bob.id] }],
      ['addMembers', { memberIds: [owner.id] }],
      ['remove', { id: secret[1].id }],
      say('Hello'),
    ];
    const pushed = await chat(owner, id, tries, known);
    expect(codes(pushed)).toEqual(['invalid', 'invalid', 'missing', 'missing', 'missing']);
    expect(pushed).toMatchObject({ updates: [], gone: [id] });
    expect(codes(await chat(ann, id, [['addMembers', { memberIds: [owner.id] }]]))).toEqual(['forbidden']);
    expect(outcomeOf(await owner.request('GET', `/conversations/${id}/messages`))).toBe('403 forbidden');

    const pulls = [
      await must(owner, 'POST', `${team.path}/sync`, exchange()),
      await must(owner, 'POST', '/sync', exchange()),
    ];
    socket.ping();
    await once(socket, 'pong');
    socket.terminate();
    expect(JSON.stringify(pulls) + heard).not.toMatch(new RegExp(`Secret|${id}`));
    expect(await bodies(bob, id)).toEqual(['Secret']);
  });

  test('a group cannot take the id of a direct chat that is yet to start, nor hold an outsider', async () => {
    const { owner, ann, bob, team } = await newPeople();
    const group = (memberIds) => ['create', { projectId: team.id, kind: 'group', name: '', memberIds }];
    expect(codes(await chat(owner, directChatId(team.id, [ann.id, bob.id]), [group([ann.id, bob.id])]))).toEqual([
      'invalid',
    ]);

    const outsider = await newUser(server, 'outsider');
    expect(codes(await chat(outsider, randomUUID(), [group([ann.id])]))).toEqual(['missing']);
    const reply = await chat(ann, randomUUID(), [group([outsider.id]), ['addMembers', { memberIds: [outsider.id] }]]);
    expect([codes(reply), reply.updates[0].conversation.memberIds]).toEqual([['ok', 'not_assignable'], [ann.id]]);
  });

  test('someone who leaves the project is out at once, keeps their authorship, and comes back to direct chats only', async () => {
    const { owner, ann, bob, team } = await newPeople();
    const [group, direct] = [await startChat(team.id, ann, owner, bob), await startChat(team.id, ann, bob)];
    const known = cursorsOf(await chat(ann, group, [say('Goodbye')]));
    await must(ann, 'POST', `${team.path}/leave`, {});

    const after = await chat(ann, group, [say('Too late')], known);
    expect([codes(after), after.gone.sort()]).toEqual([['missing'], [group, direct].sort()]);
    const [{ conversation, messages }] = (await chat(owner, group)).updates;
    expect([conversation.formerIds, messages.map(({ senderId }) => senderId)]).toEqual([[ann.id], [ann.id]]);

    await team.admit(ann);
    expect(Object.keys(cursorsOf(await chat(ann, group)))).toEqual([direct]);
  });

  test('only its sender deletes a message, and its text is then gone', async () => {
    const { ann, bob, team } = await newPeople();
    const id = await startChat(team.id, ann, bob);
    const message = say('Oops');
    await chat(ann, id, [message]);
    const remove = ['remove', { id: message[1].id }];
    const seen = await chat(bob, id, [remove]);
    expect(codes(seen)).toEqual(['forbidden']);
    await chat(ann, id, [remove, message]);
    const [update] = (await chat(bob, id, [], cursorsOf(seen))).updates;
    expect(update).toMatchObject({ fresh: false, messages: [{ n: 1, body: '' }], conversation: { unread: 0 } });
  });

  test('messages sent at once get one order, and history comes in pages', async () => {
    const { ann, bob, team } = await newPeople();
    const id = await startChat(team.id, ann, bob);
    const burst = (user) =>
      chat(
        user,
        id,
        Array.from({ length: 40 }, (_, i) => say(`${user.id} ${i}`)),
      );
    await Promise.all([ann, bob, ann].map(burst));
    const [{ messages, conversation }] = (await chat(bob, id)).updates;
    expect([messages[0].n, messages.length, conversation.unread]).toEqual([71, 50, 80]);
    expect((await bodies(bob, id, '?before=71')).length).toBe(70);
    expect((await bodies(bob, id)).length).toBe(100);
  });

  test('a bad message is refused alone, and a member without Pro reads but does not write', async () => {
    const { ann, team } = await newPeople();
    const free = await server.signIn(freshAddress('free'));
    await team.admit(free);
    const id = await startChat(team.id, ann, free);
    const bad = [say(' '), say('x'.repeat(20_001)), say('\0'), ['shout', {}], ['send', null]];
    expect(codes(await chat(ann, id, [...bad, say('<b>Fine</b>')]))).toEqual([...bad.map(() => 'invalid'), 'ok']);
    expect(codes(await chat(free, id, [say('Hi'), ['mute', { muted: true }]]))).toEqual(['plan', 'ok']);
    expect(await bodies(free, id)).toEqual(['<b>Fine</b>']);
  });

  test("comments follow their writer's plan, are written once, and come back with their task", async () => {
    const { owner, ann, bob, team } = await newPeople();
    const free = await server.signIn(freshAddress('free'));
    await team.admit(free);
    const taskId = await team.addTask('Roof');
    const path = `${team.path}/comments/${randomUUID()}`;
    const put = async (user, body) => outcomeOf(await user.request('PUT', path, { taskId, body }));
    expect([
      await put(free, 'Slate'),
      await put(ann, ''),
      await put(ann, 'Slate'),
      await put(ann, 'Slate'),
      await put(bob, 'Slate'),
    ]).toEqual(['402 plan', '400 invalid', '200', '200', '409 exists']);

    const removal = exchange(['editTasks', { projectId: team.id, remove: [taskId] }]);
    await must(owner, 'POST', `${team.path}/sync`, removal);
    const list = () => free.request('GET', `${team.path}/tasks/${taskId}/comments`);
    expect(outcomeOf(await list())).toBe('404 not_found');
    await must(owner, 'POST', `${team.path}/sync`, exchange(['revert', { of: removal.operations[0].id }]));
    expect((await list()).json().comments).toMatchObject([{ body: 'Slate', authorId: ann.id }]);

    expect([outcomeOf(await bob.request('DELETE', path)), outcomeOf(await ann.request('DELETE', path))]).toEqual([
      '403 forbidden',
      '200',
    ]);
    expect(JSON.stringify(await team.pull())).not.toContain('Slate');
  });
});
