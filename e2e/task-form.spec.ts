import { button, field, save } from './support/forms';
import { centreOf, oneProject, openPlanner, plannerOn } from './support/planner';
import { expect, test } from './support/test';

const bar = (page, title) => plannerOn(page).bar(title);

const day = (page, name) => page.getByRole('dialog').getByRole('button', { name });

const open = (page, title) => plannerOn(page).press(bar(page, title));

async function expectDates(page, start, end) {
  await expect(field(page, 'Start')).toHaveValue(start);
  await expect(field(page, 'End')).toHaveValue(end);
}

async function dependOn(page, title) {
  await button(page, 'Add a dependency').click();
  await page.getByRole('option', { name: title }).click();
}

test.beforeEach(async ({ page }) => {
  const tasks = ['Plaster', 'Paint'].map((title) => ({ title, start: '2027-06-02', end: '2027-06-04' }));
  await openPlanner(page, { ...oneProject(...tasks), tier: 'free' });
  await open(page, 'Paint');
});

test('a year typed key by key is one edit, and a bad date is refused beside its field @desktop', async ({ page }) => {
  await field(page, 'End').fill('6/5/20226');
  await button(page, 'Save').click();
  await expect(field(page, 'End')).toHaveAccessibleDescription('Dates must be between 1970 and 2199.');
  await field(page, 'End').fill('6/1/2027');
  await button(page, 'Save').click();
  await expect(field(page, 'End')).toHaveAccessibleDescription('The end cannot be before the start.');

  await field(page, 'End').fill('6/5/');
  for (const key of '2027') {
    await page.keyboard.press(key);
    await expect(field(page, 'End')).toHaveAttribute('aria-invalid', 'false');
  }
  await field(page, 'Percent done').fill('40');
  await save(page);
  await open(page, 'Paint');
  await expectDates(page, '06/02/2027', '06/05/2027');
  await button(page, 'Close').click();

  await button(page, 'Undo').first().click();
  await open(page, 'Paint');
  await expectDates(page, '06/02/2027', '06/04/2027');
  await expect(field(page, 'Percent done')).toHaveValue('0');
});

for (const timezoneId of ['Asia/Shanghai', 'America/Los_Angeles']) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('a picked day is saved as that day @desktop', async ({ page }) => {
      await button(page, 'Choose the first day').click();
      await day(page, 'Tuesday, June 1, 2027').click();
      await save(page);
      await open(page, 'Paint');
      await expect(field(page, 'Start')).toHaveValue('06/01/2027');
    });
  });
}

test('the calendar and the slider work by keyboard, and a start past the end takes it along @desktop', async ({
  page,
}) => {
  await button(page, 'Choose the first day').click();
  await expect(day(page, 'Wednesday, June 2, 2027')).toBeFocused();
  for (const key of ['PageDown', 'ArrowDown', 'ArrowLeft', 'Enter']) await page.keyboard.press(key);
  await expectDates(page, '07/08/2027', '07/10/2027');
  await expect(button(page, 'Choose the first day')).toBeFocused();

  await button(page, 'Choose the last day').click();
  await page.getByRole('button', { name: 'choose a month and year' }).click();
  await button(page, 'Next year').click();
  await button(page, 'February 2028').click();
  await day(page, 'Tuesday, February 29, 2028').click();
  await expectDates(page, '07/08/2027', '02/29/2028');

  const slider = page.getByRole('slider', { name: 'Progress' });
  await slider.click();
  await slider.press('ArrowRight');
  await expect(field(page, 'Percent done')).toHaveValue('55');
});

test('a dependency that makes a loop is refused as it is picked @desktop', async ({ page }) => {
  await dependOn(page, 'Plaster');
  await save(page);
  await open(page, 'Plaster');
  await dependOn(page, 'Paint');
  await expect(page.getByRole('alert').getByText('This would create a loop')).toBeVisible();
  await expect(button(page, 'Remove Paint')).toHaveCount(0);
  await button(page, 'Close').click();

  await open(page, 'Paint');
  await button(page, 'Remove Plaster').click();
  await save(page);
  await open(page, 'Plaster');
  await dependOn(page, 'Paint');
  await expect(button(page, 'Remove Paint')).toBeVisible();
});

