import * as z from 'zod/mini';
import { isSortKey } from '../rules/order';
import { PROJECT_COLORS } from './colors';
import { FIRST_DAY, LAST_DAY } from './day';
import { LIMITS } from './limits';

const PROBLEMS = ['required', 'too_long', 'out_of_range', 'end_before_start', 'malformed'] as const;

/** Why a field is invalid. It is the `message` of each zod issue, so that every caller can word it itself. */
export type Problem = (typeof PROBLEMS)[number];

export const problemOf = (message: string | undefined): Problem =>
  PROBLEMS.find((each) => each === message) ?? 'malformed';

export const problem = (name: Problem) => ({ error: name });

// Postgres cannot store a NUL, nor half of a surrogate pair.
export const text = (limit: number) =>
  z.string().check(
    z.refine((value) => value.length <= limit || Array.from(value).length <= limit, problem('too_long')),
    z.refine((value) => !value.includes('\0') && !/\p{Surrogate}/u.test(value), problem('malformed')),
  );
export const name = (limit: number) => text(limit).check(z.trim(), z.minLength(1, problem('required')));
const between = (min: number, max: number) =>
  z.int(problem('out_of_range')).check(z.gte(min, problem('out_of_range')), z.lte(max, problem('out_of_range')));

const ID = /^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$/;
export const id = z.string().check(z.regex(ID));
export const isId = (value: unknown): value is string => typeof value === 'string' && ID.test(value);
/** Milliseconds since 1970. */
export const instant = between(0, 8.64e15);
const day = between(FIRST_DAY, LAST_DAY);
const sortIndex = z.string().check(z.refine(isSortKey));

export const projectFields = z.object({
  name: name(LIMITS.projectName),
  color: z.enum(PROJECT_COLORS),
  /** An ISO country, with or without a subdivision (`GB-SCT`). Null shows no holidays. */
  holidayRegion: z.nullable(z.string().check(z.regex(/^[A-Z]{2}(-[\p{L}\p{N}]{1,10})?$/u))),
  /** Lets members add, edit, link, reorder and delete any task, and not only edit their own. */
  membersCanEdit: z.boolean(),
  /** The working week as bits, of which the lowest is Monday. */
  workDays: z.optional(between(1, 0b1111111)),
  archived: z.optional(z.boolean()),
});

export const taskFields = z.object({
  title: name(LIMITS.taskTitle),
  description: text(LIMITS.description),
  parentId: z.nullable(id),
  assigneeId: z.nullable(id),
  startDate: day,
  endDate: day,
  progress: between(0, 100),
  sortIndex,
  /** It counts only while the task lasts one day and has no subtasks, since edits that merge may leave it otherwise. */
  milestone: z.optional(z.boolean()),
});

/** Each names the predecessor's end, then the successor's: `FS` is finish to start. */
export const LINK_TYPES = ['FS', 'SS', 'FF', 'SF'] as const;

export const linkFields = z.object({
  type: z.optional(z.enum(LINK_TYPES)),
  /** In working days. Below 0 it is a lead. */
  lag: z.optional(between(-LIMITS.lagDays, LIMITS.lagDays)),
});

export const viewFields = z.object({
  collapsed: z.boolean(),
  /** A project's place in the user's list. Tasks have theirs on the shared row. */
  sortIndex: z.nullable(sortIndex),
});

/** Start and end are one field: they come together and in order. */
export const datesAgree = z.superRefine<{ startDate?: number; endDate?: number }>(({ startDate, endDate }, context) => {
  const report = (message: Problem) => context.addIssue({ code: 'custom', path: ['endDate'], message });
  if ((startDate === undefined) !== (endDate === undefined)) report('required');
  else if (startDate !== undefined && endDate !== undefined && endDate < startDate) report('end_before_start');
});

export type ProjectFields = z.infer<typeof projectFields>;
export type TaskFields = z.infer<typeof taskFields>;
export type LinkFields = z.infer<typeof linkFields>;
export type LinkType = (typeof LINK_TYPES)[number];
export type ViewFields = z.infer<typeof viewFields>;
