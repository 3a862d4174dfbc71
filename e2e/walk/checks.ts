/** Each returns what is wrong with the screen, in words. */
import type { Page } from '@playwright/test';
import axe from 'axe-core';

const WCAG_22_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const ABOUT_COLOR = ['color-contrast', 'link-in-text-block'];
const CONTROLS = `a[href], input, textarea, ${'button checkbox combobox menuitem menuitemcheckbox option radio slider switch'
  .split(' ')
  .map((role) => `[role=${role}]`)}, button`;

export const settle = (page: Page) =>
  page.evaluate(() => new Promise((done) => requestAnimationFrame(() => requestAnimationFrame(done))));

export async function axeViolations(page: Page, only?: 'color'): Promise<string[]> {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(`${axe.source}; undefined`);
  return page.evaluate(
    async (runOnly) => {
      const { violations } = await window.axe.run({ runOnly, resultTypes: ['violations'], preload: false });
      return violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
    },
    only ? ABOUT_COLOR : WCAG_22_AA,
  );
}

/** The usable controls of the top layer. The timeline's are left out: it finds what a pointer is near by itself. */
const controlsOn = (page: Page) =>
  page.evaluateHandle((selector) => {
    const top = [...document.querySelectorAll('dialog[open]')].at(-1) ?? document.body;
    return [...top.querySelectorAll<HTMLElement>(selector)].filter(
      (each) =>
        each.checkVisibility({ visibilityProperty: true }) &&
        !each.closest('[data-testid=timeline], [aria-hidden=true], [aria-disabled=true], [inert], :disabled'),
    );
  }, CONTROLS);

/** A link in a sentence is as tall as its line, and a field counts with its border. */
export const smallTargets = async (page: Page) =>
  (await controlsOn(page)).evaluate((controls) =>
    controls.flatMap((each) => {
      const { width, height } = (each.matches('input, textarea') ? each.parentElement : each).getBoundingClientRect();
      const small = Math.min(width, height) < 43.5 && getComputedStyle(each).display !== 'inline';
      return small ? `${each.ariaLabel ?? each.textContent} is ${Math.round(width)} by ${Math.round(height)}` : [];
    }),
  );

/** Notes what moves. A spinner may, since it is all that shows that something is happening. */
export const watchMotion = (page: Page) =>
  page.addInitScript(() => {
    window.moved = [];
    for (const name of ['animationstart', 'transitionstart'])
      addEventListener(name, ({ target, propertyName = 'transform' }) => {
        if (!/color|opacity/.test(propertyName) && !target.closest('[role=progressbar]'))
          window.moved.push(`It moves: ${target.outerHTML.slice(0, 200)}`);
      });
  });

export const motion = (page: Page): Promise<string[]> => page.evaluate(() => window.moved.splice(0));

/** Controls beyond the window's sides, or beyond its ends with nothing to scroll them into view. */
export const outOfReach = async (page: Page) =>
  (await controlsOn(page)).evaluate((controls) => {
    const scrolls = (element, axis) =>
      !!element && (/auto|scroll/.test(getComputedStyle(element)[axis]) || scrolls(element.parentElement, axis));
    return controls.flatMap((each) => {
      const { left, right, top, bottom } = each.getBoundingClientRect();
      const beside = (left < -1 || right > innerWidth + 1) && !scrolls(each, 'overflowX');
      const beyond = (top < -1 || bottom > innerHeight + 1) && !scrolls(each, 'overflowY');
      return beside || beyond ? `${each.ariaLabel ?? each.textContent} is out of reach at ${innerWidth} px` : [];
    });
  });

/** Tabs once round. Within a menu, a list or a group, the arrow keys do the rest. */
export async function keyboardFaults(page: Page): Promise<string[]> {
  const controls = await controlsOn(page);
  const round = await page.evaluateHandle(() => {
    const noted = { first: document.activeElement as HTMLElement, shown: new Map(), listening: new AbortController() };
    const ringOf = (element) => {
      const { outlineStyle, outlineWidth } = getComputedStyle(element);
      return outlineStyle !== 'none' && outlineWidth !== '0px';
    };
    const note = () => {
      const element = document.activeElement;
      // A field has its caret, and the timeline its selected row.
      noted.shown.set(element, ringOf(element) || element.matches('input, textarea, body, [aria-activedescendant]'));
    };
    addEventListener('focusin', note, { capture: true, signal: noted.listening.signal });
    return noted;
  });
  for (let left = (await controls.evaluate((all) => all.length)) + 6; left > 0; left--)
    await page.keyboard.press('Tab');
  return controls.evaluate((all, { first, shown, listening }) => {
    listening.abort();
    first.focus();
    const nameOf = (each) => each.ariaLabel ?? each.textContent.slice(0, 60);
    const groupOf = (each) => each.closest('[role=radiogroup], [role=menu], [role=group]') ?? each;
    const reached = new Set([...shown.keys()].map(groupOf));
    const missed = all.filter(
      (each) =>
        each.isConnected &&
        each.role !== 'option' &&
        !(each.tabIndex < 0 ? reached.has(groupOf(each)) : shown.has(each)),
    );
    return [
      ...missed.map((each) => `Tab does not reach ${nameOf(each)}`),
      ...[...shown].flatMap(([each, visible]) => (visible ? [] : `No focus shows on ${nameOf(each)}`)),
    ];
  }, round);
}
