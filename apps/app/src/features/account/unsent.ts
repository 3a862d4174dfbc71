import { t } from '@lingui/core/macro';
import { unsentUploads, useUnsentUploads } from '@/data/attachments/uploads';
import { unsentMessages, useChat } from '@/data/chat';
import { replica, useReplica } from '@/data/replica';
import { requireSignIn } from '@/data/sign-in';
import { syncNow } from '@/data/sync';
import { Explained } from '@/ui/use-action';

const queuedCount = () => replica.unsent + unsentMessages() + unsentUploads();

/** The account's edits that exist on this device alone: queued and refused ones, messages, and files on their way up. */
export const unsentCount = (): number => queuedCount() + replica.notSent.length;

export function useUnsent(): { unsent: number; canSync: boolean } {
  // Each of the three tells of its own changes.
  useChat(unsentMessages);
  useUnsentUploads();
  return { unsent: useReplica(unsentCount), canSync: useReplica(queuedCount) > 0 };
}

export async function syncFirst(): Promise<void> {
  if ((await requireSignIn()) && !(await syncNow()))
    throw new Explained(t`The server cannot be reached. Your edits are still on this device.`);
}
