import { button, field, save, startNew } from './support/forms';
import { openPlanner } from './support/planner';
import { seed } from './support/seed';
import { expect, test } from './support/test';

const region = (page) => page.getByRole('combobox', { name: 'Holiday region' });

const openKitchen = (page, ...tasks) => openPlanner(page, { projects: [{ name: 'Kitchen', tasks }], tier: 'free' });

const openProject = (page) => button(page, 'Edit project Kitchen').click();

test.use({ locale: 'en-GB' });

test('a project needs a name of 1 to 80 characters, and keeps its color and region @desktop', async ({ page }) => {
  await seed(page, { tier: 'free' });
  await page.goto('/');
  await button(page, 'Create your first project').click();
  await expect(region(page)).toHaveText('United Kingdom');
  await field(page, 'Name').press('Enter');
  await expect(field(page, 'Name')).toHaveAccessibleDescription('Enter a name.');
  await field(page, 'Name').fill('x'.repeat(81));
  await button(page, 'Save').click();
  await expect(field(page, 'Name')).toHaveAccessibleDescription('Use at most 80 characters.');
  await expect(field(page, 'Name')).toHaveValue('x'.repeat(81));

  await field(page, 'Name').fill('Kitchen');
  await page.getByRole('radio', { name: 'Blue' }).press('ArrowRight');
  await region(page).click();
  await page.getByRole('combobox', { name: 'Search' }).fill('scotland');
  await page.keyboard.press('Enter');
  await save(page);

  await page.reload();
  await openProject(page);
  await expect(page.getByRole('radio', { name: 'Green' })).toBeChecked();
  await expect(region(page)).toContainText('Scotland');
  await region(page).click();
  await page.getByRole('option', { name: 'None' }).click();
  await save(page);
  await openProject(page);
  await expect(region(page)).toHaveText('None');
});

test('deleting a project asks first, and names its tasks @desktop', async ({ page }) => {
  await openKitchen(page, { title: 'Plaster' }, { title: 'Paint' });
  await openProject(page);
  await button(page, 'Delete').click();
  const question = page.getByRole('alertdialog', { name: 'Delete “Kitchen”?' });
  await expect(question).toContainText('Its 2 tasks will be deleted with it.');
  await page.keyboard.press('Escape');
  await expect(question).toHaveCount(0);

  await button(page, 'Delete').click();
  await button(page, 'Delete project').click();
  await expect(button(page, 'Create your first project')).toBeVisible();
});

test('a second project goes on after the unlock, and a new task can then choose its project @desktop', async ({
  page,
}) => {
  await openKitchen(page);
  await startNew(page, 'New project');
  await expect(page.getByText('The Free plan has room for 1 project.')).toBeVisible();
  await button(page, 'Unlock Starter Pack').click();
  await field(page, 'Name').fill('Garden');
  await save(page);

  await startNew(page, 'New task');
  await field(page, 'Title').fill('Dig');
  await page.getByRole('combobox', { name: 'Project', exact: true }).click();
  await page.getByRole('option', { name: 'Kitchen' }).click();
  await save(page);
  await openProject(page);
  await button(page, 'Delete').click();
  await expect(page.getByRole('alertdialog')).toContainText('Its 1 task will be deleted with it.');
});
