import { button } from './support/forms';
import { plannerOn } from './support/planner';
import { expect, test } from './support/test';

test('the tour has six steps, shows once, reopens from My Page, and follows the arrow keys and Escape @desktop', async ({
  page,
}) => {
  await page.goto('/my-page');
  for (let step = 1; step <= 6; step++) {
    await expect(page.getByText(`Step ${step} of 6`)).toBeVisible();
    await button(page, step < 6 ? 'Next' : 'Done').click();
  }
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await page.reload();
  await button(page, 'How to use').click();
  await expect(page.getByText('Step 1 of 6')).toBeVisible();
  for (const key of ['ArrowLeft', 'ArrowRight', 'ArrowRight', 'ArrowLeft']) await page.keyboard.press(key);
  await expect(page.getByText('Step 2 of 6')).toBeVisible();
  await button(page, 'Back').click();
  await page.keyboard.press('ArrowRight');
  await expect(page.getByText('Step 2 of 6')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(button(page, 'How to use')).toBeFocused();
});

test('a swipe turns the step @phone', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByText('Step 1 of 6')).toBeVisible();
  const hand = await plannerOn(page).hand();
  await hand.drag({ x: 300, y: 300 }, -150);
  await expect(page.getByText('Step 2 of 6')).toBeVisible();
  await hand.drag({ x: 150, y: 300 }, 150);
  await expect(page.getByText('Step 1 of 6')).toBeVisible();
});