test('asking for a parent opens the Paywall above the form, and then goes on @desktop', async ({ page }) => {
  await field(page, 'Percent done').fill('60');
  await page.getByRole('combobox', { name: 'Parent task' }).click();
  await expect(page.getByText('Parent tasks and subtasks come with Pro.')).toBeVisible();
  await button(page, 'Unlock Pro monthly').click();
  await page.getByRole('option', { name: 'Plaster' }).click();
  await save(page);

  await open(page, 'Plaster');
  await expect(field(page, 'Percent done')).toHaveValue('60');
  for (const name of ['Start', 'End', 'Percent done']) await expect(field(page, name)).not.toBeEditable();
  await page.getByRole('combobox', { name: 'Parent task' }).click();
  await expect(page.getByRole('option')).toHaveText(['None']);
});

test('typed text is not lost without a question', async ({ page }) => {
  await field(page, 'Title').fill('Paint twice');
  await page.keyboard.press('Escape');
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Title')).toHaveValue('Paint twice');
  await button(page, 'Close').click();
  await button(page, 'Discard').click();
  await open(page, 'Paint');
  await expect(field(page, 'Title')).toHaveValue('Paint');
});

test("the Enter that confirms an input method's word saves nothing, and the next one saves @desktop", async ({
  page,
}) => {
  const title = field(page, 'Title');
  await title.fill('設計');
  await title.dispatchEvent('keydown', { key: 'Enter', isComposing: true });
  await title.dispatchEvent('compositionend');
  await title.dispatchEvent('keydown', { key: 'Enter', keyCode: 229 });
  await title.dispatchEvent('keydown', { key: 'Escape', keyCode: 229 });
  await expect(bar(page, 'Paint')).toHaveCount(1);
  await title.press('Enter');
  await expect(bar(page, '設計')).toHaveCount(1);
});

test('untouched fields follow another tab, and Save does not write over them @desktop', async ({ page }) => {
  await field(page, 'Title').fill('Paint twice');
  const other = await page.context().newPage();
  await other.goto('/');
  await open(other, 'Paint');
  await field(other, 'Percent done').fill('80');
  await save(other);

  await expect(field(page, 'Percent done')).toHaveValue('80');
  await save(page);
  await open(page, 'Paint twice');
  await expect(field(page, 'Percent done')).toHaveValue('80');
});

test('beside the panel the chart stays live @desktop', async ({ page }) => {
  await field(page, 'Title').fill('Paint twice');
  const planner = plannerOn(page);
  await (await planner.hand()).drag(await centreOf(bar(page, 'Paint')), 2 * planner.dayWidth);
  await expectDates(page, '06/04/2027', '06/06/2027');
  await expect(field(page, 'Title')).toHaveValue('Paint twice');

  await open(page, 'Plaster');
  await button(page, 'Discard').click();
  await expect(field(page, 'Title')).toHaveValue('Plaster');
});

test('Delete asks nothing, and can be undone @desktop', async ({ page }) => {
  await button(page, 'Delete').click();
  await expect(bar(page, 'Paint')).toHaveCount(0);
  await button(page, 'Undo').first().click();
  await expect(bar(page, 'Paint')).toBeVisible();
});

test('a tap outside the sheet closes it without pressing what lies behind @phone', async ({ page }) => {
  await expect(field(page, 'Title')).toBeVisible();
  // The sheet leaves only the top of the toolbar in view.
  const { x, y, width } = await button(page, 'More').boundingBox();
  await page.touchscreen.tap(x + width / 2, y + 4);
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await open(page, 'Plaster');
  await field(page, 'Percent done').fill('10');
  await expect(field(page, 'Title')).toHaveValue('Plaster');
});
