/**
 * Keeps a replica and the server in step. One request is in flight per stream, and it both pushes and pulls. Every
 * tab may run an engine on the same outbox, since the server takes each operation once.
 */
import type { Chats } from '../chat/chats';
import type { Refusal } from '../mutations/refusal';
import { noRows } from '../state/rows';
import { prepareBatch } from './batch';
import { ACCOUNT_STREAM, type Commit, type Operation } from './commit';
import { Lanes } from './lanes';
import { LiveSocket } from './live-socket';
import { BATCH_OPERATIONS, type AccountExchange, type ExchangeRequest, type Frame, PROTOCOL } from './protocol';
import { commitFor, commitToErase, fitOf, updateOf } from './receive';
import { exchangeProject, type Post } from './project-exchange';
import { lostViews, type OnHandedBack } from './recovery';
import type { Replica } from './replica';
import { backoff, MAX_BACKOFF_MS, type Clock, type RequestFailure, type Transport } from './transport';

const TIMEOUT_MS = 8000;
/** For a page of a first pull, and for committing an operation that came in parts. */
const LONG_TIMEOUT_MS = 120_000;
const POLL_MS = 60_000;
/** An operation that another tab queued is left to that tab for this long. */
const ADOPT_AFTER_MS = 3000;
const PARALLEL_STREAMS = 4;
/** All conversations share one lane. */
const CHATS = 'chats';
const UNSENDABLE: Refusal = { code: 'invalid', field: '', problem: 'malformed' };

export interface SyncStatus {
  /** Whether the server answered the last time it was asked. */
  online: boolean;
  /** Whether requests are under way. */
  busy: boolean;
  /** The server needs a newer app. The queue is kept until then. */
  outdated: boolean;
}

export interface EngineOptions {
  replica: Replica;
  chats?: Chats;
  transport: Transport;
  clock: Clock;
  onStatus?: (status: SyncStatus) => void;
  onAccount?: (account: AccountExchange) => void;
  onHandedBack?: OnHandedBack;
}

/** It is idle until `setConnected(true)`. */
export class SyncEngine {
  private connected = false;
  private stopped = false;
  private failures = 0;
  private readonly failing = new Set<string>();
  private outdated = false;
  private wasLive = false;
  /** The pulls that the last account exchange started. */
  private projectPulls = Promise.resolve(true);
  private cancelTimer: (() => void) | null = null;
  private timerDue = Infinity;
  private readonly lanes = new Lanes(PARALLEL_STREAMS, (stream) => this.attempt(stream));
  private readonly socket: LiveSocket;
  private readonly subscriptions: ((() => void) | undefined)[] = [];

  constructor(private readonly options: EngineOptions) {
    const { replica, chats, transport, clock } = options;
    this.socket = new LiveSocket(
      transport,
      clock,
      (frame) => this.onFrame(frame),
      () => this.onDrop(),
    );
    const fromReplica = replica.subscribe((event) => {
      if (event.type === 'queued' && !this.failing.has(ACCOUNT_STREAM))
        for (const stream of new Set(event.streams)) void this.sync(stream);
      if (event.type === 'status') this.adoptLater();
    });
    const fromChats = chats?.subscribe((event) => {
      if (event === 'changed') this.adoptLater();
      else if (!this.failing.has(ACCOUNT_STREAM)) void this.sync(CHATS);
    });
    this.subscriptions.push(fromReplica, fromChats);
  }

  /** The device says whether it has a network. Saying yes again, as on returning to the app, tries at once. */
  setConnected(connected: boolean): void {
    this.connected = connected && !this.stopped;
    this.failures = 0;
    this.clearTimer();
    if (!this.connected) this.socket.close();
    else if (!this.socket.isLive) this.socket.open();
    void this.syncAll();
  }

  /** Nothing is written after this, whatever replies are still to come. */
  stop(): void {
    this.stopped = true;
    for (const unsubscribe of this.subscriptions) unsubscribe?.();
    this.setConnected(false);
  }

