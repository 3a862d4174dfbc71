/** What was left out, changed or assumed, in the order in which it is listed. */
const WARNING_CODES = [
  'columns_guessed',
  'second_table',
  'total_row',
  'no_title',
  'extra_cells',
  'no_dates',
  'only_start',
  'only_end',
  'from_working_days',
  'from_calendar_days',
  'progress_as_fraction',
  'unknown_parent',
  'parent_loop',
  'unknown_link',
  'link_loop',
  'link_type',
  'link_lag',
  'link_by_position',
  'repeated_name',
] as const;

export type WarningCode = (typeof WARNING_CODES)[number];

/** A place in the file, and what it says. */
export interface Spot {
  row: number;
  text: string;
}

/** All cases of one kind, so that 100,000 rows with the same flaw make one line. */
export interface PlanWarning {
  code: WarningCode;
  count: number;
  examples: Spot[];
}

const MAX_EXAMPLES = 10;

export class WarningLog {
  private readonly byCode = new Map<WarningCode, PlanWarning>();

  add(code: WarningCode, row: number, text: string): void {
    const warning = this.byCode.get(code) ?? { code, count: 0, examples: [] };
    this.byCode.set(code, warning);
    if (warning.count++ < MAX_EXAMPLES) warning.examples.push({ row, text });
  }

  list(): PlanWarning[] {
    return WARNING_CODES.flatMap((code) => this.byCode.get(code) ?? []);
  }
}
