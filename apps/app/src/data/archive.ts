/** Reads all of a project for a backup or an export, and notes what could not be had. */
import { ChatStore } from '@team-gantt/core/chat/chat-store';
import { pagePath } from '@team-gantt/core/chat/chats';
import type { MessagePage } from '@team-gantt/core/chat/protocol';
import { readChats, type HeldChat } from '@team-gantt/core/formats/backup/chat-history';
import type { Attachment } from '@team-gantt/core/model/posts';
import { StorageError } from '@team-gantt/core/sync/key-value';
import { api } from './api';
import { readAttachment } from './attachments/read';
import { planStoreOf } from './plan-stores';
import { newId, replica, useOpenAccount } from './replica';
import { syncNow } from './sync';

const PAGE_TIMEOUT_MS = 30_000;

export interface Gaps {
  /** The server has not been heard, so others' latest edits may be missing. */
  offline: boolean;
  /** Chats that lack their older messages. */
  chats: number;
  files: number;
}

/** Rejects with a `StorageError`. */
export async function loadProjects(projectIds: readonly string[]): Promise<void> {
  if (!(await replica.load(projectIds))) throw new StorageError(replica.failure ?? 'failed');
}

/** Once the signal aborts, its answers are worthless: check the signal before using them. */
export class Archive {
  readonly gaps: Gaps = { offline: false, chats: 0, files: 0 };
  private readonly account = useOpenAccount.getState();

  constructor(private readonly signal: AbortSignal) {}

  /** Resolves to whether there is a server, and the device is now in step with it. */
  async catchUp(): Promise<boolean> {
    if (!this.account) return false;
    this.gaps.offline = !(await syncNow());
    return !this.gaps.offline;
  }

  async chats(projectId: string): Promise<HeldChat[]> {
    if (!this.account) return [];
    const options = { signal: this.signal, timeoutMs: PAGE_TIMEOUT_MS };
    const chats = await readChats(
      new ChatStore(planStoreOf(this.account), newId),
      replica.userId,
      projectId,
      (id, before) => api<MessagePage>('GET', pagePath(id, before), undefined, options).catch(() => null),
    );
    this.gaps.chats += chats.filter(({ isWhole }) => !isWhole).length;
    return chats;
  }

  async file(projectId: string, file: Attachment): Promise<Uint8Array | null> {
    const found = await readAttachment(projectId, file, { signal: this.signal });
    if (typeof found !== 'string') return found;
    this.gaps.files++;
    return null;
  }
}
