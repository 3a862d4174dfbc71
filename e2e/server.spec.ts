import { expect, test } from './support/test';

test('the first visit draws the app from compressed files on this server @any-size', async ({ page, baseURL }) => {
  const origins = new Set();
  page.on('request', (request) => origins.add(new URL(request.url()).origin));
  const entry = page.waitForResponse(/\/entry-\w+\.js$/);
  await page.goto('/');

  await expect(page).toHaveTitle(/Team Gantt/);
  await expect(page.locator('#root')).not.toBeEmpty();
  expect((await entry).headers()).toMatchObject({
    'content-encoding': 'br',
    'cache-control': expect.stringContaining('immutable'),
  });
  expect([...origins]).toEqual([baseURL]);
});
