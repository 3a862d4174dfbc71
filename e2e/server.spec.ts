import { expect, test } from './support/test';

test('the first visit draws the app from compressed files on this server @desktop', async ({ page, baseURL }) => {
  const origins = new Set();
  page.on('request', (request) => origins.add(new URL(request.url()).origin));
  const entry = page.waitForResponse(/\/entry-0-\w+\.js$/);
  await page.goto('/');

  await expect(page).toHaveTitle(/Team Gantt/);
  await expect(page.locator('#root')).not.toBeEmpty();
  expect((await entry).headers()).toMatchObject({
    'content-encoding': 'br',
    'cache-control': expect.stringContaining('immutable'),
  });
  expect([...origins]).toEqual([baseURL]);
});

test('the browser finds the app installable @desktop', async ({ playwright, launchOptions, baseURL }, testInfo) => {
  // Nothing is installable in a private window, which is what tests get otherwise.
  const context = await playwright.chromium.launchPersistentContext(testInfo.outputPath('profile'), launchOptions);
  const page = await context.newPage();
  await page.goto(baseURL);
  const devtools = await context.newCDPSession(page);
  const manifest = await devtools.send('Page.getAppManifest');
  const { installabilityErrors } = await devtools.send('Page.getInstallabilityErrors');
  await context.close();

  expect(manifest.errors).toEqual([]);
  expect(JSON.parse(manifest.data)).toMatchObject({ name: 'Team Gantt', display: 'standalone' });
  expect(installabilityErrors).toEqual([]);
});

test('the page is dark before any script has run @desktop', async ({ page }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.route('**/*.js', (route) => route.abort());
  await page.goto('/');
  await expect(page.locator('html')).toHaveCSS('background-color', 'rgb(20, 22, 27)');
});
