import { existsSync, truncateSync, writeFileSync } from 'node:fs';
import { workbook } from '../packages/core/src/testing/workbooks';
import { button, chooseFiles } from './support/forms';
import { plannerOn } from './support/planner';
import { expect, test } from './support/test';

const SAMPLE = '../shared/samples/plans/ganttproject-ko.gan';

const KITCHEN = [
  'Title,Start,End,Progress,Depends on',
  'Kitchen,,,,',
  '  Strip out,2027-06-01,2027-06-04,100%,',
  '  Rewire,2027-06-07,2027-06-11,40%,Strip out',
];

const csv = (name, lines) => ({ name, mimeType: 'text/csv', buffer: Buffer.from(lines.join('\n')) });
const sheetOf = (page) => page.getByRole('dialog', { name: /^Import/ });
const barOf = (page, title) => plannerOn(page).bar(title);

const choose = (page, file) => chooseFiles(page.getByRole('button', { name: /^(Choose a|Change) file$/ }), file);

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await button(page, 'Skip').click();
  await button(page, 'Import a plan').click();
});

test('a plan that needs an unlock says so first, comes in whole, and goes with one undo @phone', async ({ page }) => {
  const sheet = sheetOf(page);
  await choose(page, csv('Our kitchen.csv', KITCHEN));
  await expect(sheet.getByLabel('Project name')).toHaveValue('Our kitchen');
  await expect(sheet).toContainText('This file has subtasks, which need Pro.');
  await expect(sheet).toContainText('3 tasks · 2 nested · 1 link');
  await expect(sheet.getByRole('listitem').last()).toHaveText(/Rewire.*Jun 7 – Jun 11, 2027 · 40% · after Strip out/);
  await sheet.getByLabel('Project name').fill('Home');

  const paywall = page.getByRole('dialog', { name: 'Upgrade' });
  await button(sheet, 'Import 3 tasks').click();
  await button(paywall, 'Close').click();
  await expect(sheet.getByLabel('Project name')).toHaveValue('Home');
  await expect(page.getByTestId(/^project-/)).toHaveCount(0);

  await button(sheet, 'Import 3 tasks').click();
  await button(paywall, 'Unlock Pro monthly').click();
  await expect(sheet).toBeHidden();
  await expect(page.getByTestId(/^project-/)).toContainText('Home');
  await expect(barOf(page, 'Kitchen')).toBeInViewport();
  await expect(barOf(page, 'Rewire')).toHaveAccessibleName(/Jun(e)? 7.*Jun(e)? 11.*40%/);

  await button(page.getByRole('status').filter({ hasText: 'Imported 3 tasks.' }), 'Undo').click();
  await expect(button(page, 'Create your first project')).toBeVisible();
});

test('a column is reassigned and an ambiguous date is asked about @desktop', async ({ page }) => {
  const sheet = sheetOf(page);
  await choose(page, csv('roof.csv', ['Task;Start;End;Revised', 'Roof;03/04/2027;05/04/2027;09/04/2027']));
  await expect(sheet.getByRole('radiogroup', { name: 'Which day is 03/04/2027?' })).toBeVisible();
  await expect(button(sheet, 'Import')).toBeDisabled();

  await sheet.getByRole('combobox', { name: 'Revised' }).click();
  await page.getByRole('option', { name: 'End date' }).click();
  await expect(sheet.getByRole('combobox', { name: 'End', exact: true })).toContainText('Leave out');
  await sheet.getByRole('radio', { name: /Month first/ }).click();
  await expect(sheet.getByRole('listitem')).toContainText('Mar 4 – Sep 4, 2027');
  await sheet.getByRole('radio', { name: /Day first/ }).click();
  await expect(sheet.getByRole('listitem')).toContainText('Apr 3 – Apr 9, 2027');

  await button(sheet, 'Import 1 task').click();
  await expect(barOf(page, 'Roof')).toHaveAccessibleName(/Apr(il)? 3.*Apr(il)? 9/);
});

test('a file dropped on the Planner goes after the tasks of an existing project @desktop', async ({ page }) => {
  const sheet = sheetOf(page);
  await choose(page, csv('House.csv', ['title,start,end', 'Walls,2027-06-01,2027-06-04']));
  await button(sheet, 'Import 1 task').click();
  await expect(sheet).toBeHidden();

  const dataTransfer = await page.evaluateHandle(() => {
    const data = new DataTransfer();
    data.items.add(new File(['title,end\nRoof,2027-06-08'], 'more.csv'));
    return data;
  });
  await page.getByTestId('timeline').dispatchEvent('dragenter', { dataTransfer });
  await expect(page.getByText('Drop to import')).toBeVisible();
  await page.getByTestId('timeline').dispatchEvent('drop', { dataTransfer });
  await expect(sheet).toContainText('1 task has no start date');
  await expect(sheet).toContainText('Another project needs the Starter Pack.');
  await sheet.getByRole('combobox', { name: 'Import into' }).click();
  await page.getByRole('option', { name: 'House' }).click();
  await expect(sheet).not.toContainText('Starter Pack');
  await button(sheet, 'Import 1 task').click();

  await expect(page.getByTestId(/^row-/)).toHaveText([/Walls/, /Roof/]);
  await expect(page.getByTestId(/^project-/)).toHaveCount(1);
});

