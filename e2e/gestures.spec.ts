import { centreOf, oneProject, onPhone, openPlanner } from './support/planner';
import { expect, test } from './support/test';

const task = (title, more = {}) => ({ title, start: '2027-06-01', end: '2027-06-03', ...more });
const many = (count) => Array.from({ length: count }, (_, i) => task(`T${i}`));

for (const device of ['mouse', 'touch', 'pen'] as const) {
  const tag = device === 'touch' ? '@phone' : '@desktop';
  test(`a ${device} drags a bar two columns, and cancelling writes nothing`, { tag }, async ({ page }) => {
    const planner = await openPlanner(page, oneProject(task('A')));
    const hand = await planner.hand(device);
    await hand.drag(await centreOf(planner.bar('A')), 2 * planner.dayWidth);
    await planner.expectDates('A', 'Jun 3', 'Jun 5');
    await expect(page.getByText('Moved 2 days later.')).toBeVisible();

    const before = await centreOf(planner.bar('A'));
    await hand.press(before);
    await hand.moveBy(-2 * planner.dayWidth - 5, 0);
    await expect(page.getByText('Jun 1 – Jun 3 · 3 days')).toBeVisible();
    expect((await centreOf(planner.bar('A'))).x).toBeCloseTo(before.x - 2 * planner.dayWidth - 5, 0);
    await hand.cancel();
    if (device !== 'touch') await hand.release();
    await expect.poll(() => centreOf(planner.bar('A'))).toEqual(before);
    await expect(page.getByRole('dialog')).toHaveCount(0);
    expect(await planner.writes()).toBe(2);
  });
}

test('an edge resizes its bar, down to one day', async ({ page }) => {
  const planner = await openPlanner(page, oneProject(task('A')));
  const hand = await planner.hand();
  const { x, y } = await centreOf(planner.bar('A'));
  await hand.drag({ x: x + 1.5 * planner.dayWidth - 2, y }, planner.dayWidth);
  await planner.expectDates('A', 'Jun 1', 'Jun 4');
  await hand.drag({ x: x - 1.5 * planner.dayWidth + 2, y }, 5 * planner.dayWidth);
  await planner.expectDates('A', 'Jun 4', 'Jun 4');
});

test('a parent takes its tasks along, and one undo brings them back @desktop', async ({ page }) => {
  const planner = await openPlanner(
    page,
    oneProject(task('P'), task('A', { parent: 'P' }), task('B', { parent: 'P', end: '2027-06-05' })),
  );
  await (await planner.hand()).drag(await centreOf(planner.bar('P')), planner.dayWidth);
  await planner.expectDates('A', 'Jun 2', 'Jun 4');
  await planner.expectDates('B', 'Jun 2', 'Jun 6');
  await page.getByRole('status').getByRole('button', { name: 'Undo' }).click();
  await planner.expectDates('P', 'Jun 1', 'Jun 5');
  await page.getByRole('status').getByRole('button', { name: 'Redo' }).click();
  await planner.expectDates('P', 'Jun 2', 'Jun 6');
});

test('the chart scrolls while a bar is held near its edge', async ({ page }) => {
  const planner = await openPlanner(page, oneProject(task('A')));
  const hand = await planner.hand();
  const from = await centreOf(planner.bar('A'));
  const { x } = await planner.scroll();
  await hand.press(from);
  await hand.moveBy(page.viewportSize().width - 8 - from.x, 0);
  await expect.poll(async () => (await planner.scroll()).x - x).toBeGreaterThan(1200);
  await expect(planner.bar('A')).toBeInViewport();
  await hand.release();
  await expect(page.getByText(/Moved \d\d+ days later/)).toBeVisible();
});

test('a row is lifted and dropped elsewhere, for good', async ({ page }) => {
  const planner = await openPlanner(page, oneProject(task('A'), task('B'), task('C')));
  const hand = await planner.hand();
  await hand.press(await centreOf(page.getByTestId(`row-${planner.ids.C}`)));
  if (onPhone()) await expect(page.getByTestId('lifted-row')).toBeVisible();
  await hand.moveBy(0, -2 * planner.rowHeight);
  await hand.release();
  await expect.poll(planner.titles).toEqual(['C', 'A', 'B']);
  await page.reload();
  await expect.poll(planner.titles).toEqual(['C', 'A', 'B']);
});

test('a project is lifted and dropped above another', async ({ page }) => {
  const projects = [
    { name: 'One', tasks: [task('A')] },
    { name: 'Two', tasks: [task('B')] },
  ];
  const planner = await openPlanner(page, { projects });
  const hand = await planner.hand();
  await hand.press(await centreOf(planner.button('Two')));
  if (onPhone()) await expect(page.getByTestId('lifted-row')).toBeVisible();
  await hand.moveBy(0, -2 * planner.rowHeight);
  await hand.release();
  await expect.poll(planner.titles).toEqual(['B', 'A']);
});

test('dragging from the dot links two tasks, but never into a loop', async ({ page }) => {
  const planner = await openPlanner(page, oneProject(task('A'), task('B')));
  const hand = await planner.hand();
  async function link(from, to) {
    const start = await centreOf(planner.bar(from));
    if (onPhone()) {
      await planner.press(planner.bar(from));
      await planner.button('Close').click();
    } else await page.mouse.move(start.x, start.y);
    const dot = await centreOf(page.getByTestId('link-dot'));
    const end = await centreOf(planner.bar(to));
    await hand.drag(dot, end.x - dot.x, end.y - dot.y);
  }
  await link('A', 'B');
  await expect(page.getByText('“B” now depends on “A”.')).toBeVisible();
  await expect(planner.timeline.locator('path[stroke="#c4261b"]:not([d=""])')).toHaveCount(1);
  await link('B', 'A');
  await expect(page.getByText('This would create a loop')).toBeVisible();
  expect(await planner.writes()).toBe(2);
});

