import fc from 'fast-check';
import { XMLValidator } from 'fast-xml-parser';
import { expect, test } from 'vitest';
import { LAST_DAY, toIso } from '../model/day';
import { criticalPath } from '../rules/critical-path';
import { WorkingCalendar } from '../rules/working-days';
import { inJune, JUNE_7, plans, treeOf } from '../testing/schedules';
import { layOut, MAX_PAGES, pageCount, PAPERS } from './layout';
import { asDocument, printChart } from './pages';

const calendar = new WorkingCalendar();
const words = {
  columns: { task: 'Task', start: 'Start', end: 'End', done: 'Done' },
  subtitle: 'Dates',
  critical: 'Critical path',
  day: (day, style) => `${style} ${toIso(day)}`,
  number: String,
  percent: (value) => `${value}%`,
  page: (page, pages) => `Page ${page} of ${pages}`,
};
const JUNE = { paper: 'a4', landscape: true, scale: 'fit', firstDay: JUNE_7 - 6, lastDay: JUNE_7 + 23 };

function print(tree, options = {}, content = {}) {
  const layout = layOut(tree, { ...JUNE, ...options });
  const usual = {
    project: { name: 'Plan', members: [] },
    calendar,
    holidays: new Map(),
    path: null,
    today: 0,
    weekStart: 1,
  };
  const printout = printChart(layout, { ...usual, words, ...content }, {});
  return { layout, printout, pages: printout?.body.split('<section').slice(1) };
}

const many = (count) => Array.from({ length: count }, (_, i) => inJune(`Row ${i}.`, 7, 11));
const times = (text, part) => text.split(part).length - 1;

test('every page repeats the header and its rows’ names, and an arrow crosses the pages between its ends', () => {
  const tree = treeOf(many(60), [{ from: 'Row 0.', to: 'Row 59.', type: 'SS' }]);
  const { layout, pages } = print(tree, { scale: 'days', lastDay: JUNE_7 + 70 });
  expect([layout.across, layout.down, pages.length]).toEqual([2, 3, 6]);
  for (const [i, page] of pages.entries()) {
    for (const text of ['>Plan<', '>Task<', 'onthYear 2027-07', `Page ${i + 1} of 6`]) expect(page).toContain(text);
  }
  for (const { id } of many(60)) expect(pages.filter((page) => page.includes(id))).toHaveLength(2);
  expect(pages.map((page) => times(page, 'class="arrow sound"'))).toEqual([1, 0, 1, 0, 1, 0]);
});

test('it shows the tasks within the dates, holidays by name, broken links and the critical path', () => {
  const tasks = [inJune('Early', -20, -10), inJune('A', 7, 11), inJune('M', 9, 9, { milestone: true })];
  const tree = treeOf(tasks, [
    { from: 'Early', to: 'A' },
    { from: 'A', to: 'M' },
  ]);
  const holidays = new Map([
    [JUNE_7, 'Fair day'],
    [JUNE_7 + 99, 'Later day'],
  ]);
  const [page] = print(tree, {}, { holidays, path: criticalPath(tree, calendar) }).pages;
  const found = ['Early', 'Fair day', 'Later day', 'arrow broken', 'arrow sound', 'edge critical'].map((part) =>
    times(page, part),
  );
  expect(found).toEqual([0, 1, 0, 1, 0, 1]);
});

test('users’ text stays text', () => {
  const text = `</span></title><img src=x onerror="alert('&')">`;
  const tree = treeOf([inJune('A', 7, 8, { title: text, assigneeId: 'u' })]);
  const project = { name: text, members: [{ userId: 'u', name: text }] };
  const html = asDocument(print(tree, {}, { project, holidays: new Map([[JUNE_7, text]]) }).printout, 'en');
  expect(html).not.toContain('<img');
  expect(times(html, '&lt;img src=x onerror=&quot;alert(&#39;&amp;&#39;)&quot;&gt;')).toBe(5);
});

test('nothing is printed past the limit of pages, nor without a task', () => {
  expect(print(treeOf(many(1)), { scale: 'days', lastDay: JUNE_7 + MAX_PAGES * 60 }).printout).toBeNull();
  expect(print(treeOf(many(1)), { firstDay: JUNE_7 + 5 }).printout).toBeNull();
});

test('any plan on any paper gives well-formed pages that cover its dates, with no more in them for a longer time', () => {
  const options = fc.record({
    paper: fc.constantFrom(...Object.keys(PAPERS)),
    landscape: fc.boolean(),
    scale: fc.constantFrom('fit', 'weeks', 'days'),
    firstDay: fc.constant(JUNE_7),
    lastDay: fc.constantFrom(JUNE_7 + 30, JUNE_7 + 100, JUNE_7 + 400, JUNE_7 + 1500, LAST_DAY),
  });
  fc.assert(
    fc.property(plans, options, ({ tasks, links }, chosen) => {
      const { layout, pages } = print(
        treeOf(tasks, links),
        chosen.lastDay > JUNE_7 + 400 ? { ...chosen, scale: 'fit' } : chosen,
      );
      expect(pages).toHaveLength(pageCount(layout));
      expect(Math.ceil((chosen.lastDay - JUNE_7 + 1) / layout.daysPerPage)).toBe(layout.across);
      expect(XMLValidator.validate(`<section${pages[0]}`)).toBe(true);
      expect(pages.join('')).not.toMatch(/NaN|undefined|Infinity|(width|height)(="|:)-/);
      expect(pages[0].length).toBeLessThan(60_000);
    }),
    { seed: 7, numRuns: 60 },
  );
});
