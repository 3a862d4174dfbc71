import { button } from './support/forms';
import { expect, test } from './support/test';

test.beforeEach(async ({ page }) => {
  await page.goto('/my-page');
  await button(page, 'Skip').click();
  await button(page, 'Upgrade').click();
});

test('the Paywall compares the plans, charges nothing, and an unlock lasts @desktop', async ({ page }) => {
  const paywall = page.getByRole('dialog', { name: 'Upgrade' });
  await expect(paywall).toContainText('There is no charge');
  await expect(paywall.getByRole('row', { name: 'Tasks 2 Unlimited Unlimited' })).toBeVisible();
  await button(page, 'Restore purchases').click();
  await expect(paywall).toContainText('There are no other purchases to restore.');

  await button(page, 'Unlock Starter Pack').click();
  await expect(paywall).toHaveCount(0);
  await page.reload();
  await expect(page.getByText('Starter Pack', { exact: true })).toBeVisible();

  await button(page, 'Upgrade').click();
  await expect(button(page, 'Unlock Pro monthly')).toBeVisible();
  await expect(button(page, 'Unlock Starter Pack')).toHaveCount(0);
  await button(page, 'Unlock Pro monthly').click();
  await expect(page.getByText('Everything that Team Gantt can do')).toBeVisible();
  await expect(button(page, 'Upgrade')).toHaveCount(0);
});

test('a purchase that cannot be stored says so and unlocks nothing @desktop', async ({ page }) => {
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The disk is full.', 'QuotaExceededError');
    };
  });
  await button(page, 'Unlock Pro monthly').click();
  await expect(page.getByRole('dialog').getByRole('alert')).toContainText('storage is full');
  await button(page, 'Close').click();
  await expect(page.getByText('1 project and 2 tasks')).toBeVisible();
});