test.describe('in Sydney', () => {
  test.use({ timezoneId: 'Australia/Sydney' });

  test('pressing and releasing a bar never nudges it @desktop', async ({ page }) => {
    const planner = await openPlanner(
      page,
      oneProject(task('A', { start: '2026-11-09', end: '2026-11-11' })),
      '2026-11-10T01:00:00Z',
    );
    for (let presses = 0; presses < 5; presses++) {
      await planner.press(planner.bar('A'));
      await planner.button('Close').click();
    }
    await planner.expectDates('A', 'Nov 9', 'Nov 11');
    expect(await planner.writes()).toBe(1);
  });
});

test.describe('by touch @phone', () => {
  test('a swipe up from a bar scrolls, however it drifts', async ({ page }) => {
    const planner = await openPlanner(page, oneProject(...many(60)));
    await (await planner.hand()).drag(await centreOf(planner.bar('T8')), 50, -200);
    await expect.poll(async () => (await planner.scroll()).y).toBeGreaterThan(150);
    expect(await planner.writes()).toBe(1);
  });

  test('a swipe on the date strip or the empty grid scrolls the days', async ({ page }) => {
    const planner = await openPlanner(page, oneProject(task('A')));
    const hand = await planner.hand();
    for (const y of [(await centreOf(page.getByTestId('date-strip'))).y, 600]) {
      const { x } = await planner.scroll();
      await hand.drag({ x: 300, y }, -200);
      await expect.poll(async () => (await planner.scroll()).x - x).toBeGreaterThan(150);
    }
    expect(await planner.writes()).toBe(1);
  });

  test('a bar that fills the screen scrolls, and drags only after a rest', async ({ page }) => {
    const planner = await openPlanner(page, oneProject(task('Long', { start: '2027-01-01', end: '2027-12-31' })));
    const hand = await planner.hand();
    const at = { x: 200, y: (await centreOf(planner.bar('Long'))).y };
    await hand.press(at);
    await expect(page.getByTestId('lifted-row')).toBeVisible();
    await hand.moveBy(2 * planner.dayWidth, 0);
    await hand.release();
    await planner.expectDates('Long', 'Jan 3', 'Jan 2');

    const { x } = await planner.scroll();
    await hand.drag(at, -150);
    await expect.poll(async () => (await planner.scroll()).x - x).toBeGreaterThan(100);
    expect(await planner.writes()).toBe(2);
  });

  test('a pinch zooms', async ({ page }) => {
    const planner = await openPlanner(page, oneProject(task('A')));
    const cdp = await page.context().newCDPSession(page);
    const fingers = (gap) => [
      { x: 195 - gap, y: 500, id: 0 },
      { x: 195 + gap, y: 500, id: 1 },
    ];
    await cdp.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: fingers(150) });
    for (let gap = 140; gap >= 50; gap -= 10)
      await cdp.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: fingers(gap) });
    await cdp.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    await expect.poll(async () => (await planner.bar('A').boundingBox()).width).toBeLessThan(50);
    expect(await page.evaluate(() => visualViewport.scale)).toBe(1);
  });
});

test.describe('by mouse @desktop', () => {
  test('dragging on an empty row draws a new task', async ({ page }) => {
    const planner = await openPlanner(page, oneProject(task('A')));
    const { x, y } = await centreOf(planner.bar('A'));
    await (await planner.hand()).drag({ x, y: y + planner.rowHeight }, 3 * planner.dayWidth);
    await page.keyboard.type('Drawn\n\n');
    await planner.expectDates('Drawn', 'Jun 2', 'Jun 5');
  });

  test('Ctrl and the wheel zoom around the pointer', async ({ page }) => {
    const planner = await openPlanner(page, oneProject(task('A')));
    const before = await centreOf(planner.bar('A'));
    await page.mouse.move(before.x, before.y + 200);
    await page.keyboard.down('Control');
    for (let notches = 0; notches < 3; notches++) await page.mouse.wheel(0, 100);
    await expect(page.getByRole('radio', { name: 'Weeks' })).toBeChecked();
    expect(Math.abs((await centreOf(planner.bar('A'))).x - before.x)).toBeLessThan(3);
  });

  test('the name column is resized by its edge, and stays so', async ({ page }) => {
    const planner = await openPlanner(page, oneProject(task('A')));
    const row = page.getByTestId(`row-${planner.ids.A}`);
    const { x, width } = await row.boundingBox();
    await (await planner.hand()).drag({ x: x + width + 1, y: 600 }, 100);
    await page.reload();
    await expect(row).toHaveCSS('width', `${width + 100}px`);
  });

  test('a row has a menu, and a double click renames it', async ({ page }) => {
    const planner = await openPlanner(page, oneProject(task('A'), task('B')));
    await planner.bar('A').click({ button: 'right' });
    await page.getByRole('menuitem', { name: 'Delete' }).click();
    await page.getByTestId(`row-${planner.ids.B}`).dblclick();
    await expect(planner.timeline.getByRole('textbox')).toBeFocused();
    await page.keyboard.type('Renamed\n');
    await expect.poll(planner.titles).toEqual(['Renamed']);
  });
});
