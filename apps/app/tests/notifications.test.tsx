import { Platform } from 'react-native';
import { receivePush, system, tapNotification } from './support/notifications';
import { withRealServer } from './support/server';

const server = withRealServer();
const PUSH_TOKEN = 'ExponentPushToken[phone]';
const CHAT = { to: 'chat', conversationId: '0b6f0c1e-7a52-4f0e-9d55-3c1b6a1f2e10' };

/** Signs the phone in, as a build with an Expo project that can reach a stand-in for Expo's token service. */
async function prepare() {
  const reachServer = globalThis.fetch;
  globalThis.fetch = async (url, options) =>
    url.endsWith('/push/getExpoPushToken')
      ? { ok: true, json: async () => ({ data: { expoPushToken: PUSH_TOKEN } }) }
      : reachServer(url, options);
  jest.replaceProperty(require('expo-constants'), 'default', { easConfig: { projectId: 'project' } });
  require('react-native').AppState.currentState = 'active';

  const { session } = await server.signIn('ann@example.com');
  const { sessionLoaded, startSession } = require('@/data/session');
  await sessionLoaded;
  await startSession(session);
}

test('a tap starts the app on its screen, pushes spare the thread in view, and they end with the session', async () => {
  await server.restart({ PUSH: 'expo' });
  system.permission = 'granted';
  tapNotification({ to: 'invites' }, false);
  const app = await server.launchApp({ prepare });
  const { until } = app;
  const settings = () => server.requests.filter(({ url }) => url.endsWith('/me/notifications'));

  await until(() => expect(app.getPathname()).toBe('/invites'));
  await until(() =>
    expect(JSON.parse(settings().at(-1).body)).toMatchObject({ language: 'en', pushToken: PUSH_TOKEN }),
  );
  expect(system.lastTap).toBeNull();
  expect(system.channels.get('message')).toBe(Platform.OS === 'android' ? 'Chat messages' : undefined);

  await receivePush('first', { data: CHAT });
  expect([...system.presented.keys()]).toEqual(['first']);
  await app.act(async () => tapNotification(CHAT));
  await until(() => expect(app.getPathname()).toBe('/chats'));
  await app.act(async () => require('@/data/thread-in-view').useThreadInView.setState(CHAT, true));
  await receivePush('second', { data: CHAT });
  await until(() => expect(system.presented.size).toBe(0));

  require('react-native').AppState.currentState = 'background';
  await require('@/data/notifications/share').notifyOfShare({ offerId: '1', senderName: null, title: 'Roof' });
  expect(system.presented.get('share-1').request.content.body).toBe('A nearby device wants to share “Roof”');

  server.reachable = false;
  await app.act(async () => {
    await require('@/data/session').endSession();
    await require('@/data/device-data').runAccountJobs('ann');
  });
  await until(() => expect([system.isRegistered, system.presented.size]).toEqual([false, 0]));
});
