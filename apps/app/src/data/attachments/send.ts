import type { Attachment } from '@team-gantt/core/model/posts';
import type { Bytes } from '@/platform/blobs.types';
import { keyOf } from './shelf';
import { openShelf, shelfOf } from './shelves';

type Files = readonly Pick<Attachment, 'id'>[];

/**
 * Queues the uploads of a post's files. Await it just before the post is sent, and again to retry: the server takes a
 * file once. Without an account it keeps them on the device. Rejects with a `StorageError`.
 */
export async function sendAttachments(projectId: string, attachments: Files): Promise<void> {
  if (attachments.length === 0) return;
  const { account, shelf } = await openShelf();
  for (const { id } of attachments) await shelf.move(keyOf(projectId, id), { state: account ? 'queued' : 'local' });
}

/** Keeps bytes under an id and queues them. They wait until the server has the project. Rejects with a `StorageError`. */
export async function storeAttachment(projectId: string, id: string, bytes: Bytes): Promise<void> {
  const { shelf } = await openShelf();
  await shelf.add(keyOf(projectId, id), bytes);
  await sendAttachments(projectId, [{ id }]);
}

/** Removes the files of a deleted post or draft from the device, and stops their uploads. Never rejects. */
export async function discardAttachments(projectId: string, attachments: Files): Promise<void> {
  if (attachments.length === 0) return;
  const { shelf } = await openShelf();
  await shelf.remove(attachments.map(({ id }) => keyOf(projectId, id))).catch(() => undefined);
}

/** Queues the files of a project without an account for its copy in one, under the same ids. Rejects as above. */
export async function carryAttachments(localId: string, copyId: string, attachments: Files): Promise<void> {
  const { isOpen } = await openShelf();
  for (const { id } of attachments) {
    const bytes = await shelfOf(null).blobs.read(keyOf(localId, id));
    if (bytes && isOpen()) await storeAttachment(copyId, id, bytes);
  }
}

/** Removes the files of a project without an account, once it has been uploaded. */
export async function dropLocalAttachments(localId: string): Promise<void> {
  const shelf = shelfOf(null);
  await shelf.reload();
  const keys = [...shelf.held.keys(), ...(await shelf.cachedKeys())];
  await shelf.remove(keys.filter((key) => key.startsWith(keyOf(localId, ''))));
}
