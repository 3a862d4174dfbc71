/** Turns what the server says into commits. Each is built against the replica as it is at the moment of writing. */
import { NO_ENTITLEMENT } from '../rules/plans';
import { noRows, type Rows } from '../state/rows';
import { ACCOUNT_STREAM, STORE_FORMAT, type Commit, type NotSent, type Seal } from './commit';
import type { Cursor, OperationResult, ProjectUpdate } from './protocol';
import type { Replica } from './replica';

export interface Update {
  from: number;
  cursor: Cursor;
  rows: Rows;
  seals?: Seal[];
}

export function updateOf({ from, cursor, project, tasks, links, comments = [], seals = [] }: ProjectUpdate): Update {
  const sealed = [project, ...tasks, ...links, ...comments].slice(0, seals.length);
  return {
    from,
    cursor,
    rows: { projects: [project], views: [], tasks, links, comments },
    seals: sealed.map(({ id }, index) => ({ id, seal: seals[index] as string })),
  };
}

/** `gap`: the replica lacks changes from before the update, and must pull. */
export function fitOf(replica: Replica, stream: string, { from, cursor }: Update): 'new' | 'old' | 'gap' {
  const held = replica.streams[stream]?.cursor;
  if (held?.epoch !== cursor.epoch) return from === 0 ? 'new' : 'gap';
  if (cursor.seq <= held.seq) return 'old';
  return from <= held.seq ? 'new' : 'gap';
}

/** Operations leave the outbox only in the commit that has the rows that include them. */
export function commitFor(
  replica: Replica,
  stream: string,
  update: Update | null,
  results: readonly OperationResult[],
): Commit | null {
  const fit = update ? fitOf(replica, stream, update) : 'old';
  const outbox = new Map(replica.outbox.map((operation) => [operation.id, operation]));
  const answered = results.filter((result) => outbox.has(result.id));
  if (fit === 'gap' || (fit === 'old' && answered.length === 0)) return null;

  const { cursor = null, floor = 0 } = replica.streams[stream] ?? {};
  const news = fit === 'new' ? update : null;
  return {
    rows: news?.rows ?? noRows(),
    seals: news?.seals && { [stream]: news.seals },
    settled: answered.map((result) => result.id),
    parked: answered.flatMap(({ id, refusal }) => {
      const operation = outbox.get(id);
      return refusal && operation && stream !== ACCOUNT_STREAM ? [{ operation, refusal }] : [];
    }),
    streams: {
      [stream]: {
        cursor: news?.cursor ?? cursor,
        floor: Math.max(floor, ...answered.map((result) => result.stamp)),
        format: STORE_FORMAT,
      },
    },
  };
}

/** Erases a project from the device. Its unsent edits go to "Not sent". */
export function commitToErase(replica: Replica, projectId: string): Commit | null {
  const project = replica.state.project(projectId);
  const unsent = replica.outbox.filter((operation) => operation.stream === projectId);
  if (!project && unsent.length === 0) return null;
  // Chunks only ever take rows, so a blank one takes the project's place.
  const blank = project && {
    ...project,
    name: '',
    ownerId: '',
    members: [],
    ownerPlan: NO_ENTITLEMENT,
    deletedAt: project.updatedAt,
  };
  return {
    rows: { ...noRows(), projects: blank ? [blank] : [] },
    settled: unsent.map((operation) => operation.id),
    parked: unsent.map((operation): NotSent => ({ operation, refusal: { code: 'not_member' } })),
    erased: projectId,
  };
}

export const commitToDiscard = (operationIds: string[]): Commit => ({ rows: noRows(), discarded: operationIds });