  /** Pushes and pulls one stream. Resolves to whether that went through. */
  async sync(stream: string): Promise<boolean> {
    const run = this.lanes.run(stream);
    this.report();
    const done = await run;
    this.report();
    this.adoptLater();
    return done;
  }

  /** Pushes everything, and pulls the account and each project that has changed. Resolves as `sync` does. */
  async syncAll(): Promise<boolean> {
    const streams = new Set([
      ACCOUNT_STREAM,
      ...(this.options.chats ? [CHATS] : []),
      ...this.failing,
      ...this.options.replica.outbox.map((operation) => operation.stream),
    ]);
    const done = await Promise.all([...streams].map((stream) => this.sync(stream)));
    const pulled = await this.projectPulls;
    this.pollLater();
    return pulled && !done.includes(false);
  }

  private report(): void {
    if (!this.stopped)
      this.options.onStatus?.({
        online: this.connected && this.failures === 0,
        busy: this.lanes.busy,
        outdated: this.outdated,
      });
  }

  private clearTimer(): void {
    this.cancelTimer?.();
    this.timerDue = Infinity;
  }

  /** An earlier time already set stands. */
  private syncAllIn(ms: number): void {
    const { clock } = this.options;
    if (!this.connected || clock.now() + ms >= this.timerDue) return;
    this.clearTimer();
    this.timerDue = clock.now() + ms;
    this.cancelTimer = clock.after(ms, () => {
      this.timerDue = Infinity;
      void this.syncAll();
    });
  }

  /** For what is in the outbox with nothing under way: another tab's, or queued during a retry. */
  private adoptLater(): void {
    const { replica, chats } = this.options;
    if (this.failures === 0 && !this.lanes.busy && (replica.outbox.length > 0 || chats?.isWaiting))
      this.syncAllIn(ADOPT_AFTER_MS);
  }

  private pollLater(): void {
    if (!this.socket.isLive) this.syncAllIn(POLL_MS);
  }

  /** A drop may mean a lost session or a lost server. Asking tells which, and starts the polling. */
  private onDrop(): void {
    if (this.wasLive) this.syncAllIn(0);
    else this.pollLater();
    this.wasLive = false;
  }

  private onFrame(frame: Frame): void {
    this.wasLive = true;
    if (frame.type === 'ready') this.setConnected(true);
    else if (frame.type === 'account') void this.sync(ACCOUNT_STREAM);
    else if (frame.type === 'chats') void this.sync(CHATS);
    else if (frame.type === 'project') void this.sync(frame.projectId);
    else if (frame.type === 'update') {
      const { replica } = this.options;
      const [{ id }, update] = [frame.update.project, updateOf(frame.update)];
      void this.record(() => commitFor(replica, id, update, [])).then(
        () => fitOf(replica, id, update) === 'old' || this.sync(id),
        () => this.sync(id),
      );
    }
  }

  private async record(build: () => Commit | null): Promise<void> {
    if (!(await this.options.replica.record(() => (this.stopped ? null : build()))))
      throw new Error('The store failed');
  }

  private async attempt(stream: string): Promise<boolean> {
    try {
      if (!(await (stream === CHATS ? this.exchangeChats() : this.drain(stream)))) return false;
      this.failing.delete(stream);
      if (this.failing.size === 0) [this.failures, this.outdated] = [0, false];
      return true;
    } catch (error) {
      this.outdated ||= (error as Partial<RequestFailure> | undefined)?.status === 426;
      this.failing.add(stream);
      // Streams that fail together count as one failure.
      if (this.timerDue > this.options.clock.now() + MAX_BACKOFF_MS || this.failures === 0) this.failures++;
      this.syncAllIn(backoff(this.options.clock, this.failures));
      return false;
    }
  }

