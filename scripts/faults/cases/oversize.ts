import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { request } from 'node:http';
import { Readable } from 'node:stream';
import { secondsOf } from '../../testing/timing';
import type { Case } from '../scene';

const AT_ONCE = 10;
const HEAP_MB = 256;
const CHUNK = Buffer.alloc(64 * 1024, '[');

function* endless() {
  for (;;) yield CHUNK;
}

/** Resolves to the reply's status, or to 0 if the server hung up on the rest of the body before that could be read. */
const sendForEver = (url: string, token: string) =>
  new Promise<number | undefined>((resolve) => {
    const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };
    const sending = request(url, { method: 'PUT', headers }, ({ statusCode }) => {
      resolve(statusCode);
      sending.destroy();
    });
    Readable.from(endless()).pipe(sending.on('error', () => resolve(0)));
  });

/** Bodies with no end, to a server with a small heap. */
export const oversize: Case = async (scene) => {
  const DATABASE_URL = (await scene.postgres()).url;
  const node = await scene.node({ DATABASE_URL, NODE_OPTIONS: `--max-old-space-size=${HEAP_MB}` }).start();
  const crew = await scene.crew([node]);
  const paths = [`/projects/${crew.projectId}/tasks`, `/attachments/${crew.projectId}/${randomUUID()}`];
  const took = await secondsOf(async () => {
    const sent = paths.flatMap((path) =>
      Array.from({ length: AT_ONCE }, () => sendForEver(node.origin + path, crew.people[0].token)),
    );
    assert.deepEqual(new Set((await Promise.all(sent)).filter(Boolean)), new Set([413]));
  });
  await crew.progress();
  return `${await crew.verify()}; ${paths.length * AT_ONCE} bodies refused in ${took}, within a heap of ${HEAP_MB} MB`;
};
