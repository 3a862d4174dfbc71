/**
 * The device's copy of a user's plans.
 *
 * 1. `state` is always the confirmed rows with the pending edits on top.
 * 2. An edit counts as saved only once the store has it: in the outbox, or without an account as confirmed rows.
 *    Until then it stays in memory, through failures too.
 * 3. When another tab or the server has written first, pending edits are run again on top, so every rule still holds.
 * 4. Every project that the store's log or outbox touches is loaded; the others load when asked for.
 */
import { between, type Steps } from '../model/steps';
import { importInSteps, treeInSteps, type ImportArgs } from '../mutations/import-in-steps';
import type { Context } from '../mutations/mutation';
import type { Refusal } from '../mutations/refusal';
import { runMutation, type Applied, type ArgsOf, type MutationName, type Outcome } from '../mutations/run';
import type { PlanState, Written } from '../state/plan-state';
import type { ProjectTree } from '../state/project-tree';
import { mergeRows, noRows, rowsOf } from '../state/rows';
import { ACCOUNT_STREAM, type Commit, type NotSent, type Operation, type StreamState } from './commit';
import { failureOf, type KeyValueStore, type StorageFailure } from './key-value';
import { splitEdit } from './operations';
import { EMPTY_HEAD, PlanStore, type Snapshot } from './plan-store';
import { streamsOf, WorkingCopy } from './working-copy';

/** Owns what is made without an account. That user's device confirms its own edits. */
export const LOCAL_USER = '00000000-0000-0000-0000-000000000000';

export interface ReplicaOptions extends Pick<Context, 'tierOf'> {
  now: () => number;
  newId: () => string;
}

export type ReplicaEvent =
  | ({ type: 'written' } & Written)
  /** Projects were loaded, or `state` was replaced by a fresh one. */
  | { type: 'loaded' }
  /** A store job has ended: `unsaved`, `unsent`, `notSent` or `failure` may have changed. */
  | { type: 'status' }
  /** This tab has put operations of the streams in the outbox. */
  | { type: 'queued'; streams: readonly string[] }
  /** An unsaved edit no longer fits newer work, and is gone from the state. */
  | { type: 'refused'; refusal: Refusal };

/** `id` is the operation's. */
export type Made = Applied & { id: string };

export class Replica {
  userId = LOCAL_USER;
  /** False until the store has been read. */
  ready = false;
  /** Why the last attempt to read or save failed. */
  failure: StorageFailure | null = null;
  private copy = this.newCopy();
  private store: PlanStore | null = null;
  private stopWatching: (() => void) | null = null;
  private head = EMPTY_HEAD;
  private lastStamp = 0;
  /** Counts the writes to `state`. */
  private writes = 0;
  private queue: Promise<unknown> = Promise.resolve();
  private readonly listeners = new Set<(event: ReplicaEvent) => void>();

  constructor(readonly options: ReplicaOptions) {}

  get state(): PlanState {
    return this.copy.state;
  }

  /** Edits that the device's store does not have yet. */
  get unsaved(): number {
    return this.copy.pending.filter((edit) => !edit.stored).length;
  }

  /** Edits to projects that the server has not answered yet. */
  get unsent(): number {
    return this.pending.filter(({ stream }) => stream !== ACCOUNT_STREAM).length;
  }

  /** The edits that the server has not answered, saved or not. */
  get pending(): Operation[] {
    return this.userId === LOCAL_USER ? [] : this.copy.pending.map((edit) => edit.operation);
  }

  get outbox(): Operation[] {
    return this.copy.pending.filter((edit) => edit.stored).map((edit) => edit.operation);
  }

  get notSent(): readonly NotSent[] {
    return this.copy.notSent;
  }

  get streams(): Readonly<Record<string, StreamState>> {
    return this.copy.streams;
  }

