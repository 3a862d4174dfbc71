import { plural, t } from '@lingui/core/macro';
import { LIMITS } from '@team-gantt/core/model/limits';
import { unmarked } from '@team-gantt/core/rules/direction';
import { duplicateTasks as copiesOf } from '@team-gantt/core/rules/duplicate';
import { mutate, reportRefusal } from './mutate';
import { newId, replica } from './replica';

/** What a copy is called. A name with no room for the mark stays as it is. */
export function nameOfCopy(name: string, limit: number): string {
  const marked = unmarked(t`${name} (copy)`);
  return Array.from(marked).length > limit ? name : marked;
}

/** Copies the tasks with their subtasks and the links among them. Resolves to the topmost copies, or none if refused. */
export async function duplicateTasks(projectId: string, taskIds: readonly string[]): Promise<string[]> {
  const tree = replica.state.tree(projectId);
  const nodes = taskIds.flatMap((id) => tree?.node(id) ?? []);
  if (!tree || nodes.length === 0) return [];
  const { ids, ...edit } = copiesOf(tree, nodes, (title) => nameOfCopy(title, LIMITS.taskTitle), newId);
  const notice = plural(edit.add.length, { one: 'Duplicated # task.', other: 'Duplicated # tasks.' });
  const refusal = await mutate('editTasks', { projectId, ...edit }, notice);
  reportRefusal(refusal);
  return refusal ? [] : ids;
}
