import { button, field, save } from './support/forms';
import { oneProject, openPlanner } from './support/planner';
import { expect, test } from './support/test';

const CHAIN = oneProject(
  { title: 'Draw', start: '2027-06-01', end: '2027-06-02' },
  { title: 'Build', start: '2027-06-03', end: '2027-06-04', after: ['Draw'] },
  { title: 'Ship', start: '2027-06-07', after: ['Build'] },
  { title: 'Tell', start: '2027-06-03', after: ['Draw'], progress: 100 },
);

test('a later end offers to shift what follows, by each link’s type and lag @desktop', async ({ page }) => {
  const planner = await openPlanner(page, CHAIN);
  await planner.press(planner.bar('Build'));
  await expect(page.getByRole('dialog').getByText('Critical', { exact: true })).toBeVisible();
  await button(page, 'Link from Draw').click();
  await page.getByRole('radio', { name: 'Finish to finish' }).click();
  await button(page, 'One day more').click();
  await button(page, 'Done').click();
  await page.getByRole('radio', { name: 'Comments' }).click();
  await expect(button(page, 'Save')).toHaveCount(0);
  await page.getByRole('radio', { name: 'Details' }).click();
  await expect(button(page, 'Link from Draw, Finish to finish · +1 day')).toBeVisible();
  await save(page);
  await expect(button(page, 'Shift following')).toHaveCount(0);

  await planner.press(planner.bar('Draw'));
  await expect(page.getByText('1 working day of slack')).toBeVisible();
  await field(page, 'End').fill('6/7/2027');
  await save(page);
  await button(page, 'Shift following').click();
  await planner.expectDates('Build', 'Jun 7', 'Jun 8');
  await planner.expectDates('Ship', 'Jun 9', 'Jun 9');
  await planner.expectDates('Tell', 'Jun 3', 'Jun 3');
  await page.getByRole('status').getByRole('button', { name: 'Undo' }).click();
  await planner.expectDates('Ship', 'Jun 7', 'Jun 7');
  await planner.expectDates('Build', 'Jun 3', 'Jun 4');
  await planner.expectDates('Draw', 'Jun 1', 'Jun 7');
});

test('a project gets a working week, is archived, brought back and copied from a new start @desktop', async ({
  page,
}) => {
  const planner = await openPlanner(page, CHAIN);
  const editProject = () => button(page, 'Edit project Plan').click();
  await editProject();
  await page.getByRole('checkbox', { name: 'Friday' }).click();
  await save(page);
  await editProject();
  await page.getByRole('button', { name: /^Archive/ }).click();
  await expect(planner.bar('Draw')).toHaveCount(0);
  await button(page, 'Archived projects').click();
  await button(page, 'Bring back “Plan”').click();

  await editProject();
  await button(page, 'Duplicate').click();
  await field(page, 'New start').fill('6/10/2027');
  await expect(field(page, 'New start')).toHaveAccessibleDescription(
    'The copy runs from Jun 10, 2027 to Jun 16, 2027.',
  );
  await page.getByRole('dialog', { name: 'Duplicate project' }).getByRole('button', { name: 'Duplicate' }).click();
  await expect(planner.bar('Draw').and(page.getByLabel('Jun 10, 2027 to Jun 14'))).toBeAttached();
});

test('the chart prints as the pages promised, in place of the app @desktop', async ({ page }) => {
  const rows = Array.from({ length: 30 }, (_, i) => ({
    title: `設計 <b>${i}</b>`,
    start: '2027-06-03',
    end: '2027-08-20',
  }));
  const planner = await openPlanner(page, { projects: [{ name: 'Other' }, { name: 'Plan', tasks: rows }] });
  await planner.button('Edit project Plan').click();
  await page.getByRole('button', { name: /^Export/ }).click();
  await page.getByRole('radio', { name: 'PDF or print' }).click();
  await button(page, 'Next').click();
  await page.getByRole('dialog').getByRole('radio', { name: 'Days' }).click();
  await expect(page.getByText('6 pages')).toBeVisible();
  await field(page, 'To').fill('1/1/2100');
  await expect(page.getByText('at most 200 pages')).toBeVisible();
  await expect(button(page, 'Print or save as PDF')).toBeDisabled();
  await field(page, 'To').fill('8/31/2027');

  await page.evaluate(() => (window.print = () => undefined));
  await button(page, 'Print or save as PDF').click();
  await expect(page).toHaveTitle('Plan');
  const pdf = (await page.pdf({ preferCSSPageSize: true })).toString('latin1');
  expect(pdf.match(/\/MediaBox \[0 0 792 612\]/g)).toHaveLength(6);
  expect(pdf).not.toContain('/Subtype /Image');
  await page.emulateMedia({ media: 'print' });
  await expect(page.getByText('設計 <b>29</b>').filter({ visible: true })).toHaveCount(3);
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await page.emulateMedia({ media: 'screen' });
  await page.getByRole('dialog', { name: 'PDF of “Plan”' }).getByRole('button', { name: 'Close' }).click();
  await expect(page.getByText('Page 1 of 6')).toHaveCount(0);
});
