import { centreOf, oneProject, onPhone, openPlanner } from './support/planner';
import { SAMPLE_PLAN } from './support/sample-plan';
import { expect, test } from './support/test';

test('the Planner shows each kind of badge @desktop', async ({ page }) => {
  const planner = await openPlanner(page, { projects: SAMPLE_PLAN });
  for (const [title, badge] of [
    ['Strip out old units', 'Done'],
    ['Rewire sockets', '1 day overdue'],
    ['Write copy', 'Due today'],
    ['Plaster walls', '3 days left'],
  ]) {
    await expect(planner.bar(title)).toHaveAttribute('aria-label', new RegExp(`${badge}$`));
  }
  const bar = planner.bar('Plaster walls');
  expect((await centreOf(bar.getByText('Plaster walls'))).y).toBe((await centreOf(bar)).y);
});

test('a project collapses to one bar that spans its tasks, and stays collapsed', async ({ page }) => {
  const planner = await openPlanner(page, { projects: SAMPLE_PLAN });
  const id = planner.ids['Kitchen renovation'];
  await page.getByTestId(`project-${id}`).click();
  await expect(planner.bar('Handover')).toHaveCount(0);
  await page.reload();
  await expect(page.getByTestId(`project-${id}`)).toHaveAttribute('aria-expanded', 'false');
  await expect(page.getByTestId(`project-${id}`)).toHaveAccessibleName('Kitchen renovation, Overdue');
  await expect(page.getByTestId(`bar-${id}`)).toHaveCSS('width', `${24 * planner.dayWidth}px`);
});

test('the narrowest phone cuts neither the month nor a badge, and keeps its place when turned @desktop', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openPlanner(page, oneProject({ title: 'Handover', start: '2027-09-06' }), '2027-09-02T16:00:00Z');
  for (const text of ['Sep 2027', 'Handover', '4 days left']) {
    await expect(page.getByText(text)).toBeInViewport({ ratio: 1 });
    expect(await page.getByText(text).evaluate((each) => each.scrollWidth - each.clientWidth)).toBe(0);
  }

  await page.setViewportSize({ width: 844, height: 390 });
  await expect(page.getByRole('searchbox')).toBeVisible();
  await expect(page.getByText('4 days left')).toBeInViewport();
});

test('a tapped date, a day of the month calendar and Today each move the chart', async ({ page }) => {
  const planner = await openPlanner(page, { projects: SAMPLE_PLAN });
  const xOf = async (date) => (await centreOf(planner.timeline.getByLabel(date))).x;
  const focus = await xOf('Wednesday, June 2, 2027');
  await planner.press(planner.timeline.getByLabel('Saturday, June 5, 2027'));
  await expect.poll(() => xOf('Saturday, June 5, 2027')).toBe(focus);

  await planner.button('June 2027, month calendar').click();
  await page.getByRole('button', { name: 'Next month' }).click();
  await page
    .getByRole('dialog')
    .getByLabel(/July 21, 2027/)
    .click();
  await expect.poll(() => xOf('Wednesday, July 21, 2027')).toBe(focus);
  await expect(planner.button('July 2027, month calendar')).toBeVisible();
  await planner.button('Today').click();
  await expect.poll(() => xOf('Wednesday, June 2, 2027')).toBe(focus);
  expect((await centreOf(page.getByTestId('today-line'))).x).toBeCloseTo(focus, 0);
});

test('days, weeks and months each have their scale', async ({ page }) => {
  const planner = await openPlanner(page, oneProject({ title: 'A', start: '2027-06-01', end: '2027-06-10' }));
  for (const [level, width] of [
    ['Weeks', 140],
    ['Months', 40],
    ['Days', 10 * planner.dayWidth],
  ] as const) {
    await (onPhone() ? planner.choose('More', level) : page.getByRole('radio', { name: level }).click());
    await expect(planner.bar('A')).toHaveCSS('width', `${width}px`);
    await expect(planner.bar('A')).toBeInViewport();
  }
});

test('a row whose bar is out of view points to it', async ({ page }) => {
  const planner = await openPlanner(
    page,
    oneProject({ title: 'Far', start: '2199-12-30', end: '2199-12-31' }, { title: 'Old', start: '1970-01-01' }),
  );
  await expect(planner.button('Scroll to Old')).toContainText('20,971 days overdue');
  for (const title of ['Far', 'Old']) {
    await planner.button(`Scroll to ${title}`).click();
    await expect(planner.bar(title)).toBeInViewport({ ratio: 1 });
  }
});

