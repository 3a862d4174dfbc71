import { randomUUID } from 'node:crypto';
import { withRealServer } from './support/server';

const server = withRealServer();

test('a message written offline outlasts a restart and arrives once', async () => {
  const [projectId, conversationId] = [randomUUID(), randomUUID()];
  const olive = await server.signIn('olive@example.com', 'pro');
  const gus = await server.signIn('gus@example.com', 'pro');
  await olive.send('PUT', `/projects/${projectId}`, { name: 'Kitchen' });
  await olive.send('POST', `/projects/${projectId}/invites`, { email: 'gus@example.com' });
  await gus.send('POST', `/projects/${projectId}/accept`, {});
  const operations = [
    ['create', { projectId, kind: 'group', name: 'Site', memberIds: [gus.user.id] }],
    ['send', { id: randomUUID(), body: 'Tiles? example.com/tiles', attachments: [] }],
  ].map(([name, args]) => ({ id: randomUUID(), conversationId, name, args }));
  await olive.send('POST', '/conversations/sync', { known: {}, operations });

  let app = await server.launchApp({
    url: '/chats',
    async prepare() {
      const { Dimensions } = require('react-native');
      Dimensions.set({ window: { ...Dimensions.get('window'), width: 390, height: 844 } });
      await require('@/data/session').startSession(gus.session);
    },
  });
  await app.press(/^Site, Kitchen, 1 unread/);
  await app.see(/^Tiles\?/);
  expect(app.getPathname()).toBe('/chat');

  const openURL = jest.spyOn(require('react-native').Linking, 'openURL').mockResolvedValue(true);
  await app.press('example.com/tiles', 'link');
  expect(openURL).toHaveBeenCalledWith('https://example.com/tiles');

  await app.type('Write a message', 'Friday');
  server.reachable = false;
  await app.press('Send');
  await app.until(() => app.screen.getByLabelText('Sending'));

  server.reachable = true;
  app = await server.launchApp({ url: `/chat?id=${conversationId}` });
  await app.until(() => app.screen.getByLabelText('Sent'));
  const { messages } = await olive.send('GET', `/conversations/${conversationId}/messages`);
  expect(messages.map(({ body }) => body)).toEqual(['Tiles? example.com/tiles', 'Friday']);
});
