import { truncate, writeFile } from 'node:fs/promises';
import { addCalendars, calendar, event, icsFile } from './support/calendars';
import { SAMPLE_PLAN } from './support/sample-plan';
import { seed } from './support/seed';
import { expect, test } from './support/test';

// Three in the morning in Berlin is the evening before in New York, where the tests run.
const CHOIR = event(
  'choir',
  'Zyxwv choir',
  'DTSTART;TZID=Europe/Berlin:20270506T030000',
  'DURATION:PT1H',
  'RRULE:FREQ=WEEKLY',
);
const HOME = icsFile('home.ics', calendar(CHOIR));

const homeSwitch = (page) => page.getByRole('switch', { name: 'Show Home' });

test.beforeEach(async ({ page }) => {
  await page.clock.setFixedTime('2027-06-02T16:00:00Z');
  await seed(page, { projects: SAMPLE_PLAN });
});

async function addHome(page) {
  await page.goto('/calendar-access');
  await addCalendars(page, HOME);
  await expect(homeSwitch(page)).toBeVisible();
}

test('the banner leads to adding a file, whose events show, outlast a reload and are never sent @desktop', async ({
  page,
  context,
}) => {
  const requests = [];
  context.on('request', (request) => requests.push(request));
  await page.goto('/');
  await page.getByRole('button', { name: 'Add calendar' }).click();
  await addCalendars(page, HOME);
  await expect(homeSwitch(page)).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  const chip = page.getByLabel('Zyxwv choir, Jun 2, 2027');
  await expect(chip).toBeVisible();
  await expect(page.getByText('No calendar is connected')).toBeHidden();
  await page.reload();
  await expect(chip).toBeVisible();

  const sent = requests.map((request) => `${request.method()} ${request.url()}`);
  expect(sent.length).toBeGreaterThan(0);
  expect(sent.filter((line) => !/^GET http:\/\/localhost:\d+\/[^?]*$/.test(line) || /zyxwv/i.test(line))).toEqual([]);

  await page.goto('/calendar-access');
  await homeSwitch(page).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByLabel('Spring bank holiday, May 31, 2027')).toBeVisible();
  await expect(chip).toBeHidden();
});

test('the month calendar marks days and jumps; the agenda lists a day and opens its task @phone', async ({ page }) => {
  await addHome(page);
  await page.goto('/');
  await page.getByLabel('Zyxwv choir, Jun 2, 2027').click();
  const agenda = page.getByRole('dialog', { name: 'Wednesday, June 2, 2027' });
  await expect(agenda.getByText(/9:00\sPM – 10:00\sPM/)).toBeVisible();
  await agenda.getByRole('button', { name: /Write copy/ }).click();
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Write copy');

  await page.reload();
  await page.getByRole('button', { name: /month calendar/ }).click();
  const month = page.getByRole('dialog', { name: 'Go to date' });
  await expect(month.getByLabel('Wednesday, June 2, 2027, 1 event, 1 task due')).toBeVisible();
  await expect(month.getByLabel('Monday, May 31, 2027, Spring bank holiday')).toBeVisible();
  await month.getByRole('button', { name: 'Next month' }).click();
  await month.getByLabel(/June 30, 2027/).click();
  await expect(page.getByLabel('Zyxwv choir, Jun 30, 2027')).toBeInViewport();
});

test('the banner stays dismissed @desktop', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('status').filter({ hasText: 'No calendar is connected' }).getByLabel('Dismiss').click();
  await page.reload();
  await expect(page.getByTestId('timeline')).toBeVisible();
  await expect(page.getByText('No calendar is connected')).toBeHidden();
});

test('a calendar and its switch outlast a reload, and follow in another tab @desktop', async ({ page, context }) => {
  await addHome(page);
  await expect(page.getByText('Added “Home”.')).toBeVisible();

  const other = await context.newPage();
  await other.goto('/calendar-access');
  await homeSwitch(other).click();
  await expect(homeSwitch(page)).not.toBeChecked();
  await page.reload();
  await expect(homeSwitch(page)).not.toBeChecked();

  await page.getByRole('button', { name: 'Remove Home' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Remove' }).click();
  await expect(homeSwitch(page)).toBeHidden();
  await expect(homeSwitch(other)).toBeHidden();
});

test('a newer export replaces its calendar and names its bad events; a namesake is added beside it @desktop', async ({
  page,
}) => {
  await addHome(page);
  await addCalendars(page, icsFile('home (1).ics', calendar(CHOIR, event('b', 'Picnic', 'DTSTART:20270231'))));
  await expect(page.getByText(/Updated “Home”\. 1 event is left out.*Picnic/)).toBeVisible();
  await expect(homeSwitch(page)).toHaveCount(1);

  await addCalendars(page, icsFile('home.ics', calendar(event('c', 'Gym', 'DTSTART:20270603'))));
  await expect(homeSwitch(page)).toHaveCount(2);
});

test('broken and oversized files are refused with their cause, and change nothing @desktop', async ({
  page,
}, testInfo) => {
  await addHome(page);

  await addCalendars(page, [
    icsFile('empty.ics', ''),
    icsFile('plan.ics', 'title,start'),
    icsFile('cut.ics', calendar(CHOIR).slice(0, -20)),
  ]);
  await expect(page.getByRole('main').getByRole('alert')).toHaveText([
    /empty\.ics is empty/,
    /plan\.ics is not a calendar file/,
    /cut\.ics ends before its calendar does/,
  ]);

  const huge = testInfo.outputPath('huge.ics');
  await writeFile(huge, calendar(CHOIR));
  await truncate(huge, 100 * 1024 * 1024 + 1);
  await addCalendars(page, huge);
  await expect(page.getByText('huge.ics is over the limit of 100 MB')).toBeVisible();

  await page.reload();
  await expect(page.getByRole('switch')).toHaveCount(1);
  await expect(page.getByText(/^home\.ics, added/)).toBeVisible();
});

test('a full store is reported, and the calendar is not shown as added @desktop', async ({ page }) => {
  await page.goto('/calendar-access');
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('No room', 'QuotaExceededError');
    };
  });
  await addCalendars(page, HOME);
  await expect(page.getByText(/home\.ics was not added, because this browser’s storage is full/)).toBeVisible();
  await expect(homeSwitch(page)).toBeHidden();
});
