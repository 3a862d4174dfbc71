import assert from 'node:assert/strict';
import { isLive, type Comment, type Link, type Project, type Task } from '@team-gantt/core/model/records';
import { isMember } from '@team-gantt/core/rules/access';
import { flatten } from '@team-gantt/core/state/nodes';
import type { PlanState } from '@team-gantt/core/state/plan-state';
import { pull } from '../../sync/pull';
import type { Cluster } from './cluster';
import type { Model } from './model';
import type { Tab } from './tab';

interface Plan {
  project: Project;
  tasks: Task[];
  links: Link[];
  /** Of the live tasks. */
  comments: Comment[];
}

const byId = <Row extends { id: string }>(rows: readonly Row[]) => rows.toSorted((a, b) => (a.id < b.id ? -1 : 1));

function planIn(state: PlanState, project: Project): Plan {
  const tree = state.tree(project.id);
  const tasks = flatten(tree?.roots ?? []).map(({ task }) => task);
  const comments = byId(tasks.flatMap(({ id }) => tree?.comments.of(id) ?? []));
  return { project, comments, tasks: byId(tasks), links: byId([...(tree?.edges() ?? [])].map(({ link }) => link)) };
}

function assertNoLoop(ids: string[], nextOf: (id: string) => string[], path: string[] = []): void {
  for (const id of ids) {
    assert(!path.includes(id), 'There is a loop');
    assertNoLoop(nextOf(id), nextOf, [...path, id]);
  }
}

function assertSound({ tasks, links }: Plan): void {
  const ids = tasks.map(({ id }) => id);
  const parentsOf = (id: string) => tasks.flatMap((task) => (task.id === id && task.parentId ? task.parentId : []));
  const successorsOf = (id: string) => links.filter((link) => link.fromTaskId === id).map((link) => link.toTaskId);
  for (const { startDate, endDate } of tasks) assert(startDate <= endDate, 'A task ends before it starts');
  for (const id of [...ids.flatMap(parentsOf), ...links.flatMap((link) => [link.fromTaskId, link.toTaskId])]) {
    assert(ids.includes(id), 'A parent or the end of a link is gone');
  }
  assertNoLoop(ids, parentsOf);
  assertNoLoop(ids, successorsOf);
}

/** It holds at every moment, with pending edits on top too. */
export function assertScreenSound({ replica: { state } }: Tab): void {
  for (const project of state.projects()) assertSound(planIn(state, project));
}

/** The model knows neither members' names nor when someone was unassigned. */
const asModelled = ({
  project: { members: _members, ownerPlan: _plan, ...project },
  tasks,
  links,
  comments,
}: Plan) => ({
  project,
  comments,
  tasks: tasks.map(({ updatedAt: _, ...task }) => task),
  links,
});

export async function assertConverged({ services }: Cluster, model: Model, tabs: Tab[]): Promise<void> {
  const plans: Plan[] = [];
  for (const project of byId(model.state.projects())) {
    const { update } = (await pull(services, project.id, { cursor: null })) ?? assert.fail('A project is missing');
    const [tasks, links] = [byId(update.tasks.filter(isLive)), byId(update.links.filter(isLive))];
    const comments = (update.comments ?? []).filter(
      (each) => isLive(each) && tasks.some(({ id }) => id === each.taskId),
    );
    const plan = { project: update.project, tasks, links, comments: byId(comments) };
    assertSound(plan);
    assert.deepEqual(asModelled(plan), asModelled(planIn(model.state, project)), 'The server differs from the model');
    for (const { assigneeId } of plan.tasks) assert(!assigneeId || isMember(plan.project, assigneeId));
    plans.push(plan);
  }
  const views = await services.db
    .selectFrom('views')
    .selectAll()
    .where(
      'user_id',
      'in',
      tabs.map(({ replica }) => replica.userId),
    )
    .execute();

  for (const { replica, made, refusedAtOnce } of tabs) {
    await replica.loadAll();
    const { state, userId } = replica;
    assert.deepEqual([replica.failure, replica.unsaved, replica.outbox], [null, 0, []], 'Edits are stuck');
    assert.deepEqual(
      byId(state.projects()).map((project) => planIn(state, project)),
      plans.filter(({ project }) => isMember(project, userId)),
      'A device differs from the server',
    );
    for (const { id, collapsed, sort_index } of views.filter((view) => view.user_id === userId)) {
      assert.deepEqual([state.isCollapsed(id), state.view(id)?.sortIndex ?? null], [collapsed, sort_index]);
    }

    const parked = new Map(replica.notSent.map(({ operation, refusal }) => [operation.id, refusal]));
    const vanished = made.filter((id) => !parked.has(id) && model.results.get(id)?.refusal !== null);
    assert(vanished.length <= refusedAtOnce, 'An edit was neither applied nor shown as refused');
    assert(!vanished.some((id) => model.results.has(id)), "The server's refusal was not shown");
    for (const [id, refusal] of parked) {
      if (refusal.code !== 'not_member') assert.deepEqual(refusal, model.results.get(id)?.refusal);
    }
  }
}
