/** What was left out, changed or assumed, in the order in which it is listed. */
const WARNING_CODES = [
  'encoding_guessed',
  'other_sheets',
  'no_result',
  'columns_guessed',
  'second_table',
  'total_row',
  'no_title',
  'extra_cells',
  'untitled',
  'inactive',
  'no_dates',
  'only_start',
  'only_end',
  'from_working_days',
  'from_calendar_days',
  'from_file_calendar',
  'long_milestone',
  'progress_as_fraction',
  'unknown_parent',
  'parent_loop',
  'unknown_link',
  'link_loop',
  'repeated_link',
  'link_lag',
  'unread_lag',
  'link_by_position',
  'repeated_name',
  'unknown_assignee',
  'several_assignees',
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

  constructor(earlier: readonly PlanWarning[] = []) {
    for (const warning of earlier) this.byCode.set(warning.code, { ...warning, examples: [...warning.examples] });
  }

  /** `row` is 0 for what concerns no row. */
  add(code: WarningCode, row: number, text: string): void {
    const warning = this.byCode.get(code) ?? { code, count: 0, examples: [] };
    this.byCode.set(code, warning);
    if (warning.count++ < MAX_EXAMPLES) warning.examples.push({ row, text });
  }

  list(): PlanWarning[] {
    return WARNING_CODES.flatMap((code) => this.byCode.get(code) ?? []);
  }
}
