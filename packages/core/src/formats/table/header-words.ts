import { fold } from './cell-text';
import { dictionary, type Word } from './words';

/** What a column can mean. */
export const ROLES = [
  'title',
  'start',
  'end',
  'duration',
  'progress',
  'status',
  'id',
  'parent',
  'outline',
  'level',
  'dependsOn',
  'milestone',
  'assignee',
  'email',
  'notes',
] as const;

export type Role = (typeof ROLES)[number];

const headerWord = dictionary<Role>('headers');

/** Of two columns that fit one role, the lower `rank` is the better fit, so a list's vague words come last. */
export function matchHeader(header: string): Word<Role> | undefined {
  if (header.length > 80) return undefined;
  // Jira wraps the names of its custom fields.
  const name = fold(header).replace(/^custom field \((.*)\)$/, '$1');
  const exact = headerWord(name);
  if (exact) return exact;
  // A unit or a hint is no part of the name: "Duration (days)", "Progress %".
  const loose = headerWord(name.replace(/\(.*\)|\[.*\]|%/g, ''));
  return loose && { ...loose, rank: loose.rank + 1000 };
}

/** How many different roles a row's cells name. */
export const headerScore = (cells: string[]): number =>
  new Set(cells.flatMap((cell) => matchHeader(cell)?.meaning ?? [])).size;
