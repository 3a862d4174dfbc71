import { createHash, randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { z } from 'zod';
import { logAs } from '../log';
import { SetupError } from '../setup-error';
import { readReply, s3Request, S3Error, type S3Settings } from './s3-request';
import type { FileKey, FileStorage } from './storage';

const STAGING = 'attachments/.staging/';
const REMOVALS_AT_ONCE = 16;

const pathOf = ({ projectId, id }: FileKey) => `/attachments/${projectId}/${id}`;

const listing = z.object({
  ListBucketResult: z.object({
    Name: z.string(),
    Contents: z.array(z.object({ Key: z.string(), LastModified: z.string() })).default([]),
  }),
});

/** Up to 1,000 of them. The next sweep gets the rest. */
async function listStaged(s3: S3Settings) {
  const reply = await readReply(await s3Request(s3, 'GET', `/?list-type=2&prefix=${encodeURIComponent(STAGING)}`));
  const found = listing.safeParse(reply).data;
  if (!found) throw new S3Error('not the address of a bucket');
  return found.ListBucketResult;
}

export async function checkBucket(s3: S3Settings): Promise<void> {
  await listStaged(s3).catch((error: Error) => {
    throw new SetupError(`${error.message} Check S3_URL, its keys and S3_REGION.`);
  });
}

/** S3 must be told the length first. The content waits in a file with no name, which not even a crash leaves behind. */
async function upload(s3: S3Settings, path: string, content: AsyncIterable<Uint8Array>): Promise<void> {
  const name = join(tmpdir(), `team-gantt-${randomUUID()}`);
  const spool = await fs.open(name, 'wx+', 0o600);
  try {
    await fs.unlink(name);
    const hash = createHash('sha256');
    for await (const chunk of content) {
      hash.update(chunk);
      await spool.writeFile(chunk);
    }
    const headers = { 'content-length': String((await spool.stat()).size), 'x-amz-content-sha256': hash.digest('hex') };
    await readReply(await s3Request(s3, 'PUT', path, { headers, body: spool.createReadStream({ start: 0 }) }));
  } finally {
    await spool.close();
  }
}

/** Objects at `attachments/PROJECT/ID`, as in the data folder. */
export function s3Storage(s3: S3Settings): FileStorage {
  let bucketName: string | undefined;

  async function removePaths(paths: string[]): Promise<void> {
    for (let start = 0; start < paths.length; start += REMOVALS_AT_ONCE) {
      const batch = paths.slice(start, start + REMOVALS_AT_ONCE);
      await Promise.all(batch.map((path) => s3Request(s3, 'DELETE', path).then(readReply)));
    }
  }

  return {
    // The bytes travel now, so that the commit, which holds a database connection, is only a copy within the bucket.
    async stage(key, content) {
      const path = `/${STAGING}${randomUUID()}`;
      // The address may hold the name in its host or in its path, so the bucket is asked.
      bucketName ??= (await listStaged(s3)).Name;
      await upload(s3, path, content);
      const headers = { 'x-amz-copy-source': `/${bucketName}${path}` };
      return {
        async commit() {
          await readReply(await s3Request(s3, 'PUT', pathOf(key), { headers }));
        },
        discard: () => removePaths([path]).catch(logAs('A staged upload is left for the sweep.')),
      };
    },

    async read(key) {
      const reply = await s3Request(s3, 'GET', pathOf(key));
      if (reply.statusCode === 200) return reply;
      await readReply(reply).catch((error: S3Error) => {
        if (error.code !== 'NoSuchKey') throw error;
      });
      return null;
    },

    remove: (keys) => removePaths(keys.map(pathOf)),

    async dropStaged(before) {
      const stale = (await listStaged(s3)).Contents.filter(({ LastModified }) => Date.parse(LastModified) < before);
      await removePaths(stale.map(({ Key }) => `/${Key}`));
    },
  };
}
