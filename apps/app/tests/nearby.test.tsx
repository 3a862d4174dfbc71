import { randomBytes } from 'node:crypto';
import net from 'node:net';
import { receiverRecord } from '@team-gantt/core/nearby/peers';
import { receiveOffers } from '@team-gantt/core/nearby/receive';
import { sendOffer } from '@team-gantt/core/nearby/send';
import { Platform } from 'react-native';
import { expo } from '../app.json';
import { device } from './support/device';
import { launchApp } from './support/launch';
import { plugInLocalNetwork } from './support/local-network';
import { JUNE_2, openPlanner } from './support/planner';

const OTHER_PHONE = { net, randomBytes, after: () => () => {} };
const TASK = { title: 'Roof', description: '', startDate: 20_972, endDate: 20_974, progress: 0 };
const OFFER = { id: '01900000-0000-7000-8000-000000000001', senderName: null, task: TASK };

const shown = (code) => `${code.slice(0, 3)} ${code.slice(3)}`;

test('without an account or a plan, Nearby asks for access, is visible only in front, and takes a task', async () => {
  let network;
  const app = await launchApp({
    url: '/my-page',
    async prepare() {
      network = Object.assign(plugInLocalNetwork(), { allowed: false });
    },
  });
  const { until, press, see, moveTo } = app;
  const { Linking } = require('react-native');

  await press(/^Nearby/);
  await until(() => expect(network.attempts).toBe(1));
  await app.wait(10_000);
  await see(Platform.OS === 'ios' ? 'Allow access to the local network' : 'The local network cannot be used');
  if (Platform.OS === 'ios') await press('Open Settings');
  expect(Linking.openSettings).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
  await moveTo('background');
  network.allowed = true;
  await moveTo('active');
  await see(/^Visible as /);
  await moveTo('background');
  expect(network.published.size).toBe(0);
  await moveTo('active');
  await see(/^Visible as /);
  const [service] = network.published.values();
  expect([service.type]).toEqual(expo.ios.infoPlist.NSBonjourServices);

  let sending;
  async function offer() {
    sendOffer(OTHER_PHONE, service, OFFER, (state) => (sending = state));
    await see('Compare the codes');
    await see(shown(sending.code));
    sending.confirm();
    await see(/^A nearby device wants to share .Roof.$/);
  }
  await offer();
  await press('Decline');
  await until(() => expect(sending.ending).toBe('declined'));
  await offer();
  await press('Accept');
  await until(() => expect([sending.ending, app.getPathname()]).toEqual(['accepted', '/']));
  expect(network.published.size).toBe(0);
  const { state } = require('@/data/replica').replica;
  expect(state.projects()).toMatchObject([{ name: 'Received', received: true }]);
  expect(state.task(state.projects()[0].id, OFFER.id)).toMatchObject(TASK);
});

test('a task goes from Task Detail to a nearby device, and as a link that starts the app', async () => {
  const app = await openPlanner({ tasks: [{ title: 'Roof', start: '2027-06-03', end: '2027-06-05' }], tier: 'free' });
  const network = plugInLocalNetwork();
  const { until, press, see } = app;
  let receiving;
  let receiver;
  const port = await new Promise((onPort) => {
    receiver = receiveOffers(OTHER_PHONE, '127.0.0.1', { onPort, onState: (state) => (receiving = state) });
  });

  await app.finger.press('Roof');
  await app.finger.release();
  await press('Share');
  await press('Unlock Starter Pack');
  await until(() => expect(network.scanning).toBe(true));
  await app.act(async () => network.announce({ name: '4f2a-', port, txt: receiverRecord('Zoë') }));
  await press('Zoë · 4F2A');
  await until(() => app.screen.getByText(shown(receiving.code)));
  expect(receiving.step).toBe('comparing');
  await press('Send');
  await until(() => expect(receiving.offer).toMatchObject({ senderName: null, task: TASK }));
  receiving.accept();
  await see('Accepted');
  receiver.close();
  expect([network.scanning, network.published.size]).toEqual([false, 0]);

  await app.press('Code, link or file', 'radio');
  await press('Copy link');
  expect(device.clipboard).toMatch(/^teamgantt:\/\/nearby#[\w-]+$/);

  let untouched;
  const cold = await launchApp({
    url: null,
    now: JUNE_2 + 60_000,
    async prepare() {
      untouched = plugInLocalNetwork();
      jest.spyOn(require('expo-linking'), 'getLinkingURL').mockReturnValue(device.clipboard);
      require('react-native').Linking.getInitialURL.mockResolvedValue(device.clipboard);
    },
  });
  await cold.see(/wants to share .Roof.$/);
  expect(untouched.published.size).toBe(0);
});
