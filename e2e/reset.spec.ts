import { newAddress } from './support/accounts';
import { addCalendars, calendar, event, icsFile } from './support/calendars';
import { button, createFirstProject, createTask, goTo } from './support/forms';
import { oneProject, openPlanner } from './support/planner';
import { seed } from './support/seed';
import { signIn } from './support/signed-in';
import { expect, test } from './support/test';

const theme = (page) => page.evaluate(() => getComputedStyle(document.documentElement).backgroundColor);
const DARK = 'rgb(20, 22, 27)';

test('11: a reset erases plans, calendars, the plan and settings, and shows the tour', async ({ page }) => {
  await openPlanner(page, oneProject({ title: 'A', start: '2027-06-01', end: '2027-06-03' }));
  await goTo(page, 'My Page');
  await page.getByRole('button', { name: 'Theme' }).click();
  await page.getByRole('option', { name: 'Dark' }).click();
  await expect.poll(() => theme(page)).toBe(DARK);

  // The theme is there before the app's script is.
  const bare = await page.context().newPage();
  await bare.route('**/_expo/**', (route) => route.abort());
  await bare.goto('/');
  expect(await theme(bare)).toBe(DARK);
  await bare.close();

  await page.getByRole('button', { name: 'Calendar access' }).click();
  await addCalendars(page, icsFile('home.ics', calendar(event('1', 'Dentist', 'DTSTART;VALUE=DATE:20270602'))));
  await expect(page.getByText('Home', { exact: true })).toBeVisible();
  await button(page, 'Back').click();

  await button(page, 'Reset app').click();
  await expect(page.getByRole('dialog')).toContainText('1 project is only on this device.');
  await expect(page.getByRole('dialog')).toContainText('1 calendar file is removed.');
  await button(page, 'Erase and reset').click();

  await expect(page.getByText('Step 1 of 6')).toBeVisible();
  await button(page, 'Skip').click();
  await expect(button(page, 'Create your first project')).toBeVisible();
  expect(await theme(page)).not.toBe(DARK);
  await goTo(page, 'My Page');
  await expect(page.getByText('1 project and 2 tasks')).toBeVisible();
  await page.getByRole('button', { name: 'Calendar access' }).click();
  await expect(page.getByRole('button', { name: /^Add/ })).toBeVisible();
  await expect(page.getByText('Home', { exact: true })).toHaveCount(0);
});

test('a reset right after the start still takes the last run’s badge off @desktop', async ({ page }) => {
  let badge = 3;
  await page.exposeFunction('showBadge', (count) => (badge = count));
  await page.addInitScript(() => (navigator.setAppBadge = (count) => window.showBadge(count)));
  let release;
  const held = new Promise((resolve) => (release = resolve));
  await page.route('**/parts-*.js', (route) => held.then(() => route.continue()));
  await seed(page, {});
  await page.goto('/my-page', { waitUntil: 'commit' });
  await button(page, 'Reset app').click();
  await button(page, 'Erase and reset').click();
  expect(badge).toBe(3);

  const restarted = page.waitForEvent('framenavigated').then(() => badge);
  release();
  expect(await restarted).toBe(0);
});

test('a reset reaches every tab, and a reply that comes after it writes nothing @desktop', async ({
  page,
  context,
}) => {
  const { headers } = await signIn(page, newAddress('Ada'));
  await page.goto('/');
  await createFirstProject(page, 'Launch');
  const other = await context.newPage();
  await other.goto('/');
  await expect(other.getByText('Launch')).toBeVisible();
  const observer = await context.newPage();
  await observer.goto('/health');
  const stored = () =>
    observer.evaluate(async () => [
      ...(await indexedDB.databases()).map(({ name }) => name),
      ...Object.keys(localStorage),
    ]);

  let reachable = false;
  await context.route('**/sync', (route) => (reachable ? route.fallback() : route.abort()));
  // A tab behind another draws once a second, and each click waits for two frames.
  await page.bringToFront();
  await createTask(page, 'Unsent');
  await goTo(page, 'My Page');
  await button(page, 'Reset app').click();
  await expect(page.getByRole('dialog')).toContainText('1 edit has not reached the server.');
  reachable = true;
  await button(page, 'Sync first').click();
  await expect(page.getByRole('dialog')).toContainText('Everything is synced.');

  // The other tab's requests are answered by the server, and the answers kept back. So is each tab's restart.
  const [replies, restarts] = [[], []];
  await other.route(/\/(sync|entitlements)$/, async (route) => {
    const response = await route.fetch();
    replies.push(() => route.fulfill({ response }).catch(() => {}));
  });
  await other.bringToFront();
  await createTask(other, 'Late');
  await page.bringToFront();
  await expect.poll(() => replies.length).toBeGreaterThan(0);
  await context.route(
    (url) => url.pathname === '/',
    (route) => void restarts.push(route),
  );

  await button(page, 'Erase and reset').click({ noWaitAfter: true });
  await expect.poll(() => restarts.length).toBe(2);
  await Promise.all(replies.map((release) => release()));
  expect((await page.request.get('/me', { headers })).status()).toBe(401);
  expect(await stored()).toEqual([]);

  for (const route of restarts) await route.continue();
  for (const tab of [page, other]) await expect(tab.getByText('Step 1 of 6')).toBeVisible();
  expect((await stored()).filter((name) => /plans-(?!local)/.test(name))).toEqual([]);
});
