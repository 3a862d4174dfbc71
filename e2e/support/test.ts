import { test as base, expect } from '@playwright/test';

/** Playwright's `test`, which also fails on an uncaught error or a blocked resource in any tab. */
export const test = base.extend({
  context: async ({ context }, use) => {
    const faults: string[] = [];
    context.on('weberror', (event) => faults.push(event.error().stack ?? event.error().message));
    context.on('console', (message) => {
      if (message.type() === 'error' && message.text().includes('Content Security Policy')) faults.push(message.text());
    });
    await use(context);
    expect(faults, 'errors in the page').toEqual([]);
  },
});

export { expect };
