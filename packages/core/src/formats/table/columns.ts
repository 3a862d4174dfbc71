import { decimal, isBlank } from './cell-text';
import { isDate } from './date-text';
import { matchHeader, type Role } from './header-words';
import type { Table } from './table';

/** What each column of a table means. Null leaves it out. */
export interface Mapping {
  roles: readonly (Role | null)[];
  /** Columns whose role was told from their content, for want of a known header. */
  guessed: readonly number[];
}

/** Jira gives an id and a key for each task and for its parent, and a column for each link. */
const REPEATABLE: ReadonlySet<Role> = new Set(['id', 'parent', 'dependsOn']);

const SAMPLE_ROWS = 200;

/** The first few things that a column says. */
export function sampleOf({ rows }: Table, column: number): string[] {
  return rows
    .slice(0, SAMPLE_ROWS)
    .map(({ cells }) => (cells[column] ?? '').trim())
    .filter((text) => !isBlank(text));
}

function rolesFromHeaders(headers: string[]): (Role | null)[] {
  const matches = headers.map(matchHeader);
  const best = new Map<Role, number>();
  matches.forEach((match, column) => {
    if (match && match.rank < (matches[best.get(match.meaning) ?? -1]?.rank ?? Infinity))
      best.set(match.meaning, column);
  });
  return matches.map((match, column) =>
    match && (REPEATABLE.has(match.meaning) || best.get(match.meaning) === column) ? match.meaning : null,
  );
}

const holdsDates = (sample: string[]) => sample.length > 0 && sample.every(isDate);
const holdsWords = (sample: string[]) => sample.some((text) => decimal(text) === null && !isDate(text));

/** The second stage of an import. Its result is a proposal, for `assignRole` to amend. */
export function guessMapping(table: Table): Mapping {
  const roles = rolesFromHeaders(table.headers);
  const guessed: number[] = [];
  const guess = (role: Role, fits: (sample: string[], column: number) => boolean, instead: Role | null = null) => {
    if (roles.includes(role)) return;
    const column = roles.findIndex((current, index) => current === instead && fits(sampleOf(table, index), index));
    if (column < 0) return;
    roles[column] = role;
    guessed.push(column);
  };

  // With a known title and date, other dates are likelier "Created" or "Updated" than the missing end of the bar.
  if (!roles.includes('title') || !(roles.includes('start') || roles.includes('end'))) {
    guess('start', holdsDates);
    guess('end', holdsDates);
  }
  // Any text has words in it: only dates show that this is a plan. Words after them are seldom the titles.
  const firstDate = roles.findIndex((role) => role === 'start' || role === 'end');
  const isBareList = firstDate < 0 && table.headers.every((header) => header === '');
  const holdsTitles = (sample: string[], column: number) =>
    (column < firstDate || firstDate === 0 || isBareList) && holdsWords(sample);
  guess('title', holdsTitles);
  guess('title', holdsTitles, 'notes');
  return { roles, guessed };
}

/** Gives a column a role, and takes that role from another column if only one can have it. */
export function assignRole({ roles, guessed }: Mapping, column: number, role: Role | null): Mapping {
  const next = roles.map((current, index) => {
    if (index === column) return role;
    return role !== null && current === role && !REPEATABLE.has(role) ? null : current;
  });
  return { roles: next, guessed: guessed.filter((index) => index !== column && next[index] !== null) };
}
