import { device } from './support/device';
import { launchApp } from './support/launch';

const SERVER = 'https://plan.example.com';
const SECRET = 'Zm9v-YmFy_MDEyMzQ1Njc4OWFiY2RlZg';
const KITCHEN = {
  projectId: 'kitchen',
  projectName: 'Kitchen',
  inviter: { name: 'Olive', email: 'olive@example.com' },
};

/** Answers the invite routes as core/api/invites.ts describes them. The browser tests use the real server. */
function serveInvites() {
  const server = { invites: [], calls: [] };
  globalThis.fetch = async (url, { method, body }) => {
    const call = `${method} ${url.replace(SERVER, '')}`;
    if (method === 'POST' && !call.endsWith('/sync')) server.calls.push([call, JSON.parse(body)]);
    const reply = (json) => ({ ok: true, status: 200, text: async () => JSON.stringify(json) });
    if (call === 'GET /me/invites') return reply({ invites: server.invites });
    if (call === 'POST /me/invites') server.invites = [KITCHEN];
    else if (call === 'POST /projects/kitchen/decline') server.invites = [];
    else throw new TypeError('Network request failed');
    return reply({ projectId: 'kitchen', status: 'invited' });
  };
  return server;
}

test("a link in the app's scheme goes only to its own server, and its invite can be declined", async () => {
  const server = serveInvites();
  device.online = false;
  let openUrl;
  const { screen, fireEvent, act, getPathname } = await launchApp({
    async prepare() {
      jest.spyOn(require('expo-linking'), 'addEventListener').mockImplementation((_, listener) => {
        openUrl = (url) => act(async () => listener({ url }));
        return { remove() {} };
      });
    },
  });
  const press = async (name) => {
    const control = await screen.findByRole('button', { name });
    await act(async () => void fireEvent.press(control));
  };
  await press('Skip');
  const session = { serverUrl: SERVER, userId: 'gus', email: 'gus@example.com', displayName: 'Gus', token: 'token' };
  await act(() => require('@/data/session').startSession(session));

  await openUrl(`teamgantt://invite?server=${encodeURIComponent('https://other.example.com')}#${SECRET}`);
  await screen.findByText('This invite is on another server');
  expect(server.calls).toEqual([]);
  await press('Back');

  await openUrl(`teamgantt://invite?server=${encodeURIComponent(SERVER)}#${SECRET}`);
  await screen.findByText('From Olive · olive@example.com');
  expect(getPathname()).toBe('/invites');
  await press('Decline the invite to Kitchen');
  await screen.findByText('No invites');
  expect(server.calls).toEqual([
    ['POST /me/invites', { secret: SECRET }],
    ['POST /projects/kitchen/decline', {}],
  ]);
});
