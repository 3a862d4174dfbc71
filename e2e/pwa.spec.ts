import { test } from './support/site';
import { expect } from './support/test';

// The worker fetches some 230 files, one at a time.
test.slow();

async function install(page) {
  await page.goto('/');
  await page.getByRole('button', { name: 'Skip' }).click();
  await expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state), { timeout: 40_000 })
    .toBe('activated');
}

const banner = (page) => page.getByText('A new version is ready.');
const reloadButton = (page) => page.getByRole('button', { name: 'Reload' });
const version = (page) => page.locator('html');
const comeBackTo = (page) => page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
const statusOf = (page, path) => page.evaluate(async (url) => (await fetch(url, { cache: 'no-store' })).status, path);

test('after one visit the app starts with no server, with every chunk, its language and the holidays @desktop', async ({
  page,
  site,
}) => {
  await install(page);
  await expect(banner(page)).toBeHidden();
  await page.goto('/my-page');
  await page.getByRole('button', { name: /Language/ }).click();
  await page.getByRole('option', { name: 'العربية' }).click();
  const keptCatalogs = () =>
    page.evaluate(async () => {
      const kept = await Promise.all((await caches.keys()).map(async (name) => (await caches.open(name)).keys()));
      return kept.flat().flatMap(({ url }) => /\/(\w\w)-\w+\.js/.exec(url)?.[1] ?? []);
    });
  await expect.poll(keptCatalogs).toEqual(['ar']);
  await site.stop();

  await page.goto('/?from=home-screen');
  await expect(page.getByRole('navigation')).toHaveText(/\p{Script=Arabic}/u);
  for (const path of [...site.scripts(), '/holidays/regions.json', '/holidays/KR.json'])
    expect(await statusOf(page, path), path).toBe(200);
});

test('a new version waits until it is asked for, and another tab keeps its files @desktop', async ({
  page,
  context,
  site,
}) => {
  await install(page);
  const other = await context.newPage();
  await other.goto('/');
  await other.evaluate(() => (document.body.dataset.untouched = 'yes'));
  const { removedScript } = await site.release(2);

  await page.bringToFront();
  await comeBackTo(page);
  await expect(banner(page)).toBeVisible({ timeout: 40_000 });
  await page.reload();
  await expect(banner(page)).toBeVisible();
  await expect(version(page)).not.toHaveAttribute('data-version');

  await site.stop();
  await reloadButton(page).click();
  await expect(version(page)).toHaveAttribute('data-version', '2');
  await expect(page.getByRole('navigation').getByText('Planner')).toBeVisible();
  await expect(banner(page)).toBeHidden();

  await expect(banner(other)).toBeVisible();
  await expect(other.locator('body')).toHaveAttribute('data-untouched', 'yes');
  expect(await statusOf(other, removedScript)).toBe(200);
  await reloadButton(other).click();
  await expect(version(other)).toHaveAttribute('data-version', '2');

  await other.close();
  await page.reload();
  await expect.poll(() => statusOf(page, removedScript).catch(() => 'gone')).toBe('gone');
});
