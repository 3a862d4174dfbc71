import { Platform } from 'react-native';
import { device } from './support/device';
import { SERVER_URL, withRealServer } from './support/server';

const server = withRealServer();
const PROJECT = '/projects/0b6f0c1e-7a52-4f0e-9d55-3c1b6a1f2e10';

/** Olive, at another device, makes a project and a link to it. Resolves to the link's secret. */
async function linkFromOlive() {
  const { send } = await server.signIn('olive@example.com', 'starter');
  await send('PUT', PROJECT, { name: 'Kitchen' });
  return (await send('POST', `${PROJECT}/invites`, {})).url.split('#')[1];
}

test("a link in the app's scheme leads through its server and sign-in to the inbox, and on to the project", async () => {
  let openUrl;
  const { act, until, see, press, type, getPathname } = await server.launchApp({
    prepare() {
      jest.spyOn(require('expo-linking'), 'addEventListener').mockImplementation((_, listener) => {
        openUrl = listener;
        return { remove() {} };
      });
    },
  });

  // Only the link lets Gus in.
  await server.restart({ SIGNUP: '@example.com' });
  const secret = await linkFromOlive();
  await act(async () => openUrl({ url: `teamgantt://invite?server=${encodeURIComponent(SERVER_URL)}#${secret}` }));
  await press('Use this server');
  await see('You are invited to a project');
  await press('Sign in');
  await type('Email', 'gus@example.net');
  await press('Send code');
  await see('Enter your code');
  await type('Code', await server.codeFor('gus@example.net'));
  await see('What should your team call you?');
  await press('Close');

  await see('From olive · olive@example.com');
  expect(getPathname()).toBe('/invites');
  await press('Accept the invite to Kitchen');
  await until(() => expect(getPathname()).toBe('/'));
  const { replica } = require('@/data/replica');
  expect(replica.state.projects().map(({ name }) => name)).toEqual(['Kitchen']);

  // With a project of his own, Gus makes a link in turn.
  const share = jest.spyOn(require('react-native').Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const id = require('@/data/replica').newId();
  await act(async () => {
    await require('@/data/mutate').mutate('createProject', {
      id,
      name: 'Hall',
      color: 'blue',
      holidayRegion: null,
      sortIndex: 'a5',
    });
    require('@/data/members').showMembers(id);
  });
  await press('Create link');
  await press('Unlock Starter Pack');
  await press('Copy link');
  await press('Share');
  expect(device.clipboard).toMatch(/^https:\/\/plan\.example\.com\/invite#[\w-]{32}$/);
  expect(share).toHaveBeenCalledWith({ [Platform.OS === 'ios' ? 'url' : 'message']: device.clipboard });
});
