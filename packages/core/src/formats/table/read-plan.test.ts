import { describe, expect, it } from 'vitest';
import { finish } from '../../model/steps';
import { open, planOf, refusalOf } from '../../testing/plans';
import { assignRole, guessMapping } from './columns';
import { readPlan } from './read-plan';

/** Tasks A, B, C… with the cells of one more column. */
const file = (header, ...cells) => [
  `title;start;end;${header}`,
  ...cells.map((cell, index) => `${String.fromCodePoint(65 + index)};2027-06-03;2027-06-04;${cell}`),
];

describe('progress', () => {
  it.each([
    [
      ['50', '1', '', '100'],
      [50, 1, 0, 100],
    ],
    [
      ['50%', '12,5 %', '０％', '99.9%'],
      [50, 13, 0, 99],
    ],
    [
      ['0.5', '0,25', '1', '0'],
      [50, 25, 100, 0],
    ],
    [
      ['yes', 'FALSE', '5.0E+01'],
      [100, 0, 50],
    ],
  ])('reads %j', (cells, progress) => {
    const plan = planOf(file('progress', ...cells));
    expect([plan.each('progress'), plan.warnings]).toEqual([progress, {}]);
  });

  it('says when a fraction could be a percentage', () => {
    const mixed = planOf(file('progress', '50', '0.5'));
    expect([mixed.each('progress'), mixed.warnings]).toEqual([[50, 50], { progress_as_fraction: ['3: 0.5'] }]);
    const ones = planOf(file('progress', '1', '0'));
    expect([ones.each('progress'), ones.warnings]).toEqual([[100, 0], { progress_as_fraction: ['2: 1'] }]);
  });

  it.each(['101', '-5', 'half', '#DIV/0!'])('refuses %s', (text) => {
    expect(refusalOf(file('progress', '5', text))).toEqual({ code: 'bad_progress', row: 3, text });
  });
});

describe('nesting', () => {
  it.each([
    ['WBS', '1', '1.1', '1.1.1', '1.2', '2'],
    ['WBS', '1.0', '1,1', '１.１.１', '1.2.', '2.0'],
    ['level', '1', '2', '3', '2', '1'],
    ['level', '0', '1', '3', '1', ''],
    ['parent', '', 'A', 'b', 'A', '0'],
    ['id;parent', 'x;', '7;x', 'y;7.0', 'z;X', 'w;'],
  ])('comes from %s: %s, %s, %s', (header, ...cells) => {
    const plan = planOf(file(header, ...cells));
    expect([plan.each('parent'), plan.warnings]).toEqual([[null, 0, 1, 0, null], {}]);
  });

  it('comes from indentation, but not from a stray space', () => {
    expect(planOf(['title,end', 'A,', '  B,', '\t\tC,', '\u3000D,', 'E,', ' F,']).each('parent')).toEqual([
      null,
      0,
      1,
      0,
      null,
      null,
    ]);
  });

  it('takes the nearest parent above when names repeat, and says so', () => {
    const plan = planOf(['title,parent', 'Phase,', 'a,Phase', 'Phase,', 'b,Phase']);
    expect(plan.each('parent')).toEqual([null, 0, null, 2]);
    expect(plan.warnings.repeated_name).toEqual(['3: Phase', '5: Phase']);
  });

  it('lists missing parents and cuts rings', () => {
    const plan = planOf(file('parent', 'B', 'A', 'Z', 'D'));
    expect(plan.each('parent')).toEqual([null, 0, null, null]);
    expect(plan.warnings).toEqual({ unknown_parent: ['4: Z'], parent_loop: ['2: A', '5: D'] });
    expect(planOf(file('WBS', '1', '1.1', '2.1')).warnings).toEqual({ unknown_parent: ['4: 2.1'] });
  });

  it('goes 32 levels deep and no further', () => {
    const levels = (count) => file('level', ...Array.from({ length: count }, (_, level) => level));
    expect(planOf(levels(33)).tasks).toHaveLength(33);
    expect(refusalOf(levels(34))).toEqual({ code: 'too_deep', row: 35, limit: 32 });
  });
});

