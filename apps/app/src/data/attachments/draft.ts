import type { Attachment } from '@team-gantt/core/model/posts';
import { failureOf, type StorageFailure } from '@team-gantt/core/sync/key-value';
import pLimit from 'p-limit';
import { newId } from '@/platform/ids';
import type { Picked } from '@/platform/media.types';
import { prepare, type PickProblem } from './prepare';
import { keyOf } from './shelf';
import { openShelf } from './shelves';

export type DraftProblem = PickProblem | StorageFailure;

/** A decoded photo takes tens of megabytes. This also keeps files in the order they were picked. */
const oneAtATime = pLimit(1);

/** Prepares a picked file and keeps it on the device, where it stays until it is sent or discarded. */
export async function keepDraft(projectId: string, picked: Picked): Promise<Attachment | DraftProblem> {
  const { shelf, isOpen } = await openShelf();
  const prepared = await oneAtATime(prepare, picked);
  if (typeof prepared === 'string') return prepared;
  if (!isOpen()) return 'failed';
  const id = newId();
  return shelf.add(keyOf(projectId, id), prepared.bytes).then(() => ({ id, ...prepared.facts }), failureOf);
}
