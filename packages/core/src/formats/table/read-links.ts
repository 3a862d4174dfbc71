import type { Dates } from '../../model/records';
import { LINK_TYPES, type LinkType } from '../../model/schemas';
import { mapInSteps, type Steps } from '../../model/steps';
import { WorkingCalendar } from '../../rules/working-days';
import { wholeLag, type WrittenLag } from '../plan/lags';
import type { PlanLink } from '../plan/plan';
import { decimal, isBlank } from './cell-text';
import { parseDays } from './durations';
import type { FindTask } from './references';
import type { Sheet } from './sheet';

/** Link types as MS Project writes them in English, German, French, Spanish and Portuguese. */
const TYPE_WORDS: Record<LinkType, string> = {
  FS: 'FS|EA|FD|FC|TI',
  SS: 'SS|AA|DD|CC|II',
  FF: 'FF|EE|TT',
  SF: 'SF|AE|DF|CF|IT',
};

/** What follows the reference in `3FS+2 days`, `3-1d` or GanttProject's `3-SS=P2D`. */
const TYPE_AND_LAG = new RegExp(
  `(?:[ -]?(${Object.values(TYPE_WORDS).join('|')}))? ?(?:([+=>-] ?-?P?-?)(\\d{1,6}(?:[.,]\\d{1,6})?) ?([^\\d\\s]{0,12}))?$`,
  'i',
);

/** From the surest separator to the least sure, since titles hold commas and spaces, and `+0,5 Tage` does too. */
const SEPARATORS = [/[;；\n|]/, /[,，、]/, / +/];

const isListOfIds = (text: string) => text.split(' ').every((part) => /^$|\d$/.test(part));

const typeNamed = (word = 'FS') => LINK_TYPES.find((type) => TYPE_WORDS[type].includes(word.toUpperCase()))!;

function writtenLag(sign: string, digits: string, unit: string, language?: string): WrittenLag | null {
  const direction = sign.includes('-') ? -1 : 1;
  if (/^e?%$/.test(unit)) return { amount: direction * decimal(digits)!, unit: 'percent' };
  const duration = parseDays(digits + unit, 'working', language);
  return duration && { amount: direction * duration.days, unit: duration.count };
}

/** The links to each task. */
export function readLinks(sheet: Sheet, findTask: FindTask, dates: (Dates | null)[]): Steps<PlanLink[][]> {
  const { rows, warnings } = sheet;
  const calendar = new WorkingCalendar();

  function linkIn(text: string, task: number): PlanLink | undefined {
    const plain = findTask(text, task);
    if (plain !== undefined) return { from: plain, type: 'FS', lag: 0 };

    const match = TYPE_AND_LAG.exec(text)!;
    const [suffix, type, sign = '', digits = '0', unit = ''] = match;
    // "3-5" and "KEY-5" are not a task with a lag, and "3FS+2,4" is two links.
    if (suffix === '' || (!unit && (digits.includes(',') || (!type && !sign.includes('+'))))) return undefined;
    const from = findTask(text.slice(0, match.index), task);
    if (from === undefined) return undefined;

    const written = writtenLag(sign, digits, unit, sheet.unitLanguage);
    if (!written) warnings.add('unread_lag', rows[task]!, text);
    const predecessorLength = () => (dates[from] ? calendar.lengthOf(dates[from]) : 1);
    const setting = { workDays: calendar.workDays, predecessorLength, warnings };
    return { from, type: typeNamed(type), lag: written ? wholeLag(written, { row: rows[task]!, text }, setting) : 0 };
  }

  function collect(text: string, task: number, links: PlanLink[], depth = 0): void {
    if (text === '') return;
    const link = linkIn(text, task);
    const separator = SEPARATORS[depth];
    if (link) links.push(link);
    else if (separator && (depth < 2 || isListOfIds(text))) {
      for (const part of text.split(separator)) collect(part.trim(), task, links, depth + 1);
    } else if (!isBlank(text) && text !== '0') warnings.add('unknown_link', rows[task]!, text);
  }

  const columns = sheet.columns('dependsOn');
  return mapInSteps(rows, (_, task) => {
    const links: PlanLink[] = [];
    for (const cells of columns) collect(cells[task]!, task, links);
    return links;
  });
}
