import { LIMITS } from '../model/limits';
import type { Change, Task } from '../model/records';
import { between, eachInSteps, type Steps } from '../model/steps';
import { ProjectTree } from '../state/project-tree';
import type { PlanReader } from '../state/reader';
import { rowsOf } from '../state/rows';
import { checkAccess } from './access';
import { importPlan } from './import-plan';
import { linkRow } from './links';
import type { Context } from './mutation';
import { refuse, Refused } from './refusal';
import { beginEdit, parse, type ArgsOf, type Outcome } from './run';
import { needRoom, projectToEdit, taskRow } from './tasks';

const ROWS_PER_PART = 2000;

/** The arguments of an import that brings tasks and links alone. */
export type ImportArgs = Omit<ArgsOf<'importPlan'>, 'comments'>;

function* inParts<T>(rows: readonly T[], take: (part: T[]) => void): Steps<void> {
  for (let at = 0; at < rows.length; at += ROWS_PER_PART) {
    if (at > 0) yield at / rows.length;
    take(rows.slice(at, at + ROWS_PER_PART));
  }
}

/**
 * What `runMutation` gives for `importPlan`, worked out a part at a time. The rows must be a checked plan's under
 * fresh ids, since only the server checks their fields, ids, nesting and loops: here that would triple the time.
 * Throws `NotLoaded`.
 */
export function* importInSteps(state: PlanReader, args: ImportArgs, context: Context): Steps<Outcome> {
  const { projectId, newProject, tasks = [], links = [] } = args;
  const { scope, outcomeOf } = beginEdit(state, context);
  try {
    importPlan.run(scope, parse(importPlan.args, { projectId, newProject }));
    const project = projectToEdit(scope, projectId, tasks);
    if (scope.draft.taskCount(projectId) + tasks.length > LIMITS.tasksPerProject) {
      refuse({ code: 'limit', limit: 'tasksPerProject' });
    }
    const changes = scope.draft.changes();
    const adding = eachInSteps(tasks, (task) =>
      changes.push({ table: 'tasks', before: null, after: taskRow(scope, project, task) }),
    );
    const linking = eachInSteps(links, (link) =>
      changes.push({ table: 'links', before: null, after: linkRow(scope, projectId, link) }),
    );
    yield* between(0, 0.4, adding);
    yield* between(0.4, 0.8, linking);
    needRoom(scope, project, tasks.length);
    const checking = inParts(changes, (part) => checkAccess(state, scope, part));
    yield* between(0.8, 1, checking);
    return outcomeOf(changes);
  } catch (error) {
    if (error instanceof Refused) return { refusal: error.refusal };
    throw error;
  }
}

/** The tree of a new project that has the changes' tasks and links. */
export function* treeInSteps(changes: readonly Change[]): Steps<ProjectTree> {
  const { tasks, links } = rowsOf(changes);
  const tree = new ProjectTree();
  // Level by level, since a task's parent must be there before it.
  for (let waiting = tasks; waiting.length > 0;) {
    const [level, deeper]: [Task[], Task[]] = [[], []];
    for (const task of waiting) (task.parentId === null || tree.node(task.parentId) ? level : deeper).push(task);
    if (level.length === 0) throw new Error('A task’s parent is not in the plan');
    const planting = inParts(level, (part) => tree.write(part, []));
    yield* between((0.6 * tree.taskCount) / tasks.length, 0.6 - (0.6 * deeper.length) / tasks.length, planting);
    waiting = deeper;
  }
  const linking = inParts(links, (part) => tree.write([], part));
  yield* between(0.6, 1, linking);
  return tree;
}
