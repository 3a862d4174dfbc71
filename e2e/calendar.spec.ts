import { truncate, writeFile } from 'node:fs/promises';
import AxeBuilder from '@axe-core/playwright';
import { expect, test } from './support/test';

const event = (uid, title, ...lines) => ['BEGIN:VEVENT', `UID:${uid}`, `SUMMARY:${title}`, ...lines, 'END:VEVENT'];
const calendar = (...events) =>
  ['BEGIN:VCALENDAR', 'X-WR-CALNAME:Home', ...events.flat(), 'END:VCALENDAR'].join('\r\n');
const file = (name, text) => ({ name, mimeType: 'text/calendar', buffer: Buffer.from(text) });

// Three in the morning in Berlin is the evening before in New York, where the tests run.
const CHOIR = event(
  'choir',
  'Zyxwv choir',
  'DTSTART;TZID=Europe/Berlin:20270506T030000',
  'DURATION:PT1H',
  'RRULE:FREQ=WEEKLY',
);
const HOME = file('home.ics', calendar(CHOIR));

async function add(page, files) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Add .ics file' }).click();
  await (await chooser).setFiles(files);
}

const homeSwitch = (page) => page.getByRole('switch', { name: 'Show Home' });

test.beforeEach(async ({ page }) => {
  await page.clock.setFixedTime('2027-06-02T16:00:00Z');
  await page.goto('/calendar-access');
  await page.getByRole('button', { name: 'Skip' }).click();
});

test('a calendar and its switch outlast a reload, and follow in another tab', async ({ page, context }) => {
  await add(page, HOME);
  await expect(page.getByText('Added “Home”.')).toBeVisible();
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);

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

test('a newer export replaces its calendar and names its bad events; a namesake is added beside it', async ({
  page,
}) => {
  await add(page, HOME);
  await expect(homeSwitch(page)).toBeVisible();
  await add(page, file('home (1).ics', calendar(CHOIR, event('b', 'Picnic', 'DTSTART:20270231'))));
  await expect(page.getByText(/Updated “Home”\. 1 event is left out.*Picnic/)).toBeVisible();
  await expect(homeSwitch(page)).toHaveCount(1);

  await add(page, file('home.ics', calendar(event('c', 'Gym', 'DTSTART:20270603'))));
  await expect(homeSwitch(page)).toHaveCount(2);
});

test('broken and oversized files are refused with their cause, and change nothing', async ({ page }, testInfo) => {
  await add(page, HOME);
  await expect(homeSwitch(page)).toBeVisible();

  await add(page, [
    file('empty.ics', ''),
    file('plan.ics', 'title,start'),
    file('cut.ics', calendar(CHOIR).slice(0, -20)),
  ]);
  await expect(page.getByRole('main').getByRole('alert')).toHaveText([
    /empty\.ics is empty/,
    /plan\.ics is not a calendar file/,
    /cut\.ics ends before its calendar does/,
  ]);

  const huge = testInfo.outputPath('huge.ics');
  await writeFile(huge, calendar(CHOIR));
  await truncate(huge, 100 * 1024 * 1024 + 1);
  await add(page, huge);
  await expect(page.getByText('huge.ics is over the limit of 100 MB')).toBeVisible();

  await page.reload();
  await expect(page.getByRole('switch')).toHaveCount(1);
  await expect(page.getByText(/^home\.ics, added/)).toBeVisible();
});

test('a full store is reported, and the calendar is not shown as added', async ({ page }) => {
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('No room', 'QuotaExceededError');
    };
  });
  await add(page, HOME);
  await expect(page.getByText(/home\.ics was not added, because this browser’s storage is full/)).toBeVisible();
  await expect(homeSwitch(page)).toBeHidden();
});
