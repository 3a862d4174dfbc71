import { button } from './support/forms';
import { seed } from './support/seed';
import { expect, test } from './support/test';

const weekStart = (page) => page.getByRole('button', { name: 'Week starts on' });

test.describe('in Germany', () => {
  test.use({ locale: 'en-DE' });

  test('the week starts on Monday until the user chooses another day @desktop', async ({ page }) => {
    await page.goto('/my-page');
    await page.getByRole('button', { name: 'Skip' }).click();
    await expect(weekStart(page)).toContainText('Monday');

    const otherTab = await page.context().newPage();
    await otherTab.goto('/my-page');
    await weekStart(page).click();
    await page.getByRole('option', { name: 'Saturday' }).click();
    await expect(weekStart(page)).toContainText('Saturday');
    await expect(weekStart(otherTab)).toContainText('Saturday');

    await weekStart(page).press('Enter');
    await expect(page.getByRole('listbox')).toBeFocused();
    for (const key of ['ArrowDown', 'ArrowDown', 'Enter']) await page.keyboard.press(key);
    await expect(weekStart(page)).toContainText('Monday');
    await expect(page.getByRole('listbox')).toHaveCount(0);
  });
});

test('My Page opens after the connection has gone, before any service worker @desktop', async ({ page, context }) => {
  await seed(page, {});
  const fetched = page.waitForEvent('requestfinished', (request) => request.url().includes('/MyPage-'));
  await page.goto('/');
  await fetched;
  await context.setOffline(true);
  await button(page, 'My Page').click();
  await expect(weekStart(page)).toBeVisible();
});
