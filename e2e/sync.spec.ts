import { randomUUID } from 'node:crypto';
import { addCalendars, calendar, event, icsFile } from './support/calendars';
import { field } from './support/forms';
import { centreOf } from './support/planner';
import { test } from './support/team';
import { expect } from './support/test';

/** An owner in `page` and a member in a second browser, both looking at a project with Roof and Walls. */
async function atHouse(team) {
  const { people, taskId: roof } = await team({ Ada: 'pro', Ben: 'free' });
  const [ada, ben] = people;
  const putTasks = (...tasks) => ada.call('PUT', '~/tasks', { tasks });
  const dates = { startDate: '2027-06-01', endDate: '2027-06-03' };
  await putTasks({ id: roof, assigneeId: ben.id, ...dates }, { id: randomUUID(), title: 'Walls', ...dates });
  await Promise.all(
    people.map(async ({ page, bar, button }) => {
      await page.clock.setSystemTime('2027-06-02T16:00:00Z');
      await page.goto('/');
      await expect(bar('Roof')).toBeVisible();
      await expect(button('Synced')).toBeVisible();
    }),
  );
  return { ada, ben, roof, putTasks, serverTasks: async () => (await ada.call('GET', '~/tasks')).tasks };
}

test('9: a title edited offline reaches the other member once back online', async ({ team, context }) => {
  const { ada, ben } = await atHouse(team);
  await ada.press(ada.bar('Walls'));
  await field(ada.page, 'Title').fill('Brick walls');
  await context.setOffline(true);
  await ada.button('Save').click();
  await expect(ada.button('Offline, 1 edit waiting')).toBeVisible();
  expect(await ben.titles()).toEqual(['Roof', 'Walls']);

  await context.setOffline(false);
  await expect(ben.bar('Brick walls')).toBeVisible({ timeout: 10_000 });
  await expect(ada.button('Synced')).toBeVisible();
});

test.describe('by mouse @desktop', () => {
  test('another member’s edits disturb neither a drag nor a half-typed form', async ({ team }) => {
    const { ada, ben, roof, putTasks, serverTasks } = await atHouse(team);
    const hand = await ben.hand();
    await hand.press(await centreOf(ben.bar('Roof')));
    await hand.moveBy(2 * ben.dayWidth, 0);
    const { x } = await centreOf(ben.bar('Roof'));
    await putTasks({ id: roof, title: 'Slates', startDate: '2027-06-10', endDate: '2027-06-12' });
    await expect.poll(async () => (await centreOf(ben.bar('Slates'))).x).toBe(x);
    await hand.release();
    await ada.expectDates('Slates', 'Jun 3', 'Jun 5');

    await ada.press(ada.bar('Slates'));
    await field(ada.page, 'Title').fill('Half-typ');
    await ben.page.keyboard.press('d');
    await expect(field(ada.page, 'Percent done')).toHaveValue('100');
    await ada.page.keyboard.type('ed');
    await ada.button('Save').click();
    await expect(ben.bar('Half-typed')).toBeVisible();
    expect((await serverTasks()).find(({ id }) => id === roof)).toMatchObject({ title: 'Half-typed', progress: 100 });
  });

  test('a member moves only their own tasks, and undo reaches the others', async ({ team }) => {
    const { ada, ben, roof } = await atHouse(team);
    await expect(ben.page.getByTestId(`row-${roof}`)).toHaveText('RoofB');
    await expect(ben.button('Add a task to House')).toHaveCount(0);
    const hand = await ben.hand();
    for (const title of ['Walls', 'Roof']) await hand.drag(await centreOf(ben.bar(title)), ben.dayWidth);
    await ada.expectDates('Roof', 'Jun 2', 'Jun 4');
    await ben.expectDates('Walls', 'Jun 1', 'Jun 3');
    await ben.page.keyboard.press('Control+z');
    await ada.expectDates('Roof', 'Jun 1', 'Jun 3');
  });

  test('a refused edit is undone with its reason, outlasts a reload, and can be retried', async ({ team }) => {
    const { ada, ben, roof, putTasks, serverTasks } = await atHouse(team);
    const { assigneeId } = (await serverTasks()).find(({ id }) => id === roof);
    await ben.page.route('**/sync', (route) => route.abort());
    await (await ben.hand()).drag(await centreOf(ben.bar('Roof')), ben.dayWidth);
    await expect(ben.button('Offline, 1 edit waiting')).toBeVisible();
    await ben.page.reload();
    await ben.expectDates('Roof', 'Jun 2', 'Jun 4');

    await putTasks({ id: roof, assigneeId: null });
    await ben.page.unroute('**/sync');
    await expect(ben.page.getByText('Not sent: You are not allowed to change this.')).toBeVisible();
    await ben.expectDates('Roof', 'Jun 1', 'Jun 3');
    await putTasks({ id: roof, assigneeId });
    await ben.page.reload();
    await ben.button('1 not sent').click();
    await expect(ben.page.getByRole('group', { name: 'Change “Roof” in “House”' })).toContainText('Jun 2, 2027');
    await ben.button('Retry').click();
    await expect(ben.page.getByText('Nothing is left here')).toBeVisible();
    await ada.expectDates('Roof', 'Jun 2', 'Jun 4');
  });

  test('no request and no socket frame carries a calendar event', async ({ team, context }) => {
    const { ada, ben } = await atHouse(team);
    const sent = [];
    context.on('request', (request) =>
      sent.push(`${request.url()} ${JSON.stringify(request.headers())} ${request.postData()}`),
    );
    ada.page.on('websocket', (socket) => socket.on('framesent', ({ payload }) => sent.push(`frame ${payload}`)));
    await ada.page.goto('/calendar-access');
    const clinic = event('zyxwv', 'Zyxwv clinic', 'DTSTART;VALUE=DATE:20270603');
    await addCalendars(ada.page, icsFile('zyxwv.ics', calendar(clinic)));
    await expect(ada.page.getByRole('switch')).toBeVisible();
    await ada.page.goto('/');
    await expect(ada.page.getByLabel(/^Zyxwv clinic/)).toBeVisible();
    await (await ada.hand()).drag(await centreOf(ada.bar('Walls')), ada.dayWidth);
    await ben.expectDates('Walls', 'Jun 2', 'Jun 4');

    for (const expected of [/^frame /, /editTasks/]) expect(sent.some((line) => expected.test(line))).toBe(true);
    expect(sent.filter((line) => /zyxwv/i.test(line))).toEqual([]);
  });
});
