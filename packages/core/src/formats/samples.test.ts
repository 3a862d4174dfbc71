import { existsSync, readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { planOf } from '../testing/plans';

const FOLDER = new URL('../../../../../shared/samples/plans/', import.meta.url);
const bytesOf = (name) => readFileSync(new URL(name, FOLDER));

describe.skipIf(!existsSync(FOLDER))('files that real tools wrote', () => {
  it('GanttProject’s CSV, in Korean', () => {
    const plan = planOf(bytesOf('ganttproject-ko.csv'));
    expect(plan.tasks).toHaveLength(27);
    expect(plan.each('parent').filter((parent) => parent === null)).toHaveLength(5);
    expect(plan.links).toHaveLength(18);
    expect(plan.each('milestone').filter(Boolean)).toHaveLength(6);
    expect(plan.tasks[6]).toMatchObject({ start: '2020-04-10', end: '2020-04-30', progress: 50, parent: 4 });
    expect(plan.tasks[20]).toMatchObject({ parent: 19, dependsOn: [13] });
    expect(plan.warnings).toEqual({});
  });

  it('GanttProject’s own file gives the same plan', () => {
    const [gan, csv] = [planOf(bytesOf('ganttproject-ko.gan')), planOf(bytesOf('ganttproject-ko.csv'))];
    expect([gan.tasks, gan.links, gan.each('milestone')]).toEqual([csv.tasks, csv.links, csv.each('milestone')]);
    expect(gan.warnings).toEqual({});
  });

  it.each(['mspdi-sample1.xml', 'mspdi-links-2019.xml'])('%s has its own dates, levels and links', (name) => {
    const field = (xml, tag) => new RegExp(`<${tag}>(.*?)<`).exec(xml)[1];
    const written = String(bytesOf(name))
      .match(/<Task>.*?<\/Task>/gs)
      .slice(1);
    const uids = written.map((xml) => field(xml, 'UID'));
    const levels = written.map((xml) => Number(field(xml, 'OutlineLevel')));
    const plan = planOf(bytesOf(name));
    expect(plan.tasks).toMatchObject(
      written.map((xml, index) => ({
        title: field(xml, 'Name'),
        start: field(xml, 'Start').slice(0, 10),
        end: field(xml, 'Finish').slice(0, 10),
        parent: levels[index] === 1 ? null : levels.lastIndexOf(levels[index] - 1, index),
        dependsOn: Array.from(xml.matchAll(/<PredecessorUID>(\d+)/g), ([, uid]) => uids.indexOf(uid)),
      })),
    );
    expect(plan.warnings).toEqual({});
  });

  it('MS Project’s link types and lags', () => {
    expect(planOf(bytesOf('mspdi-links-2019.xml')).links.map((link) => link.replace(/^\S+ /, ''))).toEqual([
      'FS 0',
      'FS 1',
      'FS 2',
      'FS 5',
      'FS 10',
      'SF 2',
      'SS 2',
      'FF 2',
    ]);
  });
});
