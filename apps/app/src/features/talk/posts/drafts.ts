/** What has been typed but not sent, kept with the account's plans under `draft/1/THREAD`. The 1 is the format. */
import { BLANK_POST, type PostFields } from '@team-gantt/core/model/posts';
import type { KeyValueStore } from '@team-gantt/core/sync/key-value';
import { create } from 'zustand';
import { planStoreOf } from '@/data/plan-stores';
import { useOpenAccount } from '@/data/replica';
import { watchAppState } from '@/platform/foreground';

const PREFIX = 'draft/1/';
const SAVE_AFTER_MS = 400;

/** By the id of the conversation or the task. */
const useDrafts = create<Partial<Record<string, PostFields>>>(() => ({}));

let open: { store: KeyValueStore; stopWatching: () => void } | null = null;
let timer: ReturnType<typeof setTimeout> | undefined;
/** Counts edits, so that a read never undoes what was typed while it was under way. */
let edits = 0;
const unsaved = new Set<string>();

export const isBlank = ({ body, attachments }: PostFields): boolean => body.trim() === '' && attachments.length === 0;

function save(): void {
  clearTimeout(timer);
  const drafts = useDrafts.getState();
  const entries = new Map([...unsaved].map((id) => [PREFIX + id, drafts[id] ? JSON.stringify(drafts[id]) : null]));
  unsaved.clear();
  // If the store fails, the draft is still on screen, and sending it says what is wrong.
  if (entries.size > 0) open?.store.write(entries).catch(() => undefined);
}

async function read(store: KeyValueStore): Promise<void> {
  save();
  const before = edits;
  const entries = await store.read([PREFIX]).catch(() => null);
  if (!entries || open?.store !== store) return;
  if (edits !== before) return read(store);
  const drafts = [...entries].map(([key, json]) => [key.slice(PREFIX.length), JSON.parse(json) as PostFields] as const);
  useDrafts.setState(Object.fromEntries(drafts), true);
}

function follow(account: string | null | undefined): void {
  save();
  open?.stopWatching();
  useDrafts.setState({}, true);
  open = null;
  if (account === undefined) return;
  const store = planStoreOf(account);
  open = { store, stopWatching: store.onOutsideWrite(() => void read(store)) };
  void read(store);
}

useOpenAccount.subscribe(follow);
follow(useOpenAccount.getState());
watchAppState(save);

export const draftOf = (threadId: string): PostFields => useDrafts.getState()[threadId] ?? BLANK_POST;

export const useDraft = (threadId: string): PostFields => useDrafts((drafts) => drafts[threadId] ?? BLANK_POST);

export function editDraft(threadId: string, fields: Partial<PostFields>): void {
  const draft = { ...draftOf(threadId), ...fields };
  const isEmpty = draft.body === '' && draft.attachments.length === 0;
  useDrafts.setState({ [threadId]: isEmpty ? undefined : draft });
  edits++;
  unsaved.add(threadId);
  clearTimeout(timer);
  // A sent draft goes at once, or a restart could offer it again.
  if (isEmpty || fields.attachments) save();
  else timer = setTimeout(save, SAVE_AFTER_MS);
}
