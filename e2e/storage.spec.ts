import { centreOf, oneProject, openPlanner, plannerOn } from './support/planner';
import { expect, test } from './support/test';

const PLAN = oneProject({ title: 'A', start: '2027-06-01', end: '2027-06-03' });

test('two tabs see each other’s edits @desktop', async ({ page, context }) => {
  const first = await openPlanner(page, PLAN);
  const other = await context.newPage();
  await other.goto('/');
  const second = plannerOn(other);
  await second.press(second.button('Add a task to Plan'));
  await other.keyboard.type('From the second\n\n');
  await expect.poll(first.titles).toEqual(['A', 'From the second']);

  await page.bringToFront();
  await (await first.hand()).drag(await centreOf(first.bar('A')), first.dayWidth);
  await second.expectDates('A', 'Jun 2', 'Jun 4');
});

test('a full store is reported until the edit has been saved @desktop', async ({ page }) => {
  const planner = await openPlanner(page, PLAN);
  await page.evaluate(() => {
    const { put } = Object.getOwnPropertyDescriptors(IDBObjectStore.prototype);
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('', 'QuotaExceededError');
    };
    addEventListener('room', () => Object.defineProperty(IDBObjectStore.prototype, 'put', put));
  });
  await (await planner.hand()).drag(await centreOf(planner.bar('A')), planner.dayWidth);
  await expect(page.getByRole('alert')).toContainText('1 edit is not saved. This device’s storage is full.');
  expect(await planner.writes()).toBe(1);

  await page.evaluate(() => dispatchEvent(new Event('room')));
  await planner.button('Try again').click();
  await expect(page.getByRole('alert')).toHaveCount(0);
  await page.reload();
  await planner.expectDates('A', 'Jun 2', 'Jun 4');
});

test('a store that cannot be opened is reported, not shown as empty @desktop', async ({ page }) => {
  await openPlanner(page, PLAN);
  await page.addInitScript(() => {
    indexedDB.open = () => {
      throw new DOMException('', 'UnknownError');
    };
  });
  await page.reload();
  await expect(page.getByRole('alert')).toContainText('Your plans could not be read');
  await expect(page.getByText('Create your first project')).toHaveCount(0);
  await expect(page.getByText('Step 1 of 6')).toHaveCount(0);
});

test('a part of the app that cannot be fetched says so, and loses nothing @desktop', async ({ page }) => {
  await page.route('**/TaskPanel-*', (route) => route.abort());
  const planner = await openPlanner(page, PLAN);
  await planner.press(planner.bar('A'));
  await expect(page.getByText('This screen could not be shown')).toBeVisible();
  await page.unroute('**/TaskPanel-*');
  await planner.button('Try again').click();
  await planner.press(planner.bar('A'));
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('A');
});
