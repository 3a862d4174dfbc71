import { withoutDefaults } from '../model/defaults';
import { isLive, type Link } from '../model/records';
import { linksClosingLoops } from '../rules/loops';
import type { Draft } from './draft';
import { putLinks, type NewLink } from './links';
import type { Scope } from './mutation';
import { graphOf } from './structure';

/** The links that can join the project's own without making a loop. */
function loopFree(draft: Draft, projectId: string, links: readonly Link[]): Link[] {
  const added = new Map<string, string[]>();
  for (const { fromTaskId, toTaskId } of links)
    if (!added.get(fromTaskId)?.push(toTaskId)) added.set(fromTaskId, [toTaskId]);

  const graph = graphOf(draft, projectId);
  const standing = new Set<string>();
  function successors(from: string): string[] {
    const live = graph.successors(from);
    for (const to of live) standing.add(from + to);
    return live.concat(added.get(from) ?? []);
  }
  const closing = linksClosingLoops({ ...graph, successors }, added.keys(), (from, to) => !standing.has(from + to));
  const dropped = new Set(closing.map(({ from, to }) => from + to));
  return links.filter(({ fromTaskId, toTaskId }) => !dropped.has(fromTaskId + toTaskId));
}

/** Brings back the links that are not live, where both their tasks are and no newer work stands in the way. */
export function restoreLinks(scope: Scope, projectId: string, links: readonly NewLink[]): void {
  const { draft, stamp } = scope;
  const returning = new Map<string, Link>();
  for (const saved of links) {
    const held = draft.link(projectId, saved.id);
    const link = { ...(held ?? withoutDefaults(saved)), projectId, updatedAt: stamp, deletedAt: null };
    const hasEnds = [link.fromTaskId, link.toTaskId].every((taskId) => isLive(draft.task(projectId, taskId)));
    if (hasEnds && !isLive(held)) returning.set(link.id, link);
  }
  const fitting = loopFree(draft, projectId, [...returning.values()]);
  for (let left = fitting.length; left < returning.size; left++) scope.skip();
  putLinks(scope, projectId, fitting);
}
