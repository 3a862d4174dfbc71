/** Every screen, sheet, menu and dialog. docs/accessibility.md has its settings. */
import { test } from './support/team';
import { expect } from './support/test';
import * as alone from './walk/alone';
import { axeViolations, keyboardFaults, motion, outOfReach, settle, smallTargets, watchMotion } from './walk/checks';
import * as together from './walk/together';
import { walkerOn } from './walk/walker';
import { LANGUAGE } from './walk/words';

const { WALK = 'quick', WALK_PICTURES } = process.env;

test.use({
  locale: LANGUAGE === 'en' ? 'en-US' : LANGUAGE,
  contextOptions: { reducedMotion: 'reduce' },
  actionTimeout: 15_000,
});
test.describe.configure({ timeout: WALK === 'quick' ? 120_000 : 600_000 });

for (const [name, leg] of Object.entries({ ...alone, ...together }))
  test(`every sight is accessible: ${name}`, async ({ page, team, hasTouch, viewport }, { project }) => {
    async function show(sight: string, variant: string) {
      await settle(page);
      if (WALK_PICTURES) await page.screenshot({ path: `${WALK_PICTURES}/${project.name}-${variant}/${sight}.png` });
    }

    async function inTheDark(work: () => Promise<void>) {
      await page.emulateMedia({ colorScheme: 'dark' });
      await work();
      await page.emulateMedia({ colorScheme: 'light' });
    }

    async function look(sight: string) {
      await show(sight, 'light');
      if (WALK === 'pictures') return inTheDark(() => show(sight, 'dark'));
      const faults = [...(await axeViolations(page)), ...(await motion(page)), ...(await outOfReach(page))];
      if (hasTouch) faults.push(...(await smallTargets(page)));
      await inTheDark(async () => {
        await show(sight, 'dark');
        faults.push(...(await axeViolations(page, 'color')));
      });

      if (WALK === 'full' && !hasTouch) faults.push(...(await keyboardFaults(page)));
      if (WALK === 'full' && hasTouch) {
        // The least room that zoom may leave.
        await page.setViewportSize({ width: 320, height: 450 });
        await show(sight, 'zoomed');
        faults.push(...(await outOfReach(page)));
        await page.setViewportSize(viewport);
      }
      expect.soft(faults, sight).toEqual([]);
    }

    await watchMotion(page);
    await leg(walkerOn(page, hasTouch, look), team);
  });
