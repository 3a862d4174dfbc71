import { button } from './support/forms';
import { expect, test } from './support/test';

test('the tour has six steps, shows once, and reopens from My Page @any-size', async ({ page }) => {
  await page.goto('/my-page');
  for (let step = 1; step <= 6; step++) {
    await expect(page.getByText(`Step ${step} of 6`)).toBeVisible();
    await button(page, step < 6 ? 'Next' : 'Done').click();
  }
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await page.reload();
  await button(page, 'How to use').click();
  await expect(page.getByText('Step 1 of 6')).toBeVisible();
  await button(page, 'Skip').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(button(page, 'How to use')).toBeFocused();
});

test('arrow keys turn the steps, and Escape skips @any-size', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByText('Step 1 of 6')).toBeVisible();
  for (const key of ['ArrowLeft', 'ArrowRight', 'ArrowRight', 'ArrowLeft']) await page.keyboard.press(key);
  await expect(page.getByText('Step 2 of 6')).toBeVisible();
  await button(page, 'Back').click();
  await page.keyboard.press('ArrowRight');
  await expect(page.getByText('Step 2 of 6')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a swipe turns the step', async ({ page, hasTouch }) => {
  test.skip(!hasTouch);
  await page.goto('/');
  await expect(page.getByText('Step 1 of 6')).toBeVisible();
  const input = await page.context().newCDPSession(page);
  async function swipe(xs) {
    for (const [index, x] of xs.entries()) {
      await input.send('Input.dispatchTouchEvent', {
        type: index ? 'touchMove' : 'touchStart',
        touchPoints: [{ x, y: 300 }],
      });
    }
    await input.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }
  await swipe([300, 250, 200, 150]);
  await expect(page.getByText('Step 2 of 6')).toBeVisible();
  await swipe([150, 200, 250, 300]);
  await expect(page.getByText('Step 1 of 6')).toBeVisible();
});
