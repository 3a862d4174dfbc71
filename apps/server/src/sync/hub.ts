import { isMember } from '@team-gantt/core/rules/access';
import { SOCKET_UNAUTHORIZED, type Frame } from '@team-gantt/core/sync/protocol';
import { sql } from 'kysely';
import type { User } from '../auth/sessions';
import type { ServerEvent } from '../events/events';
import type { Services } from '../services';
import { summarizeAccounts, type AccountSummary } from './account-summary';
import { Coalescer } from './coalesce';
import { pull } from './pull';
import type { PageSize } from './read-page';

const FRAME_SIZE: PageSize = { rows: 200, bytes: 100_000 };

/** A signed-in socket. */
export interface Peer {
  user: Pick<User, 'id' | 'sessionId'>;
  send(text: string): void;
  close(code: number): void;
}

interface Listener {
  /** With whether each has had its `ready`. */
  peers: Map<Peer, boolean>;
  projectIds: Set<string>;
  /** The account as the peers last heard of it. */
  told?: string;
  /** The chats as of the last summary. */
  chats?: string;
}

interface Watch {
  /** What the last frame reached. */
  cursor: { epoch: string; seq: number };
  userIds: Set<string>;
}

const outline = ({ projects, chats: _chats, ...rest }: AccountSummary) =>
  JSON.stringify([rest, projects.map(({ id, deleted }) => [id, deleted])]);

/** Turns events into frames for this node's sockets. */
export class Hub {
  private readonly listeners = new Map<string, Listener>();
  private readonly watches = new Map<string, Watch>();
  private readonly sessions = new Map<string, Set<Peer>>();
  private readonly projectNews = new Coalescer((id) => this.tellProject(id));
  private readonly accountNews = new Coalescer((id) => this.tellAccount(id));
  /** Users with an event that their peers have not yet been told of. */
  private readonly stirred = new Set<string>();

  constructor(private readonly services: Pick<Services, 'db' | 'now' | 'keys'>) {}

  /** The peer gets `ready` once its projects are watched, so a pull after that misses nothing. */
  join(peer: Peer): void {
    const { id, sessionId } = peer.user;
    const listener: Listener = this.listeners.get(id) ?? { peers: new Map(), projectIds: new Set() };
    this.listeners.set(id, listener);
    listener.peers.set(peer, false);
    this.sessions.set(sessionId, (this.sessions.get(sessionId) ?? new Set<Peer>()).add(peer));
    void this.accountNews.request(id);
  }

  peerCount(userId: string): number {
    return this.listeners.get(userId)?.peers.size ?? 0;
  }

  leave(peer: Peer): void {
    const { id, sessionId } = peer.user;
    const sharing = this.sessions.get(sessionId);
    if (sharing?.delete(peer) && sharing.size === 0) this.sessions.delete(sessionId);
    const listener = this.listeners.get(id);
    if (!listener?.peers.delete(peer) || listener.peers.size > 0) return;
    for (const projectId of listener.projectIds) this.unwatch(projectId, id);
    this.listeners.delete(id);
  }

  hear({ kind, id }: ServerEvent): void {
    if (kind === 'session') this.endSession(id);
    else if (kind === 'chats' || kind === 'notices') this.send(id, encode({ type: kind }));
    else if (kind === 'project' && this.watches.has(id)) void this.projectNews.request(id);
    else if (kind === 'user' && this.listeners.has(id)) {
      this.stirred.add(id);
      void this.accountNews.request(id);
    }
  }

  /** Finds what lost notifications would have told, in two statements for all sockets. */
  async sweep(): Promise<void> {
    const { db } = this.services;
    const sessionIds = [...this.sessions.keys()];
    if (sessionIds.length === 0) return;
    const { rows: ended } = await sql<{ id: string }>`
      select id from unnest(${sessionIds}::uuid[]) as id except select id from sessions where id = any(${sessionIds}::uuid[])`.execute(
      db,
    );
    for (const { id } of ended) this.endSession(id);

    for (const summary of await summarizeAccounts(db, [...this.listeners.keys()])) {
      if (this.listeners.get(summary.userId)?.told !== outline(summary)) void this.accountNews.request(summary.userId);
      this.tellChats(summary);
      for (const { id, epoch, seq } of summary.projects) {
        const cursor = this.watches.get(id)?.cursor;
        if (cursor && (cursor.epoch !== epoch || cursor.seq < seq)) void this.projectNews.request(id);
      }
    }
  }

  /** Resolves once the frames under way are sent. */
  async idle(): Promise<void> {
    await this.projectNews.idle();
    await this.accountNews.idle();
  }

  private endSession(id: string): void {
    for (const peer of this.sessions.get(id) ?? []) {
      this.leave(peer);
      peer.close(SOCKET_UNAUTHORIZED);
    }
  }

  private send(userId: string, text: string): void {
    for (const [peer, isReady] of this.listeners.get(userId)?.peers ?? []) if (isReady) peer.send(text);
  }

  private unwatch(projectId: string, userId: string): void {
    this.listeners.get(userId)?.projectIds.delete(projectId);
    const watch = this.watches.get(projectId);
    if (watch?.userIds.delete(userId) && watch.userIds.size === 0) this.watches.delete(projectId);
  }

  /** Covers lost events, and the chats that come and go with a project. */
  private tellChats({ userId, chats }: AccountSummary): void {
    const listener = this.listeners.get(userId);
    if (!listener || listener.chats === chats) return;
    listener.chats = chats;
    this.send(userId, encode({ type: 'chats' }));
  }

  private async tellAccount(userId: string): Promise<void> {
    const isStirred = this.stirred.delete(userId);
    const listener = this.listeners.get(userId);
    const [summary] = listener ? await summarizeAccounts(this.services.db, [userId]) : [];
    if (!summary || !listener || listener !== this.listeners.get(userId)) return;

    const listed = new Set(summary.projects.map(({ id }) => id));
    for (const projectId of listener.projectIds) {
      if (listed.has(projectId)) continue;
      this.unwatch(projectId, userId);
      this.send(userId, encode({ type: 'project', projectId }));
    }
    for (const { id, epoch, seq } of summary.projects) {
      const watch = this.watches.get(id) ?? { cursor: { epoch, seq }, userIds: new Set<string>() };
      watch.userIds.add(userId);
      this.watches.set(id, watch);
      listener.projectIds.add(id);
    }
    if (isStirred || listener.told !== outline(summary)) this.send(userId, encode({ type: 'account' }));
    listener.told = outline(summary);
    this.tellChats(summary);
    for (const [peer, isReady] of listener.peers) {
      listener.peers.set(peer, true);
      if (!isReady) peer.send(encode({ type: 'ready' }));
    }
  }

  private async tellProject(projectId: string): Promise<void> {
    const watch = this.watches.get(projectId);
    if (!watch) return;
    const { cursor } = watch;
    const pulled = await pull(this.services, projectId, { cursor, size: FRAME_SIZE });
    if (pulled?.update.cursor.epoch === cursor.epoch && pulled.update.cursor.seq === cursor.seq) return;
    if (pulled) watch.cursor = pulled.update.cursor;

    const hint = encode({ type: 'project', projectId });
    const news = pulled && !pulled.next ? encode({ type: 'update', update: pulled.update }) : hint;
    for (const userId of watch.userIds) {
      // The members come from the same snapshot as the rows, so nothing written after someone left can reach them.
      if (pulled && isMember(pulled.update.project, userId)) this.send(userId, news);
      else void this.accountNews.request(userId);
    }
  }
}

export const encode = (frame: Frame): string => JSON.stringify(frame);
