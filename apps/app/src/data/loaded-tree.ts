import type { ProjectTree } from '@team-gantt/core/state/project-tree';
import { useEffect } from 'react';
import { replica, useReplica } from './replica';

/** Loads the project, and renders again whenever its tasks or links change. Undefined until it is loaded. */
export function useLoadedTree(projectId: string): ProjectTree | undefined {
  const tree = useReplica((state) => state.tree(projectId));
  useReplica(() => tree?.summary);
  useEffect(() => {
    if (!tree) void replica.load([projectId]);
  }, [tree, projectId]);
  return tree;
}
