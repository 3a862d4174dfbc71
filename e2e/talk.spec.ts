import { randomUUID } from 'node:crypto';
import { chooseFiles, field, row } from './support/forms';
import { test } from './support/team';
import { expect } from './support/test';

const PHOTO = 'apps/app/assets/icon.png';
const messages = ({ page }) => page.getByRole('log', { name: 'Messages' });
const box = ({ page }) => field(page, 'Write a message');
const chatRow = ({ page }, name) => page.getByRole('button', { name });

async function say(person, text) {
  await box(person).fill(text);
  await person.button('Send').click();
}

test('7: with the Starter Pack a comment posts, and attaching opens the Paywall', async ({ team, page }) => {
  const [ada] = (await team({ Ada: 'starter' })).people;
  await page.goto('/');
  await ada.press(ada.bar('Roof'));
  await page.getByRole('radio', { name: 'Comments' }).click();
  await field(page, 'Write a comment').fill('Slate, <b>not</b> tin');
  await ada.button('Send').click();
  const comments = page.getByRole('log', { name: 'Comments' });
  await expect(comments).toContainText('Slate, <b>not</b> tin');
  await expect(comments.getByRole('img', { name: 'Sent', exact: true })).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Comments (1)' })).toBeVisible();

  await page.getByRole('button', { name: /^Attach/ }).click();
  await expect(page.getByRole('button', { name: 'Restore purchases' })).toBeVisible();
});

test('three people chat, with a photo @desktop', async ({ team, context }) => {
  const [ada, ben, cy] = (await team({ Ada: 'pro', Ben: 'pro', Cy: 'free' })).people;
  await Promise.all([ada, ben, cy].map(({ page }) => page.goto('/chats')));
  await ada.button('New chat').click();
  for (const name of [/^ben/i, /^cy/i]) await ada.page.getByRole('checkbox', { name }).click();
  await field(ada.page, 'Group name (optional)').fill('Site');
  await ada.button('Start group').click();
  await say(ada, '<img src=x onerror=alert(1)> plans at example.com/house');

  await expect(cy.button('Chats, 1 unread')).toBeVisible();
  for (const person of [ben, cy]) await chatRow(person, /^Site, House, 1 unread/).click();
  await expect(messages(cy)).toContainText('<img src=x onerror=alert(1)>');
  await expect(messages(cy).getByRole('link')).toHaveAttribute('href', 'https://example.com/house');
  await expect(cy.page.getByText('Writing in chats needs Pro.')).toBeVisible();
  await expect(box(cy)).toHaveCount(0);

  await chooseFiles(row(ben.page, 'Attach'), PHOTO);
  await say(ben, 'The wall');
  for (const person of [ada, cy])
    await expect
      .poll(() =>
        messages(person)
          .locator('img')
          .evaluateAll((all) => all.map((img) => img.naturalWidth > 0)),
      )
      .toEqual([true]);

  await context.setOffline(true);
  await say(ada, 'From the cellar');
  await expect(messages(ada).getByRole('img', { name: 'Sending' })).toBeVisible();
  await context.setOffline(false);
  const fromCellar = messages(ada).getByRole('article').filter({ hasText: 'From the cellar' });
  await expect(messages(ben)).toContainText('From the cellar');
  await fromCellar.getByRole('button', { name: 'More actions' }).click();
  await ada.page.getByRole('menuitem', { name: 'Copy' }).click();
  const toast = await ada.page.getByText(/copied\.$/i).boundingBox();
  expect(toast.y + toast.height).toBeLessThan((await fromCellar.boundingBox()).y);
  await fromCellar.getByRole('button', { name: 'More actions' }).click();
  await ada.page.getByRole('menuitem', { name: 'Delete' }).click();
  await ada.button('Delete').click();
  await expect(messages(ben)).toContainText('Message deleted');

  await cy.call('POST', '~/leave', {});
  await expect(cy.page.getByText('This chat is not available')).toBeVisible();
  await expect(ada.page.getByText('House · 2 members')).toBeVisible();
});

test('a long thread pages back, keeps its draft, and leaves an input method its Enter @desktop', async ({
  team,
  page,
}) => {
  const {
    people: [ada],
    projectId,
  } = await team({ Ada: 'pro' });
  const conversationId = randomUUID();
  const actions = [
    ['create', { projectId, kind: 'group', name: 'Notes', memberIds: [] }],
    ...Array.from({ length: 130 }, (_, i) => ['send', { id: randomUUID(), body: `Note ${i + 1}.`, attachments: [] }]),
  ];
  const operations = actions.map(([name, args]) => ({ id: randomUUID(), conversationId, name, args }));
  await ada.call('POST', '/conversations/sync', { known: {}, operations });
  await page.goto(`/chats?id=${conversationId}`);
  const posts = messages(ada).getByRole('article');
  await expect(posts.last()).toBeInViewport();
  await expect(posts).toHaveCount(50);
  await page.getByText('Note 81.').scrollIntoViewIfNeeded();
  await expect(posts).toHaveCount(130);
  await expect(page.getByText('Note 81.')).toBeInViewport();

  await box(ada).fill('設計');
  await ada.button('Planner').click();
  await page.getByRole('button', { name: 'Chats' }).click();
  await page.goto(`/chats?id=${conversationId}`);
  await expect(box(ada)).toHaveValue('設計');

  // As Safari does it: the composition has ended by the time of its Enter.
  await box(ada).dispatchEvent('compositionend');
  await box(ada).dispatchEvent('keydown', { key: 'Enter', keyCode: 229, isComposing: false });
  await box(ada).press('Shift+Enter');
  await box(ada).pressSequentially('v2');
  await box(ada).press('Enter');
  await expect(posts).toHaveCount(51);
  await expect(posts.last()).toContainText('設計\nv2', { useInnerText: true });
});
