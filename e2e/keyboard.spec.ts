import { oneProject, openPlanner } from './support/planner';
import { expect, test } from './support/test';

const task = (title) => ({ title, start: '2027-06-01', end: '2027-06-03' });

async function press(page, ...keys) {
  for (const key of keys) await page.keyboard.press(key);
}

test('a plan is typed like a list, nested with Tab, and undone task by task @phone', async ({ page }) => {
  const planner = await openPlanner(page, oneProject());
  await planner.press(planner.button('Type the first task'));
  await page.keyboard.type('Design\n');
  await press(page, 'Tab');
  await page.keyboard.type('Sketch\nReview\n');
  await press(page, 'Shift+Tab');
  await page.keyboard.type('Build\n\n');
  await expect(page.getByRole('textbox')).toHaveCount(0);
  expect(await planner.titles()).toEqual(['Design', 'Sketch', 'Review', 'Build']);

  await planner.press(planner.button('Subtasks of Design'));
  await expect.poll(planner.titles).toEqual(['Design', 'Build']);
  await press(page, 'Control+z');
  await expect.poll(planner.titles).toEqual(['Design']);
});

test('a title typed past the free limit waits behind the Paywall, and is added after unlocking @desktop', async ({
  page,
}) => {
  const planner = await openPlanner(page, { ...oneProject(task('A'), task('B')), tier: 'free' });
  await planner.press(planner.button('Add a task to Plan'));
  await page.keyboard.type('Third\n');
  await planner.button('Close').click();
  await expect(page.getByRole('textbox')).toHaveValue('Third');
  expect(await planner.writes()).toBe(1);

  await page.getByRole('textbox').press('Enter');
  await planner.button('Unlock Starter Pack').click();
  await expect.poll(planner.titles).toEqual(['A', 'B', 'Third']);
  await expect(page.getByRole('textbox')).toBeFocused();
});

test('leaving the field keeps what was typed, and the Enter that confirms an IME word adds nothing @desktop', async ({
  page,
}) => {
  const planner = await openPlanner(page, oneProject(task('A')));
  await planner.press(planner.button('Add a task to Plan'));
  await page.keyboard.insertText('設計');
  await page.getByRole('textbox').dispatchEvent('keydown', { key: 'Enter', keyCode: 229, bubbles: true });
  expect(await planner.titles()).toEqual(['A']);
  await planner.button('Today').click();
  await expect.poll(planner.titles).toEqual(['A', '設計']);
});

test('a screen reader’s press on a bar opens a menu that moves, resizes and reorders it @phone', async ({ page }) => {
  const planner = await openPlanner(page, oneProject({ title: 'A' }, { title: 'B', start: '2027-06-03' }));
  for (const [action, heard] of [
    ['Move a day later', 'Moved 1 day later.'],
    ['End a day later', 'Now takes 2 days.'],
    ['Move up', 'Moved “B”.'],
  ]) {
    await planner.bar('B').dispatchEvent('click');
    await page.getByRole('menuitem', { name: action }).click();
    await expect(page.getByRole('status').filter({ hasText: heard })).toBeVisible();
    await expect(planner.timeline).toBeFocused();
  }
  await expect(planner.bar('B')).toHaveAccessibleName(/^B, Jun 4, 2027 to Jun 5, 2027, 0% complete, 3 days left/);
  await expect(planner.timeline).toHaveAttribute('aria-activedescendant', await planner.bar('B').getAttribute('id'));
  expect(await planner.titles()).toEqual(['B', 'A']);

  // For the readers that send a plain tap instead.
  await planner.choose('More', 'Row actions');
  await page.getByRole('menuitem', { name: 'Start a day earlier' }).click();
  await planner.expectDates('B', 'Jun 3', 'Jun 5');
});

test.describe('with a keyboard @desktop', () => {
  test('bars move, resize, reorder, link and go', async ({ page }) => {
    const planner = await openPlanner(page, oneProject(task('A'), task('B')));
    await press(page, 'ArrowDown', 'ArrowDown', 'ArrowRight', 'ArrowRight', 'Shift+ArrowRight', 'Alt+ArrowLeft');
    await planner.expectDates('A', 'Jun 2', 'Jun 6');
    await expect(planner.timeline).toHaveAttribute('aria-activedescendant', `bar-${planner.ids.A}`);

    await press(page, 'Alt+ArrowDown');
    await expect.poll(planner.titles).toEqual(['B', 'A']);
    await press(page, 'l', 'ArrowUp', 'Enter');
    await expect(page.getByText('“B” now depends on “A”.')).toBeVisible();
    await press(page, 'd');
    await expect(page.getByText('✓ Done')).toBeVisible();
    await press(page, 'Delete');
    await expect.poll(planner.titles).toEqual(['A']);

    for (let steps = 0; steps < 8; steps++) await press(page, 'Control+z');
    await planner.expectDates('A', 'Jun 1', 'Jun 3');
    expect(await planner.titles()).toEqual(['A', 'B']);
    await expect(page.getByRole('main').getByRole('button', { name: 'Undo' })).toBeDisabled();
    await press(page, 'Control+Shift+z');
    await planner.expectDates('A', 'Jun 2', 'Jun 4');
  });

  test('details open and close, and ? lists the keys', async ({ page }) => {
    const planner = await openPlanner(page, oneProject(task('A')));
    await planner.timeline.focus();
    await press(page, 'End', 'Space');
    await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('A');
    await press(page, 'Escape');
    await expect(planner.timeline).toBeFocused();
    await press(page, 'Shift+PageDown');
    await expect(planner.bar('A')).not.toBeInViewport();
    await press(page, 'g');
    await expect(planner.bar('A')).toBeInViewport();
    await press(page, '?');
    await expect(page.getByRole('dialog', { name: 'Keyboard shortcuts' })).toContainText('Move a day later');
  });
});