  /** Exchanges until the stream's outbox is empty. Resolves to false if the network went meanwhile. */
  private async drain(stream: string): Promise<boolean> {
    const { replica } = this.options;
    const waiting = () => replica.outbox.filter((operation) => operation.stream === stream);
    for (let limit = BATCH_OPERATIONS; this.connected;) {
      const operations = waiting().slice(0, limit);
      const [first] = operations;
      try {
        await this.exchange(stream, operations);
      } catch (error) {
        const { status, code } = error as Partial<RequestFailure>;
        if (status === 403 && code === 'not_member') await this.record(() => commitToErase(replica, stream));
        else if (!first || (status !== 400 && status !== 413)) throw error;
        // The request itself was turned down. One by one finds the operation to blame, which must not block the rest.
        else if (operations.length > 1) {
          limit = 1;
          continue;
        } else
          await this.record(() => commitFor(replica, stream, null, [{ id: first.id, refusal: UNSENDABLE, stamp: 0 }]));
      }
      const [next] = waiting();
      if (!next) return true;
      if (next.id === first?.id) throw new Error('The server left an operation unanswered');
    }
    return false;
  }

  private async exchangeChats(): Promise<boolean> {
    const { chats } = this.options;
    if (!this.connected) return false;
    try {
      await chats?.exchange(this.post, (projectId) => this.sync(projectId), this.options.onHandedBack);
    } catch (error) {
      // A server from before chats must not look offline.
      if ((error as Partial<RequestFailure>).status !== 404 || chats?.isWaiting) throw error;
    }
    return true;
  }

  private async exchange(stream: string, waiting: readonly Operation[]): Promise<void> {
    const { replica, transport, clock } = this.options;
    const operations = await prepareBatch(transport, waiting);
    const { cursor = null, floor = 0 } = replica.streams[stream] ?? {};
    const request = {
      protocol: PROTOCOL,
      cursor: cursor && { epoch: cursor.epoch, seq: cursor.seq },
      clock: clock.now(),
      floor,
      operations,
    };
    if (stream === ACCOUNT_STREAM) return this.exchangeAccount(request);
    await this.record(await exchangeProject(replica, this.post, stream, request, this.options.onHandedBack));
  }

  /** Each failure allows more time, or a slow link would never get a large reply through. */
  private readonly post: Post = (path, body, isLong) =>
    this.options.transport.request(
      'POST',
      path,
      body,
      isLong ? LONG_TIMEOUT_MS : TIMEOUT_MS * Math.min(8, 1 + this.failures),
    );

  private async exchangeAccount(request: ExchangeRequest): Promise<void> {
    const { replica, onAccount } = this.options;
    const reply = await this.post<AccountExchange>('/sync', request);
    const { cursor, views, results, projects } = reply;
    const from = request.cursor?.epoch === cursor.epoch ? request.cursor.seq : 0;
    await this.record(() => {
      const commit = commitFor(replica, ACCOUNT_STREAM, { from, cursor, rows: { ...noRows(), views } }, results);
      const held = replica.streams[ACCOUNT_STREAM]?.cursor;
      if (!commit || !held || held.epoch === cursor.epoch) return commit;
      return { ...commit, queued: lostViews(replica.state, views, replica.options.newId) };
    });
    if (this.stopped) return;
    onAccount?.(reply);

    // A project that is no longer listed is asked about too, since only its own 403 removes it.
    const stale = new Set(
      Object.keys(replica.streams).filter((stream) => stream !== ACCOUNT_STREAM && replica.streams[stream]?.cursor),
    );
    for (const { id, epoch, seq, deleted } of projects) {
      const held = replica.streams[id]?.cursor;
      if (held ? held.epoch === epoch && held.seq >= seq : deleted) stale.delete(id);
      else stale.add(id);
    }
    this.projectPulls = Promise.all([...stale].map((id) => this.sync(id))).then((done) => !done.includes(false));
  }
}
