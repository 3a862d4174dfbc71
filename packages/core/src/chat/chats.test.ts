// What a device does by itself. With the real server, chats are tested in its simulation.
import { expect, it } from 'vitest';
import { StorageError } from '../sync/key-value';
import formatOne from '../testing/chat-format-1.json';
import { memoryDevice } from '../testing/memory-store';
import { Chats } from './chats';

const [ME, SITE] = ['00000000-0000-7000-8000-000000000001', '00000000-0000-7000-8000-000000000004'];
const newId = () => crypto.randomUUID();

async function openTab(device) {
  const chats = new Chats({ store: device.open(), userId: ME, now: () => 4, newId });
  await chats.open(SITE);
  return chats;
}
const stored = () => memoryDevice(new Map(Object.entries(formatOne)));
const shown = (chats) => chats.thread(SITE).messages.map(({ body, state }) => `${body}: ${state}`);
const send = (chats, body) => chats.act(SITE, [{ name: 'send', args: { id: newId(), body, attachments: [] } }]);

// The file is as format 1 wrote it. Never write it anew.
it('opens a store of format 1 whole, with its unsent messages', async () => {
  const chats = await openTab(stored());
  expect(chats.list).toMatchObject([{ name: 'Site', unread: 1, failed: 1 }]);
  expect(shown(chats)).toEqual(['Confirmed: sent', 'Refused: failed', 'Waiting: sending']);
});

it('retries a failed message as the same message, behind those that wait', async () => {
  const chats = await openTab(stored());
  const { id } = chats.thread(SITE).messages[1];
  await chats.retry(SITE, id);
  await chats.retry(SITE, id);
  expect(shown(chats)).toEqual(['Confirmed: sent', 'Waiting: sending', 'Refused: sending']);
  expect(chats.thread(SITE).messages[2].id).toBe(id);
});

it('keeps both of what two tabs send at once', async () => {
  const device = stored();
  const tabs = [await openTab(device), await openTab(device)];
  await Promise.all(tabs.map((tab, index) => send(tab, `Tab ${index}`)));
  expect(shown(await openTab(device)).slice(3)).toEqual(['Tab 0: sending', 'Tab 1: sending']);
});

it('shows no message that it could not store, and says why', async () => {
  const device = stored();
  const chats = await openTab(device);
  device.failure = new StorageError('full');
  expect([await send(chats, 'Lost'), await send(chats, ' ')]).toMatchObject(['full', { problem: 'required' }]);
  expect(chats.unsent).toBe(2);
});

it('does not touch a store of a newer format', async () => {
  const device = memoryDevice(new Map([['chat/head', '{"format":2}']]));
  const chats = await openTab(device);
  const args = { projectId: newId(), kind: 'group', name: '', memberIds: [] };
  expect([await chats.act(SITE, [{ name: 'create', args }]), device.entries.size]).toEqual(['newer', 1]);
});
