import { LIMITS } from '@team-gantt/core/model/limits';
import type { Problem } from '@team-gantt/core/model/schemas';
import type { Refusal } from '@team-gantt/core/mutations/refusal';
import { followsOwnersPlan } from '@team-gantt/core/rules/access';
import { FEATURE_TIERS, FREE_LIMITS, type Feature } from '@team-gantt/core/rules/plans';
import { HttpError } from '../http/errors';

const PROBLEMS: Record<Problem, string> = {
  required: 'is required',
  too_long: 'is too long',
  out_of_range: 'is out of range',
  end_before_start: 'is before startDate',
  malformed: 'is missing or malformed',
};

const LENGTHS: Record<string, number> = {
  name: LIMITS.projectName,
  title: LIMITS.taskTitle,
  description: LIMITS.description,
  body: LIMITS.post,
};

const FEATURES: Record<Feature, string> = {
  moreProjects: `More than ${FREE_LIMITS.projects} project`,
  moreTasks: `More than ${FREE_LIMITS.tasks} tasks`,
  descriptions: 'A description',
  parents: 'A parent task',
  invites: 'Inviting',
  nearby: 'Nearby sharing',
  comments: 'A comment',
  chat: 'A message',
  attachments: 'An attachment',
  backup: 'Restoring',
  export: 'Exporting',
};

function messageOf(refusal: Refusal): string {
  switch (refusal.code) {
    case 'invalid': {
      const most = refusal.problem === 'too_long' && LENGTHS[refusal.field];
      return `${refusal.field} ${PROBLEMS[refusal.problem]}${most ? `: it may have ${most} characters` : ''}.`;
    }
    case 'plan':
      return `${FEATURES[refusal.feature]} needs the "${FEATURE_TIERS[refusal.feature]}" plan${followsOwnersPlan(refusal.feature) ? " on the owner's account" : ''}.`;
    case 'limit':
      return refusal.limit === 'parentDepth'
        ? `Tasks may nest ${LIMITS.parentDepth} deep at most.`
        : `A project may have ${LIMITS.tasksPerProject} tasks at most.`;
    case 'loop':
      return 'This would create a loop.';
    case 'own_descendant':
      return 'A parent cannot be the task itself or one of its descendants.';
    case 'missing':
      return 'A parent, and each end of a link, must be a task in this project.';
    case 'exists':
      return 'An id is used twice.';
    case 'not_assignable':
      return 'An assignee must be a member of the project.';
    case 'received_only':
      return 'This project takes only tasks that are shared from another device.';
    case 'too_old':
      return 'The server no longer knows whether it has run this operation.';
    case 'forbidden':
      return 'Your role in this project does not allow this change.';
  }
}

export function refusalError(refusal: Refusal): HttpError {
  const status = refusal.code === 'plan' ? 402 : refusal.code === 'forbidden' ? 403 : 400;
  return new HttpError(status, refusal.code, messageOf(refusal), { ...refusal });
}
