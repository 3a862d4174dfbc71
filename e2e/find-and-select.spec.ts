import { centreOf, onPhone, openPlanner } from './support/planner';
import { expect, test } from './support/test';

const task = (title, start, end, more = {}) => ({ title, start: `2027-${start}`, end: `2027-${end}`, ...more });

const projects = [
  {
    name: 'Café',
    holidayRegion: 'US',
    tasks: [
      { title: 'Menu' },
      task('Crème brûlée', '06-01', '06-01', { parent: 'Menu' }),
      task('Soup', '06-02', '06-03', { parent: 'Menu' }),
      task('Print', '06-04', '06-05', { after: ['Soup'] }),
    ],
  },
  {
    name: 'Shop',
    tasks: [task('Creme stock', '06-03', '06-04'), task('Shelves', '06-01', '06-02', { progress: 100 })],
  },
];
const ALL = ['Menu', 'Crème brûlée', 'Soup', 'Print', 'Creme stock', 'Shelves'];

const toast = (page, name) => page.getByRole('status').getByRole('button', { name });

test('tasks are found, added to while filtered, and grouped by person', async ({ page }) => {
  const planner = await openPlanner(page, { projects });
  const expectTitles = (titles) => expect.poll(planner.titles).toEqual(titles);
  await planner.press(planner.button('Subtasks of Menu'));
  await (onPhone() ? planner.button('Find a task').click() : page.keyboard.press('/'));
  await page.getByRole('searchbox').pressSequentially('CREME');
  await expectTitles(['Menu', 'Crème brûlée', 'Creme stock']);
  await expect(page.getByText('2 tasks')).toBeVisible();

  await planner.choose('Filter', 'Overdue');
  await expect(page.getByText('1 task · Overdue')).toBeVisible();
  await planner.press(planner.button('Add a task to Café'));
  await page.keyboard.type('Tea\n\n');
  await expectTitles(['Menu', 'Crème brûlée', 'Tea']);

  await page.getByRole('searchbox').fill('nothing');
  await planner.button('Show all tasks').click();
  await expectTitles(['Menu', 'Print', 'Tea', 'Creme stock', 'Shelves']);

  await planner.choose('Filter', 'Group by person');
  await expect(planner.button('Me, 6 tasks, 4 overlapping')).toBeVisible();
  await expect(planner.bar('Creme stock')).toHaveAttribute('aria-label', /Overlaps/);
  await expect(planner.bar('Shelves')).not.toHaveAttribute('aria-label', /Overlaps/);
  await (await planner.hand()).drag(await centreOf(planner.bar('Creme stock')), 3 * planner.dayWidth);
  await expect(planner.button('Me, 6 tasks, 2 overlapping')).toBeVisible();
});

test('tasks of two projects are selected, moved and deleted, each undone in one step', async ({ page }) => {
  const planner = await openPlanner(page, { projects });
  const hand = await planner.hand();
  if (onPhone()) {
    await hand.press(await centreOf(planner.bar('Soup')));
    await expect(page.getByTestId('lifted-row')).toBeVisible();
    await hand.release();
    await page.getByRole('menuitem', { name: 'Select' }).click();
    await expect(page.getByRole('menu')).toHaveCount(0);
    await planner.press(planner.bar('Creme stock'));
  } else {
    await planner.bar('Soup').click({ modifiers: ['Control'] });
    await planner.bar('Shelves').click({ modifiers: ['Shift'] });
    await expect(page.getByText('4 selected')).toBeVisible();
    await page.keyboard.press('Shift+ArrowUp');
    await planner.bar('Print').click({ modifiers: ['Control'] });
  }
  await expect(page.getByText('2 selected')).toBeVisible();
  await expect(planner.bar('Soup')).toHaveAttribute('aria-label', /, selected$/);

  await hand.drag(await centreOf(planner.bar('Soup')), 2 * planner.dayWidth);
  await planner.expectDates('Creme stock', 'Jun 5', 'Jun 6');
  await expect(toast(page, 'Shift following')).toBeVisible();
  await toast(page, 'Undo').click();
  await planner.expectDates('Soup', 'Jun 2', 'Jun 3');
  await planner.expectDates('Creme stock', 'Jun 3', 'Jun 4');

  await planner.button('Delete').click();
  await expect.poll(planner.titles).toEqual(['Menu', 'Crème brûlée', 'Print', 'Shelves']);
  await toast(page, 'Undo').click();
  await expect.poll(planner.titles).toEqual(ALL);
});

test('a drag names a holiday, links join either end, and the critical path is marked @desktop', async ({ page }) => {
  const planner = await openPlanner(page, { projects });
  const hand = await planner.hand();
  await hand.press(await centreOf(planner.bar('Soup')));
  await hand.moveBy(-2 * planner.dayWidth, 0);
  await expect(page.getByText('Falls on Memorial Day')).toBeVisible();
  await hand.cancel();
  await hand.release();

  await planner.bar('Creme stock').hover();
  const dot = await centreOf(page.getByTestId('start-dot'));
  const { x, width } = await planner.bar('Shelves').boundingBox();
  await hand.press(dot);
  await hand.moveBy(x + width - dot.x, planner.rowHeight);
  await expect(page.getByText('Start to finish')).toBeVisible();
  await hand.release();
  await expect(page.getByText('“Shelves” now depends on “Creme stock”.')).toBeVisible();

  await page.keyboard.press('o');
  await expect.poll(planner.titles).toEqual([]);
  await page.keyboard.press('Shift+O');
  await expect.poll(planner.titles).toEqual(ALL);

  await page.keyboard.press('k');
  await expect(planner.bar('Soup')).toHaveAttribute('aria-label', /Critical/);
  await expect(planner.bar('Crème brûlée')).not.toHaveAttribute('aria-label', /Critical/);

  await planner.bar('Print').click({ button: 'right' });
  await page.getByRole('menuitem', { name: 'Duplicate' }).click();
  await expect(planner.bar('Print (copy)')).toHaveAttribute('aria-current', 'true');
});
