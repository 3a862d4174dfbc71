import { newAddress } from './support/accounts';
import { button, field, save } from './support/forms';
import { plannerOn } from './support/planner';
import { seed } from './support/seed';
import { enterCode, signIn } from './support/signed-in';
import { addProject, test } from './support/team';
import { expect } from './support/test';

const members = (page) => page.getByRole('dialog', { name: 'Members' });
const person = (page, text) => members(page).getByRole('listitem').filter({ hasText: text });

async function openMembers(page) {
  await button(page, 'Edit project Kitchen').click();
  await page.getByRole('button', { name: /^Members/ }).click();
}

async function closeMembers(page) {
  await members(page).getByRole('button', { name: 'Close' }).click();
  await button(page, 'Close').click();
}

const openTask = (page, title) => plannerOn(page).press(plannerOn(page).bar(title));

/** Signs the page in as Olive, who has the Starter Pack and a project with two tasks. */
async function ownKitchen(page) {
  const olive = await signIn(page, newAddress('Olive'), { tier: 'starter' });
  await addProject(page, olive, 'Kitchen', ['Plaster', 'Paint']);
  await page.goto('/');
}

test('8: a declined invite shows to the owner; invited again, the guest joins and leaves', async ({
  page,
  newBrowser,
}) => {
  const guest = await newBrowser();
  const email = newAddress('Gus');
  await Promise.all([ownKitchen(page), signIn(guest, email, { tier: 'free' })]);
  await guest.goto('/invites');
  await expect(guest.getByRole('heading', { name: 'No invites' })).toBeVisible();

  await openMembers(page);
  await field(page, 'Invite by email').fill('gus');
  await button(page, 'Invite').click();
  await expect(members(page).getByRole('alert')).toContainText('Enter an email address');
  await field(page, 'Invite by email').fill(email);
  await page.keyboard.press('Enter');
  await expect(person(page, email)).toContainText('Invited');

  await expect(button(guest, 'Invites, 1 waiting')).toBeVisible();
  await expect(guest.getByRole('listitem')).toContainText(/Kitchen.*From olive/);
  await button(guest, 'Decline the invite to Kitchen').click();
  await expect(person(page, email)).toContainText('Declined');
  await expect(button(guest, 'Invites')).toBeVisible();

  await button(page, `Invite ${email} again`).click();
  await button(guest, 'Accept the invite to Kitchen').click();
  await expect(plannerOn(guest).bar('Paint')).toBeVisible();
  await button(guest, 'Edit project Kitchen').click();
  await expect(field(guest, 'Name')).not.toBeEditable();
  await expect(button(guest, 'Delete')).toHaveCount(0);
  await button(guest, 'Leave').click();
  await button(guest, 'Leave project').click();
  await expect(button(guest, 'Create your first project')).toBeVisible();
  await expect(person(page, email)).toContainText('Left');
});

test('someone joins by link, edits only their own task, and loses the project when removed @desktop', async ({
  page,
  guest,
}) => {
  test.slow();
  await Promise.all([ownKitchen(page), seed(guest, { tier: 'free' })]);
  await openMembers(page);
  await button(page, 'Create link').click();
  await expect(page.getByRole('img', { name: 'QR code of the invite link' })).toBeVisible();
  const link = await field(page, 'Link').inputValue();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('button', { name: /^Revoke/ })).toBeVisible();

  await guest.goto(link);
  await button(guest, 'Sign in').click();
  // Where SIGNUP is a list, the link is what admits a newcomer.
  const asked = ['/auth/code', '/auth/verify'].map((path) => guest.waitForRequest(path));
  await enterCode(guest, newAddress('Gus'));
  for (const request of await Promise.all(asked)) expect(request.postDataJSON().invite).toBe(link.split('#')[1]);
  await field(guest, 'Display name').fill('Gus Grey');
  await button(guest, 'Continue').click();
  await button(guest, 'Not now').click();
  await expect(guest).toHaveURL('/invites');
  await expect(page.getByRole('button', { name: /^Revoke/ })).toHaveCount(0);
  await button(guest, 'Accept the invite to Kitchen').click();
  await expect(person(page, 'Gus Grey')).toContainText('Accepted');
  await closeMembers(page);

  await openTask(page, 'Paint');
  await page.getByRole('combobox', { name: 'Assignee' }).click();
  await page.getByRole('option', { name: 'Gus Grey' }).click();
  await save(page);
  await expect(guest.getByText(/^GG · /)).toBeVisible();

  await openTask(guest, 'Plaster');
  await expect(field(guest, 'Title')).not.toBeEditable();
  await expect(button(guest, 'Save')).toHaveCount(0);
  await button(guest, 'Close').click();

  // The owner's edit arrives in a half-typed form, and each keeps their own field.
  await openTask(guest, 'Paint');
  await expect(guest.getByText('This follows the project owner’s plan, and needs Pro.')).toBeVisible();
  await expect(button(guest, 'Delete')).toHaveCount(0);
  await field(guest, 'Title').fill('Paint wa');
  await openTask(page, 'Paint');
  await field(page, 'Percent done').fill('40');
  await save(page);
  await expect(field(guest, 'Percent done')).toHaveValue('40');
  await guest.keyboard.type('lls');
  await save(guest);
  await expect(plannerOn(page).bar('Paint walls')).toHaveAttribute('aria-label', /40/);

  await openTask(guest, 'Plaster');
  await openMembers(page);
  await page.getByRole('switch', { name: 'Members can edit all tasks' }).click();
  await expect(button(guest, 'Delete')).toBeVisible();

  await button(page, 'Remove Gus Grey').click();
  await button(page, 'Remove member').click();
  await expect(person(page, 'Gus Grey')).toContainText('Left');
  await expect(guest.getByRole('dialog')).toHaveCount(0);
  await expect(button(guest, 'Create your first project')).toBeVisible();
  await guest.goto(link);
  await expect(guest.getByRole('heading', { name: 'This link no longer works' })).toBeVisible();
});

test('sharing a local project leads through sign-in, the upload and the Paywall @desktop', async ({
  page,
  context,
}) => {
  await seed(page, { tier: 'free', projects: [{ name: 'Kitchen', tasks: [] }] });
  await page.goto('/');
  await page.route('/server', (route) => route.abort());
  await button(page, 'Invites').click();
  await expect(page.getByRole('heading', { name: 'Sign-in unavailable' })).toBeVisible();
  await page.unroute('/server');
  await button(page, 'Try again').click();
  await expect(button(page, 'Sign in')).toBeVisible();

  await button(page, 'Planner').click();
  await openMembers(page);
  await enterCode(page, newAddress('Olive'));
  await button(page, 'Continue').click();
  await page.getByRole('button', { name: /^Upload/ }).click();
  await button(page, 'Not now').click();

  const email = newAddress('Gus');
  await field(page, 'Invite by email').fill(email);
  await button(page, 'Invite').click();
  await button(page, 'Unlock Starter Pack').click();
  await expect(person(page, email)).toContainText('Invited');

  await context.setOffline(true);
  await expect(members(page).getByText('You are offline.')).toBeVisible();
});
