/**
 * The device's copy of a user's plans.
 *
 * 1. `state` is always the stored rows with this tab's pending edits on top.
 * 2. An edit counts as saved only once the store has it. Until then it stays pending, through failures too.
 * 3. When another tab has written first, pending edits are run again on top of its work, so every rule still holds.
 * 4. Every project that the store's log touches is loaded; the others load when asked for.
 */
import type { Change } from '../model/records';
import type { Context } from '../mutations/mutation';
import type { Refusal } from '../mutations/refusal';
import { runMutation, type Applied, type ArgsOf, type MutationName, type Outcome } from '../mutations/run';
import { PlanState, type Written } from '../state/plan-state';
import { byProject, mergeRows, rowsOf, type Rows } from '../state/rows';
import { failureOf, type KeyValueStore, type StorageFailure } from './key-value';
import { EMPTY_HEAD, PlanStore, type Snapshot } from './plan-store';

/** Owns what is made without an account. */
export const LOCAL_USER = '00000000-0000-0000-0000-000000000000';

export interface ReplicaOptions extends Omit<Context, 'stamp'> {
  store: KeyValueStore;
  now(): number;
  newId(): string;
}

export type ReplicaEvent =
  | ({ type: 'written' } & Written)
  /** Projects were loaded, or `state` was replaced by a fresh one. */
  | { type: 'loaded' }
  /** `unsaved` or `failure` changed. */
  | { type: 'status' }
  /** A pending edit no longer fits what another tab has done, and is gone from the state. */
  | { type: 'refused'; refusal: Refusal };

/** `id` is the operation's. */
export type Made = Applied & { id: string };

interface Pending {
  run(): Outcome;
  changes: readonly Change[];
}

export class Replica {
  state = new PlanState();
  /** False until the store has been read. */
  ready = false;
  /** Why the last attempt to read or save failed. */
  failure: StorageFailure | null = null;
  private head = EMPTY_HEAD;
  private pending: Pending[] = [];
  private lastStamp = 0;
  private queue: Promise<unknown> = Promise.resolve();
  private readonly listeners = new Set<(event: ReplicaEvent) => void>();
  private readonly store: PlanStore;

  constructor(private readonly options: ReplicaOptions) {
    this.store = new PlanStore(options.store, () => options.newId());
    options.store.onOutsideWrite(() => void this.load([]));
  }

  get unsaved(): number {
    return this.pending.length;
  }

  /** Commits that `compact` would fold. */
  get logLength(): number {
    return this.head.version - this.head.folded;
  }

  subscribe(listener: (event: ReplicaEvent) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** What the edit would do, without doing it. Throws `NotLoaded`. */
  check<Name extends MutationName>(name: Name, args: ArgsOf<Name>, stamp = this.lastStamp): Outcome {
    return runMutation(this.state, name, args, { ...this.options, stamp });
  }

  /** Shows the edit at once and starts saving it. Throws `NotLoaded`. */
  mutate<Name extends MutationName>(name: Name, args: ArgsOf<Name>): Made | { refusal: Refusal } {
    const stamp = (this.lastStamp = Math.max(this.options.now(), this.lastStamp + 1));
    const outcome = this.apply(() => this.check(name, args, stamp));
    if (this.pending.length > 0) void this.saved();
    return outcome.refusal ? outcome : { ...outcome, id: this.options.newId() };
  }

  /** Saves what is pending. Resolves to false if the store failed; `failure` then says why. */
  saved(): Promise<boolean> {
    return this.enqueue(() => this.flush());
  }

  /** Catches up with the store and loads the projects. Resolves as `saved` does. */
  load(projectIds: readonly string[]): Promise<boolean> {
    return this.enqueue(() => this.refresh(projectIds));
  }

  loadAll(): Promise<boolean> {
    return this.load(this.state.projects().map((project) => project.id));
  }

  /** Folds the store's log into its chunks. Meant for idle moments; if it fails, the log still has everything. */
  compact(): Promise<boolean> {
    return this.enqueue(async () => {
      if (this.logLength > 0) this.head = (await this.store.fold(this.head).catch(() => null)) ?? this.head;
    });
  }

  private emit(event: ReplicaEvent): void {
    for (const listener of this.listeners) listener(event);
  }

  private apply(run: () => Outcome): Outcome {
    const outcome = run();
    if (!outcome.refusal && outcome.changes.length > 0) {
      this.pending.push({ run, changes: outcome.changes });
      this.write(rowsOf(outcome.changes));
    }
    return outcome;
  }

  private write(rows: Rows): void {
    this.emit({ type: 'written', ...this.state.write(rows) });
  }

  private enqueue(job: () => Promise<void>): Promise<boolean> {
    const done = this.queue.then(async () => {
      try {
        await job();
        if (this.ready && this.pending.length === 0) this.failure = null;
        return true;
      } catch (error) {
        this.failure = failureOf(error);
        return false;
      } finally {
        this.emit({ type: 'status' });
      }
    });
    this.queue = done;
    return done;
  }

  private async flush(): Promise<void> {
    while (this.pending.length > 0) {
      const batch = this.pending.map((edit) => rowsOf(edit.changes));
      const head = await this.store.commit(this.head, mergeRows(batch));
      if (head) {
        this.head = head;
        this.pending = this.pending.slice(batch.length);
      } else await this.refresh([]);
    }
  }

  private async refresh(wanted: readonly string[]): Promise<void> {
    let fromScratch = !this.ready;
    const isLoaded = (projectId: string) => !fromScratch && this.state.tree(projectId) !== undefined;
    for (const needed = new Set(wanted); ;) {
      const snapshot = await this.store.read(
        [...needed].filter((id) => !isLoaded(id)),
        fromScratch,
      );
      const { head, log } = snapshot;
      const missedWrites =
        head.folded > this.head.version || (this.head.version > 0 && head.generation !== this.head.generation);
      fromScratch ||= missedWrites;
      if (fromScratch) for (const id of this.state.loadedProjectIds()) needed.add(id);
      for (const entry of log) for (const id of byProject(entry.rows).keys()) needed.add(id);

      const complete = [...needed].every((id) => isLoaded(id) || snapshot.projects.has(id));
      if (complete && (snapshot.account || !fromScratch)) return this.adopt(snapshot);
    }
  }

  private adopt({ head, log, account, projects }: Snapshot): void {
    const news = log.filter((entry) => account || entry.version > this.head.version).map((entry) => entry.rows);
    const replays = account || news.length > 0 ? this.pending.splice(0) : [];
    if (account) {
      this.state = new PlanState(account.counts);
      this.state.write(account.rows);
    } else {
      for (const edit of [...replays].reverse()) this.emit({ type: 'written', ...this.state.rollBack(edit.changes) });
    }
    for (const [projectId, { tasks, links }] of projects) this.state.install(projectId, tasks, links);
    this.head = head;
    this.ready = true;
    if (account || projects.size > 0) this.emit({ type: 'loaded' });
    if (news.length > 0) this.write(mergeRows(news));
    for (const edit of replays) {
      const { refusal } = this.apply(() => edit.run());
      if (refusal) this.emit({ type: 'refused', refusal });
    }
  }
}
