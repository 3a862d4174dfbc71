/** What needs an account and other people. */
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import type { Walker } from './walker';
import { words } from './words';

export async function members({ page, find, button, press, see, visit, openTask, openProject }: Walker, team) {
  const [ada, ben] = (await team({ Ada: 'pro', Ben: 'pro' }, { browsers: 1 })).people;
  const shed = `/projects/${randomUUID()}`;
  await ben.call('PUT', shed, { name: 'Garden shed' });
  await ben.call('POST', `${shed}/invites`, { email: ada.email });
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.goto('/');
  let offer;
  await visit(
    'shared task',
    () => openTask('Roof'),
    async () => {
      await visit('assignee picker', find('combobox', 'Assignee'));
      await visit('share with an invite', button('Share'), async () => {
        await press(button('Copy link'));
        await button('Copied').waitFor();
        offer = await page.evaluate(() => navigator.clipboard.readText());
      });
    },
  );
  await visit('assign', () => page.getByTestId('timeline').press('i'));
  await openProject();
  await visit('members', button('Members'), async () => {
    await visit('invite link', button('Create link'));
    await visit('remove member', button('Remove {name}'));
  });
  await page.goto(offer);
  await see('nearby offer', button('Accept'));
  await page.goto('/invites');
  await see('invites', page.getByText('Garden shed'));

  await page.goto('/my-page');
  await see('my page signed in', button('Sessions'));
  for (const row of ['Display name', 'Passkeys', 'Sessions', 'Sign out', 'Delete account'])
    await visit(row.toLowerCase(), button(row));
}

export async function talk({ page, find, button, press, pick, see, visit, openTask }: Walker, team) {
  const { people, taskId } = await team({ Ada: 'pro', Ben: 'pro', Cy: 'free' }, { browsers: 1 });
  const [ada, ben] = people;
  await ben.call('PUT', `~/comments/${randomUUID()}`, { taskId, body: 'Slate or tile? See example.com/roofs' });
  await page.goto('/chats');
  await see('no chats', button('New chat'));
  await visit('new chat', button('New chat'), async () => {
    for (const name of [/ben/i, /cy/i]) await page.getByRole('checkbox', { name }).click();
    await press(button('Start group'));
    await find('textbox', 'Write a message').fill('The north wall is done.');
  });
  await pick(button('Attach a photo or file'), 'wall.png', readFileSync('apps/app/assets/icon.png'), 'image/png');
  await see('draft', button('Remove {name}'));
  await press(button('Send'));
  const message = page.getByRole('article');
  await see('chat', message.locator('img'));
  await visit('viewer', message.getByRole('button', { name: /wall\.png/ }));
  await visit('message menu', button('More actions'), () => visit('delete message', find('menuitem', 'Delete')));
  await visit('group', button('Group details'), () => visit('leave group', button('Leave group')));
  await page.goto('/chats');
  await see('chats', page.getByText('The north wall is done.').first());

  await page.goto('/');
  await openTask('Roof');
  await find('radio', 'Comments ({count})').click();
  await see('comments', page.getByRole('article'));
  await press(button('Close'));

  // An edit that waits while its task is deleted is refused.
  await page.route('**/sync', (route) => route.abort());
  await page.routeWebSocket(/socket/, (socket) => socket.close());
  await page.reload();
  await page.getByTestId('timeline').press('End');
  await page.getByTestId('timeline').press('ArrowRight');
  await see('offline', page.getByRole('status').getByRole('button').last());
  await ada.call('PUT', '~/tasks', { tasks: [{ id: taskId, deletedAt: new Date().toISOString() }] });
  await page.unroute('**/sync');
  await page.evaluate(() => dispatchEvent(new Event('online')));
  await visit('not sent', page.getByRole('status').getByRole('button', { name: words('View') }), () =>
    visit('discard edit', button('Discard')),
  );
}
