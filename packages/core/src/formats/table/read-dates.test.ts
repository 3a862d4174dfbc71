import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { dayOf, isWeekend } from '../../model/day';
import { planOf, refusalOf } from '../../testing/plans';
import { otherEnd } from './durations';

const file = (...dates) => ['title;start;end', ...dates.map((date) => `A;${date};${date}`)];

it.each([
  '2027-06-03',
  '2027/6/3',
  '2027. 6. 3.',
  '20270603',
  '2027-06-03T23:30:00-08:00',
  '2027-06-03 00:00:00',
  '2027年6月3日(木)',
  '２０２７年６月３日',
  '2027년 6월 3일 목요일',
  '03.06.2027',
  'Do 3.6.2027',
  'Thu 6/3/27',
  'Thu 03/06/27',
  '03/Jun/27 12:00 AM',
  '3-JUN-2027',
  'Thursday, June 3rd, 2027',
  '3. Juni 2027',
  'jeudi 3 juin 2027',
  '3 de junio de 2027',
  'quinta-feira, 3 de junho de 2027',
  '46541',
])('reads %s as June 3', (text) => expect(planOf(file(text)).each('start')).toEqual(['2027-06-03']));

describe('the order of day and month', () => {
  it('comes from any date in the file that shows it', () => {
    expect(planOf(file('03/04/2027', '25/04/2027')).each('start')).toEqual(['2027-04-03', '2027-04-25']);
    expect(planOf(file('03/04/2027', '04/25/2027')).each('start')).toEqual(['2027-03-04', '2027-04-25']);
    expect(planOf(file('03/04/27', '25/04/27')).each('start')).toEqual(['2027-04-03', '2027-04-25']);
  });

  it('is asked for when none does, and then follows the answer', () => {
    expect(refusalOf(file('04/04/2027', '03/04/2027'))).toEqual({
      code: 'ambiguous_dates',
      row: 3,
      text: '03/04/2027',
      readings: [
        { order: 'dmy', day: dayOf(2027, 4, 3) },
        { order: 'mdy', day: dayOf(2027, 3, 4) },
      ],
    });
    expect(planOf(file('03/04/2027'), { dateOrder: 'mdy' }).each('start')).toEqual(['2027-03-04']);
  });

  it('is not asked for when it makes no difference', () => {
    expect(planOf(file('04/04/2027')).each('start')).toEqual(['2027-04-04']);
  });

  it('may be year first with a short year', () => {
    const lines = file('27. 6. 13.', '27. 6. 25.');
    expect(refusalOf(lines).readings.map(({ order }) => order)).toEqual(['dmy', 'ymd']);
    expect(planOf(lines, { dateOrder: 'ymd' }).each('start')).toEqual(['2027-06-13', '2027-06-25']);
  });

  it('must be the same throughout', () => {
    expect(refusalOf(file('25/04/2027', '04/26/2027'))).toMatchObject({
      code: 'mixed_date_order',
      row: 3,
      otherRow: 2,
    });
  });
});

it.each([
  ['31/02/2027', 'bad_date'],
  ['2027-02-29', 'bad_date'],
  ['June 3', 'bad_date'],
  ['June 2027', 'bad_date'],
  ['2027', 'bad_date'],
  ['next week', 'bad_date'],
  ['before 2027-06-03', 'bad_date'],
  ['20226-06-03', 'bad_year'],
  ['03/06/20226', 'bad_year'],
  ['3 June 202', 'bad_year'],
  ['1969-12-31', 'bad_year'],
])('refuses %s, naming its row', (text, code) => {
  expect(refusalOf(file('2027-06-03', text))).toMatchObject({ code, row: 3, text });
});

it('refuses an end before its start', () => {
  expect(refusalOf(['title,start,end', 'A,2027-06-05,2027-06-03'])).toMatchObject({ code: 'end_before_start', row: 2 });
});

it('lists the rows with one date or none, but not a parent, which needs none', () => {
  const plan = planOf(['title,start,end', 'P,,', '  A,2027-06-03,', '  B,TBD,2027-06-05', '  C,,']);
  expect(plan.each('start')).toEqual([null, '2027-06-03', '2027-06-05', null]);
  expect(plan.each('end')).toEqual(plan.each('start'));
  expect(plan.warnings).toEqual({ only_start: ['3: A'], only_end: ['4: B'], no_dates: ['5: C'] });
});

describe('a duration', () => {
  const fromThursday = (duration) => ['title;start;duration', `A;2027-06-03;${duration}`];

  it.each([
    ['0', '2027-06-03'],
    ['4 hrs', '2027-06-03'],
    ['3', '2027-06-07'],
    ['2,5 Tage', '2027-06-07'],
    ['3日', '2027-06-07'],
    ['2 wks?', '2027-06-16'],
    ['3 edays', '2027-06-05'],
  ])('of %s from a Thursday ends on %s', (duration, end) => {
    expect(planOf(fromThursday(duration)).each('end')).toEqual([end]);
  });

  it('counts working days unless told otherwise, and says which', () => {
    expect(planOf(fromThursday(3)).warnings).toEqual({ from_working_days: ['2: A (3)'] });
    const plan = planOf(fromThursday(3), { dayCount: 'calendar' });
    expect([plan.each('end'), plan.warnings]).toEqual([['2027-06-05'], { from_calendar_days: ['2: A (3)'] }]);
  });

  it('counts back from an end', () => {
    expect(planOf(['title,end,duration', 'A,2027-06-07,3']).each('start')).toEqual(['2027-06-03']);
  });

  it('is refused when it is unreadable or runs past the supported years', () => {
    expect(refusalOf(fromThursday('a while'))).toMatchObject({ code: 'bad_duration', row: 2 });
    expect(refusalOf(fromThursday(999_999))).toMatchObject({ code: 'bad_year', row: 2 });
  });

  it('agrees with counting day by day', () => {
    const property = fc.property(
      fc.nat(400),
      fc.integer({ min: 1, max: 60 }),
      fc.constantFrom(1, -1),
      (day, days, step) => {
        let end = day;
        for (let left = days - 1; left > 0; left -= isWeekend(end) ? 0 : 1) end += step;
        expect(otherEnd(day, { days, count: 'working' }, step)).toBe(end);
      },
    );
    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});
