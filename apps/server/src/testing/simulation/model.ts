import assert from 'node:assert/strict';
import type { Member, Project } from '@team-gantt/core/model/records';
import { inverseOf, type RevertArgs } from '@team-gantt/core/mutations/revert';
import { runMutation, type ArgsOf, type MutationName } from '@team-gantt/core/mutations/run';
import type { Tier } from '@team-gantt/core/rules/plans';
import { PlanState } from '@team-gantt/core/state/plan-state';
import { noRows, rowsOf } from '@team-gantt/core/state/rows';
import type { OperationResult, SentOperation } from '@team-gantt/core/sync/protocol';

/**
 * What the plans must be if each operation ran once, in the order in which the server first answered it. It has no
 * database, cache, cursor or retry.
 */
export class Model {
  readonly state = new PlanState();
  readonly results = new Map<string, OperationResult>();
  private readonly inverses = new Map<string, RevertArgs | null>();
  private readonly lastWrites = new Map<string, number>();

  constructor(private readonly tierOf: (userId: string) => Tier) {}

  answered(userId: string, projectId: string, operation: SentOperation, result: OperationResult): void {
    const first = this.results.get(operation.id);
    if (first) return assert.deepEqual(result, first, 'A repeat got another result');
    this.results.set(operation.id, result);
    assert.deepEqual(result.refusal, this.run(userId, projectId, operation, result.stamp), 'Another refusal was due');
  }

  setMember(projectId: string, userId: string, status: Member['status']): void {
    const project = this.state.project(projectId) as Project;
    const members = project.members.filter((member) => member.userId !== userId);
    members.push({ id: userId, userId, name: '', email: '', role: 'member', status });
    const tasks = (this.state.tree(projectId)?.nodes ?? [])
      .flatMap(({ task }) => this.state.task(projectId, task.id) ?? [])
      .filter((task) => status === 'left' && task.assigneeId === userId)
      .map((task) => ({ ...task, assigneeId: null }));
    const once = [...new Map(tasks.map((task) => [task.id, task])).values()];
    this.state.write({ ...noRows(), projects: [{ ...project, members }], tasks: once });
  }

  private run(userId: string, projectId: string, { id, name, args: sent }: SentOperation, stamp: number) {
    const of = name === 'revert' ? (sent as RevertArgs).of : '';
    const args = of ? this.inverses.get(of) : sent;
    if (!args) return this.state.project(projectId) ? null : { code: 'missing' };

    const won: string[] = [];
    const outcome = runMutation(this.state, name as MutationName, args as ArgsOf<MutationName>, {
      userId,
      stamp,
      tierOf: (project) => this.tierOf(project?.ownerId ?? userId),
      wins: (_table, rowId, group) => {
        const key = `${rowId} ${group}`;
        return stamp >= (this.lastWrites.get(key) ?? this.lastWrites.get(rowId) ?? 0) && won.push(key) > 0;
      },
    });
    if (outcome.refusal) return outcome.refusal;

    const changes = outcome.changes.filter(({ table }) => table !== 'views');
    const created = changes.filter(({ before }) => !before).map(({ after }) => after.id);
    for (const key of [...created, ...won.filter((each) => this.maySet(projectId, userId, each))]) {
      this.lastWrites.set(key, stamp);
    }
    this.state.write(rowsOf(changes));
    this.inverses.delete(of);
    this.inverses.set(id, inverseOf(id, changes));
    return null;
  }

  private maySet(projectId: string, userId: string, key: string): boolean {
    const [rowId = '', group] = key.split(' ');
    const { ownerId, membersCanEdit } = this.state.project(projectId) as Project;
    if (ownerId === userId || rowId === projectId) return ownerId === userId;
    const isTheirs = this.state.task(projectId, rowId)?.assigneeId === userId;
    return membersCanEdit || (isTheirs && group !== 'assigneeId' && group !== 'sortIndex');
  }
}
