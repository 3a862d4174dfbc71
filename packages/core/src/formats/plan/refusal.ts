import { FIRST_YEAR, LAST_YEAR, type Day } from '../../model/day';
import type { Steps } from '../../model/steps';
import type { Spot } from './warnings';

/** Which of day, month and year comes first in a date such as 03/04/27. */
export const DATE_ORDERS = ['dmy', 'mdy', 'ymd'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** A date that can be read in several ways, with the day that each way gives. */
export interface DateQuestion extends Spot {
  readings: { order: DateOrder; day: Day }[];
}

/** Why a file cannot be imported. */
export type PlanRefusal =
  | { code: 'empty' | 'binary' | 'not_a_table' | 'no_title_column' | 'no_tasks' }
  | { code: 'xls' | 'xlsb' | 'ods' | 'mpp' | 'other_zip' | 'other_xml' | 'calendar' | 'protected' }
  | { code: 'damaged_zip' | 'zip_bomb' | 'broken_xml' | 'xml_entities' }
  | { code: 'unpacks_too_large'; megabytes: number }
  | { code: 'bad_encoding' | 'unclosed_quote'; row: number }
  | { code: 'too_many_tasks' | 'too_many_columns' | 'too_deep'; row: number; limit: number }
  | { code: 'title_too_long' | 'notes_too_long' | 'row_too_long'; row: number; limit: number }
  | ({ code: 'bad_date' | 'end_before_start' | 'bad_duration' | 'bad_progress' | 'bad_level' | 'bad_link' } & Spot)
  | ({ code: 'bad_year'; firstYear: number; lastYear: number } & Spot)
  | ({ code: 'mixed_date_order'; otherRow: number; otherText: string } & Spot)
  | ({ code: 'ambiguous_dates' } & DateQuestion);

export const badYear = (spot: Spot): PlanRefusal => ({
  code: 'bad_year',
  firstYear: FIRST_YEAR,
  lastYear: LAST_YEAR,
  ...spot,
});

export type Reading<T> = { value: T; refusal?: undefined } | { value?: undefined; refusal: PlanRefusal };

class Refused extends Error {
  constructor(readonly refusal: PlanRefusal) {
    super(refusal.code);
  }
}

/** Ends the enclosing `attempt`. */
export function refuse(refusal: PlanRefusal): never {
  throw new Refused(refusal);
}

/** Each stage's entry point runs in this, so that callers get refusals as values. */
export function* attempt<T>(steps: Steps<T>): Steps<Reading<T>> {
  try {
    return { value: yield* steps };
  } catch (error) {
    if (error instanceof Refused) return { refusal: error.refusal };
    throw error;
  }
}
