import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { button, chooseFiles } from './support/forms';
import { cameraPhoto, clearPng, lookAt } from './support/photos';
import { plannerOn } from './support/planner';
import { SERVER_FOLDER } from './support/server-files.js';
import { test } from './support/team';
import { expect } from './support/test';

const UPLOADS = '**/attachments/*/*';
const MARKUP = '<img src=x onerror=alert(1)>.svg';
const SVG = '<svg xmlns="http://www.w3.org/2000/svg" onload="alert(1)"/>';

/** What the server holds of the task's comments and the project's files. */
function onServer({ people: [owner], projectId, taskId }) {
  const folder = join(SERVER_FOLDER, 'data', 'attachments', projectId);
  return {
    comments: async () => (await owner.call('GET', `~/tasks/${taskId}/comments`)).comments,
    stored: () => readdirSync(folder).sort(),
    bytesOf: ({ id }) => readFileSync(join(folder, id)),
  };
}

async function openComments(page) {
  await page.goto('/');
  await plannerOn(page).bar('Roof').click();
  await page.getByRole('radio', { name: /^Comments/ }).click();
  return page.getByRole('textbox', { name: 'Write a comment' });
}

const pick = (page, files) => chooseFiles(button(page, 'Attach a photo or file'), files);

/** A `DataTransfer` in the page that holds one file of that many letters. */
const holding = (page, name, length) =>
  page.evaluateHandle(
    ([name, length]) => {
      const transfer = new DataTransfer();
      transfer.items.add(new File(['x'.repeat(length)], name, { type: 'text/plain' }));
      return transfer;
    },
    [name, length],
  );

test('files attached offline survive restarts, and arrive upright, scaled and without their place @desktop', async ({
  page,
  context,
  team,
}) => {
  const project = onServer(await team({ Ada: 'pro' }));
  const photo = await cameraPhoto(page);
  expect(await lookAt(page, photo.buffer)).toEqual({ width: 1200, height: 2400, topRight: 'red', bottomLeft: 'blue' });
  await openComments(page);

  // The app itself still loads, as it does from its service worker.
  let online = false;
  await context.route(/\/(sync|attachments|projects|chats|conversations)\b/, (route) =>
    online ? route.fallback() : route.abort(),
  );
  await context.routeWebSocket(/\/sync\/socket/, (socket) => (online ? socket.connectToServer() : socket.close()));
  await pick(page, [
    photo,
    await clearPng(page),
    { name: MARKUP, mimeType: 'image/svg+xml', buffer: Buffer.from(SVG) },
  ]);
  await expect(button(page, `Remove ${MARKUP}`)).toBeVisible();

  await openComments(page);
  await expect(button(page, 'View wall.jpg').locator('img')).toHaveJSProperty('naturalHeight', 2048);
  await button(page, 'Send').click();
  await expect(page.getByRole('img', { name: 'Waiting to upload' })).toHaveCount(3);
  await expect(page.getByText(MARKUP, { exact: true })).toBeVisible();

  await openComments(page);
  await expect(page.getByRole('img', { name: 'Waiting to upload' })).toHaveCount(3);
  online = true;
  await page.evaluate(() => dispatchEvent(new Event('online')));
  await expect(page.getByRole('img', { name: 'Waiting to upload' }).or(page.getByRole('progressbar'))).toHaveCount(0);
  await expect.poll(project.comments).toHaveLength(1);

  const [{ attachments }] = await project.comments();
  expect(project.stored()).toEqual(attachments.map(({ id }) => id).sort());
  const [jpeg, png, svg] = attachments.map(project.bytesOf);
  expect(await lookAt(page, jpeg)).toEqual({ width: 1024, height: 2048, topRight: 'red', bottomLeft: 'blue' });
  expect([photo.buffer.includes('Exif'), jpeg.includes('Exif')]).toEqual([true, false]);
  expect(await lookAt(page, png)).toEqual({ width: 40, height: 20, topRight: 'clear', bottomLeft: 'red' });
  expect([attachments[2].name, String(svg)]).toEqual([MARKUP, SVG]);
});

test('a failed upload offers Retry and is stored once, while a reader waits for it @desktop', async ({
  page,
  team,
}) => {
  const scene = await team({ Ada: 'pro', Ben: 'free' });
  const [project, other] = [onServer(scene), scene.people[1].page];
  const box = await openComments(page);
  await box.dispatchEvent('drop', { dataTransfer: await holding(page, 'huge.txt', 20 * 1024 * 1024 + 1) });
  await expect(page.getByRole('alert')).toHaveText('huge.txt is over the limit of 20 MB.');
  await box.evaluate(
    (element, clipboardData) => element.dispatchEvent(new ClipboardEvent('paste', { clipboardData, bubbles: true })),
    await holding(page, 'notes.txt', 5),
  );
  await pick(page, [await clearPng(page, 'one.png'), await clearPng(page, 'two.png')]);
  await expect(button(page, 'Remove two.png')).toBeVisible();

  // The server takes the notes but its answer is lost. The pictures do not get there.
  await page.route(UPLOADS, async (route) => {
    if (route.request().postData() === 'xxxxx') await route.fetch();
    await route.abort();
  });
  await button(page, 'Send').click();
  const retries = page.getByRole('button', { name: /^Retry uploading/ });
  await expect(retries).toHaveCount(3);
  expect(project.stored()).toHaveLength(1);

  await openComments(other);
  await expect(other.getByText('Waiting for the upload')).toHaveCount(2);

  await page.unroute(UPLOADS);
  for (const name of ['notes.txt', 'one.png', 'two.png']) await button(page, `Retry uploading ${name}`).click();
  await expect(button(other, 'View one.png').locator('img')).toHaveJSProperty('naturalWidth', 40);
  await expect.poll(project.stored).toHaveLength(3);
  expect(await project.comments()).toHaveLength(1);

  const [download] = await Promise.all([other.waitForEvent('download'), button(other, 'Download notes.txt').click()]);
  expect([download.suggestedFilename(), readFileSync(await download.path(), 'utf8')]).toEqual(['notes.txt', 'xxxxx']);

  await button(other, 'View one.png').click();
  const viewer = other.getByRole('dialog', { name: 'Photo viewer' });
  await expect(viewer).toContainText('1 of 2');
  await other.keyboard.press('ArrowRight');
  await expect(viewer.getByRole('img', { name: 'two.png' })).toBeVisible();
  await other.keyboard.press('Escape');
  await expect(button(other, 'View one.png')).toBeFocused();
});
