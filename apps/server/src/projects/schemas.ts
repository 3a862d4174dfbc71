/** The REST routes' shapes. They check types and formats; the mutations check the rules. */
import { PROJECT_COLORS } from '@team-gantt/core/model/colors';
import { FIRST_YEAR, fromIso, LAST_YEAR } from '@team-gantt/core/model/day';
import { LINK_TYPES } from '@team-gantt/core/model/schemas';
import { z } from 'zod';
import { anyCaseId } from '../http/schemas';

const DAY_RULE = `Expected a date such as 2027-06-03, from ${FIRST_YEAR} to ${LAST_YEAR}`;
const day = z.iso.date(DAY_RULE).transform(fromIso).pipe(z.number(DAY_RULE));
const instant = z.iso.datetime({ offset: true }).transform(Date.parse);

const workDays = z.number().describe('The sum of the working days: Monday 1, Tuesday 2, … Sunday 64. By default 31');

export const pageQuery = z.object({ cursor: z.string().optional().describe('The "next" of the previous page') });

export const projectBody = z.object({
  name: z.string(),
  color: z.enum(PROJECT_COLORS).optional(),
  holidayRegion: z.string().nullish(),
  membersCanEdit: z.boolean().optional(),
  workDays: workDays.optional(),
  archived: z.boolean().optional(),
});

export const projectReply = z.object({
  id: z.string(),
  ownerId: z.string(),
  name: z.string(),
  color: z.string(),
  holidayRegion: z.string().nullable(),
  membersCanEdit: z.boolean(),
  workDays,
  archived: z.boolean(),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
});

export const taskBody = z.object({
  id: anyCaseId,
  title: z.string().optional(),
  description: z.string().nullish(),
  parentId: anyCaseId.nullish(),
  assigneeId: anyCaseId.nullish(),
  startDate: day.optional(),
  endDate: day.optional(),
  progress: z.number().optional(),
  milestone: z.boolean().optional().describe('For a task of one day, without subtasks'),
  sortIndex: z.string().optional().describe('A fractional index such as "a0". Without one a new task comes last'),
  updatedAt: instant.optional().describe('When the edit was made. A field that was set later keeps its value'),
  deletedAt: instant.nullish().describe('Any time deletes the task'),
});

export const taskReply = z.object({
  id: z.string(),
  projectId: z.string(),
  title: z.string(),
  description: z.string(),
  parentId: z.string().nullable(),
  assigneeId: z.string().nullable(),
  startDate: z.iso.date(),
  endDate: z.iso.date(),
  progress: z.int(),
  milestone: z.boolean(),
  sortIndex: z.string(),
  updatedAt: z.iso.datetime(),
});

export const linkBody = z.object({
  id: anyCaseId,
  fromTaskId: anyCaseId.optional().describe('The predecessor'),
  toTaskId: anyCaseId.optional(),
  type: z.enum(LINK_TYPES).optional().describe('By default FS, finish to start'),
  lag: z.number().optional().describe('In working days. It may be negative'),
  deletedAt: instant.nullish().describe('Any time deletes the link'),
});

export const linkReply = z.object({
  id: z.string(),
  projectId: z.string(),
  fromTaskId: z.string(),
  toTaskId: z.string(),
  type: z.enum(LINK_TYPES),
  lag: z.int(),
});
