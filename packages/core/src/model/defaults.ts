/** Rows leave these fields out while they hold their defaults, which keeps large plans small. */
export const DEFAULTS = {
  milestone: false,
  type: 'FS',
  lag: 0,
  /** Monday to Friday. */
  workDays: 0b0011111,
  archived: false,
  received: false,
} as const;

const defaults: Readonly<Record<string, unknown>> = DEFAULTS;

/** The field as the row holds it, or else its default. */
export function fieldOf(row: object, name: string): unknown {
  const value = (row as Record<string, unknown>)[name];
  return value === undefined ? defaults[name] : value;
}

export function withoutDefaults<Row extends object>(row: Row): Row {
  const kept: Partial<Row> = {};
  for (const name in row) if (row[name] !== undefined && row[name] !== defaults[name]) kept[name] = row[name];
  return kept as Row;
}
