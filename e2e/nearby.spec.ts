import { newAddress } from './support/accounts';
import { button, chooseFiles, field } from './support/forms';
import { oneProject, openPlanner, plannerOn } from './support/planner';
import { signIn } from './support/signed-in';
import { addProject, test } from './support/team';
import { expect } from './support/test';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

async function copyLink(page) {
  await button(page, 'Copy link').click();
  await expect(button(page, 'Copied')).toBeVisible();
  return page.evaluate(() => navigator.clipboard.readText());
}

test('a task goes to another browser by link and by file, once, until it expires @desktop', async ({ page, guest }) => {
  const roof = { title: 'Roof 屋根', start: '2027-06-03', end: '2027-06-05', progress: 40 };
  const planner = await openPlanner(page, { ...oneProject(roof), tier: 'starter' });
  await planner.press(planner.bar(roof.title));
  await button(page, 'Share').click();
  await expect(page.getByRole('img', { name: 'QR code of the offer' })).toBeVisible();
  const link = await copyLink(page);
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Save file').click()]);

  // The free plan's project and two tasks are used up.
  const theirs = await openPlanner(guest, { ...oneProject({ title: 'A' }, { title: 'B' }), tier: 'free' });
  await guest.goto(link);
  await expect(guest.getByRole('heading', { name: 'A nearby device wants to share “Roof 屋根”' })).toBeVisible();
  await button(guest, 'Accept').click();
  await expect(guest.getByText('Added to “Received”.')).toBeVisible();
  await theirs.expectDates(roof.title, 'Jun 3', 'Jun 5');

  await button(guest, 'My Page').click();
  await guest.getByRole('button', { name: /^Nearby/ }).click();
  await field(guest, 'Link').fill(link.slice(0, -20));
  await button(guest, 'Open').click();
  await expect(guest.getByRole('alert')).toContainText('Part of this offer is missing');
  await chooseFiles(button(guest, 'Open a file'), await download.path());
  await button(guest, 'Accept').click();
  await expect(guest.getByText('You have accepted this task already.')).toBeVisible();
  await expect.poll(() => theirs.titles()).toEqual(['A', 'B', roof.title]);

  await guest.clock.setFixedTime(new Date('2027-06-02T16:10:00Z'));
  await guest.goto(link);
  await expect(guest.getByRole('heading', { name: 'The offer has expired' })).toBeVisible();
});

test('a free account takes a task on the server too, and an invite from Members @desktop', async ({ page, guest }) => {
  const [owner, receiver] = await Promise.all([
    signIn(page, newAddress('Olive'), { tier: 'starter' }),
    signIn(guest, newAddress('Gus'), { tier: 'free' }),
  ]);
  await Promise.all([addProject(page, owner, 'Kitchen', ['Plaster']), addProject(page, receiver, 'Shed', ['A', 'B'])]);
  await page.goto('/');
  await plannerOn(page).press(plannerOn(page).bar('Plaster'));
  await button(page, 'Share').click();

  await guest.goto(await copyLink(page));
  await expect(guest.getByRole('heading', { name: /^olive.* wants to share “Plaster”$/i })).toBeVisible();
  const [pushed] = await Promise.all([
    guest.waitForResponse((reply) => reply.request().postData()?.includes('receiveTask') === true),
    button(guest, 'Accept').click(),
  ]);
  expect((await pushed.json()).results).toMatchObject([{ refusal: null }]);

  await page.getByRole('button', { name: /^Invite to the project/ }).click();
  await button(page, 'Send nearby').click();
  await guest.goto(await copyLink(page));
  await button(guest, 'Accept').click();
  await expect(button(guest, 'Accept the invite to Kitchen')).toBeVisible();
});
