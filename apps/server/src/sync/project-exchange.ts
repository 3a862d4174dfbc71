import { isId } from '@team-gantt/core/model/schemas';
import { inverseOf } from '@team-gantt/core/mutations/revert';
import { isMutationName, projectOf, type MutationName } from '@team-gantt/core/mutations/run';
import { isMember } from '@team-gantt/core/rules/access';
import type { ProjectExchange, SentOperation } from '@team-gantt/core/sync/protocol';
import { HttpError } from '../http/errors';
import { restoredSeq } from '../recovery/project';
import { notMember, refuseIfErased } from '../projects/membership';
import { openProject, OtherEpoch, type OpenProject, type Planning } from './open-project';
import { malformed, OperationLog, runOperations, type Ran, type Run } from './operations';
import { parseJson } from './parse-json';
import { takeParts } from './parts';
import { pull } from './pull';
import type { Exchange } from './schemas';

const NEVER_ADD = new Set<unknown>(['updateProject', 'deleteProject', 'revert', 'addComment', 'removeComment']);

function mayAdd({ name, args, parts }: Record<string, unknown>): boolean {
  if (name === 'editTasks') return parts !== undefined || (args as { add?: unknown } | null)?.add !== undefined;
  return !NEVER_ADD.has(name);
}

function runnerOn({ trx, copy, tier, ownTier }: OpenProject, userId: string): Run {
  function apply({ id }: SentOperation, name: MutationName, args: unknown, stamp: number): Ran {
    const outcome = copy.apply(name, args, { userId, tier, ownTier, stamp });
    if (outcome.refusal) return outcome;
    const inverse = inverseOf(id, outcome.changes);
    return { refusal: null, inverse: inverse && JSON.stringify(inverse) };
  }

  /** No plan gate applies to a revert, so its steps come from the server's own record and never from the device. */
  async function revert(operation: SentOperation, args: unknown, stamp: number, log: OperationLog): Promise<Ran> {
    if (!copy.project) return { refusal: { code: 'missing' } };
    const of = (args as { of?: unknown } | null | undefined)?.of;
    if (!isId(of)) return { refusal: malformed('of') };
    const inverse = await log.inverseOf(of);
    if (inverse === null) return { refusal: null };
    const ran = apply(operation, 'revert', JSON.parse(inverse), stamp);
    if (!ran.refusal) await log.dropInverse(of);
    return ran;
  }

  return async (operation, stamp, log) => {
    const { id, name, parts } = operation;
    let { args } = operation;
    if (parts !== undefined) {
      const text = await takeParts(trx, { userId, projectId: copy.id, operationId: id }, parts);
      if (text === null) return null;
      args = parseJson(text);
    }
    if (!isMutationName(name)) return { refusal: malformed('name') };
    if (name === 'revert') return revert(operation, args, stamp, log);
    if (projectOf(name, args) !== copy.id) return { refusal: malformed('projectId') };
    return apply(operation, name, args, stamp);
  };
}

async function pushAndPull(
  planning: Planning,
  userId: string,
  projectId: string,
  request: Exchange,
): Promise<ProjectExchange> {
  const arrival = planning.now();
  const [{ operations }, epoch] = [request, request.cursor?.epoch];
  const results =
    operations.length === 0
      ? []
      : await openProject(planning, { projectId, userId, adds: operations.some(mayAdd), epoch }, (open) => {
          const log = new OperationLog(open.trx, { userId, streamId: projectId });
          return runOperations(log, request, arrival, runnerOn(open, userId));
        });
  const pulled = await pull(planning, projectId, request);
  if (epoch !== undefined && epoch !== pulled?.update.cursor.epoch) throw new OtherEpoch();
  if (!pulled) await refuseIfErased(planning.db, projectId);
  if (pulled && !isMember(pulled.update.project, userId)) throw notMember();
  return { results, update: null, ...pulled };
}

/** Pushes the request's operations in one transaction, then pulls from its cursor. */
export async function exchangeProject(
  planning: Planning,
  userId: string,
  projectId: string,
  request: Exchange,
): Promise<ProjectExchange> {
  try {
    return await pushAndPull(planning, userId, projectId, request);
  } catch (error) {
    if (!(error instanceof OtherEpoch)) throw error;
  }
  const since = await restoredSeq(planning.db, projectId);
  if (since === null) return pushAndPull(planning, userId, projectId, { ...request, cursor: null });
  // An app that cannot hand its rows back must not be made to drop them.
  if ((request.protocol ?? 1) < 2)
    throw new HttpError(426, 'outdated_app', 'This server needs a newer version of the app.');
  return { results: [], update: null, restored: { since } };
}
