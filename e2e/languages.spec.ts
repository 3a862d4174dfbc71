import { centreOf, oneProject, openPlanner } from './support/planner';
import { expect, test } from './support/test';

const ROOF = { title: 'Roof', start: '2027-06-03', end: '2027-06-05' };
const WALLS = { title: 'Walls!', start: '2027-06-07', end: '2027-06-08', after: ['Roof'] };

test.describe('in Arabic', () => {
  test.use({ locale: 'ar-EG' });

  async function open(page, ...tasks) {
    const planner = await openPlanner(page, oneProject(...tasks));
    const bar = (title) => page.getByTestId(`bar-${planner.ids[title]}`);
    const expectDays = (title, first, last) =>
      expect(bar(title)).toHaveAttribute('aria-label', new RegExp(`${first} يونيو.+${last} يونيو`));
    return { ...planner, bar, expectDays };
  }

  test('3: dragging a bar two days to the left moves its task later, for good', async ({ page }) => {
    const planner = await open(page, ROOF);
    await expect(page.locator('html')).toHaveAttribute('dir', 'rtl');
    await expect(page.locator('html')).toHaveAttribute('lang', 'ar');
    await planner.expectDays('Roof', '٣', '٥');

    const from = await centreOf(planner.bar('Roof'));
    const hand = await planner.hand();
    await hand.press(from);
    for (const half of [1, 2, 3, 4]) {
      await hand.moveBy(-planner.dayWidth / 2, 0);
      const x = from.x - (half * planner.dayWidth) / 2;
      await expect.poll(async () => (await centreOf(planner.bar('Roof'))).x).toBeCloseTo(x, 0);
    }
    await hand.release();
    await planner.expectDays('Roof', '٥', '٧');
    await expect.poll(planner.writes).toBe(2);
    await page.reload();
    await planner.expectDays('Roof', '٥', '٧');
  });

  test('edges, arrow keys, zoom and the slider run from the right @desktop', async ({ page }) => {
    const planner = await open(page, ROOF, WALLS);
    const { x, y, width, height } = await planner.bar('Roof').boundingBox();
    expect((await centreOf(planner.bar('Walls!'))).x).toBeLessThan(x);
    const titles = await page.getByText('Walls!').evaluateAll((elements) =>
      elements.map(({ lastChild: text }) =>
        ['W', '!'].map((char) => {
          const range = document.createRange();
          range.setStart(text, text.data.indexOf(char));
          range.setEnd(text, text.data.indexOf(char) + 1);
          return range.getBoundingClientRect().x;
        }),
      ),
    );
    expect(titles.map(([letter, mark]) => letter < mark)).toEqual([true, true]);

    await (await planner.hand()).drag({ x: x + width - 2, y: y + height / 2 }, planner.dayWidth);
    await planner.expectDays('Roof', '٢', '٥');
    await page.keyboard.press('ArrowRight');
    await planner.expectDays('Roof', '١', '٤');

    const middle = await centreOf(planner.bar('Walls!'));
    await page.mouse.move(middle.x, middle.y);
    await page.keyboard.down('Control');
    await page.mouse.wheel(0, -25);
    await page.keyboard.up('Control');
    await expect.poll(async () => (await planner.bar('Walls!').boundingBox()).width).toBeGreaterThan(80);
    expect(Math.abs((await centreOf(planner.bar('Walls!'))).x - middle.x)).toBeLessThan(3);

    await planner.press(planner.bar('Roof'));
    const slider = page.getByRole('slider');
    await slider.click({ position: { x: 2, y: 10 } });
    await expect(slider).toHaveAttribute('aria-valuenow', '100');
    await slider.press('ArrowRight');
    await expect(slider).toHaveAttribute('aria-valuenow', '95');
  });
});
