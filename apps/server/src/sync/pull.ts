import type { Table } from '@team-gantt/core/model/records';
import type { Cursor, ProjectUpdate } from '@team-gantt/core/sync/protocol';
import { z } from 'zod';
import { HttpError } from '../http/errors';
import { pageToken } from '../projects/page-token';
import { Sealer } from '../recovery/seals';
import type { Services } from '../services';
import { after, readPage, type PageSize } from './read-page';
import { unstamped, type Stamped } from './stamps';

const key = z.tuple([z.int(), z.guid()]);
const pages = pageToken(z.object({ epoch: z.string(), from: z.int(), tasks: key, links: key, comments: key }));

interface Pull {
  cursor: Pick<Cursor, 'epoch' | 'seq'> | null;
  page?: string;
  size?: PageSize;
}

/** What came after the cursor, or null if there is no such project. The caller checks who may see it. */
export async function pull(
  services: Pick<Services, 'db' | 'now' | 'keys'>,
  projectId: string,
  { cursor, page: token, size }: Pull,
): Promise<{ update: ProjectUpdate; next?: string } | null> {
  const resumed = token === undefined ? undefined : pages.read(token);
  const from = resumed?.from ?? cursor?.seq ?? 0;
  const page = await readPage(services.db, projectId, resumed ?? after(from), size);
  if (!page) return null;
  const { epoch, seq, project, tasks, links, comments, next } = page;
  if (resumed && resumed.epoch !== epoch) {
    throw new HttpError(409, 'stale_page', 'The project was replaced while it was being read. Start again.');
  }
  if (!resumed && cursor && (cursor.epoch !== epoch || cursor.seq > seq)) {
    return pull(services, projectId, { cursor: null, size });
  }
  const [sealer, seals] = [new Sealer(services.keys.seals, projectId, epoch), [] as string[]];
  function sealed<Row>(table: Table, stamped: Stamped<Row>): Row {
    const row = unstamped(stamped);
    seals.push(sealer.seal(table, row, seq, stamped.stamps));
    return row;
  }
  return {
    update: {
      from,
      cursor: { epoch, seq, at: services.now() },
      project: sealed('projects', project),
      tasks: tasks.map((task) => sealed('tasks', task)),
      links: links.map((link) => sealed('links', link)),
      comments: comments.map((comment) => sealed('comments', { ...comment, stamps: {} })),
      seals,
    },
    next: next ? pages.write({ epoch, from, ...next }) : undefined,
  };
}
