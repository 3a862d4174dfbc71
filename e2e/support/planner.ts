import type { Locator, Page } from '@playwright/test';
import { button } from './forms';
import { seed } from './seed';
import { expect, test } from './test';

type Point = { x: number; y: number };
type Device = 'mouse' | 'touch' | 'pen';

export const onPhone = () => test.info().project.name === 'phone';

export async function centreOf(locator: Locator): Promise<Point> {
  await expect(locator).toBeVisible();
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Real input through the browser's own pipeline, so that it scrolls whenever the page lets it. */
async function handOf(page: Page, device: Device) {
  const cdp = await page.context().newCDPSession(page);
  let at: Point;
  const send = (phase: 0 | 1 | 2) =>
    device === 'touch'
      ? cdp.send('Input.dispatchTouchEvent', {
          type: (['touchStart', 'touchMove', 'touchEnd'] as const)[phase],
          touchPoints: phase < 2 ? [at] : [],
        })
      : cdp.send('Input.dispatchMouseEvent', {
          type: (['mousePressed', 'mouseMoved', 'mouseReleased'] as const)[phase],
          ...at,
          button: 'left',
          buttons: phase < 2 ? 1 : 0,
          clickCount: phase === 1 ? 0 : 1,
          pointerType: device,
        });
  const hand = {
    async press(point: Point) {
      at = point;
      await send(0);
    },
    async moveBy(dx: number, dy: number) {
      const from = at;
      for (let step = 1; step <= 10; step++) {
        at = { x: from.x + (dx * step) / 10, y: from.y + (dy * step) / 10 };
        await send(1);
      }
    },
    release: () => send(2),
    cancel: () =>
      device === 'touch'
        ? cdp.send('Input.dispatchTouchEvent', { type: 'touchCancel', touchPoints: [] })
        : page.keyboard.press('Escape'),
    async drag(point: Point, dx: number, dy = 0) {
      await hand.press(point);
      await hand.moveBy(dx, dy);
      await hand.release();
    },
  };
  return hand;
}

/** Finds things on the Planner as a user does, by their titles. */
export function plannerOn(page: Page) {
  const timeline = page.getByTestId('timeline');
  const bar = (title: string) => timeline.locator(`[data-testid^="bar-"][aria-label^="${title}, "]`);
  return {
    timeline,
    bar,
    dayWidth: onPhone() ? 40 : 34,
    rowHeight: onPhone() ? 44 : 36,
    hand: (device: Device = onPhone() ? 'touch' : 'mouse') => handOf(page, device),
    button: (name: string) => button(page, name),

    /** Clicks or taps the middle of it, even where something else is drawn on top. */
    async press(locator: Locator) {
      const { x, y } = await centreOf(locator);
      await (onPhone() ? page.touchscreen.tap(x, y) : page.mouse.click(x, y));
    },
    async choose(menu: string, item: string) {
      await button(page, menu).click();
      await page.locator('[role^=menuitem]').filter({ hasText: item }).click();
    },
    expectDates: (title: string, start: string, end: string) =>
      expect(bar(title)).toHaveAttribute('aria-label', new RegExp(`, ${start}, \\d{4} to ${end}, `)),

    /** The drawn tasks from top to bottom. */
    titles: () =>
      timeline
        .locator('[data-testid^="bar-"][aria-label]')
        .evaluateAll((bars) =>
          bars
            .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
            .map((each) => each.ariaLabel.split(', ')[0]),
        ),
    scroll: () => timeline.evaluate((element) => ({ x: element.scrollLeft, y: element.scrollTop })),

    /** How many commits the device's plan store has had. */
    writes: () =>
      page.evaluate(
        () =>
          new Promise<number>((resolve) => {
            const opening = indexedDB.open('team-gantt-plans-local');
            opening.onsuccess = () => {
              const head = opening.result.transaction('entries').objectStore('entries').get('head');
              head.onsuccess = () => resolve(JSON.parse(head.result).version);
              opening.result.close();
            };
          }),
      ),
  };
}

/** Opens the Planner on June 2, 2027, with the projects on the device. */
export async function openPlanner(page: Page, plans: Parameters<typeof seed>[1], now = '2027-06-02T16:00:00Z') {
  await page.clock.setSystemTime(now);
  const ids = await seed(page, plans);
  await page.goto('/');
  await expect(page.locator('[data-testid^="bar-"], [aria-label="Type the first task"]').first()).toBeAttached();
  return { ...plannerOn(page), ids };
}

export const oneProject = (...tasks) => ({ projects: [{ name: 'Plan', tasks }] });
