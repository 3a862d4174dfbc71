import fc from 'fast-check';
import { expect, it } from 'vitest';
import { open, planOf, readLines, refusalOf } from '../../testing/plans';
import { STYLE, workbook } from '../../testing/workbooks';

const text = (value, style = 0) => `<c t="inlineStr" s="${style}"><is><t>${value}</t></is></c>`;
const number = (value, style = 0) => `<c s="${style}"><v>${value}</v></c>`;
const shared = (index) => `<c t="s"><v>${index}</v></c>`;
const row = (...cells) => `<row>${cells.join('')}</row>`;
const header = (...names) => row(...names.map((name) => text(name)));
const sheet = (...rows) => workbook({ sheets: { Plan: rows.join('') } });

const JUNE_3 = 46541;
const PLAN = header('Task', 'Start', 'End') + row(text('Roof'), number(JUNE_3, STYLE.date), number(JUNE_3 + 1));

it('reads each kind of cell as a spreadsheet shows it', () => {
  const strings = [
    '<r><t>設</t></r><r><t xml:space="preserve">計 &#x1F3E0;</t></r><rPh sb="0" eb="2"><t>セッケイ</t></rPh>',
    '<t>One_x000D_\ntwo &amp; _x005F_x0041_</t>',
  ];
  const rows = [
    header('Task', 'Start', 'End', 'Duration', 'Progress', 'Milestone', 'Notes'),
    row(
      shared(0),
      number(JUNE_3 + 0.75, STYLE.japaneseDate),
      '<c/>',
      number(2, STYLE.days),
      number(0.07, STYLE.percent),
    ),
    '<row r="7"><c r="A7" t="str"><f>X1</f><v>Done</v></c><c r="B7" t="d"><v>2027-06-07T00:00:00</v></c>',
    `<c r="C7" s="1"><v>${JUNE_3 + 3.9999999999}</v></c><c r="F7" t="b"><v>1</v></c>${shared(1)}</row>`,
  ];
  const plan = planOf(workbook({ sheets: { Plan: rows.join('') }, strings }));
  expect(plan.tasks).toMatchObject([
    { title: '設計 🏠', start: '2027-06-03', end: '2027-06-04', progress: 7 },
    { title: 'Done', start: '2027-06-07', end: '2027-06-07', notes: 'One\ntwo & _x0041_' },
  ]);
  expect([plan.each('row'), plan.each('milestone')]).toEqual([
    [2, 7],
    [false, true],
  ]);
});

it('counts days from 1904 where the workbook does, also in cells that lost their format', () => {
  const Plan =
    header('Task', 'Start', 'End') + row(text('A'), number(JUNE_3 - 1462, STYLE.date), number(JUNE_3 - 1461));
  expect(planOf(workbook({ sheets: { Plan }, from1904: true })).tasks).toMatchObject([
    { start: '2027-06-03', end: '2027-06-04' },
  ]);
});

it('nests by indent, by outline numbers that are numbers, and by grouped rows', () => {
  const parents = (...rows) => planOf(sheet(header('Task', 'WBS'), ...rows)).each('parent');
  expect(parents(row(text('A')), row(text('B', STYLE.indented)))).toEqual([null, 0]);
  expect(parents(row(text('A'), number(1)), row(text('B'), number('1.1000000000000001')))).toEqual([null, 0]);
  expect(parents(row(text('A')), `<row outlineLevel="1">${text('B')}</row>`)).toEqual([null, 0]);
});

it('takes the sheet that looks like a plan, names the others, and lets the user pick', () => {
  const file = workbook({ sheets: { '.Old': PLAN, About: header('Name') + row(text('Mia')), Blank: '', Plan: PLAN } });
  expect(open(file).value).toMatchObject({ sheet: 'Plan', sheets: ['About', 'Plan'] });
  expect(planOf(file).warnings).toEqual({ other_sheets: ['0: About'] });
  expect(planOf(file, { sheet: 'About' }).each('title')).toEqual(['Mia']);
});

it('says when a formula has no result, and refuses an error in place of a date', () => {
  const withEnd = (cell) => sheet(header('Task', 'Start', 'End'), row(text('A'), number(JUNE_3), cell));
  expect(planOf(withEnd('<c><f>B2+3</f><v/></c>')).warnings).toEqual({ no_result: ['2: =B2+3'], only_start: ['2: A'] });
  expect(refusalOf(withEnd('<c t="e"><v>#REF!</v></c>'))).toEqual({ code: 'bad_date', row: 2, text: '#REF!' });
});

it('refuses a file that unpacks to too much, whatever size it declares', () => {
  const bomb = Buffer.from(sheet(PLAN, '<row/>'.repeat(2e6)));
  expect(refusalOf(bomb)).toEqual({ code: 'zip_bomb' });
  // In the directory, a part's unpacked size stands 22 bytes before its name.
  bomb.writeUInt32LE(5000, bomb.lastIndexOf('xl/worksheets/0.xml') - 22);
  expect(refusalOf(bomb)).toEqual({ code: 'zip_bomb' });

  const echo = workbook({ sheets: { Plan: row(shared(0)).repeat(4000) }, strings: [`<t>${'x'.repeat(30_000)}</t>`] });
  expect(refusalOf(echo)).toEqual({ code: 'unpacks_too_large', megabytes: 100 });
});

it('answers a damaged file with a refusal or a plan, and never throws', () => {
  const whole = sheet(PLAN);
  const damage = fc.array(fc.tuple(fc.nat(whole.length - 1), fc.nat(255)), { minLength: 1, maxLength: 4 });
  const property = fc.property(damage, (changes) => {
    const bytes = whole.slice();
    for (const [at, byte] of changes) bytes[at] = byte;
    const { value, refusal } = readLines(bytes);
    expect(value?.tasks.length ?? refusal.code).toBeTruthy();
  });
  fc.assert(property, { seed: 5, numRuns: 300 });
});
