import { plural, t } from '@lingui/core/macro';
import type { ArgsOf } from '@team-gantt/core/mutations/run';
import type { NotSent, Operation } from '@team-gantt/core/sync/commit';
import { describeRefusal } from '@/data/refusals';
import { formatPercent } from '@/i18n/digits';
import { joinFacts } from '@/i18n/facts';
import { spanLabel } from '@/i18n/span';

export const describeReason = ({ refusal }: NotSent): string =>
  refusal.code === 'not_member' ? t`You are no longer a member of this project.` : describeRefusal(refusal);

export function describeOperation({ name, args, about: { project, task, taskCount } }: Operation): string {
  if (name === 'createProject' || (name === 'importPlan' && (args as ArgsOf<'importPlan'>).newProject))
    return t`Create the project “${project}”`;
  if (name === 'deleteProject') return t`Delete the project “${project}”`;
  if (name === 'restorePlan') return t`Restore “${project}” from a backup`;
  if (name === 'revert') return t`Undo an edit in “${project}”`;
  if (name === 'removeComment') return t`Delete a comment in “${project}”`;
  if (taskCount > 1)
    return plural(taskCount, { one: `Change # task in “${project}”`, other: `Change # tasks in “${project}”` });
  if (task === null) return t`Change the project “${project}”`;
  if (name === 'addComment') return t`Comment on “${task}” in “${project}”`;
  const { add, remove } = args as ArgsOf<'editTasks'>;
  if (add?.length || name === 'receiveTask') return t`Add “${task}” to “${project}”`;
  if (remove?.length) return t`Delete “${task}” from “${project}”`;
  return taskCount === 0 ? t`Change the links of “${task}” in “${project}”` : t`Change “${task}” in “${project}”`;
}

/** What the user typed or chose, a line per task. */
export function contentOf(operation: Operation): string {
  const { add = [], tasks = [], update = [] } = operation.args as ArgsOf<'editTasks'> & ArgsOf<'importPlan'>;
  const received = operation.name === 'receiveTask' ? [(operation.args as ArgsOf<'receiveTask'>).task] : [];
  const written =
    operation.name === 'revert' ? [] : [...add, ...tasks, ...received, ...update.map((edit) => edit.fields)];
  const lines = written.map(({ title, startDate, endDate, progress, description }) =>
    joinFacts([
      title,
      startDate !== undefined && endDate !== undefined && spanLabel({ startDate, endDate }),
      progress !== undefined && formatPercent(progress),
      description,
    ]),
  );
  const { body } = operation.args as { body?: string };
  return [body, ...lines].filter(Boolean).join('\n');
}

/** To paste elsewhere. */
export const operationAsText = (operation: Operation): string =>
  [describeOperation(operation), contentOf(operation)].filter(Boolean).join('\n');
