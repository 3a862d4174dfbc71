import { expect, type Locator, type Page } from '@playwright/test';

export const button = (scope: Page | Locator, name: string) => scope.getByRole('button', { name, exact: true });

export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

export const sheet = (page: Page, name: string) => page.getByRole('dialog', { name, exact: true });

/** A button whose name may go on with a value or a note. */
export const row = (page: Page, name: string) => page.getByRole('button', { name: new RegExp(`^${name}`) });

export const goTo = (page: Page, name: string) => page.getByRole('navigation').getByRole('button', { name }).click();

export async function chooseFiles(opener: Locator, files) {
  const [chooser] = await Promise.all([opener.page().waitForEvent('filechooser'), opener.click()]);
  await chooser.setFiles(files);
}

export async function save(page: Page) {
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

export async function startNew(page: Page, item: 'New task' | 'New project') {
  await button(page, 'Add').click();
  await page.getByRole('menuitem', { name: item }).click();
}

export async function createFirstProject(page: Page, name: string) {
  await button(page, 'Create your first project').click();
  await field(page, 'Name').fill(name);
  await save(page);
}

/** It runs from June 2 to 4. */
export async function createTask(page: Page, title: string) {
  await startNew(page, 'New task');
  await field(page, 'Title').fill(title);
  await save(page);
}