test('a workbook’s sheet and a file’s encoding can be changed, and rows can be pasted @desktop', async ({ page }) => {
  const sheet = sheetOf(page);
  const pick = async (name, option) => {
    await sheet.getByRole('combobox', { name, exact: true }).click();
    await page.getByRole('option', { name: option }).click();
  };
  const list = (...cells) => cells.map((text) => `<row><c t="str"><v>${text}</v></c></row>`).join('');
  const sheets = { Spring: list('Task', 'Sow'), Autumn: list('Task', 'Reap') };
  await choose(page, { name: 'Farm.xlsx', mimeType: '', buffer: Buffer.from(workbook({ sheets })) });
  await expect(sheet.getByRole('listitem')).toContainText('Sow');
  await expect(sheet).toContainText('1 other sheet is left out.');
  await pick('Sheet', 'Autumn');
  await expect(sheet.getByRole('listitem')).toContainText('Reap');

  await choose(page, { name: 'Haus.csv', mimeType: '', buffer: Buffer.from('Aufgabe\nGröße prüfen\n', 'latin1') });
  await expect(sheet.getByRole('listitem')).toContainText('Größe prüfen');
  await pick('Text encoding', /^Cyrillic/);
  await expect(sheet.getByRole('listitem')).toContainText('GrцЯe prьfen');

  await page.evaluate(() => {
    const clipboardData = new DataTransfer();
    clipboardData.setData('text/plain', 'Task\tEnd\tAfter\tOwner\nA\t2027-06-01\t\tSam\nB\t2027-06-04\t1SS+2d\t\n');
    document.activeElement.dispatchEvent(new ClipboardEvent('paste', { clipboardData, bubbles: true }));
  });
  await expect(sheet.getByRole('listitem').last()).toContainText('after A (SS+2)');
  await expect(sheet).toContainText('1 person matches no member of the project');
  await button(sheet, 'Import 2 tasks').click();
  await expect(page.getByTestId(/^project-/)).toContainText('Pasted plan');
});

test('a broken or oversized file gets its cause and changes nothing @desktop', async ({ page }, testInfo) => {
  const alert = sheetOf(page).getByRole('alert');
  const huge = testInfo.outputPath('huge.csv');
  writeFileSync(huge, '');
  truncateSync(huge, 101 * 1024 * 1024);
  await choose(page, huge);
  await expect(alert).toHaveText('Could not import huge.csv. It is 101 MB, and the limit is 100 MB.');

  await choose(page, csv('open.csv', ['title', 'Walls', '"Roof']));
  await expect(alert).toContainText('Row 3 has a quotation mark that is not closed');
  await choose(page, csv('book.csv', ['PK\u0003\u0004\0\0']));
  await expect(alert).toContainText('The workbook is damaged or incomplete.');
  await choose(page, csv('leap.csv', ['title,end', 'Roof,31/02/2027']));
  await expect(alert).toContainText('Row 2: “31/02/2027” is not a valid date.');
  await choose(page, csv('typo.csv', ['title,end', 'Roof,20226-06-03']));
  await expect(alert).toContainText('Row 2: “20226-06-03” falls outside the years 1970 to 2199.');
  await expect(button(sheetOf(page), 'Import')).toBeDisabled();
  await button(sheetOf(page), 'Close').click();
  await expect(button(page, 'Create your first project')).toBeVisible();
});

test('a real GanttProject file comes in whole @desktop', async ({ page }) => {
  test.skip(!existsSync(SAMPLE), 'The sample files are not here.');
  await choose(page, SAMPLE);
  await expect(sheetOf(page)).toContainText('27 tasks · 22 nested · 18 links · 6 milestones');
  await expect(sheetOf(page)).toContainText('Task colors');
  await button(page, 'Import 27 tasks').click();
  await button(page, 'Unlock Pro monthly').click();
  await expect(page.getByTestId(/^project-/)).toContainText(/ganttproject-ko\s*27/);
  await expect(barOf(page, '1차 디자인 시안')).toBeInViewport();
});
