import { randomUUID } from 'node:crypto';
import { field } from './support/forms';
import { seed } from './support/seed';
import { test } from './support/team';
import { expect } from './support/test';

/** No test can see or press the system's notifications, so each page keeps its own in `shown`, as it does its badge. */
const standInForSystem = (context) =>
  context.addInitScript(() => {
    window.shown = [];
    window.Notification = class extends EventTarget {
      static get permission() {
        return localStorage.permission ?? 'default';
      }
      static requestPermission = async () => (localStorage.permission = 'granted');
      constructor(title, { body }) {
        super();
        this.text = `${title} | ${body}`;
        window.shown.push(this);
      }
      close() {}
    };
    navigator.setAppBadge = async (count) => void (window.badge = count);
  });

const shownIn = async (...pages) =>
  (await Promise.all(pages.map((page) => page.evaluate(() => window.shown.map(({ text }) => text))))).flat();
const pressLast = (page) => page.evaluate(() => window.shown.at(-1).dispatchEvent(new Event('click')));
const registered = (page) =>
  page.waitForResponse((reply) => reply.url().endsWith('/me/notifications') && reply.request().postDataJSON().kinds[0]);

test('team news shows once across tabs, opens its task, and spares the thread in view @desktop', async ({
  team,
  page,
  context,
}) => {
  const { people, taskId } = await team({ Ada: 'pro', Ben: 'pro' });
  const [ada, ben] = people;
  const comment = (body) => ben.call('PUT', `~/comments/${randomUUID()}`, { taskId, body });
  await standInForSystem(context);
  await Promise.all([page.waitForResponse('**/me/notifications'), page.goto('/')]);

  // The question comes after a look at a thread, and not at the start.
  await ada.press(ada.bar('Roof'));
  await page.getByRole('radio', { name: 'Comments' }).click();
  await expect(ada.button('Turn on')).toHaveCount(0);
  await ada.button('Close').click();
  await Promise.all([registered(page), ada.button('Turn on').click()]);
  await ada.button('My Page').click();

  await comment('<b>Slate</b>?');
  await expect.poll(() => shownIn(page)).toEqual(['Roof | ben: <b>Slate</b>?']);
  await pressLast(page);
  await expect(page.getByRole('log', { name: 'Comments' })).toContainText('<b>Slate</b>?');

  const second = await context.newPage();
  await Promise.all([registered(second), second.goto('/my-page')]);
  const taken = [page, second].map((tab) => tab.waitForResponse('**/notifications/take'));
  await comment('Or tin');
  await Promise.all(taken);
  await ada.button('Close').click();
  await comment('Decided');
  await expect.poll(async () => (await shownIn(page, second)).slice(1)).toEqual(['Roof | ben: Decided']);
});

test('the icon counts what is due, and a reminder comes at its hour @desktop', async ({ page, context }) => {
  await standInForSystem(context);
  await page.clock.install({ time: new Date('2027-06-02T08:00:00-04:00') });
  const tasks = ['Tile', 'Wire'].map((title) => ({ title, start: '2027-06-02' }));
  await seed(page, { projects: [{ name: 'House', tasks: [...tasks, { title: 'Paint', start: '2027-06-03' }] }] });
  await page.goto('/my-page');
  await page.getByRole('button', { name: 'Notifications' }).click();
  await page.getByRole('button', { name: 'Turn on notifications' }).click();
  await expect(page.getByRole('switch', { name: 'Tasks due' })).toBeChecked();
  await page.keyboard.press('Escape');
  await page.clock.runFor(2000);
  await expect.poll(() => page.evaluate(() => window.badge)).toBe(2);

  await page.clock.fastForward('01:00:00');
  await expect.poll(() => shownIn(page)).toEqual(['2 tasks due today | Tile\nWire']);
  await pressLast(page);
  await page.getByRole('dialog', { name: '2 tasks due today' }).getByRole('button', { name: /^Wire/ }).click();
  await expect(field(page, 'Title')).toHaveValue('Wire');

  await page.clock.fastForward('15:00:00');
  await expect.poll(() => page.evaluate(() => window.badge)).toBe(1);
});
