import * as z from 'zod/mini';
import { withoutDefaults } from '../model/defaults';
import { isLive, type Link } from '../model/records';
import { id, linkFields } from '../model/schemas';
import { deleted, liveTask, patched, winning, type Scope } from './mutation';
import { refuse } from './refusal';

export const newLink = z.extend(linkFields, { id, fromTaskId: id, toTaskId: id });
export const linkEdit = z.object({ id, fields: linkFields });
export type NewLink = z.input<typeof newLink>;

/** Writes the links, leaving out any whose two tasks are linked already. */
export function putLinks({ draft }: Scope, projectId: string, links: readonly Link[]): void {
  const predecessors = new Map<string, Set<string>>();
  for (const link of links) {
    const { fromTaskId, toTaskId } = link;
    let linked = predecessors.get(toTaskId);
    if (!linked) {
      const incoming = draft.linksOf(projectId, toTaskId).filter((each) => each.toTaskId === toTaskId);
      predecessors.set(toTaskId, (linked = new Set(incoming.map((each) => each.fromTaskId))));
    }
    if (!linked.has(fromTaskId)) draft.putLink(link);
    linked.add(fromTaskId);
  }
}

export function linkRow({ stamp }: Scope, projectId: string, fields: NewLink): Link {
  const { fromTaskId, toTaskId, type, lag } = fields;
  return withoutDefaults({
    id: fields.id,
    projectId,
    fromTaskId,
    toTaskId,
    type,
    lag,
    updatedAt: stamp,
    deletedAt: null,
  });
}

export function addLinks(scope: Scope, projectId: string, links: readonly NewLink[]): void {
  if (new Set(links.map((link) => link.id)).size < links.length) refuse({ code: 'exists' });
  const rows = links.map((link): Link => {
    if (scope.draft.link(projectId, link.id)) refuse({ code: 'exists' });
    const fromTaskId = liveTask(scope, projectId, link.fromTaskId).id;
    const toTaskId = liveTask(scope, projectId, link.toTaskId).id;
    return linkRow(scope, projectId, { ...link, fromTaskId, toTaskId });
  });
  putLinks(scope, projectId, rows);
}

export function updateLinks(scope: Scope, projectId: string, edits: readonly z.input<typeof linkEdit>[]): void {
  for (const { id: linkId, fields } of edits) {
    const before = scope.draft.link(projectId, linkId);
    if (!isLive(before)) refuse({ code: 'missing' });
    const after = patched(before, winning(scope, 'links', linkId, fields), scope.stamp);
    if (after) scope.draft.putLink(after);
  }
}

export function removeLinks({ draft, stamp }: Scope, projectId: string, ids: readonly string[]): void {
  for (const linkId of ids) {
    const link = draft.link(projectId, linkId);
    if (isLive(link)) draft.putLink(deleted(link, stamp));
  }
}
