import { expect, test } from 'vitest';
import { CHAT_ARGS, isDirectChatId } from '../../chat/operations';
import { nextId } from '../../testing/projects';
import { chatRestore } from './chat-restore';

const [ANN, BOB, projectId] = [nextId(), nextId(), nextId()];
const message = (authorId, body, createdAt, attachments = []) => ({
  id: nextId(),
  authorId,
  body,
  createdAt,
  attachments,
});
const [kept, lost] = ['kept', 'lost'].map((name) => ({ id: nextId(), name, mime: 'text/plain', bytes: 1 }));
const direct = {
  id: nextId(),
  kind: 'direct',
  name: '',
  memberIds: [ANN, BOB],
  messages: [
    message(BOB, 'Hi', 1),
    message(BOB, 'Hi', 1),
    message(ANN, 'See', 2, [kept, lost]),
    message(ANN, '', 3, [lost]),
  ],
};

function restore(held, { chats = [direct], refusedIds = [] } = {}) {
  const restorer = { userId: ANN, email: '' };
  const plan = { id: projectId, fields: { name: 'House' }, names: { [ANN]: 'Ann', [BOB]: 'Bob' }, chats };
  const backup = { maker: restorer, hasFile: (_, id) => id !== lost.id };
  const whole = held.map((chat) => ({ deletedIds: [], ...chat }));
  return chatRestore({ backup, plan, projectId, restorer }, whole, new Set(refusedIds), (name) => `${name} (restored)`);
}

/** The conversation as the server would hold it after the actions. */
const carriedOut = ({ conversationId, actions: [create, ...sends] }) => ({
  ...create.args,
  id: conversationId,
  memberIds: [ANN],
  messages: sends.map(({ args }) => ({ ...args, authorId: ANN, createdAt: 99 })),
});

test('messages return as marked copies in a group of the restorer alone, with the files that the backup has', () => {
  const [chat] = restore([]);
  expect(chat.actions).toMatchObject([
    { name: 'create', args: { projectId, kind: 'group', name: 'Bob (restored)', memberIds: [] } },
    { name: 'send', args: { body: 'Hi', copiedFrom: { name: 'Bob', at: 1 } } },
    { name: 'send', args: { body: 'Hi', copiedFrom: { name: 'Bob', at: 1 } } },
    { name: 'send', args: { body: 'See', copiedFrom: { name: 'Ann', at: 2 }, attachments: [{ name: 'kept' }] } },
  ]);
  for (const { name, args } of chat.actions) expect(CHAT_ARGS[name].parse(args)).toEqual(args);
  expect(chat.files).toEqual([{ savedId: kept.id, file: chat.actions[3].args.attachments[0] }]);
  expect([chat.files[0].file.id === kept.id, isDirectChatId(chat.conversationId)]).toEqual([false, false]);
});

test('what the server has, as itself or as a copy, does not return', () => {
  const copy = carriedOut(restore([])[0]);
  expect([restore([direct]), restore([copy]), restore([direct], { chats: [copy] })]).toEqual([[], [], []]);
  const [{ actions }] = restore([{ ...direct, messages: direct.messages.slice(1) }]);
  expect(actions.slice(1)).toMatchObject([{ args: { body: 'Hi' } }]);
});

test('a deleted copy returns to its group, unless someone has been let in or the restorer has left', () => {
  const {
    messages: [deleted, ...rest],
    ...group
  } = carriedOut(restore([])[0]);
  const copy = { ...group, messages: rest, deletedIds: [deleted.id] };
  const [again] = restore([copy]);
  expect(again).toMatchObject({ conversationId: copy.id, actions: [{ name: 'send' }] });
  expect(again.actions[0].args.id).not.toBe(deleted.id);

  for (const [elsewhere] of [restore([{ ...copy, memberIds: [ANN, BOB] }]), restore([], { refusedIds: [copy.id] })]) {
    expect(elsewhere.conversationId).not.toBe(copy.id);
    expect(elsewhere.actions[0]).toMatchObject({ name: 'create', args: { memberIds: [] } });
  }
});

test('a long name keeps its mark, and a copy of a copy gets no second one', () => {
  const [long] = restore([], { chats: [{ ...direct, name: '😀'.repeat(80) }] });
  expect(CHAT_ARGS.create.parse(long.actions[0].args).name).toMatch(/😀 \(restored\)$/u);
  const [second] = restore([], { chats: [carriedOut(restore([])[0])] });
  expect(second.actions.slice(0, 2)).toMatchObject([
    { args: { name: 'Bob (restored)' } },
    { args: { copiedFrom: { name: 'Bob' } } },
  ]);
});
