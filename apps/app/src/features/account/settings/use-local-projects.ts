import { useCallback, useEffect, useState } from 'react';
import { useReplica } from '@/data/replica';
import { localProjects, type LocalProject } from '@/data/upload';

/** The projects made without an account that it has no copy of. Empty until they have been read. */
export function useLocalProjects(): [projects: LocalProject[], reload: () => Promise<void>] {
  const [projects, setProjects] = useState<LocalProject[]>([]);
  const reload = useCallback(() => localProjects().then(setProjects, () => undefined), []);
  // An upload from elsewhere shows as one more project in the account.
  const accountProjects = useReplica((state) => state.projects().length);
  useEffect(() => void reload(), [accountProjects, reload]);
  return [projects, reload];
}
