import { randomUUID } from 'node:crypto';
import { launchApp } from './support/launch';
import { SERVER_URL, withRealServer } from './support/server';

const server = withRealServer();

async function account(email) {
  const headers = { 'content-type': 'application/json' };
  async function send(method, path, body) {
    const reply = await fetch(SERVER_URL + path, { method, headers, body: JSON.stringify(body) });
    expect(reply.ok).toBe(true);
    return JSON.parse(await reply.text());
  }
  await send('POST', '/auth/code', { email });
  const { token, user } = await send('POST', '/auth/verify', { email, code: await server.codeFor(email) });
  headers.authorization = `Bearer ${token}`;
  await send('POST', '/entitlements/purchase', { product: 'pro' });
  return { send, session: { serverUrl: SERVER_URL, token, userId: user.id, email, displayName: user.displayName } };
}

test('a message written offline outlasts a restart and arrives once', async () => {
  const [projectId, conversationId] = [randomUUID(), randomUUID()];
  let olive;
  let app = await launchApp({
    url: '/chats',
    async prepare() {
      server.plugIn();
      const { Dimensions } = require('react-native');
      Dimensions.set({ window: { ...Dimensions.get('window'), width: 390, height: 844 } });
      olive = await account('olive@example.com');
      const gus = await account('gus@example.com');
      await olive.send('PUT', `/projects/${projectId}`, { name: 'Kitchen' });
      await olive.send('POST', `/projects/${projectId}/invites`, { email: 'gus@example.com' });
      await gus.send('POST', `/projects/${projectId}/accept`, {});
      const operations = [
        ['create', { projectId, kind: 'group', name: 'Site', memberIds: [gus.session.userId] }],
        ['send', { id: randomUUID(), body: 'Tiles?', attachments: [] }],
      ].map(([name, args]) => ({ id: randomUUID(), conversationId, name, args }));
      await olive.send('POST', '/conversations/sync', { known: {}, operations });
      require('@/data/tour').finishTour();
      await require('@/data/session').startSession(gus.session);
    },
  });
  const find = (get) => server.until(app, () => get(app.screen));
  async function fire(get, ...event) {
    const element = await find(get);
    await app.act(async () => void app.fireEvent(element, ...event));
  }

  await fire((screen) => screen.getByRole('button', { name: /^Site, Kitchen, 1 unread/ }), 'press');
  await find((screen) => screen.getByText('Tiles?'));
  expect(app.getPathname()).toBe('/chat');
  await find((screen) => screen.getByLabelText('Write a message'));
  server.reachable = false;
  await fire((screen) => screen.getByLabelText('Write a message'), 'changeText', 'Friday');
  await fire((screen) => screen.getByRole('button', { name: 'Send' }), 'press');
  await find((screen) => screen.getByLabelText('Sending'));

  server.reachable = true;
  app = await launchApp({ url: `/chat?id=${conversationId}`, prepare: async () => server.plugIn() });
  await find((screen) => screen.getByLabelText('Sent'));
  const { messages } = await olive.send('GET', `/conversations/${conversationId}/messages`);
  expect(messages.map(({ body }) => body)).toEqual(['Tiles?', 'Friday']);
});