test('each project is shaded for its own region @desktop', async ({ page }) => {
  const projects = [
    { name: 'London', holidayRegion: 'GB-ENG', tasks: [{ title: 'A' }] },
    { name: 'Tokyo', holidayRegion: 'JP', tasks: [{ title: 'B' }] },
  ];
  const planner = await openPlanner(page, { projects });
  const shaded = async (title) => {
    const { x } = await centreOf(page.getByLabel('Monday, May 31, 2027, Spring bank holiday'));
    const { y } = await centreOf(planner.bar(title));
    const boxes = await page
      .getByTestId('holiday')
      .evaluateAll((all) => all.map((each) => each.getBoundingClientRect().toJSON()));
    return boxes.some((box) => box.left < x && x < box.right && box.top < y && y < box.bottom);
  };
  await expect.poll(async () => [await shaded('A'), await shaded('B')]).toEqual([true, false]);
});

test('a task of a century draws no more than a task of a week @desktop', async ({ page }) => {
  const count = async (task) => {
    const planner = await openPlanner(page, oneProject({ title: 'A', ...task }));
    expect((await planner.bar('A').boundingBox()).width).toBeLessThan(5000);
    // A day in the margin, which is drawn after the screen.
    await expect(planner.timeline.getByLabel(/^\w+day, /).nth(55)).toBeAttached();
    const cells = await planner.timeline.getByLabel(/^\w+day, /).count();
    await page.goto('/health');
    await page.evaluate(
      () => new Promise((done) => (indexedDB.deleteDatabase('team-gantt-plans-local').onsuccess = done)),
    );
    return cells;
  };
  expect(await count({ start: '2000-01-01', end: '2099-12-31' })).toBe(
    await count({ start: '2027-06-01', end: '2027-06-07' }),
  );
});

test('the last of many rows can be reached, with few of them drawn', async ({ page }) => {
  const tasks = (from) => Array.from({ length: 2500 }, (_, i) => ({ title: `T${from + i}` }));
  const planner = await openPlanner(page, {
    projects: [
      { name: 'One', tasks: tasks(0) },
      { name: 'Two', tasks: tasks(2500) },
    ],
  });
  await planner.timeline.evaluate((element) => element.scrollBy(0, 1e8));
  await expect(planner.bar('T4999')).toBeInViewport();
  expect((await planner.titles()).length).toBeLessThan(50);
});

test('a task turns overdue at midnight, with no input @desktop', async ({ page }) => {
  await page.clock.install();
  const planner = await openPlanner(
    page,
    oneProject({ title: 'A', start: '2027-06-02', progress: 50 }),
    '2027-06-03T03:58:00Z',
  );
  await expect(page.getByText('Due today')).toBeVisible();
  await page.clock.runFor('03:00');
  await expect(page.getByText('1 day overdue')).toBeVisible();
  await expect(planner.bar('A')).toHaveCSS('border-top-color', 'rgb(196, 38, 27)');
});

for (const [timezoneId, start, end, now, firstCell] of [
  ['Europe/Berlin', '2026-03-27', '2026-03-31', '2026-03-29T10:00:00Z', 27],
  ['America/Santiago', '2026-09-04', '2026-09-08', '2026-09-06T15:00:00Z', 4],
] as const) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('a clock change leaves five days five columns, each once @desktop', async ({ page }) => {
      const planner = await openPlanner(page, oneProject({ title: 'A', start, end }), now);
      const { x, width } = await planner.bar('A').boundingBox();
      expect(width).toBe(5 * planner.dayWidth);
      const cells = await planner.timeline
        .getByLabel(/^\w+day, /)
        .evaluateAll((all) => all.map((each) => [each.getBoundingClientRect().x, each.lastChild.textContent] as const));
      const above = cells.filter(([left]) => left >= x && left < x + width).sort(([a], [b]) => a - b);
      expect(above.map(([, text]) => Number(text))).toEqual([0, 1, 2, 3, 4].map((i) => firstCell + i));
    });
  });
}

test.describe('in Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('a drag of one column is one day @desktop', async ({ page }) => {
    const planner = await openPlanner(page, oneProject({ title: 'A', start: '2026-07-16' }), '2026-07-17T05:00:00Z');
    await expect(page.getByText('Due today')).toBeVisible();
    await (await planner.hand()).drag(await centreOf(planner.bar('A')), planner.dayWidth);
    await planner.expectDates('A', 'Jul 17', 'Jul 17');
    await expect.poll(planner.writes).toBe(2);
    await page.reload();
    await planner.expectDates('A', 'Jul 17', 'Jul 17');
  });
});

for (const [locale, week] of [
  ['en-DE', /^Monday, 31 May 2027/],
  ['en-US', /^Sunday, May 30, 2027/],
] as const) {
  test.describe(locale, () => {
    test.use({ locale });

    test('weeks start on the region’s day @desktop', async ({ page }) => {
      const planner = await openPlanner(page, oneProject({ title: 'A' }));
      await page.keyboard.press('2');
      await expect(planner.timeline.getByLabel(/\b1 June 2027|June 1, 2027/)).toHaveCount(0);
      await expect(planner.timeline.getByLabel(week)).toBeVisible();
    });
  });
}
