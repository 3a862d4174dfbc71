import { createHash } from 'node:crypto';
import { HEAD_BYTES, safeTypeOf } from '@team-gantt/core/formats/image-type';
import { LIMITS } from '@team-gantt/core/model/limits';
import { requireFeature } from '../billing/require-feature';
import type { Db } from '../db/database';
import { HttpError } from '../http/errors';
import { notMember } from '../projects/membership';
import { requireLiveProject } from './access';
import { addUsage, QuotaFull, usageOf } from './quota';
import type { FileKey } from './storage';
import { removeGarbage, type Filing } from './sweep';

interface Upload {
  key: FileKey;
  userId: string;
  /** What the request says of its length, if anything. */
  declaredBytes: number;
  content: AsyncIterable<Buffer>;
}

const tooLarge = () =>
  new HttpError(413, 'too_large', `A file may be ${LIMITS.attachmentBytes / 1024 ** 2} MB at most.`);
const idTaken = () => new HttpError(409, 'exists', 'Another file has this id.');

/** Passes the content on, up to the limit. The facts are known once all of it has gone by. */
function measured(content: AsyncIterable<Buffer>) {
  const hash = createHash('sha256');
  let head = Buffer.alloc(0);
  let bytes = 0;
  async function* chunks() {
    for await (const chunk of content) {
      bytes += chunk.length;
      if (bytes > LIMITS.attachmentBytes) throw tooLarge();
      if (head.length < HEAD_BYTES) head = Buffer.concat([head, chunk.subarray(0, HEAD_BYTES)]);
      hash.update(chunk);
      yield chunk;
    }
  }
  return { chunks: chunks(), facts: () => ({ bytes, sha256: hash.digest('hex'), served_as: safeTypeOf(head) }) };
}

/** Refuses what can be told before any byte is read. A repeat needs neither a plan nor room. */
async function admit(filing: Filing, { key, userId, declaredBytes }: Upload): Promise<string> {
  const { db, settings } = filing;
  await requireLiveProject(db, key.projectId, userId);
  if (declaredBytes > LIMITS.attachmentBytes) throw tooLarge();
  const found = await db
    .selectFrom('projects as p')
    .leftJoin('attachments as a', (join) => join.onRef('a.project_id', '=', 'p.id').on('a.id', '=', key.id))
    .select(['p.owner_id', 'a.uploader_id', 'a.bytes'])
    .where('p.id', '=', key.projectId)
    .executeTakeFirstOrThrow(notMember);
  if ((found.uploader_id ?? userId) !== userId) throw idTaken();
  if (found.bytes !== null) return found.owner_id;

  await requireFeature(filing, userId, 'attachments');
  const fits = async () => (await usageOf(db, found.owner_id)) + declaredBytes <= settings.attachmentQuotaBytes;
  if (!(await fits())) {
    // Whoever has just deleted posts to make room should not have to wait for the next sweep.
    await removeGarbage(filing, found.owner_id);
    if (!(await fits())) throw new QuotaFull(settings.attachmentQuotaBytes);
  }
  return found.owner_id;
}

/** Stores an upload. Once this resolves, the file and its row are both on disk. */
export async function receive(filing: Filing, upload: Upload): Promise<{ bytes: number }> {
  const { db, now, settings, storage } = filing;
  const { key, userId } = upload;
  const ownerId = await admit(filing, upload);
  const { chunks, facts } = measured(upload.content);
  const staged = await storage.stage(key, chunks);

  const lockRow = (on: Db) =>
    on
      .insertInto('attachments')
      .values({ project_id: key.projectId, id: key.id, owner_id: ownerId, uploader_id: userId, created_at: now() })
      .onConflict((conflict) => conflict.columns(['project_id', 'id']).doUpdateSet({ id: key.id }))
      .returning(['uploader_id', 'sha256'])
      .executeTakeFirstOrThrow();
  try {
    const file = facts();
    // The row is committed first, so that the sweep finds the file even if what follows is cut short.
    await lockRow(db);
    await db.transaction().execute(async (trx) => {
      const row = await lockRow(trx);
      if (row.uploader_id !== userId || (row.sha256 ?? file.sha256) !== file.sha256) throw idTaken();
      if (row.sha256 === null && (await addUsage(trx, ownerId, file.bytes)) > settings.attachmentQuotaBytes)
        throw new QuotaFull(settings.attachmentQuotaBytes);
      await trx
        .updateTable('attachments')
        .set({ ...file, created_at: now() })
        .where('project_id', '=', key.projectId)
        .where('id', '=', key.id)
        .execute();
      // A repeat is written too, which brings back a file that the disk has lost.
      await staged.commit();
    });
    return { bytes: file.bytes };
  } finally {
    await staged.discard();
  }
}
