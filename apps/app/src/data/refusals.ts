import { plural, t } from '@lingui/core/macro';
import { FIRST_YEAR, LAST_YEAR } from '@team-gantt/core/model/day';
import { LIMITS } from '@team-gantt/core/model/limits';
import type { Problem } from '@team-gantt/core/model/schemas';
import type { Refusal } from '@team-gantt/core/mutations/refusal';
import { FREE_LIMITS } from '@team-gantt/core/rules/plans';
import { i18n } from '@/i18n/setup';

const LENGTHS: Record<string, number> = {
  name: LIMITS.projectName,
  title: LIMITS.taskTitle,
  description: LIMITS.description,
  body: LIMITS.post,
};

export function describeProblem(field: string, problem: Problem): string {
  switch (problem) {
    case 'required':
      if (field === 'name') return t`Enter a name.`;
      if (field === 'body') return describeProblem(field, 'malformed');
      return field === 'title' ? t`Enter a title.` : t`Enter a date.`;
    case 'too_long': {
      const limit = LENGTHS[field] ?? 0;
      return plural(limit, { one: 'Use at most # character.', other: 'Use at most # characters.' });
    }
    case 'out_of_range':
      if (field === 'progress') return t`Enter a whole number from 0 to 100.`;
      if (field === 'lag') {
        const limit = i18n.number(LIMITS.lagDays);
        return t`Enter a whole number from −${limit} to ${limit}.`;
      }
      if (field === 'workDays') return t`Choose at least one working day.`;
      return t`Dates must be between ${FIRST_YEAR} and ${LAST_YEAR}.`;
    case 'end_before_start':
      return t`The end cannot be before the start.`;
    case 'malformed':
      return t`This contains something that cannot be saved.`;
  }
}

export const describeReceivedLimit = (): string =>
  plural(FREE_LIMITS.receivedTasks, {
    one: 'The free plan keeps # received task. Delete one or upgrade to accept this.',
    other: 'The free plan keeps # received tasks. Delete one or upgrade to accept this.',
  });

export function describeRefusal(refusal: Refusal): string {
  switch (refusal.code) {
    case 'invalid':
      return describeProblem(refusal.field, refusal.problem);
    case 'plan':
      return t`The plan of the project’s owner does not include this.`;
    case 'limit': {
      const limit = LIMITS[refusal.limit];
      if (refusal.limit === 'parentDepth')
        return plural(limit, {
          one: 'Tasks can be nested at most # level deep.',
          other: 'Tasks can be nested at most # levels deep.',
        });
      return plural(limit, { one: 'A project can hold at most # task.', other: 'A project can hold at most # tasks.' });
    }
    case 'loop':
      return t`This would create a loop`;
    case 'own_descendant':
      return t`A task cannot go under itself or one of its own subtasks.`;
    case 'missing':
      return t`That task or project no longer exists.`;
    case 'exists':
      return t`This has been added already.`;
    case 'not_assignable':
      return t`That person is no longer a member of the project.`;
    case 'received_only':
      return t`This project takes only tasks that others share with you.`;
    case 'too_old':
      return t`This edit is too old to tell whether it was saved. Check before you retry it.`;
    case 'forbidden':
      return t`You are not allowed to change this.`;
  }
}
