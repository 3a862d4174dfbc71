/** What can be seen without an account. */
import { readFileSync } from 'node:fs';
import { calendar, event } from '../support/calendars';
import { SAMPLE_PLAN } from '../support/sample-plan';
import { seed } from '../support/seed';
import type { Walker } from './walker';

const CALENDAR = calendar(event('1', 'Dentist', 'DTSTART;VALUE=DATE:20270602'));
const PLAN = 'Task;Start;End;Revised\nRoof;03/04/2027;05/04/2027;09/04/2027\nWalls;04/04/2027;06/04/2027;';

async function start({ page }: Walker, path: string, tier: 'free' | 'pro' = 'pro') {
  await page.clock.setSystemTime('2027-06-02T16:00:00Z');
  await seed(page, { projects: SAMPLE_PLAN, tier });
  await page.goto(path);
}

export async function firstVisit({ page, find, button, press, pick, see, visit }: Walker) {
  await page.goto('/');
  for (let step = 1; step <= 6; step++) {
    await see(`tour ${step}`, page.getByRole('dialog').getByRole('heading'));
    await press(button(step < 6 ? 'Next' : 'Done'));
  }
  await see('empty planner', button('Create your first project'));
  await visit('new project', button('Create your first project'), async () => {
    await press(button('Save'));
    await see('form error', page.getByRole('alert'));
  });
  await visit('import', button('Import a plan'), async () => {
    await pick(button('Choose a file'), 'roof.csv', PLAN);
    await see('import review', page.getByRole('radiogroup').last());
    await visit('column role', find('combobox', 'Revised'));
  });
  await page.goto('/chats');
  await see('chats signed out', button('Sign in'));
  await visit('sign in', button('Sign in'), async () => {
    await press(button('Send code'));
    await see('sign-in error', page.getByRole('alert'));
  });
  await page.goto('/invite#unknown');
  await see('invite link page', button('Back'));
  await page.goto('/my-page');
  await visit('paywall', button('Upgrade'));
}

export async function planner(walker: Walker) {
  const { page, touch, find, button, press, pick, see, visit } = walker;
  const timeline = page.getByTestId('timeline');
  await start(walker, '/');
  await see('planner', button('Add calendar'));
  await press(button('Add calendar'));
  await pick(button('Add .ics file'), 'Home.ics', CALENDAR, 'text/calendar');
  await see('calendar access', page.getByRole('switch'));
  await visit('remove calendar', button('Remove {name}'));
  await press(button('Back'));

  await visit('month calendar', button('{month}, month calendar'));
  await visit('agenda', () => timeline.press('a'));
  await visit('add menu', button('Add'));
  await visit('more menu', button('More'));
  await visit('keys', () => timeline.press('?'));
  await timeline.press('Home');
  await timeline.press('ArrowDown');
  await visit('row menu', () => timeline.press('Shift+F10'));
  await timeline.press('ArrowRight');
  await see('toast', page.getByRole('status').getByRole('button').last());
  await timeline.press('F2');
  await see('rename', timeline.getByRole('textbox'));
  await page.keyboard.press('Escape');
  await timeline.press('x');
  await see('selection', page.getByRole('toolbar'));
  await press(button('Stop selecting'));
  for (const [key, zoom] of ['weeks', 'months'].entries()) {
    await timeline.press(String(key + 2));
    await see(zoom, timeline);
  }
  await timeline.press('1');

  if (touch) await press(button('Find a task'));
  await page.getByRole('searchbox').fill('nothing');
  await see('nothing found', button('Show all tasks'));
  await page.getByRole('searchbox').fill('r');
  await visit('filter', button('Filter'), () => press(find('menuitemcheckbox', 'Group by person')));
  await see('by person', timeline);
}

export async function forms(walker: Walker) {
  const { page, find, button, press, see, visit, openTask, openProject } = walker;
  await start(walker, '/');
  await visit(
    'task',
    () => openTask('Plaster walls'),
    async () => {
      await visit('date picker', button('Choose the last day'));
      await visit('parent picker', find('combobox', 'Parent task'));
      await visit('dependency picker', button('Add a dependency'));
      await visit('link', button('Link from {title}'));
      await visit('share nearby', button('Share'));
      await find('textbox', 'Title').fill('Plaster');
      await visit('discard changes', button('Close'));
      await press(button('Save'));
      await page.getByRole('dialog').waitFor({ state: 'detached' });
    },
  );
  await visit('project', openProject, async () => {
    await visit('region picker', find('combobox', 'Holiday region'));
    await visit('duplicate project', button('Duplicate'));
    await visit('delete project', button('Delete'));
    await press(button('Archive'));
    await page.getByRole('dialog').waitFor({ state: 'detached' });
  });
  await press(button('More'));
  await visit('archived projects', find('menuitem', 'Archived projects'));
  await page.goto('/open?to=today');
  await see('due today', page.getByRole('dialog'));
}

export async function myPage(walker: Walker) {
  const { page, find, button, press, pick, see, visit } = walker;
  await page.context().grantPermissions(['notifications']);
  await start(walker, '/my-page');
  await see('my page', button('Reset app'));
  await button('Reset app').evaluate((row) => row.scrollIntoView());
  await see('my page end', button('Reset app'));
  for (const row of ['Week starts on', 'Language', 'Theme', 'Notifications', 'Credits', 'Reset app'])
    await visit(row.toLowerCase(), button(row));
  await visit('export', button('Export'), async () => {
    await find('radio', 'PDF or print').click();
    await press(button('Next'));
    await see('pdf', button('Print or save as PDF'));
  });

  let backup;
  await visit('back up', button('Back up'), async () => {
    for (const field of await page.getByRole('dialog').getByRole('textbox').all()) await field.fill('correct horse');
    const [file] = await Promise.all([page.waitForEvent('download'), press(button('Make backup'))]);
    backup = readFileSync(await file.path());
    await page.getByRole('dialog').waitFor({ state: 'detached' });
  });
  await visit('restore', button('Restore a backup'), async () => {
    await pick(button('Choose a file'), 'plans.backup', backup);
    await find('textbox', 'Passphrase').fill('correct horse');
    await see('restore passphrase', button('Open'));
    await press(button('Open'));
    await see('restore review', page.getByRole('dialog').getByText('Summer fair'));
  });
  await page.goto('/nearby');
  await see('nearby', button('Open a file'));
}
