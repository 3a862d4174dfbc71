import { test as base, expect, type BrowserContext } from '@playwright/test';

function watch(context: BrowserContext, faults: string[]) {
  context.on('weberror', (event) => faults.push(event.error().stack ?? event.error().message));
  context.on('console', (message) => {
    if (message.type() === 'error' && message.text().includes('Content Security Policy')) faults.push(message.text());
  });
}

/** Playwright's `test`, which also fails on an uncaught error or a blocked resource in any tab. */
export const test = base.extend({
  context: async ({ context }, use) => {
    const faults: string[] = [];
    watch(context, faults);
    await use(context);
    expect(faults, 'errors in the page').toEqual([]);
  },

  /** Opens a page on another device, which is like the test's own but for the options given. */
  newBrowser: async ({ browser }, use) => {
    const [contexts, faults] = [[], []];
    await use(async (options = {}) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      watch(context, faults);
      return context.newPage();
    });
    for (const context of contexts) await context.close();
    expect(faults, 'errors in the other pages').toEqual([]);
  },
});

export { expect };
