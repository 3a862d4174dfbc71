import { expect, type Page } from '@playwright/test';

export const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

/** A first visit on June 2, 2027, past the tour. */
export async function arrive(page: Page) {
  await page.clock.setFixedTime(new Date('2027-06-02T16:00Z'));
  await page.goto('/');
  await button(page, 'Skip').click();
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
