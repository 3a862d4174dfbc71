import { button } from './support/forms';
import { seed } from './support/seed';
import { expect, test } from './support/test';

const weekStart = (page) => page.getByRole('button', { name: 'Week starts on' });

for (const [locale, day] of [
  ['en-DE', 'Monday'],
  ['en-US', 'Sunday'],
]) {
  test.describe(locale, () => {
    test.use({ locale });

    test(`the week starts on ${day} until the user chooses another day @any-size`, async ({ page }) => {
      await page.goto('/my-page');
      await page.getByRole('button', { name: 'Skip' }).click();
      await expect(weekStart(page)).toContainText(day);

      const otherTab = await page.context().newPage();
      await otherTab.goto('/my-page');
      await weekStart(page).click();
      await page.getByRole('option', { name: 'Saturday' }).click();
      await expect(weekStart(page)).toContainText('Saturday');
      await expect(weekStart(otherTab)).toContainText('Saturday');

      await weekStart(page).press('Enter');
      await expect(page.getByRole('listbox')).toBeFocused();
      for (const key of ['ArrowDown', 'ArrowDown', 'Enter']) await page.keyboard.press(key);
      await expect(weekStart(page)).toContainText(day);
      await expect(page.getByRole('listbox')).toHaveCount(0);
    });
  });
}

test('My Page opens after the connection has gone, before any service worker @any-size', async ({ page, context }) => {
  await seed(page, {});
  const fetched = page.waitForEvent('requestfinished', (request) => request.url().includes('/MyPage-'));
  await page.goto('/');
  await fetched;
  await context.setOffline(true);
  await button(page, 'My Page').click();
  await expect(weekStart(page)).toBeVisible();
});