  subscribe(listener: (event: ReplicaEvent) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Takes up a user's store, leaving nothing in memory of the one before. Resolves as `saved` does. */
  open(store: KeyValueStore, userId: string): Promise<boolean> {
    return this.enqueue(async () => {
      await this.flush().catch(() => undefined);
      this.stopWatching?.();
      this.stopWatching = store.onOutsideWrite(() => void this.load([]));
      this.store = new PlanStore(store, this.options.newId);
      this.userId = userId;
      this.head = EMPTY_HEAD;
      this.ready = false;
      this.copy = this.newCopy();
      this.emit({ type: 'loaded' });
      await this.refresh([]);
    });
  }

  /** What the edit would do, without doing it. Throws `NotLoaded`. */
  check<Name extends MutationName>(name: Name, args: ArgsOf<Name>, stamp = this.lastStamp): Outcome {
    return runMutation(this.state, name, args, { ...this.options, userId: this.userId, stamp });
  }

  /** Shows the edit at once and starts saving it. Throws `NotLoaded`. */
  mutate<Name extends MutationName>(name: Name, args: ArgsOf<Name>): Made | { refusal: Refusal } {
    const stamp = (this.lastStamp = this.options.now());
    const outcome = this.check(name, args, stamp);
    return outcome.refusal ? outcome : this.make({ name, args, stamp }, outcome);
  }

  /** Works out a checked plan's import in steps, changing nothing. The returned function then does as `mutate`. */
  *prepareImport(args: ImportArgs): Steps<() => Made | { refusal: Refusal }> {
    const { state, writes, userId } = this;
    const stamp = this.options.now();
    const outcome = yield* between(0, 0.3, importInSteps(state, args, { ...this.options, userId, stamp }));
    if (outcome.refusal) return () => outcome;
    const tree = args.newProject && (yield* between(0.3, 1, treeInSteps(outcome.changes)));
    return () => {
      // What it was checked against has changed meanwhile.
      if (state !== this.state || (!tree && writes !== this.writes)) return this.mutate('importPlan', args);
      return this.make({ name: 'importPlan', args, stamp }, outcome, tree);
    };
  }

  /** Saves what is unsaved. Resolves to false if the store failed; `failure` then says why. */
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

  /** Stores the commit and then shows it. `build` runs again if another tab has written first. Resolves as `saved` does. */
  record(build: () => Commit | null): Promise<boolean> {
    return this.enqueue(async () => {
      for (let commit = build(); commit && this.store; commit = build()) {
        const unloaded = streamsOf(commit).filter((stream) => stream !== ACCOUNT_STREAM && !this.state.tree(stream));
        const head = this.ready && unloaded.length === 0 ? await this.store.commit(this.head, commit) : null;
        if (!head) await this.refresh(unloaded);
        else if (commit.erased) return this.refresh([]);
        else {
          this.head = head;
          return this.copy.absorb([commit]);
        }
      }
    });
  }

  /** What the server has confirmed of a project, from the store. Rejects if that fails. */
  confirmed(projectId: string): ReturnType<PlanStore['confirmed']> {
    return this.store?.confirmed(projectId) ?? Promise.resolve({ rows: noRows(), seals: [] });
  }

  /** Folds the store's log into its chunks. Meant for idle moments; if it fails, the log still has everything. */
  compact(): Promise<boolean> {
    return this.enqueue(async () => {
      if (this.head.version > this.head.folded)
        this.head = (await this.store?.fold(this.head).catch(() => null)) ?? this.head;
    });
  }

  private make(edit: Pick<Operation, 'name' | 'args' | 'stamp'>, outcome: Applied, newTree?: ProjectTree): Made {
    const { newId } = this.options;
    const id = newId();
    if (outcome.changes.length > 0) {
      const seenIn = (stream: string) => this.streams[stream]?.cursor?.at ?? 0;
      this.copy.add(splitEdit(this.state, { id, ...edit }, outcome.changes, seenIn, newId), newTree);
      void this.saved();
    }
    return { ...outcome, id };
  }

  private emit(event: ReplicaEvent): void {
    if (event.type === 'written') this.writes++;
    for (const listener of this.listeners) listener(event);
  }

  private newCopy(storedCounts?: Record<string, number>): WorkingCopy {
    const observer = {
      written: (written: Written) => this.ready && this.emit({ type: 'written', ...written }),
      refused: (refusal: Refusal) => this.emit({ type: 'refused', refusal }),
    };
    return new WorkingCopy(this.userId, observer, storedCounts);
  }

  private enqueue(job: () => Promise<void>): Promise<boolean> {
    const done = this.queue.then(async () => {
      try {
        await job();
        if (this.ready && this.unsaved === 0) this.failure = null;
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
    while (this.store && this.unsaved > 0) {
      const edits = this.copy.pending.filter((edit) => !edit.stored);
      const queued = edits.map((edit) => edit.operation);
      const isLocal = this.userId === LOCAL_USER;
      const commit = isLocal
        ? { rows: mergeRows(edits.map((edit) => rowsOf(edit.changes))) }
        : { rows: noRows(), queued };
      const head = await this.store.commit(this.head, commit);
      if (!head) {
        await this.refresh([]);
        continue;
      }
      this.head = head;
      for (const edit of edits) edit.stored = true;
      if (isLocal) this.copy.pending = this.copy.pending.filter((edit) => !edit.stored);
      else this.emit({ type: 'queued', streams: queued.map((operation) => operation.stream) });
    }
  }

  private async refresh(wanted: readonly string[]): Promise<void> {
    let fromScratch = !this.ready;
    const isLoaded = (stream: string) =>
      stream === ACCOUNT_STREAM || (!fromScratch && this.state.tree(stream) !== undefined);
    for (const needed = new Set(wanted); this.store;) {
      const snapshot = await this.store.read(
        [...needed].filter((id) => !isLoaded(id)),
        fromScratch,
      );
      const { head, log, account } = snapshot;
      fromScratch ||=
        head.folded > this.head.version || (this.head.version > 0 && head.generation !== this.head.generation);
      if (fromScratch) for (const id of this.state.loadedProjectIds()) needed.add(id);
      for (const { commit } of log) for (const stream of streamsOf(commit)) needed.add(stream);
      for (const { stream } of account?.commit.queued ?? []) needed.add(stream);

      const complete = [...needed].every((id) => isLoaded(id) || snapshot.projects.has(id));
      if (complete && (account || !fromScratch)) return this.adopt(snapshot);
    }
  }

  private adopt({ head, log, account, projects }: Snapshot): void {
    const news = log.filter(({ version }) => account || version > this.head.version).map(({ commit }) => commit);
    const unsaved = account ? this.copy.pending.filter((edit) => !edit.stored) : [];
    if (account) {
      // Nobody hears of the new copy until it is whole.
      this.ready = false;
      this.copy = this.newCopy(account.counts);
      news.unshift(account.commit);
    }
    for (const [projectId, rows] of projects) this.state.install(projectId, rows);
    this.head = head;
    if (!account && projects.size > 0) this.emit({ type: 'loaded' });
    this.copy.absorb(news, unsaved);
    this.ready = true;
    if (account) this.emit({ type: 'loaded' });
  }
}
