import type { Locator, Page } from '@playwright/test';
import { expect } from '../support/test';
import { words } from './words';

const LAYER = ':is(dialog[open], [role=dialog])';

/** Opens and closes things by touch on a phone and by keyboard elsewhere, and calls `look` at each new sight. */
export function walkerOn(page: Page, touch: boolean, look: (name: string) => Promise<void>) {
  let opened = 0;
  /** The last of its name, which is the one in the top layer. The timeline takes keys as a whole. */
  const find = (role: Parameters<Page['getByRole']>[0], message: string) =>
    page
      .getByRole(role, { name: words(message) })
      .and(page.locator(':not([data-testid=timeline] *)'))
      .last();
  const button = (message: string) => find('button', message);
  const press = (control: Locator) => (touch ? control.tap() : control.press('Enter'));

  /** Looks at the layer that a control or a function opens, and goes on inside it. Escape must then close it. */
  async function visit(name: string, opener: Locator | (() => Promise<unknown>), inside?: () => Promise<unknown>) {
    const mark = `data-before-${++opened}`;
    await page.locator(LAYER).evaluateAll((all, mark) => all.forEach((each) => each.toggleAttribute(mark)), mark);
    const layer = page.locator(`${LAYER}:not([${mark}])`);
    const control = typeof opener === 'function' ? null : await opener.elementHandle();
    await (typeof opener === 'function' ? opener() : press(opener));
    await layer.waitFor();
    await look(name);
    await inside?.();

    if ((await layer.count()) === 0) return;
    await page.keyboard.press('Escape');
    await expect(layer, `${name} closes`).toHaveCount(0);
    if (touch || !control) return;
    const returned = await control.evaluate((element) =>
      element.isConnected ? element === document.activeElement : document.activeElement !== document.body,
    );
    expect.soft(returned, `${name} gives the focus back`).toBe(true);
  }

  return {
    page,
    touch,
    find,
    button,
    press,
    visit,
    /** Looks at the screen once this is on it. */
    async see(name: string, sign: Locator) {
      await expect(sign).toBeVisible();
      await look(name);
    },
    async pick(control: Locator, name: string, content: string | Buffer, mimeType = 'text/plain') {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(control)]);
      await chooser.setFiles({ name, mimeType, buffer: Buffer.from(content) });
    },
    async openProject() {
      if (touch)
        return page
          .getByRole('button', { name: words('Edit project {name}') })
          .first()
          .tap();
      for (const key of ['Home', 'Space']) await page.getByTestId('timeline').press(key);
    },
    async openTask(title: string) {
      const bar = page.locator(`[data-testid^="bar-"][aria-label*="${title}"]`);
      if (touch) return bar.tap();
      const timeline = page.getByTestId('timeline');
      await bar.waitFor();
      await timeline.press('Home');
      while (!(await bar.getAttribute('aria-current'))) await timeline.press('ArrowDown');
      await timeline.press('Space');
    },
  };
}

export type Walker = ReturnType<typeof walkerOn>;