describe('links', () => {
  it.each(['1,2', '"1; 2"', '1 2', '#1, #2, 1', 'a、B', '1FS,2 FS+0 days', '1EA|2'])('reads %s', (cell) => {
    const plan = planOf(file('depends on', '', '-', cell));
    expect([plan.each('dependsOn'), plan.warnings]).toEqual([[[], [], [0, 1]], {}]);
  });

  it.each([
    ['1SS', 'SS 0'],
    ['1 ff + 2 days', 'FF 2'],
    ['1SF-1 wk', 'SF -5'],
    ['1+16h', 'FS 2'],
    ['1AA+3 Tage', 'SS 3'],
    ['1DF-2 jours', 'SF -2'],
    ['1-SS=P-2D', 'SS -2'],
    ['1-FF>P3D', 'FF 3'],
    ['A SS+1d', 'SS 1'],
  ])('carries the type and lag of %s', (cell, link) => {
    const plan = planOf(file('depends on', '', cell));
    expect([plan.links, plan.warnings]).toEqual([[`0→1 ${link}`], {}]);
  });

  it('lists lags that are not whole working days, and links that repeat', () => {
    const plan = planOf(
      file('depends on', '', '1EA+0,5 Tage', '1FS+7 edays', '1SS+50%', '1+2 sols', '1FS+2,2', '1,1SS'),
    );
    expect(plan.links).toEqual(['0→1 FS 1', '0→2 FS 5', '0→3 SS 1', '0→4 FS 0', '0→5 FS 2', '1→5 FS 0', '0→6 FS 0']);
    expect(plan.warnings).toEqual({
      link_lag: ['3: 1EA+0,5 Tage → 1', '4: 1FS+7 edays → 5', '5: 1SS+50% → 1'],
      unread_lag: ['6: 1+2 sols'],
      repeated_link: ['8: A → G'],
    });
  });

  it('takes a number as an id where there are ids, never as a place', () => {
    const plan = planOf(file('id;depends on', '10;', '1;', '30;1,2,10-30'));
    expect(plan.each('dependsOn')).toEqual([[], [], [1]]);
    expect(plan.warnings).toEqual({ unknown_link: ['4: 2', '4: 10-30'] });
  });

  it('follows outline numbers', () => {
    expect(planOf(file('WBS;depends on', '1;', '1.1;', '2;1.1', '3;2')).each('dependsOn')).toEqual([[], [], [1], [2]]);
  });

  it('says when empty rows make a place doubtful', () => {
    const [header, a, b, c] = file('depends on', '', '', '2');
    expect(planOf([header, a, '', b, c]).warnings).toEqual({ link_by_position: ['5: 2 → B'] });
  });

  it('keeps two links of A→B, B→C, C→A and names the third', () => {
    const plan = planOf(file('depends on', 'C', 'A', 'B'));
    expect(plan.each('dependsOn')).toEqual([[], [0], [1]]);
    expect(plan.warnings).toEqual({ link_loop: ['2: C → A'] });
  });

  it('counts paths through parents, and links to oneself or an ancestor', () => {
    const through = planOf(file('parent;depends on', ';', 'A;C', ';A'));
    expect([through.each('dependsOn'), through.warnings]).toEqual([[[], [], [0]], { link_loop: ['3: C → B'] }]);
    const within = planOf(file('parent;depends on', ';C', 'A;A,B', 'A;B'));
    expect(within.each('dependsOn')).toEqual([[], [], [1]]);
  });

  it('cuts every backward link of a long chain', () => {
    const rows = Array.from({ length: 50_000 }, (_, index) => `T,"${index},${index + 2}"`);
    expect(
      planOf(['title,depends on', ...rows])
        .each('dependsOn')
        .flat(),
    ).toHaveLength(49_999);
  });
});

describe('milestones', () => {
  const rows = (header, oneDay, longer) => [
    `title,start,end,${header}`,
    `A,2027-06-03,2027-06-03,${oneDay}`,
    `B,2027-06-01,2027-06-04,${longer}`,
  ];

  it.each([
    ['Milestone', 'Yes', 'No'],
    ['里程碑', '是', ''],
    ['Duration', '0 days', '4 days'],
  ])('come from %s', (...cells) => expect(planOf(rows(...cells)).each('milestone')).toEqual([true, false]));

  it('do not come from a duration that is the end less the start', () => {
    expect(planOf(rows('Duration', 0, 3)).each('milestone')).toEqual([false, false]);
  });

  it('last one day', () => {
    const plan = planOf(rows('Milestone', '', 'x'));
    expect([plan.each('milestone'), plan.warnings]).toEqual([[false, false], { long_milestone: ['3: B'] }]);
  });
});

it('follows a reassigned column, which takes the role from the one that had it', () => {
  const { table } = open('title,start,end,Actual\nA,2027-06-03,2027-06-04,2027-06-09').value;
  const mapping = assignRole(guessMapping(table), 3, 'end');
  expect(mapping.roles).toEqual(['title', 'start', null, 'end']);
  const [{ dates }] = finish(readPlan(table, mapping)).value.tasks;
  expect(dates.endDate - dates.startDate).toBe(6);
});
