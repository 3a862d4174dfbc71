import { joinLists, mergeRows } from '../state/rows';
import type { Commit } from './commit';
import type { ExchangeRequest, ProjectExchange } from './protocol';
import { commitFor, updateOf, type Update } from './receive';
import { offersOf, replacing, type OnHandedBack } from './recovery';
import type { Replica } from './replica';

/** `isLong` allows for a reply that takes a while to work out or to arrive. */
export type Post = <Reply>(path: string, body: object, isLong?: boolean) => Promise<Reply>;

async function pushAndPull(post: Post, path: string, request: ExchangeRequest) {
  const first = await post<ProjectExchange>(
    path,
    request,
    request.operations.some(({ parts }) => parts),
  );
  const pages = [first];
  for (let { next } = first; next !== undefined; next = pages.at(-1)?.next)
    pages.push(await post<ProjectExchange>(path, { ...request, operations: [], page: next }, true));

  const updates = pages.flatMap(({ update }) => (update ? updateOf(update) : []));
  const [head, last] = [updates[0], updates.at(-1)];
  const update: Update | null =
    head && last
      ? {
          from: head.from,
          cursor: last.cursor,
          rows: mergeRows(updates.map(({ rows }) => rows)),
          seals: joinLists(updates.map(({ seals = [] }) => seals)),
        }
      : null;
  return { ...first, update };
}

/** One push and pull of a project, through all its pages. Resolves to how to build the commit that stores the outcome. */
export async function exchangeProject(
  replica: Replica,
  post: Post,
  projectId: string,
  request: ExchangeRequest,
  onHandedBack?: OnHandedBack,
): Promise<() => Commit | null> {
  const path = `/projects/${projectId}`;
  const reply = await pushAndPull(post, `${path}/sync`, request);
  if (!reply.restored || !request.cursor) return () => commitFor(replica, projectId, reply.update, reply.results);

  const { rows, seals } = await replica.confirmed(projectId);
  for (const offer of offersOf(rows, seals, request.cursor.epoch, reply.restored.since))
    await post(`${path}/recovery`, offer, true);
  await onHandedBack?.(projectId, rows.comments);
  const { update, results } = await pushAndPull(post, `${path}/sync`, { ...request, cursor: null });
  const whole = update && { ...update, rows: replacing(rows, update.rows) };
  return () => commitFor(replica, projectId, whole, results);
}
