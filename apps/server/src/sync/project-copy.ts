import { isLive, type Change, type Project } from '@team-gantt/core/model/records';
import type { Context } from '@team-gantt/core/mutations/mutation';
import { runMutation, type ArgsOf, type MutationName, type Outcome } from '@team-gantt/core/mutations/run';
import { mayMake } from '@team-gantt/core/rules/access';
import type { Tier } from '@team-gantt/core/rules/plans';
import { PlanState } from '@team-gantt/core/state/plan-state';
import type { ProjectTree } from '@team-gantt/core/state/project-tree';
import { noRows, rowsOf } from '@team-gantt/core/state/rows';
import { logError } from '../log';
import type { Page } from './read-page';
import { StampBook, stampOf, type Win } from './stamps';

export interface OtherProject {
  project: Project;
  taskCount: number;
}

/** One whole project, and no more of its owner's others than the free limits count. */
class OneProject extends PlanState {
  others = new Map<string, OtherProject>();

  override projectsOwnedBy(userId: string): readonly Project[] {
    return [...super.projectsOwnedBy(userId), ...[...this.others.values()].map(({ project }) => project)];
  }

  override taskCount(projectId: string): number {
    return this.others.get(projectId)?.taskCount ?? super.taskCount(projectId);
  }
}

export interface Edit {
  userId: string;
  /** The owner's plan. */
  tier: Tier;
  /** The user's plan, for the edits that need it. */
  ownTier?: Tier;
  stamp: number;
  /** Rows that count as written at another time than `stamp`. */
  rowStamps?: ReadonlyMap<string, number>;
}

/** An edit that breaks its mutation would do so at every retry, and hold up all those behind it. */
function attempt(state: PlanState, name: MutationName, args: unknown, context: Context): Outcome {
  try {
    return runMutation(state, name, args as ArgsOf<MutationName>, context);
  } catch (error) {
    logError('A mutation failed, so its edit was refused.', error, { mutation: name });
    return { refusal: { code: 'invalid', field: 'args', problem: 'malformed' } };
  }
}

/** A project in memory as of `(epoch, seq)`, with the edits of the open transaction on top. */
export class ProjectCopy {
  seq = 0;
  readonly stamps = new StampBook();
  /** The ids of the rows that differ from the database. */
  readonly unsaved = {
    projects: new Set<string>(),
    tasks: new Set<string>(),
    links: new Set<string>(),
    comments: new Set<string>(),
  };
  /** The open transaction's edits, in order. */
  edits: { name: MutationName; changes: readonly Change[] }[] = [];
  readonly state = new OneProject();
  readonly tree: ProjectTree;

  constructor(
    readonly id: string,
    readonly epoch: string,
  ) {
    this.tree = this.state.install(id, noRows());
  }

  /** Undefined until an edit has created it. */
  get project(): Project | undefined {
    return this.state.project(this.id);
  }

  get rowCount(): number {
    return this.stamps.size + this.tree.comments.size;
  }

  get isSaved(): boolean {
    return Object.values(this.unsaved).every((ids) => ids.size === 0);
  }

  markSaved(): void {
    for (const ids of Object.values(this.unsaved)) ids.clear();
    this.edits = [];
  }

  setOtherProjects(others: readonly OtherProject[]): void {
    this.state.others = new Map(others.map((other) => [other.project.id, other]));
  }

  /** Takes in rows from the database. */
  catchUp({ seq, project, tasks, links, comments }: Page): void {
    this.state.write({
      ...noRows(),
      projects: this.stamps.load('projects', [project]),
      tasks: this.stamps.load('tasks', tasks),
      links: this.stamps.load('links', links),
      comments,
    });
    this.seq = seq;
  }

  /** Runs a mutation and keeps what it wrote, less its views: a device sends those on its own stream. */
  apply(name: MutationName, args: unknown, { userId, tier, ownTier = 'free', stamp, rowStamps }: Edit): Outcome {
    const timeOf = (id: string) => rowStamps?.get(id) ?? stamp;
    const wins: Win[] = [];
    const outcome = attempt(this.state, name, args, {
      userId,
      stamp,
      tierOf: (project) => (project ? tier : ownTier),
      wins: (table, id, group) => this.stamps.contest({ table, id, group, stamp: timeOf(id) }, wins),
    });
    if (outcome.refusal) return outcome;

    const changes = outcome.changes.filter((change) => change.table !== 'views');
    for (const win of wins.filter((each) => this.maySet(each, userId))) {
      this.stamps.record(win);
      if (win.table !== 'views') this.unsaved[win.table].add(win.id);
    }
    for (const { table, before, after } of changes) {
      const { id } = after;
      if (!before) this.stamps.record({ table, id, group: 'created', stamp: timeOf(id) });
      // Only a recovery reads this one. It never falls, so the later of two states always has the higher.
      else if (isLive(before) !== isLive(after))
        this.stamps.record({
          table,
          id,
          group: 'deletedAt',
          stamp: Math.max(stamp, stampOf(this.stamps.of(table, id), 'deletedAt')),
        });
    }
    this.keep(name, changes);
    return { ...outcome, changes };
  }

  /** Writes changes that have been checked. */
  keep(name: MutationName, changes: readonly Change[]): void {
    this.edits.push({ name, changes });
    for (const { table, after } of changes) if (table !== 'views') this.unsaved[table].add(after.id);
    this.state.write(rowsOf(changes));
  }

  /** Access is checked on changes alone, so anyone may "set" a field to its value. That must not outdate real edits. */
  private maySet({ table, id, group }: Win, userId: string): boolean {
    const { project } = this;
    const before = table === 'projects' ? project : table === 'links' ? this.tree.link(id) : this.tree.task(id);
    if (!isLive(before) || !project) return true;
    return mayMake({ table, before, after: { ...before, [group]: undefined } } as Change, project, userId);
  }
}
