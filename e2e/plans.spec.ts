// Tries every feature on every plan. A feature that is missing from ATTEMPTS fails the test.
import { randomUUID } from 'node:crypto';
import { FEATURE_TIERS } from '../packages/core/src/rules/plans';
import { WHO_MAY } from '../packages/core/src/testing/plan-table';
import { button, field, goTo, row, sheet, startNew } from './support/forms';
import { plannerOn } from './support/planner';
import { test } from './support/team';
import { expect } from './support/test';

const openTask = (page) => plannerOn(page).press(plannerOn(page).bar('Roof'));

/** Without the plan, a banner with Upgrade stands in for the composer. */
async function useComposer(page, control) {
  await openTask(page);
  await page.getByRole('radio', { name: 'Comments' }).click();
  await control.or(button(page, 'Upgrade')).click();
}

/** Each asks for the feature as a user would, and gives what then shows if the plan allows it. */
const ATTEMPTS = {
  moreProjects: (page) => startNew(page, 'New project').then(() => field(page, 'Name')),
  moreTasks: (page) => startNew(page, 'New task').then(() => field(page, 'Title')),
  async invites(page) {
    await button(page, 'Edit project House').click();
    await row(page, 'Members').click();
    await button(page, 'Create link').click();
    return row(page, 'Copy');
  },
  async nearby(page) {
    await openTask(page);
    await button(page, 'Share').click();
    return sheet(page, 'Share a copy');
  },
  comments: (page) => useComposer(page, field(page, 'Write a comment')).then(() => field(page, 'Write a comment')),
  async descriptions(page) {
    await openTask(page);
    await field(page, 'Description').or(button(page, 'Add a description')).click();
    return field(page, 'Description');
  },
  async parents(page) {
    await openTask(page);
    await page.getByLabel(/^Parent task/).click();
    return page.getByRole('option', { name: 'Walls' });
  },
  async attachments(page) {
    page.once('filechooser', (chooser) =>
      chooser.setFiles({ name: 'note.txt', mimeType: 'text/plain', buffer: Buffer.from('x') }),
    );
    await useComposer(page, row(page, 'Attach'));
    return page.getByText('note.txt');
  },
  async chat(page) {
    await goTo(page, 'Chats');
    await button(page, 'New chat').click();
    return sheet(page, 'New chat');
  },
  async backup(page) {
    await goTo(page, 'My Page');
    await row(page, 'Back up').click();
    return sheet(page, 'Back up');
  },
  async export(page) {
    await row(page, 'Export').click();
    return sheet(page, 'Export');
  },
};

async function tryAll(page, plan) {
  for (const [feature, attempt] of Object.entries(ATTEMPTS)) {
    await test.step(`${feature} on ${plan}`, async () => {
      const wanted = await attempt(page);
      const allowed = WHO_MAY[feature].includes(plan);
      await expect(allowed ? wanted : sheet(page, 'Upgrade')).toBeVisible();
      if (allowed) await expect(sheet(page, 'Upgrade')).toHaveCount(0);
      while ((await page.getByRole('dialog').count()) > 0) await page.keyboard.press('Escape');
    });
  }
  await goTo(page, 'Planner');
}

test('each feature follows the plan, which reaches the open app and lapses offline @desktop', async ({
  team,
  page,
}) => {
  test.slow();
  expect(Object.keys(ATTEMPTS).sort()).toEqual(Object.keys(FEATURE_TIERS).sort());
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.clock.install();
  const [ada] = (await team({ Ada: 'free' })).people;
  await ada.call('PUT', '~/tasks', {
    tasks: [{ id: randomUUID(), title: 'Walls', startDate: '2027-06-01', endDate: '2027-06-01' }],
  });
  await page.goto('/');
  await expect(ada.bar('Roof')).toBeVisible();
  await tryAll(page, 'free');

  // As if the server sold a Pro that ends in an hour, and then could not be reached.
  const hour = 3600_000;
  await page.route(/:\d+\/sync$/, async (route) => {
    const entitlement = { starter: false, proActive: true, proExpiresAt: Date.now() + hour };
    await route.fulfill({ json: { ...(await (await route.fetch()).json()), entitlement } });
  });
  await page.goto('/my-page');
  await expect(page.getByText('Everything that Team Gantt can do')).toBeVisible();
  await page.route('**/sync', (route) => route.abort());
  await page.clock.fastForward(2 * hour);
  await expect(button(page, 'Upgrade')).toBeVisible();
  await goTo(page, 'Planner');
  await tryAll(page, 'lapsed');

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.reload();
  for (const product of ['starter', 'pro']) {
    // Bought elsewhere while the Paywall is open here, which closes it.
    await goTo(page, 'My Page');
    await button(page, 'Upgrade').click();
    await expect(sheet(page, 'Upgrade')).toBeVisible();
    await ada.call('POST', '/entitlements/purchase', { product });
    await expect(sheet(page, 'Upgrade')).toHaveCount(0);
    await goTo(page, 'Planner');
    await tryAll(page, product);
  }
});
