import { lazy, Suspense } from 'react';
import { useMembersOf } from '@/data/members';

const MembersSheet = lazy(() => import('./MembersSheet'));

export function MembersHost() {
  const projectId = useMembersOf();
  return <Suspense>{projectId && <MembersSheet projectId={projectId} />}</Suspense>;
}
