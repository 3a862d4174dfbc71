import { useEffect, useState } from 'react';
import { useReplica } from '@/data/replica';
import { localProjects, type LocalProject } from '@/data/upload';

/** The projects made without an account that it has no copy of. Empty until they have been read. */
export function useLocalProjects(): LocalProject[] {
  const [projects, setProjects] = useState<LocalProject[]>([]);
  // An upload shows as one more project in the account.
  const accountProjects = useReplica((state) => state.projects().length);
  useEffect(() => {
    let current = true;
    void localProjects().then(
      (found) => current && setProjects(found),
      () => undefined,
    );
    return () => void (current = false);
  }, [accountProjects]);
  return projects;
}
