import { existsSync, readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { planOf } from '../testing/plans';
import { treeOf } from '../testing/schedules';
import { criticalPath } from './critical-path';
import { isBroken } from './link-rules';
import { WorkingCalendar } from './working-days';

const FOLDER = new URL('../../../../../shared/samples/plans/', import.meta.url);
const calendar = new WorkingCalendar();

function scheduleOf(name) {
  const bytes = readFileSync(new URL(name, FOLDER));
  const { tasks } = planOf(bytes).plan;
  const tree = treeOf(
    tasks.map(({ dates, parent }, i) => ({ id: `${i}`, ...dates, parentId: parent === null ? null : `${parent}` })),
    tasks.flatMap(({ links }, to) => links.map((link) => ({ ...link, from: `${link.from}`, to: `${to}` }))),
  );
  const path = criticalPath(tree, calendar);
  const broken = [...tree.edges()].filter(({ link, from, to }) => isBroken(link, from.summary, to.summary, calendar));
  return {
    text: String(bytes),
    slack: tree.nodes.map((node) => path.slackOf(node)),
    broken: broken.map(({ link }) => link.type),
  };
}

describe.skipIf(!existsSync(FOLDER))('plans that real tools scheduled', () => {
  it('GanttProject’s has no broken link, and one critical chain through its milestones', () => {
    const { slack, broken } = scheduleOf('ganttproject-ko.gan');
    expect(broken).toEqual([]);
    expect(slack.flatMap((days, i) => (days === 0 ? i : []))).toEqual([
      9, 10, 11, 12, 13, 19, 20, 21, 22, 23, 24, 25, 26,
    ]);
  });

  it('MS Project’s has the slack that its file states', () => {
    const { text, slack, broken } = scheduleOf('mspdi-links-2019.xml');
    const stated = Array.from(
      text.matchAll(/<TotalSlack>(\d+)/g),
      ([, tenthsOfMinutes]) => tenthsOfMinutes / 4800,
    ).slice(1);
    // MS Project lets these two slip until their SF and SS links have pushed the successors past the project's end.
    expect(slack).toEqual(stated.with(10, stated[11]).with(12, stated[13]));
    // It also ends a start-to-finish successor on the evening before the day that the lag gives.
    expect(broken).toEqual(['SF']);
  });
});
