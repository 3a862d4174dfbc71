import { existsSync } from 'node:fs';
import { addCalendars } from './support/calendars';
import { chooseFiles } from './support/forms';
import { centreOf, oneProject, openPlanner, plannerOn } from './support/planner';
import { expect, test } from './support/test';

const ROOF = { title: 'Roof', start: '2027-06-03', end: '2027-06-05' };

test('1: a fresh install shows the tour, and then the empty state', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByText('Step 1 of 6')).toBeVisible();
  await page.getByRole('button', { name: 'Skip' }).click();
  await expect(page.getByText('Step 1 of 6')).toBeHidden();
  await expect(page.getByRole('button', { name: 'Create your first project' })).toBeVisible();
});

test('2: a third task on the free plan opens the Paywall and is not created', async ({ page }) => {
  const planner = await openPlanner(page, { ...oneProject(ROOF, { title: 'Walls' }), tier: 'free' });
  await planner.choose('Add', 'New task');
  await expect(page.getByRole('dialog', { name: 'Upgrade' })).toBeVisible();
  await planner.button('Close').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  expect(await planner.titles()).toEqual(['Roof', 'Walls']);
  expect(await planner.writes()).toBe(1);
});

test('3: dragging a bar two days moves its task, for good', async ({ page }) => {
  const planner = await openPlanner(page, oneProject(ROOF));
  await (await planner.hand()).drag(await centreOf(planner.bar('Roof')), 2 * planner.dayWidth);
  await planner.expectDates('Roof', 'Jun 5', 'Jun 7');
  // Until it is stored, the page would ask before a reload.
  await expect.poll(planner.writes).toBe(2);
  await page.reload();
  await planner.expectDates('Roof', 'Jun 5', 'Jun 7');
});

test('4: a dependency loop is rejected', async ({ page }) => {
  const planner = await openPlanner(page, oneProject({ title: 'A', after: ['B'] }, { title: 'B' }));
  await planner.press(planner.bar('B'));
  await planner.button('Add a dependency').click();
  await page.getByRole('option', { name: /^A\b/ }).click();
  await expect(page.getByText('This would create a loop')).toBeVisible();
  await planner.button('Save').click();
  expect(await planner.writes()).toBe(1);
});

test('5: a task that ended yesterday is red and says that it is overdue', async ({ page }) => {
  const planner = await openPlanner(
    page,
    oneProject({ title: 'Late', start: '2027-05-31', end: '2027-06-01', progress: 50 }),
  );
  await expect(planner.bar('Late')).toHaveCSS('border-top-color', 'rgb(196, 38, 27)');
  await expect(page.getByText('1 day overdue')).toBeInViewport();
});

test('6: without a calendar there is a banner and no event, and tasks still show', async ({ page }) => {
  const planner = await openPlanner(page, oneProject(ROOF));
  await expect(page.getByText('No calendar is connected')).toBeVisible();
  await expect(page.getByTestId('event')).toHaveCount(0);
  await expect(planner.bar('Roof')).toBeInViewport();
});

test('a real plan, a real calendar and holidays share one axis, and a drag outlasts a reload', async ({ page }) => {
  const [plan, calendar] = ['plans/ganttproject-ko.csv', 'calendars/outlook12-germany-allday.ics'].map(
    (file) => `../shared/samples/${file}`,
  );
  test.skip(!existsSync(plan), 'The sample files are not here.');
  const planner = plannerOn(page);
  await page.goto('/');
  await planner.button('Skip').click();
  await planner.button('Import a plan').click();
  await chooseFiles(planner.button('Choose a file'), plan);
  await page.getByRole('button', { name: /import$|^Import \d+ tasks/ }).click();
  await planner.button('Unlock Pro monthly').click();
  const bar = planner.bar('1차 디자인 시안');
  await expect(bar).toBeInViewport();

  await planner.button('Add calendar').click();
  await addCalendars(page, calendar);
  await expect(page.getByRole('switch')).toBeVisible();
  await planner.button('Back').click();
  await expect(page.getByTestId('event').and(page.getByLabel(/Apr 10, 2020$/))).toBeInViewport();

  await (await planner.hand()).drag(await centreOf(bar), 2 * planner.dayWidth);
  await planner.expectDates('1차 디자인 시안', 'Apr 5', 'Apr 9');
  const left = await centreOf(bar);
  await page.reload();
  await planner.expectDates('1차 디자인 시안', 'Apr 5', 'Apr 9');
  await expect.poll(() => centreOf(bar)).toEqual(left);

  await planner.timeline.evaluate((element, by) => element.scrollBy(by, 0), 50 * planner.dayWidth);
  await expect(page.getByLabel('Memorial Day, May 25, 2020')).toBeInViewport();
});
