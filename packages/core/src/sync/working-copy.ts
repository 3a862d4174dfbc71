import type { Refusal } from '../mutations/refusal';
import { runMutation, type ArgsOf, type MutationName } from '../mutations/run';
import { PlanState, type Written } from '../state/plan-state';
import type { ProjectTree } from '../state/project-tree';
import { byProject, countRows, joinLists, mergeRows, rowsOf } from '../state/rows';
import { ACCOUNT_STREAM, type Commit, type NotSent, type StreamState } from './commit';
import { changesIn, type Pending } from './operations';

/** The streams whose rows or outbox a commit changes. */
export const streamsOf = ({ rows, queued = [] }: Commit): string[] => [
  ...byProject(rows).keys(),
  ...rows.projects.map((project) => project.id),
  ...(rows.views.length > 0 ? [ACCOUNT_STREAM] : []),
  ...queued.map((operation) => operation.stream),
];

interface Observer {
  written(written: Written): void;
  /** An edit that the store never had no longer fits, and is gone. */
  refused(refusal: Refusal): void;
}

/** What a tab holds in memory: `state` is always the confirmed rows with the pending edits on top. */
export class WorkingCopy {
  readonly state: PlanState;
  /** The outbox in the store's order, then this tab's unsaved edits. */
  pending: Pending[] = [];
  notSent: readonly NotSent[] = [];
  streams: Readonly<Record<string, StreamState>> = {};

  constructor(
    private readonly userId: string,
    private readonly observer: Observer,
    storedCounts?: Record<string, number>,
  ) {
    this.state = new PlanState(storedCounts);
  }

  /** `newTree` has the tasks and links already, of the project that the edits create. */
  add(edits: readonly Pending[], newTree?: ProjectTree): void {
    this.pending.push(...edits);
    const rows = rowsOf(joinLists(edits.map((edit) => edit.changes)));
    if (newTree) this.state.adopt(rows.projects[0]!.id, newTree);
    const written = this.state.write(newTree ? { ...rows, tasks: [], links: [] } : rows);
    this.observer.written({ ...written, rows });
  }

  /** Slides the commits in under the pending edits, running again those of the streams that they touch. */
  absorb(commits: readonly Commit[], unsaved: readonly Pending[] = []): void {
    const settled = new Set(commits.flatMap((commit) => commit.settled ?? []));
    const touched = new Set([...commits.flatMap(streamsOf), ...unsaved.map(({ operation }) => operation.stream)]);
    for (const { operation } of this.pending) if (settled.has(operation.id)) touched.add(operation.stream);
    const isTouched = ({ operation }: Pending) => touched.has(operation.stream);

    for (const { changes } of this.pending.filter(isTouched).reverse()) {
      if (changes.length > 0) this.observer.written(this.state.rollBack(changes));
    }
    const rows = mergeRows(commits.map((commit) => commit.rows));
    if (countRows(rows) > 0) this.observer.written(this.state.write(rows));

    const queued = commits
      .flatMap((commit) => commit.queued ?? [])
      .map((operation) => ({ operation, changes: [], stored: true }));
    this.pending = [
      ...this.pending.filter((edit) => edit.stored),
      ...queued,
      ...this.pending.filter((edit) => !edit.stored),
      ...unsaved,
    ]
      .filter(({ operation }) => !settled.has(operation.id))
      .filter((edit) => !isTouched(edit) || this.replay(edit));

    for (const { parked = [], discarded = [], streams } of commits) {
      if (parked.length + discarded.length > 0)
        this.notSent = [...this.notSent, ...parked].filter(({ operation }) => !discarded.includes(operation.id));
      if (streams) this.streams = { ...this.streams, ...streams };
    }
  }

  /** Returns whether the edit stays pending. One in the outbox always does, since only the server may refuse it. */
  private replay(edit: Pending): boolean {
    const { name, args, stamp, stream } = edit.operation;
    // Its plan was checked when it was made.
    const outcome = runMutation(this.state, name, args as ArgsOf<MutationName>, {
      userId: this.userId,
      stamp,
      tierOf: () => 'pro',
    });
    edit.changes = outcome.refusal ? [] : changesIn(stream, outcome.changes);
    if (edit.changes.length > 0) this.observer.written(this.state.write(rowsOf(edit.changes)));
    if (!outcome.refusal || edit.stored) return true;
    this.observer.refused(outcome.refusal);
    return false;
  }
}
