import { expect, it } from 'vitest';
import { planOf } from '../testing/plans';

it('reads Jira: parents by id, repeated names, line breaks and missing dates', () => {
  const plan = planOf([
    'Summary,Issue key,Issue id,Status,Created,Due date,Description,Custom field (Start date),Parent,Parent key,Inward issue link (Blocks),Inward issue link (Blocks)',
    'Review,WEB-3,10003,Done,01/Mar/26 9:15 AM,24/Mar/26 12:00 AM,"Line one\nline two",,10001,WEB-1,,',
    'Review,WEB-2,10002,To Do,01/Mar/26 9:15 AM,,,,10001,WEB-1,WEB-3,OPS-7',
    'Launch,WEB-1,10001,In Progress,01/Mar/26 9:15 AM,02/Apr/26 12:00 AM,,09/Mar/26 12:00 AM,,,,',
  ]);
  expect(plan.tasks).toEqual([
    {
      title: 'Review',
      start: '2026-03-24',
      end: '2026-03-24',
      progress: 100,
      notes: 'Line one\nline two',
      parent: 2,
      dependsOn: [],
    },
    { title: 'Review', start: null, end: null, progress: 0, notes: '', parent: 2, dependsOn: [0] },
    { title: 'Launch', start: '2026-03-09', end: '2026-04-02', progress: 0, notes: '', parent: null, dependsOn: [] },
  ]);
  expect(plan.warnings).toEqual({ only_end: ['2: Review'], no_dates: ['3: Review'], unknown_link: ['3: OPS-7'] });
});

it('reads Asana: parents and links by name', () => {
  const plan = planOf([
    'Task ID,Created At,Completed At,Name,Assignee,Start Date,Due Date,Notes,Parent task,Blocked By (Dependencies)',
    '1201,2027-01-05,,Site,Mia,2027-06-01,2027-06-30,,,',
    '1202,2027-01-05,2027-06-04,"Copy, final",Mia,2027-06-01,2027-06-04,Keep it short,Site,',
    '1203,2027-01-05,,Photos,Jo,2027-06-01,2027-06-08,,Site,"Copy, final"',
    '1204,2027-01-05,,Build,Jo,2027-06-09,2027-06-30,,Site,"1202,Photos"',
  ]);
  expect(plan.each('parent')).toEqual([null, 0, 0, 0]);
  expect(plan.each('dependsOn')).toEqual([[], [], [1], [1, 2]]);
  expect(plan.each('progress')).toEqual([0, 100, 0, 0]);
  expect(plan.warnings).toEqual({});
});

it('reads GanttProject, and stops at its resources', () => {
  const plan = planOf([
    'ID,Name,Begin date,End date,Duration,Completion,Predecessors,Outline number',
    '0,House,6/7/27,6/18/27,10,20,,1',
    '4,"  Walls",6/7/27,6/11/27,5,40,,1.1',
    '2,"  Roof",6/14/27,6/18/27,5,0,4-FS=P2D,1.2',
    '7,Handover,6/21/27,6/21/27,0,0,0;2-SS,2',
    '',
    '',
    'ID,Name,e-mail,Phone,Default role',
    '1,Mia,,,developer',
  ]);
  expect(plan.each('title')).toEqual(['House', 'Walls', 'Roof', 'Handover']);
  expect(plan.each('start')).toEqual(['2027-06-07', '2027-06-07', '2027-06-14', '2027-06-21']);
  expect(plan.each('parent')).toEqual([null, 0, 0, null]);
  expect(plan.each('dependsOn')).toEqual([[], [], [1], [0, 2]]);
  expect(plan.links).toEqual(['1→2 FS 2', '0→3 FS 0', '2→3 SS 0']);
  expect(plan.each('milestone')).toEqual([false, false, false, true]);
  expect(plan.warnings).toEqual({ second_table: ['8: ID, Name, e-mail, Phone'] });
});

it('reads MS Project: weekdays that settle the date order, and links by row', () => {
  const plan = planOf([
    'Task Name,Duration,Start,Finish,Predecessors,Resource Names',
    'House,5 days,Mon 6/7/27,Fri 6/11/27,,',
    '   Walls,2 days,Mon 6/7/27,Tue 6/8/27,,Mia',
    '   Roof,1 day?,Fri 6/11/27,Fri 6/11/27,2FS+2 days,Jo',
    'Paint,1 day,Fri 6/11/27,Fri 6/11/27,"2,3FF-1 day",',
  ]);
  expect(plan.tasks[0]).toMatchObject({ start: '2027-06-07', end: '2027-06-11' });
  expect(plan.each('parent')).toEqual([null, 0, 0, null]);
  expect(plan.each('dependsOn')).toEqual([[], [], [1], [1, 2]]);
  expect(plan.links).toEqual(['1→2 FS 2', '1→3 FS 0', '2→3 FF -1']);
  expect(plan.each('people')[1]).toEqual([{ name: 'Mia', email: '' }]);
  expect(plan.warnings).toEqual({});
});
